"""Refusals by Meta that can be foreseen. A refused write loses its approval, so these are checked before it."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from countersign.ad_accounts.cache import get_account_status
from countersign.core.database import db
from countersign.core.runtime import get_now
from countersign.meta_api.usage import (
    DEFAULT_WAIT_SECONDS,
    EDIT_INTERVAL,
    POINTS_BY_METHOD,
    GraphUsage,
    get_point_limit,
)
from countersign.proposals.account_checks import require_unrestricted_status
from countersign.proposals.apply.pre_write_read import PreWriteRead, find_reduced_ad_set_budget
from countersign.proposals.changes.registry import get_change_definition, is_legacy_advantage_plus, stops_delivery
from countersign.proposals.changes.spend_floor import load_spend_floors
from countersign.proposals.errors import (
    BudgetBelowSpendError,
    EditTooSoonError,
    LegacyAdvantagePlusError,
    MetaRateLimitedError,
)
from countersign.proposals.models import FailureCode, Proposal, ProposalType
from countersign.proposals.snapshots import MetaSnapshot
from countersign.proposals.targets import Target, get_target

# An updated_time further ahead than this says nothing about the last edit.
MAX_CLOCK_SKEW = timedelta(minutes=1)
HOUR = timedelta(hours=1)


@dataclass(frozen=True)
class Write:
    type: ProposalType
    started_at: datetime


def require_acceptable_write(proposal: Proposal, read: PreWriteRead) -> None:
    target = get_target(proposal)
    if read.account:
        require_unrestricted_status(get_account_status(read.account))
    require_editable_campaign_type(proposal, read.snapshot)
    require_budget_above_spend(proposal, target, read)
    require_write_quota(read.usage)
    require_edit_allowed(proposal, target, read.snapshot)


def require_editable_campaign_type(proposal: Proposal, snapshot: MetaSnapshot) -> None:
    """A pause is tried even where Meta is expected to refuse it."""
    [campaign] = snapshot.campaigns
    if is_legacy_advantage_plus(campaign) and not stops_delivery(proposal.type):
        raise LegacyAdvantagePlusError(f"Meta accepts no edit of smart_promotion_type={campaign.smart_promotion_type}")


def require_budget_above_spend(proposal: Proposal, target: Target, read: PreWriteRead) -> None:
    if (budget_minor := find_reduced_ad_set_budget(proposal)) is None:
        return
    floors = load_spend_floors(target.campaign) if read.spend_floors is None else read.spend_floors
    if budget_minor < (min_minor := floors.get(target.external_id, 0)):
        raise BudgetBelowSpendError(f"budget_minor={budget_minor} is below min_minor={min_minor}", min_minor=min_minor)


def require_write_quota(usage: GraphUsage | None) -> None:
    """A write that exceeds the quota is refused. Its verification can wait, so only the write must fit."""
    if usage and usage.percent + 100 * POINTS_BY_METHOD["POST"] / get_point_limit(usage) > 100:
        raise MetaRateLimitedError(
            f"usage_percent={usage.percent} leaves no quota for a write",
            retry_after_seconds=usage.wait_seconds or DEFAULT_WAIT_SECONDS,
        )


def require_edit_allowed(proposal: Proposal, target: Target, snapshot: MetaSnapshot) -> None:
    """Raise EditTooSoonError while one of Meta's limits on the frequency of edits applies to target."""
    now, definition = get_now(), get_change_definition(proposal.type)
    writes = list_recent_writes(target, since=now - HOUR)
    edit_times = [snapshot.get_object(target.external_id).updated_at, *(write.started_at for write in writes)]
    if budget_edit_seen_at := target.ad_object.budget_edit_seen_at:
        edit_times.append(budget_edit_seen_at)
    allowed_times = [edited_at + EDIT_INTERVAL for edited_at in edit_times if edited_at < now + MAX_CLOCK_SKEW]
    if max_count := definition.hourly_write_limits.get(target.kind):
        same_type_times = sorted(write.started_at for write in writes if write.type == proposal.type)
        if len(same_type_times) >= max_count:
            allowed_times.append(same_type_times[-max_count] + HOUR)
    if (allowed_at := max(allowed_times, default=now)) > now:
        raise EditTooSoonError(
            f"Meta accepts no edit of external_id={target.external_id} before {allowed_at}",
            retry_after_seconds=math.ceil((allowed_at - now).total_seconds()),
        )


def list_recent_writes(target: Target, since: datetime) -> list[Write]:
    """List the writes to target that Meta did not refuse, by any organization."""
    statement = select(Proposal).where(
        Proposal.campaign_external_id == target.campaign.external_id,
        Proposal.write_started_at > since,
        Proposal.failure_code.is_distinct_from(FailureCode.PLATFORM_ERROR),
    )
    proposals = db.session.scalars(statement.options(joinedload(Proposal.campaign), joinedload(Proposal.ad_set)))
    return [
        Write(proposal.type, proposal.write_started_at)
        for proposal in proposals
        if proposal.write_started_at and get_target(proposal).external_id == target.external_id
    ]
