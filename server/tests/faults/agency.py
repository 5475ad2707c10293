"""The organization, members and campaigns of a run."""

from dataclasses import dataclass

from countersign.ad_accounts.models import AdAccount
from countersign.campaigns.models import AdSet, Campaign
from countersign.organizations.models import Organization
from tests.support.ad_factories import (
    cache_campaign,
    create_account,
    create_ad_set,
    create_business_manager,
    create_campaign,
)
from tests.support.factories import Member, create_member, create_organization, save_row
from tests.support.syncs import make_sync_due

# The first digit of an object's Meta id selects the process that applies its proposals. A fault can therefore hold a
# write and kill the process that sent it.
WEB_ID_PREFIXES = ("7", "8")
BATCH_ID_PREFIX = "9"
INITIAL_BUDGET_MINOR = 50_000
COPIED_ACCOUNT_COLUMNS = ("external_id", "name", "currency", "currency_offset", "timezone_name")


@dataclass(frozen=True)
class Target:
    campaign: Campaign
    ad_set: AdSet | None = None

    @property
    def external_id(self):
        return (self.ad_set or self.campaign).external_id


@dataclass(frozen=True)
class Agency:
    organization: Organization
    proposer: Member
    approver: Member
    applier: Member
    # Applies only in batches, so that the database shows which writes a batch sent.
    batch_applier: Member
    admin: Member
    targets_by_prefix: dict[str, list[Target]]
    plan_account: AdAccount
    page_id: str

    @property
    def targets(self):
        return [target for targets in self.targets_by_prefix.values() for target in targets]


def create_agency(graph, campaigns_per_account):
    organization = create_organization()
    targets_by_prefix = {}
    for prefix in (*WEB_ID_PREFIXES, BATCH_ID_PREFIX):
        account = create_account(graph, organization, f"Account {prefix}")
        external_ids = [f"{prefix}{index:05}" for index in range(campaigns_per_account)]
        targets_by_prefix[prefix] = [
            *(create_budgeted_campaign(graph, account, external_id) for external_id in external_ids[0::2]),
            *(target for external_id in external_ids[1::2] for target in create_ad_sets(graph, account, external_id)),
        ]
        make_sync_due(account)
    plan_account = create_account(graph, organization, "Account for plans")
    members = [create_member(organization, role) for role in ("member", "approver", "applier", "applier", "admin")]
    return Agency(organization, *members, targets_by_prefix, plan_account, graph.add_page(plan_account.external_id))


def create_budgeted_campaign(graph, account, external_id):
    return Target(create_campaign(graph, account, external_id=external_id, daily_budget=INITIAL_BUDGET_MINOR))


def create_ad_sets(graph, account, campaign_external_id):
    """Return the targets of a new campaign whose two ad sets own the budgets."""
    campaign = create_campaign(graph, account, external_id=campaign_external_id)
    ad_sets = [
        create_ad_set(graph, campaign, external_id=f"{campaign_external_id}{index}", daily_budget=INITIAL_BUDGET_MINOR)
        for index in range(2)
    ]
    return [Target(campaign), *(Target(campaign, ad_set) for ad_set in ad_sets)]


def create_small_agency(graph, campaign_count):
    """Return an organization of one owner and one account."""
    organization = create_organization("Small Agency")
    account = make_sync_due(create_account(graph, organization))
    targets = [create_budgeted_campaign(graph, account, None) for _ in range(campaign_count)]
    return build_one_owner_agency(organization, account, targets)


def create_agency_with_same_account(graph, agency):
    """Return another organization that has connected the account of a small agency."""
    organization, account = create_organization("Other Agency"), agency.plan_account
    business_manager = create_business_manager(graph, organization)
    values = {name: getattr(account, name) for name in COPIED_ACCOUNT_COLUMNS}
    account = save_row(AdAccount(org_id=organization.id, bm_id=business_manager.id, **values))
    targets = [Target(cache_campaign(account, target.external_id)) for target in agency.targets]
    return build_one_owner_agency(organization, account, targets)


def build_one_owner_agency(organization, account, targets):
    return Agency(organization, *[create_member(organization, "owner")] * 5, {"": targets}, account, page_id="")
