from typing import Any

from marshmallow import fields, validate

from countersign.api.schemas.base import OrgQuerySchema, RequestSchema, ResponseSchema
from countersign.metrics.ad_figures import AdFiguresState
from countersign.metrics.definitions import METRIC_DEFINITIONS, RATIOS, Metric, Unit
from countersign.metrics.periods import Period


class PeriodQuerySchema(RequestSchema):
    period = fields.Enum(
        Period, by_value=True, load_default=Period.LAST_7_DAYS, metadata={"description": "7d and 30d end yesterday."}
    )


class SummaryQuerySchema(OrgQuerySchema, PeriodQuerySchema):
    currency = fields.String(load_default=None, validate=validate.Regexp(r"^[A-Z]{3}$"))


def build_metric_field(metric: Metric) -> fields.Field[Any]:
    allow_none = metric in RATIOS
    match METRIC_DEFINITIONS[metric].unit:
        case Unit.COUNT:
            return fields.Integer(allow_none=allow_none)
        case Unit.MONEY | Unit.MULTIPLE:
            return fields.Float(allow_none=allow_none)
        case Unit.PERCENT:
            return fields.Float(allow_none=allow_none, metadata={"description": "In percent."})


class TotalsSchema(ResponseSchema):
    """Amounts are in major units. A ratio is null if its denominator is zero."""

    class Meta(ResponseSchema.Meta):
        include = {metric.value: build_metric_field(metric) for metric in Metric}  # noqa: RUF012


class ComparisonSchema(ResponseSchema):
    """The days that are complete in both the period and the period before it."""

    current = fields.Nested(TotalsSchema)
    previous = fields.Nested(TotalsSchema)


class TrendPointSchema(ResponseSchema):
    day = fields.Date()
    spend = fields.Float(allow_none=True, metadata={"description": "Null for an unsynced day."})
    purchases = fields.Integer(allow_none=True)
    purchase_value = fields.Float(allow_none=True)
    is_partial = fields.Boolean(
        metadata={"description": "An account has not been read since the day ended, or a row was unreadable."}
    )


class PeriodReportSchema(ResponseSchema):
    period = fields.Enum(Period, by_value=True)
    first_day = fields.Date()
    last_day = fields.Date()
    totals = fields.Nested(TotalsSchema, allow_none=True, metadata={"description": "Null if no day is synced."})
    comparison = fields.Nested(ComparisonSchema, allow_none=True)
    trend = fields.List(fields.Nested(TrendPointSchema))
    has_unreadable_rows = fields.Boolean(
        metadata={"description": "Meta sent an unreadable row for a day of the period, so the totals may be too low."}
    )


class SummaryCurrencySchema(ResponseSchema):
    currency = fields.String()
    currency_offset = fields.Integer(allow_none=True)
    account_count = fields.Integer()


class CoverageSchema(ResponseSchema):
    account_count = fields.Integer()
    covered_account_count = fields.Integer(metadata={"description": "Readable accounts that have stored metrics."})
    as_of = fields.DateTime(allow_none=True, metadata={"description": "The oldest read of a covered account."})
    is_syncing = fields.Boolean()
    backfill_progress = fields.Float(allow_none=True, metadata={"description": "From 0 to 1; null once complete."})


class MetricsSummarySchema(PeriodReportSchema):
    currency = fields.String(allow_none=True, metadata={"description": "Null if no account is in scope."})
    currencies = fields.List(fields.Nested(SummaryCurrencySchema))
    coverage = fields.Nested(CoverageSchema)


class AppliedChangeSchema(ResponseSchema):
    proposal_id = fields.UUID()
    day = fields.Date()


class AdFiguresSchema(ResponseSchema):
    """The state of spendByAdId. It can lag behind the totals, or lack some or all of their days."""

    state = fields.Enum(AdFiguresState, by_value=True)
    read_at = fields.DateTime(allow_none=True, metadata={"description": "Null if the state is missing."})


class CampaignReportSchema(PeriodReportSchema):
    read_at = fields.DateTime(allow_none=True)
    spend_by_ad_id = fields.Dict(
        keys=fields.UUID(), values=fields.Float(), metadata={"description": "An ad without delivery is absent."}
    )
    ad_figures = fields.Nested(AdFiguresSchema)
    applied_changes = fields.List(fields.Nested(AppliedChangeSchema))
