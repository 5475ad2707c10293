"""The seeded alert rule, and the earlier delivery that the impact checks compare with."""

from datetime import timedelta
from decimal import Decimal

from countersign.findings.models import AlertComparison, AlertMetric, AlertWindow
from countersign.findings.rule_validation import AlertRuleDraft
from countersign.findings.rules import create_rule
from countersign.metrics.periods import get_local_day
from countersign.organizations.models import Membership
from dev.seed.scenarios import SCENARIOS
from tests.fakes.graph_api import FakeGraphApi

ALERT_RULE = AlertRuleDraft(
    name="Purchases above target cost",
    metric=AlertMetric.COST_PER_PURCHASE,
    comparison=AlertComparison.ABOVE,
    threshold=Decimal(45),
    window=AlertWindow.LAST_7_DAYS,
    currency="USD",
)


def seed_alert_rule(owner: Membership) -> None:
    create_rule(owner, ALERT_RULE)


def scale_earlier_delivery(graph: FakeGraphApi) -> None:
    """Scale the days before each applied budget change to the old budget. The agency generated them at the new one."""
    campaigns = {campaign.name: campaign for campaign in graph.campaigns.values()}
    for scenario in SCENARIOS:
        if not (scenario.old_budget_minor and scenario.new_budget_minor):
            continue
        campaign, factor = campaigns[scenario.campaign_name], Decimal(scenario.old_budget_minor) / scenario.new_budget_minor
        apply_day = get_local_day(campaign.account.timezone_name, graph.clock() - timedelta(hours=scenario.hours_ago))
        ad_ids = {ad.id for ad_set in campaign.ad_sets for ad in ad_set.ads}
        for (ad_id, day), metrics in campaign.account.insights.items():
            if ad_id in ad_ids and day < apply_day:
                metrics.spend = (metrics.spend * factor).quantize(metrics.spend)
                metrics.purchase_value = (metrics.purchase_value * factor).quantize(metrics.purchase_value)
