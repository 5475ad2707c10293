"""Figures for a period, read from the stored metrics."""

from typing import Any
from uuid import UUID

from countersign.api.authentication import create_blueprint, get_request_membership, get_request_user
from countersign.api.schemas.metrics import (
    CampaignReportSchema,
    MetricsSummarySchema,
    PeriodQuerySchema,
    SummaryQuerySchema,
)
from countersign.campaigns.models import Campaign
from countersign.metrics.periods import DayRange, Period
from countersign.metrics.reports import load_campaign_report
from countersign.metrics.rollups import commit_overdue_rollups
from countersign.metrics.summary import Summary, load_summary
from countersign.organizations.access import get_accessible_resource
from countersign.proposals.campaign_history import list_applied_changes

blueprint = create_blueprint("metrics")


@blueprint.get("/metrics/summary")
@blueprint.arguments(SummaryQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, MetricsSummarySchema)
def get_summary(org_id: UUID, period: Period, currency: str | None) -> Summary:
    """Get the totals, trend and coverage of the member's scope, in one currency"""
    membership = get_request_membership(org_id)
    commit_overdue_rollups(org_id)
    return load_summary(membership, period, currency)


@blueprint.get("/campaigns/<uuid:campaign_id>/metrics")
@blueprint.arguments(PeriodQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, CampaignReportSchema)
def get_campaign_report(campaign_id: UUID, period: Period) -> dict[str, Any]:
    """Get a campaign's totals, its trend with the applied changes, and the spend of its ads"""
    campaign, _ = get_accessible_resource(get_request_user().id, Campaign, campaign_id)
    report = load_campaign_report(campaign, period)
    trend_range = DayRange(report.trend[0].day, report.trend[-1].day)
    return vars(report) | {"applied_changes": list_applied_changes(campaign, trend_range)}
