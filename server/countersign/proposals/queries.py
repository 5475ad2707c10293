"""Lists and counts of proposals. The caller runs commit_due_expiries first."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Select, bindparam, exists, func, select
from sqlalchemy.orm import defer, joinedload

from countersign.ad_accounts.models import AdAccount
from countersign.auth.models import User
from countersign.campaigns.models import AdSet, Campaign
from countersign.core.database import ANY_ID, db
from countersign.core.pagination import Page, SortOrder, select_page
from countersign.core.runtime import get_now
from countersign.organizations.access import build_access_filter, build_scope_filter
from countersign.organizations.models import Membership
from countersign.proposals.filters import NO_FILTER, ProposalFilter, build_conditions
from countersign.proposals.models import IS_APPLYING, IS_DECIDED, IS_OPEN, Proposal, ProposalState

NEAREST_EXPIRY_FIRST = SortOrder("proposal_expiry", (Proposal.expires_at, Proposal.id))
LATEST_CHANGE_FIRST = SortOrder("proposal_change", (Proposal.state_changed_at, Proposal.id), is_descending=True)

NAME_LOADERS = (
    joinedload(Proposal.account),
    joinedload(Proposal.campaign),
    joinedload(Proposal.ad_set),
    joinedload(Proposal.proposed_by),
    joinedload(Proposal.decided_by),
    joinedload(Proposal.applied_by),
)
PROPOSALS_WITH_NAMES = select(Proposal).options(*NAME_LOADERS)
# Only the columns that a list shows. Reading another one costs a query per row.
PROPOSAL_LIST = select(Proposal).options(
    defer(Proposal.baseline),
    defer(Proposal.baseline_differences),
    joinedload(Proposal.account).load_only(AdAccount.name, AdAccount.currency, AdAccount.currency_offset),
    joinedload(Proposal.campaign).load_only(Campaign.name),
    joinedload(Proposal.ad_set).load_only(AdSet.name, AdSet.external_id),
    joinedload(Proposal.proposed_by).load_only(User.name, User.renamed_at),
    joinedload(Proposal.decided_by).load_only(User.name, User.renamed_at),
    joinedload(Proposal.applied_by).load_only(User.name, User.renamed_at),
)
SELECT_OPEN_PROPOSAL_IDS = (
    select(Proposal.campaign_id, Proposal.id)
    .where(IS_OPEN, Proposal.expires_at >= bindparam("now"), Proposal.campaign_id == ANY_ID)
    .order_by(Proposal.expires_at)
)
MAX_OPEN_PER_CAMPAIGN = 20


class StateGroup(StrEnum):
    WAITING = "waiting"
    TO_APPLY = "to_apply"
    DECIDED = "decided"


@dataclass(frozen=True)
class ProposalCounts:
    """waiting and to_apply follow the member's scope; the others count accessible accounts outside it."""

    waiting: int
    to_apply: int
    waiting_in_other_accounts: int
    to_apply_in_other_accounts: int


def list_proposals(
    membership: Membership,
    state_group: StateGroup,
    *,
    all_accounts: bool,
    cursor: str | None,
    limit: int,
    proposal_filter: ProposalFilter = NO_FILTER,
) -> Page[Proposal]:
    build_filter = build_access_filter if all_accounts else build_scope_filter
    statement = PROPOSAL_LIST.where(build_filter(membership, Proposal.org_id, Proposal.ad_account_id))
    statement = statement.where(*build_conditions(membership.org_id, proposal_filter))
    if state_group == StateGroup.DECIDED:
        return select_page(statement.where(IS_DECIDED), LATEST_CHANGE_FIRST, cursor, limit)
    state = ProposalState.WAITING if state_group == StateGroup.WAITING else ProposalState.APPROVED
    return select_page(statement.where(IS_OPEN, Proposal.state == state), NEAREST_EXPIRY_FIRST, cursor, limit)


def list_open_proposals(campaign_id: UUID) -> Sequence[Proposal]:
    """List the open proposals on a campaign and on its ad sets. The caller has checked access."""
    statement = PROPOSAL_LIST.where(IS_OPEN, Proposal.campaign_id == campaign_id)
    return select_page(statement, NEAREST_EXPIRY_FIRST, None, MAX_OPEN_PER_CAMPAIGN).items


def map_open_proposal_ids(campaign_ids: Sequence[UUID]) -> dict[UUID | None, list[UUID]]:
    rows = db.session.execute(SELECT_OPEN_PROPOSAL_IDS, {"ids": list(campaign_ids), "now": get_now()})
    proposal_ids: dict[UUID | None, list[UUID]] = {}
    for campaign_id, proposal_id in rows:
        proposal_ids.setdefault(campaign_id, []).append(proposal_id)
    return proposal_ids


def count_proposals(membership: Membership) -> ProposalCounts:
    is_in_scope = build_scope_filter(membership, Proposal.org_id, Proposal.ad_account_id)
    is_waiting = Proposal.state == ProposalState.WAITING
    statement = select(
        func.count().filter(is_in_scope & is_waiting),
        func.count().filter(is_in_scope & ~is_waiting),
        func.count().filter(~is_in_scope & is_waiting),
        func.count().filter(~is_in_scope & ~is_waiting),
    ).where(IS_OPEN, build_access_filter(membership, Proposal.org_id, Proposal.ad_account_id))
    return ProposalCounts(*db.session.execute(statement).one())


def reload_with_names(proposal: Proposal) -> Proposal:
    statement = PROPOSALS_WITH_NAMES.where(Proposal.id == proposal.id).execution_options(populate_existing=True)
    return db.session.scalars(statement).one()


def list_writes_in_flight(membership: Membership) -> Sequence[Proposal]:
    """List the proposals whose write started and is not confirmed yet. A stop cannot recall them."""
    statement: Select[Proposal] = PROPOSALS_WITH_NAMES.where(
        IS_APPLYING,
        Proposal.write_started_at.is_not(None),
        build_access_filter(membership, Proposal.org_id, Proposal.ad_account_id),
    )
    return db.session.scalars(statement.order_by(Proposal.write_started_at)).all()


def has_any_proposal(org_id: UUID) -> bool:
    return bool(db.session.scalar(select(exists().where(Proposal.org_id == org_id))))
