from marshmallow import fields

from countersign.ad_accounts.models import AccountStatus, FixerRole, SyncErrorCause, UnreadableReason
from countersign.api.schemas.base import PageSchema, ResponseSchema, UserReferenceSchema
from countersign.core.runtime import get_now
from countersign.sync.scheduling import is_sync_pending


class SyncErrorSchema(ResponseSchema):
    cause = fields.Enum(SyncErrorCause, by_value=True)
    message = fields.String(metadata={"description": "Meta's message for cause meta_error, otherwise a technical one."})
    code = fields.Integer(allow_none=True, metadata={"description": "Meta's error code."})
    first_failed_at = fields.DateTime()


class SyncedSourceSchema(ResponseSchema):
    id = fields.UUID()
    org_id = fields.UUID()
    external_id = fields.String()
    name = fields.String()
    unreadable_reason = fields.Enum(UnreadableReason, by_value=True, allow_none=True)
    last_synced_at = fields.DateTime(allow_none=True)
    is_syncing = fields.Function(lambda source: is_sync_pending(source, get_now()), metadata={"type": "boolean"})
    sync_error = fields.Nested(
        SyncErrorSchema,
        allow_none=True,
        metadata={"description": "The latest failure, from the third failed sync in a row or with unreadableReason."},
    )


class BusinessManagerSchema(SyncedSourceSchema):
    connected = fields.Boolean()
    token_expires_at = fields.DateTime(allow_none=True)


class BusinessManagerPageSchema(PageSchema):
    items = fields.List(fields.Nested(BusinessManagerSchema))


class AdAccountSchema(SyncedSourceSchema):
    bm_id = fields.UUID()
    currency = fields.String()
    currency_offset = fields.Integer(allow_none=True)
    timezone_name = fields.String()
    account_status = fields.Enum(AccountStatus, by_value=True)
    readable = fields.Boolean()
    unreadable_since = fields.DateTime(allow_none=True)
    fixer_hint = fields.Enum(FixerRole, by_value=True, allow_none=True)
    sync_deferred_until = fields.DateTime(allow_none=True)


class AdAccountPageSchema(PageSchema):
    items = fields.List(fields.Nested(AdAccountSchema))
    admins = fields.List(
        fields.Nested(UserReferenceSchema),
        metadata={"description": "The organization's owners and admins, whom to ask about an unreadable account."},
    )


class SyncRequestResultSchema(ResponseSchema):
    account_ids = fields.List(
        fields.UUID(), metadata={"description": "The accounts whose sync was queued. Empty if all are throttled."}
    )
