from marshmallow import fields, validate

from countersign.ad_accounts.models import UnreadableReason
from countersign.api.schemas.base import PageQuerySchema, PageSchema, ResponseSchema, ViewSchema
from countersign.api.schemas.metrics import SummaryQuerySchema, TotalsSchema
from countersign.campaigns.delivery import Delivery, DeliveryStatus
from countersign.campaigns.models import ObjectStatus
from countersign.metrics.campaign_list import MONEY_SORTS, SortDirection
from countersign.metrics.definitions import CampaignSort
from countersign.proposals.campaign_views import BudgetOwner
from countersign.proposals.changes.options import BudgetReadOnlyReason
from countersign.proposals.models import CHANGE_TYPES


class CampaignQuerySchema(SummaryQuerySchema, PageQuerySchema):
    sort = fields.Enum(
        CampaignSort,
        by_value=True,
        load_default=CampaignSort.NAME,
        metadata={"description": f"{' and '.join(MONEY_SORTS)} list one currency. Undefined ratios come last."},
    )
    direction = fields.Enum(
        SortDirection, by_value=True, load_default=None, metadata={"description": "asc for name, otherwise desc."}
    )
    account_id = fields.UUID(load_default=None)
    status = fields.Enum(
        ObjectStatus,
        by_value=True,
        load_default=None,
        metadata={"description": "Without this or deliveryStatus, archived and deleted campaigns are omitted."},
    )
    delivery_status = fields.Enum(DeliveryStatus, by_value=True, load_default=None)


class CampaignAccountSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    currency = fields.String()
    currency_offset = fields.Integer(allow_none=True)
    timezone_name = fields.String()
    readable = fields.Boolean()
    unreadable_reason = fields.Enum(UnreadableReason, by_value=True, allow_none=True)


class DeliverySchema(ResponseSchema):
    delivery_status = fields.Enum(
        DeliveryStatus,
        by_value=True,
        metadata={"description": "What the Delivery column of Ads Manager would say."},
    )
    delivery_cause = fields.String(
        allow_none=True,
        validate=validate.OneOf([delivery.value for delivery in Delivery if delivery.cause]),
        metadata={"description": "Why it is not_delivering, or which ancestor makes it paused."},
    )


class AdObjectSchema(ViewSchema, DeliverySchema):
    id = fields.UUID()
    external_id = fields.String()
    name = fields.String()
    status = fields.String(metadata={"description": "ACTIVE, PAUSED, ARCHIVED, DELETED or a newer value of Meta's."})
    effective_status = fields.String()


class BudgetedObjectSchema(AdObjectSchema):
    daily_budget_minor = fields.Integer(allow_none=True)
    lifetime_budget_minor = fields.Integer(allow_none=True)


class CampaignSchema(BudgetedObjectSchema):
    ad_account_id = fields.UUID()
    account = fields.Nested(CampaignAccountSchema)
    budget_owner = fields.Enum(BudgetOwner, by_value=True, allow_none=True)
    ad_sets_daily_budget_minor = fields.Integer(
        allow_none=True, metadata={"description": "The sum of the active ad sets' daily budgets."}
    )
    open_proposal_ids = fields.List(fields.UUID())
    synced_at = fields.DateTime(attribute="read_at")


class CampaignListItemSchema(CampaignSchema):
    metrics = fields.Nested(TotalsSchema, allow_none=True, metadata={"description": "Null if no day is synced."})
    has_unreadable_rows = fields.Boolean(metadata={"description": "As in the campaign's report for the period."})


class CampaignPageSchema(PageSchema):
    items = fields.List(fields.Nested(CampaignListItemSchema))


class CampaignIndexEntrySchema(DeliverySchema):
    id = fields.UUID()
    name = fields.String()
    status = fields.String()
    ad_account_id = fields.UUID()


class CampaignIndexSchema(ResponseSchema):
    items = fields.List(fields.Nested(CampaignIndexEntrySchema))


class BudgetLimitsSchema(ResponseSchema):
    min_minor = fields.Integer()
    max_minor = fields.Integer(allow_none=True)
    confirm_at_or_above_minor = fields.Integer(
        metadata={"description": "The proposer confirms a budget of at least this amount before it is sent."}
    )
    confirm_at_or_below_minor = fields.Integer(
        metadata={"description": "The proposer confirms a budget of at most this amount before it is sent."}
    )
    spend_floor_minor = fields.Integer(
        allow_none=True,
        metadata={"description": "Today, Meta refuses a reduction to less than this: 110% of an ad set's spend."},
    )


class ChangeOptionsSchema(ResponseSchema):
    allowed_actions = fields.List(fields.String(validate=validate.OneOf([*map(str, CHANGE_TYPES)])))
    budget_limits = fields.Nested(BudgetLimitsSchema, allow_none=True)
    budget_read_only_reason = fields.Enum(BudgetReadOnlyReason, by_value=True, allow_none=True)


class AdSetSchema(BudgetedObjectSchema, ChangeOptionsSchema):
    end_at = fields.DateTime(allow_none=True)


class AdSchema(AdObjectSchema):
    ad_set_id = fields.UUID()
    review_feedback = fields.String(allow_none=True)


class CampaignDetailSchema(CampaignSchema, ChangeOptionsSchema):
    org_id = fields.UUID()
    objective = fields.String(allow_none=True)
    spend_cap_minor = fields.Integer(allow_none=True)
    stop_at = fields.DateTime(allow_none=True)
    ad_sets = fields.List(fields.Nested(AdSetSchema))
    ads = fields.List(fields.Nested(AdSchema))
    ads_manager_url = fields.String()
