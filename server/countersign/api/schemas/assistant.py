from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from countersign.api.schemas.base import (
    OrgQuerySchema,
    PageQuerySchema,
    PageSchema,
    RequestSchema,
    ResponseSchema,
    Text,
    ViewSchema,
)
from countersign.api.schemas.plans import CampaignPlanSchema
from countersign.api.schemas.proposals import ProposedChangeSchema
from countersign.assistant.chat import MAX_MESSAGE_LENGTH
from countersign.assistant.models import MessageRole, MessageState, ReplyActivity, ReplyFailure, ReplyNotice
from countersign.core.database import JsonObject
from countersign.core.settings import SUPPORTED_LOCALES


class AssistantStatusSchema(ResponseSchema):
    provider_name = fields.String(allow_none=True, metadata={"description": "Null if the server has no model."})
    has_consent = fields.Boolean()


class ConsentRequestSchema(RequestSchema):
    provider_name = fields.String(required=True, metadata={"description": "The name that the user read."})


class ChatQuerySchema(OrgQuerySchema, PageQuerySchema):
    pass


class ReplyRequestSchema(RequestSchema):
    locale = fields.String(
        load_default=None,
        validate=validate.OneOf(SUPPORTED_LOCALES),
        metadata={"description": "The language of the reply. Defaults to the user's."},
    )


class QuestionSchema(ReplyRequestSchema):
    id = fields.UUID(required=True)
    org_id = fields.UUID(required=True)
    text = Text(min_length=0, max_length=MAX_MESSAGE_LENGTH, required=True)
    image_id = fields.UUID(load_default=None)

    @validates_schema
    def validate_not_empty(self, data: JsonObject, **_options: Any) -> None:
        if not data["text"] and data["image_id"] is None:
            raise ValidationError("Must not be empty without imageId.", "text")


class DraftSchema(ProposedChangeSchema):
    plan = fields.Nested(CampaignPlanSchema, allow_none=True)
    proposal_id = fields.UUID(allow_none=True, metadata={"description": "Set once the draft is sent."})
    is_replaced = fields.Boolean(metadata={"description": "A later reply revised the draft."})
    can_send = fields.Boolean()
    needs_confirmation = fields.Boolean(metadata={"description": "The user confirms the change before it is sent."})


class DraftSendRequestSchema(RequestSchema):
    shown_budget_minor = fields.Integer(
        strict=True,
        load_default=None,
        validate=validate.Range(min=1),
        metadata={"description": "The current daily budget on the user's card. Defaults to the draft's."},
    )


class ChatMessageSchema(ViewSchema):
    id = fields.UUID()
    role = fields.Enum(MessageRole, by_value=True)
    text = fields.String()
    image_id = fields.UUID(allow_none=True)
    state = fields.Enum(MessageState, by_value=True)
    revision = fields.Integer()
    activity = fields.Enum(ReplyActivity, by_value=True, allow_none=True)
    failure = fields.Enum(ReplyFailure, by_value=True, allow_none=True)
    notices = fields.List(fields.String(validate=validate.OneOf([*map(str, ReplyNotice)])))
    drafts = fields.List(fields.Nested(DraftSchema))
    created_at = fields.DateTime()


class ChatMessagePageSchema(PageSchema):
    items = fields.List(fields.Nested(ChatMessageSchema))
    has_hidden_messages = fields.Boolean(
        metadata={"description": "Messages are omitted because the user lost access to an account since."}
    )
