"""Running campaigns, alert rules and the findings that the API lists for them."""

from datetime import timedelta
from decimal import Decimal

from countersign.findings.models import AlertComparison, AlertWindow
from countersign.findings.rule_validation import AlertRuleValues
from countersign.metrics.definitions import Metric
from tests.fakes.clock import START_TIME
from tests.support.ad_factories import create_ad_set, create_campaign
from tests.support.insights import fetch_json, set_daily_insights

OLD_EDIT_TIME = START_TIME - timedelta(days=60)
# ROAS 4, 10 per purchase and a click-through rate of 2%.
NORMAL_DAY = {"spend": 100, "purchases": 10, "purchase_value": 400, "impressions": 10_000, "clicks": 200}
RECENT_AGES = range(1, 4)
BASELINE_AGES = range(4, 11)


def create_running_campaign(graph, account, name="Test campaign", **graph_fields):
    """Return a campaign with an ad set, a daily budget of 100 and NORMAL_DAY on each of the last 10 days."""
    fields = {"daily_budget": 100 * account.currency_offset, "updated_time": OLD_EDIT_TIME} | graph_fields
    campaign = create_campaign(graph, account, name, **fields)
    create_ad_set(graph, campaign, updated_time=OLD_EDIT_TIME)
    set_days(graph, campaign, range(1, 11))
    return campaign


def set_days(graph, campaign, ages, **changes):
    set_daily_insights(graph, campaign.external_id, ages, **NORMAL_DAY | changes)


def clear_days(graph, campaign, ages):
    set_daily_insights(graph, campaign.external_id, ages)


def build_rule_values(metric="roas", comparison="below", threshold="5", window="3d", **fields):
    values = (Metric(metric), AlertComparison(comparison), Decimal(threshold), AlertWindow(window))
    return AlertRuleValues(fields.pop("name", "Test rule"), *values, **fields)


def fetch_finding_page(member, **query):
    return fetch_json(member, "/findings", orgId=member.membership.org_id, **query)


def fetch_findings(member, **query):
    return fetch_finding_page(member, **query)["items"]


def fetch_finding_codes(member, **query):
    return [finding["code"] for finding in fetch_findings(member, **query)]
