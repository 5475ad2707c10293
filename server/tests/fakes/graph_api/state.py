"""The fake's data, and the methods with which tests arrange it."""

import itertools
import json
import threading
from collections import defaultdict
from collections.abc import Callable
from datetime import date, datetime, timedelta
from decimal import Decimal
from typing import Any

from countersign.meta_api.client import GraphCredentials
from tests.fakes.graph_api.records import (
    Ad,
    AdAccount,
    AdObject,
    AdSet,
    Business,
    Campaign,
    Metrics,
    Node,
    ReportRun,
    Token,
)

ACCESS_TOKEN = "EAAFakeSystemUserToken0001"
APP_ID = "900000000000001"
APP_SECRET = "0123456789abcdef0123456789abcdef"
ALL_SCOPES = (
    "ads_management",
    "ads_read",
    "business_management",
    "pages_manage_ads",
    "pages_read_engagement",
    "pages_show_list",
)

ACTIVITY_NAMES = {Campaign: ("campaign", "CAMPAIGN_GROUP"), AdSet: ("ad_set", "CAMPAIGN"), Ad: ("ad", "ADGROUP")}
EVENT_SUFFIXES = {"status": "run_status", "daily_budget": "budget", "lifetime_budget": "budget", "name": "name"}
BUDGET_FIELDS = {"daily_budget", "lifetime_budget", "spend_cap"}


class GraphState:
    """`**fields` are attributes of the record, and `external_id` replaces the generated id.

    `reset` restores every attribute except `clock`.
    """

    def __init__(self, clock: Callable[[], datetime]) -> None:
        self.clock = clock
        self.lock = threading.RLock()
        self.credentials = GraphCredentials(ACCESS_TOKEN, APP_ID, APP_SECRET)
        self.reset()

    def reset(self) -> None:
        self.is_app_published = True
        self.businesses: dict[str, Business] = {}
        self.accounts: dict[str, AdAccount] = {}
        self.campaigns: dict[str, Campaign] = {}
        self.ad_sets: dict[str, AdSet] = {}
        self.ads: dict[str, Ad] = {}
        # The Pages assigned to the system user. An account's promote_pages omits them until it has advertised.
        self.user_pages: list[dict[str, Any]] = []
        self.tokens: dict[str, Token] = {}
        # Keyed by object id: the time and the field names of each edit.
        self.edits: defaultdict[str, list[tuple[datetime, set[str]]]] = defaultdict(list)
        self.honors_idempotency_keys = True
        self.idempotent_results: dict[tuple[str, str], tuple[object, dict[str, Any]]] = {}
        self.insight_rows: dict[str, list[dict[str, Any]]] = {}
        self.reports_results = True
        self.report_runs: dict[str, ReportRun] = {}
        self.report_duration = timedelta(seconds=30)
        # The final statuses of the next runs, such as "Job Skipped". Later runs complete.
        self.report_statuses: list[str] = []
        # Requests above these limits fail with Meta's two "too much data" errors.
        self.max_page_size: int | None = None
        self.max_insight_days: int | None = None
        # A longer range fails with insight_timeout_error, a key of NAMED_ERRORS, unless it is read as a report.
        self.max_synchronous_insight_days: int | None = None
        self.insight_timeout_error = "request_timeout"
        # Called under the lock before insights are read or an object is edited, to record delivery up to now.
        self.advance_delivery: Callable[[], None] = lambda: None
        self._id_sequence = itertools.count(120210000000001)
        self.add_token(ACCESS_TOKEN)

    def generate_id(self) -> str:
        return str(next(self._id_sequence))

    def find_node(self, node_id: str) -> Node | None:
        """A report run has the access rules and the quota of its account."""
        if run := self.report_runs.get(node_id):
            return run.account
        return self.businesses.get(node_id) or self.accounts.get(node_id) or self.find_ad_object(node_id)

    def find_ad_object(self, object_id: str) -> AdObject | None:
        return self.campaigns.get(object_id) or self.ad_sets.get(object_id) or self.ads.get(object_id)

    def add_token(self, access_token: str, **fields: Any) -> Token:
        defaults: dict[str, Any] = {"app_id": APP_ID, "app_secret": APP_SECRET, "scopes": list(ALL_SCOPES)}
        self.tokens[access_token] = token = Token(**defaults | fields)
        return token

    def add_business(self, name: str = "Test business", *, external_id: str | None = None) -> Business:
        business = Business(external_id or self.generate_id(), name)
        self.businesses[business.id] = business
        return business

    def add_account(
        self,
        business_id: str | None = None,
        name: str = "Test account",
        *,
        external_id: str | None = None,
        is_client: bool = False,
        **fields: Any,
    ) -> AdAccount:
        account = AdAccount(external_id or f"act_{self.generate_id()}", name, **fields)
        self.accounts[account.id] = account
        if business_id is not None:
            business = self.businesses[business_id]
            (business.client_ad_accounts if is_client else business.owned_ad_accounts).append(account)
        return account

    def add_campaign(
        self, account_id: str, name: str = "Test campaign", *, external_id: str | None = None, **fields: Any
    ) -> Campaign:
        account = self.accounts[account_id]
        campaign = Campaign(external_id or self.generate_id(), account, name, **self._add_updated_time(fields))
        self.campaigns[campaign.id] = campaign
        account.campaigns.append(campaign)
        return campaign

    def add_ad_set(
        self, campaign_id: str, name: str = "Test ad set", *, external_id: str | None = None, **fields: Any
    ) -> AdSet:
        campaign = self.campaigns[campaign_id]
        ad_set = AdSet(external_id or self.generate_id(), campaign, name, **self._add_updated_time(fields))
        self.ad_sets[ad_set.id] = ad_set
        campaign.ad_sets.append(ad_set)
        return ad_set

    def add_ad(self, ad_set_id: str, name: str = "Test ad", *, external_id: str | None = None, **fields: Any) -> Ad:
        ad_set = self.ad_sets[ad_set_id]
        ad = Ad(external_id or self.generate_id(), ad_set, name, **self._add_updated_time(fields))
        self.ads[ad.id] = ad
        ad_set.ads.append(ad)
        return ad

    def add_page(self, account_id: str, name: str = "Test page") -> str:
        return self._add_asset(self.accounts[account_id].promote_pages, name=name)

    def add_user_page(self, name: str, tasks: tuple[str, ...] = ("ADVERTISE", "ANALYZE")) -> str:
        return self._add_asset(self.user_pages, name=name, tasks=tasks)

    def add_connected_instagram_account(self, account_id: str, username: str) -> str:
        return self._add_asset(self.accounts[account_id].connected_instagram_accounts, username=username)

    def add_instagram_account(self, account_id: str, username: str = "test.profile") -> str:
        return self._add_asset(self.accounts[account_id].instagram_accounts, username=username)

    def add_pixel(self, account_id: str, name: str = "Test pixel") -> str:
        return self._add_asset(self.accounts[account_id].adspixels, name=name)

    def set_insights(
        self,
        object_id: str,
        day: date,
        *,
        spend: Decimal | str | int = 0,
        purchase_value: Decimal | str | int = 0,
        **counts: int,
    ) -> None:
        """Replace one day of a campaign, ad set or ad, in major units. A parent reports it plus its children's."""
        account = (self.campaigns.get(object_id) or self.ad_sets.get(object_id) or self.ads[object_id]).account
        with self.lock:
            account.insights[object_id, day] = Metrics(
                spend=Decimal(spend), purchase_value=Decimal(purchase_value), **counts
            )

    def edit_object(self, object_id: str, *, actor_name: str | None = "Dana Whitfield", **changes: Any) -> None:
        """Edit as in Ads Manager: budget edits keep `updated_time`. With actor_name=None, no activity is logged."""
        with self.lock:
            target = self.campaigns.get(object_id) or self.ad_sets.get(object_id) or self.ads[object_id]
            previous_values = {name: getattr(target, name) for name in changes}
            self.advance_delivery()
            self.edits[object_id].append((self.clock(), set(changes)))
            for name, value in changes.items():
                if value == previous_values[name]:
                    continue
                setattr(target, name, value)
                if name not in BUDGET_FIELDS:
                    next_second = target.updated_time + timedelta(seconds=1)
                    target.updated_time = max(self.clock().replace(microsecond=0), next_second)
                if actor_name is not None and name in EVENT_SUFFIXES:
                    self._log_edit(target, name, previous_values[name], actor_name)

    def log_creation(self, campaign_id: str, actor_name: str = "Dana Whitfield") -> None:
        self._log_activity(self.campaigns[campaign_id], "create_campaign_group", actor_name, {})

    def _log_edit(self, target: AdObject, field_name: str, old_value: object, actor_name: str) -> None:
        values = {"old_value": old_value, "new_value": getattr(target, field_name)}
        if field_name in BUDGET_FIELDS:
            values = {key: {"currency": target.account.currency, key: value} for key, value in values.items()}
        event_type = f"update_{ACTIVITY_NAMES[type(target)][0]}_{EVENT_SUFFIXES[field_name]}"
        self._log_activity(target, event_type, actor_name, values)

    def _log_activity(self, target: AdObject, event_type: str, actor_name: str, extra_data: dict[str, Any]) -> None:
        target.account.activities.append(
            {
                "event_time": self.clock().replace(microsecond=0),
                "event_type": event_type,
                "actor_name": actor_name,
                "object_id": target.id,
                "object_name": target.name,
                "object_type": ACTIVITY_NAMES[type(target)][1],
                "extra_data": json.dumps(extra_data),
            }
        )

    def _add_asset(self, assets: list[dict[str, Any]], **fields: Any) -> str:
        asset_id = self.generate_id()
        assets.append({"id": asset_id, **fields})
        return asset_id

    def _add_updated_time(self, fields: dict[str, Any]) -> dict[str, Any]:
        return {"updated_time": self.clock().replace(microsecond=0) - timedelta(days=1), **fields}
