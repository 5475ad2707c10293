"""What a tool consists of, and the access checks that tools share."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Annotated, Generic, TypeVar
from uuid import UUID

from pydantic import BaseModel, ConfigDict, Field

from countersign.ad_accounts.scope import require_accessible_accounts
from countersign.assistant.models import Draft, ReplyActivity
from countersign.core.database import JsonObject, db
from countersign.core.errors import NotFoundError
from countersign.organizations.access import Resource
from countersign.organizations.models import Membership

MAX_ROW_COUNT = 25

RowLimit = Annotated[int, Field(ge=1, le=MAX_ROW_COUNT)]
CurrencyCode = Annotated[str, Field(pattern="^[A-Z]{3}$")]
# PostgreSQL cannot store NUL.
Text = Annotated[str, Field(min_length=1, pattern=r"^[^\x00]*$")]


class ToolArguments(BaseModel):
    """Strict, like the API's schemas: no unknown field and no conversion between JSON types."""

    model_config = ConfigDict(extra="forbid", strict=True, str_strip_whitespace=True)


Arguments = TypeVar("Arguments", bound=ToolArguments)


@dataclass(frozen=True)
class Tool(Generic[Arguments]):
    """The model sees the name and the docstring of function, which raises ApiError to refuse the call."""

    function: Callable[[Membership, Arguments], JsonObject | Draft]
    arguments_type: type[Arguments]
    activity: ReplyActivity


def get_chat_resource(membership: Membership, model: type[Resource], resource_id: UUID) -> Resource:
    """A chat belongs to one organization, so the user's other organizations are inaccessible from it."""
    resource = db.session.get(model, resource_id)
    if not (
        resource and resource.org_id == membership.org_id and membership.can_access_account(resource.ad_account_id)
    ):
        raise NotFoundError(f"{model.__name__} id={resource_id} was not found")
    return resource


def build_scoped_membership(membership: Membership, account_id: UUID | None) -> Membership:
    """A question about one account overrides the stored scope. The copy is for query filters, and is never stored."""
    if account_id is None:
        return membership
    require_accessible_accounts(membership, [account_id])
    return Membership(org_id=membership.org_id, account_ids=membership.account_ids, scope_account_ids=[account_id])
