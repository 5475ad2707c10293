from decimal import Decimal

import pytest

from countersign.findings.rules import list_rules
from tests.support.ad_factories import create_account, create_campaign
from tests.support.console import get_text, sign_in
from tests.support.factories import reload_row, update_row
from tests.support.insights import set_daily_insights, sync_accounts

RULE_FIELDS = {
    "name": "High spend",
    "metric": "spend",
    "comparison": "above",
    "threshold": "100",
    "window": "3d",
    "account_access": "all",
}


@pytest.fixture
def spending_campaigns(graph, organization, account, campaign):
    other_campaign = create_campaign(graph, create_account(graph, organization, "Other account"), "Other campaign")
    for external_id in (campaign.external_id, other_campaign.external_id):
        graph.add_ad_set(external_id, "Broad")
        set_daily_insights(graph, external_id, range(1, 4), spend="50")
    sync_accounts(account, other_campaign.account)


def post_rule(actor, path="/alert-rules/new", **overrides):
    return sign_in(actor).post(path, follow_redirects=True, **RULE_FIELDS | overrides)


@pytest.mark.usefixtures("spending_campaigns")
def test_preview_lists_the_campaigns(admin):
    text = get_text(post_rule(admin))

    assert "2 campaigns Other campaign Other account $150.00" in text


@pytest.mark.usefixtures("spending_campaigns")
def test_preview_saves_nothing(admin):
    post_rule(admin)

    assert list_rules(admin.membership) == []


@pytest.mark.usefixtures("spending_campaigns")
def test_preview_of_a_limited_member_covers_only_their_account(member, account):
    update_row(member.membership, account_ids=[account.id])

    text = get_text(post_rule(member))

    assert "1 campaign Test campaign" in text
    assert "Other" not in text


@pytest.mark.usefixtures("spending_campaigns")
def test_fired_alert_is_named_in_the_audit_log(admin):
    post_rule(admin, save="")

    assert "raised the alert “High spend” on “Test campaign”" in get_text(sign_in(admin).get("/audit-log"))


def test_saved_rule_is_listed_in_words(admin, account):
    assert "Spend above $1,250.50 · Last 3 days" in get_text(post_rule(admin, threshold="1.250,50", save=""))


def test_edit_changes_the_rule(admin, account):
    post_rule(admin, save="")
    [rule] = list_rules(admin.membership)

    post_rule(admin, f"/alert-rules/{rule.id}", threshold="250", save="")

    assert reload_row(rule).threshold == 250


def test_rule_can_be_turned_off(admin, account):
    post_rule(admin, save="")
    [rule] = list_rules(admin.membership)

    sign_in(admin).post(f"/alert-rules/{rule.id}/disable")

    assert reload_row(rule).is_enabled is False


@pytest.mark.parametrize(("button", "status_code"), [({}, 200), ({"save": ""}, 422)])
def test_only_saving_needs_a_name(admin, account, button, status_code):
    assert post_rule(admin, name=" ", **button).status_code == status_code


def test_violation_is_explained(admin, account):
    assert "Today works only for" in get_text(post_rule(admin, metric="roas", window="today", save=""))


@pytest.mark.parametrize(("currency", "text"), [("USD", "$30,000"), ("HUF", "30.000 Ft")])
def test_threshold_is_read_in_the_currency_of_the_accounts(graph, organization, admin, currency, text):
    create_account(graph, organization, currency=currency)

    post_rule(admin, threshold=text, save="")

    assert [rule.threshold for rule in list_rules(admin.membership)] == [Decimal(30_000)]


def test_ambiguous_threshold_is_refused_with_its_cause(admin, account):
    assert "could mean thousands or decimals" in get_text(post_rule(admin, metric="roas", threshold="1.500", save=""))
