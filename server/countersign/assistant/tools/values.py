"""Conversion of figures for the model, which reads and writes amounts in major units."""

from decimal import Decimal
from typing import Annotated

from pydantic import Field, WithJsonSchema

from countersign.ad_accounts.amounts import convert_to_major
from countersign.ad_accounts.models import AdAccount
from countersign.assistant.errors import ToolRefusedError
from countersign.campaigns.delivery import Delivery
from countersign.campaigns.models import Campaign
from countersign.core.database import JsonObject
from countersign.metrics.definitions import METRIC_DEFINITIONS, Metric, Totals, Unit
from countersign.metrics.reports import PeriodReport

Amount = Annotated[
    Decimal,
    Field(gt=0, le=10**12, decimal_places=2),
    WithJsonSchema({"type": "number"}),
]


def convert_to_minor(account: AdAccount, amount: Decimal) -> int:
    amount_minor = amount * (account.currency_offset or 0)
    if not amount_minor or amount_minor % 1:
        raise ToolRefusedError(f"amount={amount} is not a whole number of the budget unit of {account.currency}")
    return int(amount_minor)


def describe_values(account: AdAccount, values: JsonObject) -> JsonObject:
    """values is the before or after of a change. The suffix _minor marks an amount."""
    return {
        name.removesuffix("_minor"): convert_to_major(account, value) if name.endswith("_minor") else value
        for name, value in values.items()
    }


def describe_campaign(campaign: Campaign, delivery: Delivery) -> JsonObject:
    return {
        "campaign_id": campaign.id,
        "name": campaign.name,
        "status": campaign.status,
        **describe_delivery(delivery),
        "account": campaign.account.name,
        "currency": campaign.account.currency,
        "daily_budget": convert_to_major(campaign.account, campaign.daily_budget_minor),
    }


def describe_delivery(delivery: Delivery) -> JsonObject:
    return {"delivery_status": delivery.status} | ({"delivery_cause": delivery.cause} if delivery.cause else {})


def describe_totals(totals: Totals | None) -> JsonObject | None:
    if totals is None:
        return None
    return {get_figure_name(metric): getattr(totals, metric) for metric in Metric}


def get_figure_name(metric: Metric) -> str:
    return f"{metric}_percent" if METRIC_DEFINITIONS[metric].unit is Unit.PERCENT else metric.value


def describe_report(report: PeriodReport) -> JsonObject:
    comparison = report.comparison
    return {
        "first_day": report.first_day,
        "last_day": report.last_day,
        "totals": describe_totals(report.totals),
        "totals_may_be_too_low": report.has_unreadable_rows,
        "comparison_with_previous_period": comparison
        and {"current": describe_totals(comparison.current), "previous": describe_totals(comparison.previous)},
    }
