"""Marks open proposals out of date when the cache shows that their target changed."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from countersign.campaigns.models import Campaign
from countersign.core.database import JsonObject, db
from countersign.proposals.baseline import build_baseline, find_differences
from countersign.proposals.changes.registry import get_change_definition
from countersign.proposals.models import IS_OPEN, OPEN_STATES, Proposal, ProposalEvent
from countersign.proposals.snapshots import get_cached_snapshot
from countersign.proposals.states import lock_proposal, transition_proposal
from countersign.proposals.targets import Target, get_target


def commit_changed_proposals(target: Target, push_hold_id: UUID | None = None) -> None:
    """Check the open proposals on the campaign of target."""
    mark_changed_proposals(target.campaign.ad_account_id, target.campaign.id, push_hold_id)
    db.session.commit()


def mark_changed_proposals(
    ad_account_id: UUID, campaign_id: UUID | None = None, push_hold_id: UUID | None = None
) -> None:
    """Check the open proposals of an account, or of one of its campaigns. The caller commits."""
    statement = (
        select(Proposal)
        .where(IS_OPEN, Proposal.ad_account_id == ad_account_id, Proposal.campaign_id.is_not(None))
        .options(joinedload(Proposal.campaign).selectinload(Campaign.ad_sets), joinedload(Proposal.ad_set))
        .order_by(Proposal.id)
        .execution_options(populate_existing=True)
    )
    if campaign_id:
        statement = statement.where(Proposal.campaign_id == campaign_id)
    changes = [(proposal.id, find_cached_differences(proposal)) for proposal in db.session.scalars(statement).all()]
    for proposal_id, differences in changes:
        if differences and (proposal := lock_proposal(proposal_id)).state in OPEN_STATES:
            mark_out_of_date(proposal, differences, push_hold_id)


def find_cached_differences(proposal: Proposal) -> list[JsonObject]:
    """Compare the baseline with the cached objects that were read after it."""
    target = get_target(proposal)
    campaign = target.campaign
    newer_ids = {
        item.external_id
        for item in (campaign, *campaign.ad_sets)
        if item.get_read_time(campaign.account) > proposal.baseline_read_at
    }
    # The baseline's currency came from the cache, so the cache is never older.
    newer_ids.add(campaign.account.external_id)
    definition, snapshot = get_change_definition(proposal.type), get_cached_snapshot(campaign)
    cached_values = build_baseline(target, definition, snapshot, campaign.account.currency)
    differences = find_differences(proposal.baseline, cached_values)
    return [difference for difference in differences if difference["external_id"] in newer_ids]


def mark_out_of_date(proposal: Proposal, differences: list[JsonObject], push_hold_id: UUID | None) -> None:
    proposal.baseline_differences = differences
    unnamed_differences = [{key: row[key] for key in row if key != "object_name"} for row in differences]
    transition_proposal(proposal, ProposalEvent.OUT_OF_DATE, None, {"differences": unnamed_differences}, push_hold_id)
