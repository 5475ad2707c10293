from marshmallow import fields

from countersign.api.schemas.base import PageQuerySchema, PageSchema, RequestSchema, ResponseSchema, UserReferenceSchema
from countersign.notifications.kinds import NotificationKind


class NotificationQuerySchema(PageQuerySchema):
    org_id = fields.UUID(load_default=None, metadata={"description": "Omitted: all of the user's organizations."})
    is_unread = fields.Boolean(load_default=False, metadata={"description": "true: only unread notifications."})


class NotificationSchema(ResponseSchema):
    id = fields.UUID()
    kind = fields.Enum(NotificationKind, by_value=True)
    org_id = fields.UUID()
    org_name = fields.String(attribute="organization.name")
    subject_id = fields.UUID(metadata={"description": "The id of the object that the kind is about."})
    actor = fields.Nested(UserReferenceSchema, attribute="actor_reference", allow_none=True)
    parameters = fields.Dict(keys=fields.String(), values=fields.String())
    created_at = fields.DateTime()
    read_at = fields.DateTime(allow_none=True)
    is_resolved = fields.Boolean(metadata={"description": "true once it no longer needs the recipient's attention."})


class NotificationPageSchema(PageSchema):
    items = fields.List(fields.Nested(NotificationSchema))


class OrganizationUnreadCountSchema(ResponseSchema):
    org_id = fields.UUID()
    count = fields.Integer()


class UnreadCountsSchema(ResponseSchema):
    total = fields.Integer()
    organizations = fields.List(fields.Nested(OrganizationUnreadCountSchema))


class InboxReadRequestSchema(RequestSchema):
    created_until = fields.AwareDateTime(required=True)


class NotificationPreferenceSchema(ResponseSchema):
    kind = fields.Enum(NotificationKind, by_value=True)
    is_push_enabled = fields.Boolean()
    is_mail_enabled = fields.Boolean(allow_none=True, metadata={"description": "null if the kind is never mailed."})


class NotificationPreferencePageSchema(PageSchema):
    items = fields.List(fields.Nested(NotificationPreferenceSchema))


class NotificationPreferenceUpdateSchema(RequestSchema):
    kind = fields.Enum(NotificationKind, by_value=True, required=True)
    is_push_enabled = fields.Boolean()
    is_mail_enabled = fields.Boolean()
