"""Tools that read proposals and the impact of applied changes."""

from dataclasses import asdict
from uuid import UUID

from countersign.assistant.tools.base import RowLimit, ToolArguments, get_chat_resource
from countersign.assistant.tools.values import describe_values
from countersign.campaigns.models import Campaign
from countersign.core.database import JsonObject
from countersign.core.pagination import Page
from countersign.impact.queries import list_change_impacts
from countersign.organizations.access import build_scope_filter
from countersign.organizations.models import Membership
from countersign.proposals.campaign_history import list_decided_proposals
from countersign.proposals.expiry import commit_due_expiries
from countersign.proposals.models import Proposal, ProposalType
from countersign.proposals.queries import StateGroup, list_proposals


class ProposalListArguments(ToolArguments):
    state_group: StateGroup
    limit: RowLimit = 10


class HistoryArguments(ToolArguments):
    campaign_id: UUID
    limit: RowLimit = 10


class ImpactArguments(ToolArguments):
    campaign_id: UUID | None = None
    limit: RowLimit = 5


def get_proposals(membership: Membership, arguments: ProposalListArguments) -> JsonObject:
    """List proposals."""
    commit_due_expiries(membership.org_id)
    page = list_proposals(membership, arguments.state_group, all_accounts=False, cursor=None, limit=arguments.limit)
    return describe_page(page)


def get_campaign_history(membership: Membership, arguments: HistoryArguments) -> JsonObject:
    """List decided proposals."""
    campaign = get_chat_resource(membership, Campaign, arguments.campaign_id)
    commit_due_expiries(membership.org_id)
    return describe_page(list_decided_proposals(campaign, cursor=None, limit=arguments.limit))


def get_impact_checks(membership: Membership, arguments: ImpactArguments) -> JsonObject:
    """Compare spend and ROAS 24 and 72 hours after applied changes with the week before. Approximate."""
    condition = build_scope_filter(membership, Proposal.org_id, Proposal.ad_account_id)
    if arguments.campaign_id:
        condition = Proposal.campaign_id == get_chat_resource(membership, Campaign, arguments.campaign_id).id
    page = list_change_impacts(condition, cursor=None, limit=arguments.limit)
    rows = [describe_proposal(impact.row) | {"checks": [*map(asdict, impact.checks)]} for impact in page.items]
    return {"changes": rows, "has_more": page.next_cursor is not None}


def describe_page(page: Page[Proposal]) -> JsonObject:
    return {"proposals": [*map(describe_proposal, page.items)], "has_more": page.next_cursor is not None}


def describe_proposal(proposal: Proposal) -> JsonObject:
    is_plan = proposal.type is ProposalType.CAMPAIGN_PLAN
    after = {"daily_budget_minor": proposal.after["daily_budget_minor"]} if is_plan else proposal.after
    return {
        "proposal_id": proposal.id,
        "type": proposal.type,
        "state": proposal.state,
        "state_changed_at": proposal.state_changed_at,
        "expires_at": proposal.expires_at,
        "account": proposal.account.name,
        "currency": proposal.account.currency,
        "campaign_id": proposal.campaign_id,
        "campaign_name": proposal.campaign_name,
        "ad_set_name": proposal.ad_set and proposal.ad_set.name,
        "before": describe_values(proposal.account, proposal.before),
        "after": describe_values(proposal.account, after),
        "reason": proposal.reason,
        "proposed_by": proposal.proposed_by_reference.name,
        "decided_by": proposal.decided_by_reference and proposal.decided_by_reference.name,
        "decision_note": proposal.decision_note,
        "failure_message": proposal.failure_message,
    }
