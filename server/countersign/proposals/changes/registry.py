"""The definition of each change type, and the questions that are put to all of them."""

from dataclasses import dataclass

from countersign.campaigns.models import EDITABLE_STATUSES, Campaign
from countersign.core.database import JsonObject
from countersign.meta_api.objects import PlatformCampaign
from countersign.organizations.models import Membership, Permission
from countersign.proposals.changes.daily_budget import SET_DAILY_BUDGET
from countersign.proposals.changes.definition import AdObjectValues, ChangeDefinition
from countersign.proposals.changes.status import PAUSE, RESUME
from countersign.proposals.models import CHANGE_TYPES, Proposal, ProposalType
from countersign.proposals.targets import Target

LEGACY_PROMOTION_TYPES = ("AUTOMATED_SHOPPING_ADS", "SMART_APP_PROMOTION")


@dataclass(frozen=True)
class SuggestedChange:
    """A change that prefills a proposal."""

    type: ProposalType
    after: JsonObject

    @property
    def daily_budget_minor(self) -> int | None:
        return self.after.get("daily_budget_minor")


def get_change_definition(change_type: ProposalType) -> ChangeDefinition:
    match change_type:
        case ProposalType.PAUSE:
            return PAUSE
        case ProposalType.RESUME:
            return RESUME
        case ProposalType.SET_DAILY_BUDGET:
            return SET_DAILY_BUDGET
        case ProposalType.CAMPAIGN_PLAN:
            raise ValueError(f"change_type={change_type} creates ad objects, so it has no ChangeDefinition")


def stops_delivery(proposal_type: ProposalType) -> bool:
    return proposal_type in CHANGE_TYPES and get_change_definition(proposal_type).stops_delivery


def adds_spend(proposal: Proposal) -> bool:
    """A plan adds none, because its campaign is created paused."""
    return proposal.type in CHANGE_TYPES and get_change_definition(proposal.type).adds_spend(
        proposal.before, proposal.after
    )


def find_restoring_change(values: JsonObject) -> SuggestedChange | None:
    """Return the change that writes values, or None if no type can."""
    for change_type in CHANGE_TYPES:
        if get_change_definition(change_type).can_write(values):
            return SuggestedChange(change_type, values)
    return None


def list_allowed_changes(proposer: Membership, target: Target) -> list[ProposalType]:
    """List what proposer may propose on the cached values of target."""
    return [
        change_type
        for change_type in CHANGE_TYPES
        if can_propose_change(proposer, get_change_definition(change_type), target, target.ad_object)
    ]


def can_propose_change(
    proposer: Membership, definition: ChangeDefinition, target: Target, ad_object: AdObjectValues
) -> bool:
    """ad_object has the current values of target. A pause is offered even where Meta is expected to refuse it."""
    account = target.campaign.account
    return (
        proposer.has_permission(Permission.PROPOSE)
        and (account.is_editable or definition.stops_delivery)
        and target.kind in definition.target_kinds
        and ad_object.status in EDITABLE_STATUSES
        and definition.is_available(account, ad_object)
        and (definition.stops_delivery or not is_legacy_advantage_plus(target.campaign))
    )


def is_legacy_advantage_plus(campaign: Campaign | PlatformCampaign) -> bool:
    """Since version 25.0, the Marketing API refuses edits of these campaigns."""
    return campaign.smart_promotion_type in LEGACY_PROMOTION_TYPES
