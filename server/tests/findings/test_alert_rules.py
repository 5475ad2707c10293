import pytest

from countersign.core.errors import NotFoundError, PermissionDeniedError
from countersign.findings import rules
from countersign.findings.errors import AlertRuleLimitError, InvalidAlertRuleError
from countersign.findings.rule_validation import validate_rule
from countersign.findings.rules import (
    commit_rule_creation,
    commit_rule_state,
    commit_rule_update,
    list_rules,
    preview_rule,
)
from tests.fakes.clock import START_TIME
from tests.support.ad_factories import create_account
from tests.support.audit import list_event_kinds
from tests.support.factories import create_member, create_organization
from tests.support.findings import build_rule_values, clear_days, create_running_campaign, fetch_findings, set_days
from tests.support.insights import fetch_json, sync_accounts


@pytest.fixture
def yen_account(graph, organization):
    account = create_account(graph, organization, "Yen account", currency="JPY")
    create_running_campaign(graph, account, "Yen campaign")
    return account


def get_violations(member, rule_values):
    with pytest.raises(InvalidAlertRuleError) as error:
        validate_rule(member.membership, rule_values)
    return error.value.violations


def fetch_alert_values(member):
    return [finding["value"] for finding in fetch_findings(member) if finding["kind"] == "alert"]


def fetch_notification_kinds(member):
    return [item["kind"] for item in fetch_json(member, "/notifications")["items"]]


@pytest.mark.parametrize(
    ("metric", "comparison", "threshold", "window", "expected_values"),
    [
        ("spend", "above", "699.99", "7d", [700]),
        ("spend", "above", "700", "7d", []),
        ("spend", "above", "30", "today", [40]),
        ("spend", "above", "999", "30d", [1000]),
        ("purchases", "below", "11", "1d", [10]),
        ("roas", "below", "4.01", "3d", [4]),
        ("roas", "below", "4", "3d", []),
        ("cost_per_purchase", "above", "9", "3d", [10]),
        ("ctr", "below", "2.5", "7d", [2]),
    ],
)
def test_rule_compares_metric_over_window(
    graph, account, campaign, admin, metric, comparison, threshold, window, expected_values
):
    set_days(graph, campaign, [0], spend=40, purchases=0, purchase_value=0)
    commit_rule_creation(admin.membership, build_rule_values(metric, comparison, threshold, window))

    sync_accounts(account)

    assert fetch_alert_values(admin) == expected_values


def test_new_rule_fires_without_sync(account, campaign, admin):
    sync_accounts(account)

    commit_rule_creation(admin.membership, build_rule_values(name="Low ROAS"))

    [alert] = fetch_findings(admin)
    assert alert["rule"] == {"name": "Low ROAS", "metric": "roas", "comparison": "below", "window": "3d"}
    assert alert["referenceValue"] == 5


def test_low_roas_alert_suggests_lower_budget(account, campaign, admin):
    sync_accounts(account)

    commit_rule_creation(admin.membership, build_rule_values())

    [alert] = fetch_findings(admin)
    assert alert["dailyBudgetMinor"] == 10_000
    assert alert["suggestedChange"]["dailyBudgetMinor"] == 8000


def test_rule_does_not_fire_before_first_sync(campaign, admin):
    commit_rule_creation(admin.membership, build_rule_values("spend", "below", "50"))

    assert fetch_findings(admin) == []


def test_ratio_rule_needs_1000_impressions(graph, account, campaign, admin):
    set_days(graph, campaign, [1], impressions=999)
    commit_rule_creation(admin.membership, build_rule_values(window="1d"))

    sync_accounts(account)

    assert fetch_alert_values(admin) == []


def test_low_sum_of_campaign_started_inside_window_is_no_alert(graph, account, admin):
    clear_days(graph, create_running_campaign(graph, account, updated_time=START_TIME), range(2, 11))
    commit_rule_creation(admin.membership, build_rule_values("spend", "below", "500", "7d"))

    sync_accounts(account)

    assert fetch_alert_values(admin) == []


def test_money_rule_covers_only_its_currency(account, yen_account, campaign, admin):
    commit_rule_creation(admin.membership, build_rule_values("spend", "above", "50", currency=" jpy"))

    sync_accounts(account, yen_account)

    assert [alert["campaign"]["name"] for alert in fetch_findings(admin)] == ["Yen campaign"]


def test_rule_covers_only_listed_accounts(account, yen_account, campaign, admin):
    commit_rule_creation(admin.membership, build_rule_values(account_ids=[account.id]))

    sync_accounts(account, yen_account)

    assert [alert["campaign"]["name"] for alert in fetch_findings(admin)] == [campaign.name]


def test_money_rule_over_two_currencies_is_invalid(account, yen_account, admin):
    listed_values = build_rule_values("spend", account_ids=[account.id, yen_account.id], currency="USD")

    assert get_violations(admin, listed_values) == {"currency": "currency_mismatch"}


def test_money_rule_for_every_account_needs_currency(account, yen_account, admin):
    assert get_violations(admin, build_rule_values("spend")) == {"currency": "currency_required"}


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"name": "  "}, {"name": "name_required"}),
        ({"name": "x" * 81}, {"name": "name_too_long"}),
        ({"threshold": "NaN"}, {"threshold": "threshold_out_of_range"}),
        ({"threshold": "0"}, {"threshold": "threshold_out_of_range"}),
        ({"metric": "ctr", "threshold": "101"}, {"threshold": "threshold_out_of_range"}),
        ({"metric": "purchases", "threshold": "1.5"}, {"threshold": "threshold_too_precise"}),
        ({"window": "today"}, {"window": "whole_days_required"}),
        ({"metric": "spend", "window": "today"}, {"window": "whole_days_required"}),
        ({"metric": "spend", "currency": "EUR"}, {"currency": "currency_mismatch"}),
        ({"account_ids": []}, {"account_ids": "accounts_required"}),
    ],
)
def test_invalid_rule_names_field(account, admin, fields, expected):
    assert get_violations(admin, build_rule_values(**fields)) == expected


def test_alerts_of_one_account_send_one_notification(graph, account, campaign, admin):
    create_running_campaign(graph, account, "Second campaign")
    commit_rule_creation(admin.membership, build_rule_values(account_ids=[account.id]))

    sync_accounts(account)
    sync_accounts(account)

    assert fetch_notification_kinds(admin) == ["alert_fired"]


def test_alert_does_not_notify_member_without_access(organization, account, yen_account, campaign, admin):
    limited_member = create_member(organization, "member", account_ids=[yen_account.id])
    commit_rule_creation(admin.membership, build_rule_values(account_ids=[account.id]))

    sync_accounts(account)

    assert fetch_notification_kinds(admin) == ["alert_fired"]
    assert fetch_notification_kinds(limited_member) == []


def test_disabling_rule_clears_alerts(account, campaign, admin):
    rule = commit_rule_creation(admin.membership, build_rule_values())
    sync_accounts(account)

    commit_rule_state(admin.membership, rule.id, is_enabled=False)

    assert fetch_findings(admin) == []
    assert list_event_kinds(rule.id) == ["alert_rule.created", "alert_rule.disabled"]


def test_edited_threshold_replaces_alerts(account, campaign, admin):
    rule = commit_rule_creation(admin.membership, build_rule_values())
    sync_accounts(account)

    commit_rule_update(admin.membership, rule.id, build_rule_values(threshold="3"))

    assert fetch_findings(admin) == []


def test_renaming_rule_does_not_fire_again(account, campaign, admin):
    rule = commit_rule_creation(admin.membership, build_rule_values())
    sync_accounts(account)

    commit_rule_update(admin.membership, rule.id, build_rule_values(name="Renamed"))

    [alert] = fetch_findings(admin)
    assert alert["rule"]["name"] == "Renamed"
    assert list_event_kinds(alert["id"]) == ["finding.fired"]


def test_preview_lists_accessible_matches(organization, account, yen_account, campaign):
    limited_member = create_member(organization, "member", account_ids=[account.id])
    sync_accounts(account, yen_account)

    matches = preview_rule(limited_member.membership, build_rule_values())

    assert [(match.campaign.id, match.measurement.value) for match in matches] == [(campaign.id, 4)]


def test_preview_stores_no_alert(account, campaign, member):
    sync_accounts(account)

    assert preview_rule(member.membership, build_rule_values())

    assert fetch_findings(member) == []


def test_limited_member_lists_only_rules_within_access(organization, account, yen_account, admin):
    limited_member = create_member(organization, "member", account_ids=[account.id])
    for name, account_ids in (("All", None), ("Both", [account.id, yen_account.id]), ("Own", [account.id])):
        commit_rule_creation(admin.membership, build_rule_values(name=name, account_ids=account_ids))

    assert [rule.name for rule in list_rules(limited_member.membership)] == ["Own"]


def test_member_cannot_change_rules(account, admin, member):
    rule = commit_rule_creation(admin.membership, build_rule_values())

    with pytest.raises(PermissionDeniedError):
        commit_rule_creation(member.membership, build_rule_values())
    with pytest.raises(PermissionDeniedError):
        commit_rule_state(member.membership, rule.id, is_enabled=False)


def test_other_tenant_cannot_use_rule_or_account(account, admin):
    rule = commit_rule_creation(admin.membership, build_rule_values())
    other_owner = create_member(create_organization("Other Agency"), "owner")

    with pytest.raises(NotFoundError):
        commit_rule_update(other_owner.membership, rule.id, build_rule_values())
    with pytest.raises(NotFoundError):
        commit_rule_creation(other_owner.membership, build_rule_values(account_ids=[account.id]))


def test_enabled_rule_count_is_limited(monkeypatch, account, admin):
    monkeypatch.setattr(rules, "MAX_ENABLED_RULE_COUNT", 1)
    commit_rule_creation(admin.membership, build_rule_values())

    with pytest.raises(AlertRuleLimitError):
        commit_rule_creation(admin.membership, build_rule_values())
