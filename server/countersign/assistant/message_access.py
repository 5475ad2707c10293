"""Model text cannot be attributed to one ad account, so a message needs every account that its user had then."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists, true

from countersign.assistant.models import ChatMessage
from countersign.organizations.models import Membership

HAS_UNCHANGED_ACCESS = exists().where(
    Membership.org_id == ChatMessage.org_id,
    Membership.user_id == ChatMessage.user_id,
    Membership.account_ids.is_not_distinct_from(ChatMessage.account_ids),
)


def build_readable_filter(account_ids: list[UUID] | None) -> ColumnElement[bool]:
    """Match the messages that were written with access to account_ids at most. None means every account."""
    return true() if account_ids is None else ChatMessage.account_ids.contained_by(account_ids)
