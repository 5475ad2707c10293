"""Filters and text search of the proposal lists."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, select

from countersign.auth.models import User
from countersign.campaigns.models import Campaign
from countersign.core.database import build_id_filter, db
from countersign.organizations.access import build_access_filter
from countersign.organizations.models import Membership
from countersign.proposals.models import Proposal, ProposalType

MAX_INLINE_CAMPAIGN_IDS = 200


@dataclass(frozen=True)
class ProposalFilter:
    account_id: UUID | None = None
    proposed_by_id: UUID | None = None
    type: ProposalType | None = None
    search: str = ""


NO_FILTER = ProposalFilter()


def build_conditions(org_id: UUID, proposal_filter: ProposalFilter) -> list[ColumnElement[bool]]:
    """Each word of the search must occur in the campaign's name or in the reason."""
    column_values = (
        (Proposal.ad_account_id, proposal_filter.account_id),
        (Proposal.proposed_by_id, proposal_filter.proposed_by_id),
        (Proposal.type, proposal_filter.type),
    )
    conditions = [column == value for column, value in column_values if value is not None]
    words = dict.fromkeys(proposal_filter.search.split())
    return conditions + [build_word_condition(org_id, word) for word in words]


def build_word_condition(org_id: UUID, word: str) -> ColumnElement[bool]:
    """A short list of campaign ids lets the planner combine two indexes. With many, a scan in list order ends early."""
    matches = select(Campaign.id).where(Campaign.org_id == org_id, Campaign.name.icontains(word, autoescape=True))
    ids = db.session.scalars(matches.limit(MAX_INLINE_CAMPAIGN_IDS + 1)).all()
    has_campaign = build_id_filter(Proposal.campaign_id, ids)
    if len(ids) > MAX_INLINE_CAMPAIGN_IDS:
        campaign_name = select(Campaign.name).where(Campaign.id == Proposal.campaign_id).scalar_subquery()
        has_campaign = campaign_name.icontains(word, autoescape=True)
    return has_campaign | Proposal.search_text.icontains(word, autoescape=True)


def list_proposers(membership: Membership) -> Sequence[User]:
    """List the users who have a proposal in an accessible ad account, former members included."""
    access_filter = build_access_filter(membership, Proposal.org_id, Proposal.ad_account_id)
    statement = select(User).where(User.id.in_(select(Proposal.proposed_by_id).where(access_filter)))
    return db.session.scalars(statement.order_by(User.name, User.id)).all()
