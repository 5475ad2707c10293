from datetime import UTC, datetime

import pytest

from tests.support.ad_factories import create_account, create_campaign
from tests.support.console import get_text, sign_in
from tests.support.factories import reload_row, save_row
from tests.support.findings import create_running_campaign, set_days
from tests.support.insights import fetch_json
from tests.support.oversight import apply_change, edit_externally
from tests.support.plan_requests import build_plan_body
from tests.support.proposal_requests import build_budget_body, build_pause_body, submit_proposal
from tests.support.syncs import run_due_sync


def fetch_amounts(member):
    return [item["amount"] for item in fetch_json(member, "/monthly-budgets", orgId=member.membership.org_id)["items"]]


@pytest.mark.parametrize("text", ["12500.50", " 12.500,50 ", "12,500.5", "\u0661\u0662\u0665\u0660\u0660\u066b\u0665"])
def test_budget_is_saved_as_typed(account, admin, text):
    sign_in(admin).post(f"/budgets/{account.id}", amount=text)

    assert fetch_amounts(admin) == [12500.5]


@pytest.mark.parametrize(("currency", "text"), [("USD", "20,000"), ("JPY", "20,000"), ("HUF", "20.000 Ft")])
def test_budget_is_saved_with_grouped_thousands(graph, organization, admin, currency, text):
    account = create_account(graph, organization, currency=currency)

    sign_in(admin).post(f"/budgets/{account.id}", amount=text)

    assert fetch_amounts(admin) == [20_000]


@pytest.mark.parametrize("text", ["", "0", "-5", "12.500", "1,2000", "1.2345", "9" * 20])
def test_invalid_budget_is_refused(account, admin, text):
    response = sign_in(admin).post(f"/budgets/{account.id}", amount=text)

    assert response.status_code == 422
    assert fetch_amounts(admin) == []


def test_budget_is_refused_for_an_unlisted_currency(account, admin):
    account.currency, account.currency_offset = "GEL", None
    save_row(account)

    response = sign_in(admin).post(f"/budgets/{account.id}", amount="100")

    assert response.status_code == 422
    assert fetch_amounts(admin) == []


def test_report_shows_no_budget_amount_for_an_unlisted_currency(graph, account, campaign, owner):
    graph.accounts[account.external_id].currency = "GEL"
    edit_externally(graph, campaign, daily_budget=9000)
    run_due_sync(account)

    assert "Daily budget: Unknown amount → Unknown amount" in get_text(sign_in(owner).get(f"/reports/{account.id}"))


@pytest.fixture
def browser_with_budget(account, campaign, admin):
    """The admin's browser, after it has saved a monthly budget of $100 that the campaign will overrun."""
    run_due_sync(account)
    browser = sign_in(admin)
    browser.post(f"/budgets/{account.id}", amount="100")
    return browser


def test_budget_is_listed_with_its_spend(browser_with_budget):
    assert "$0.00 of $100.00 spent" in get_text(browser_with_budget.get("/budgets"))


def test_budget_can_be_removed(account, admin, browser_with_budget):
    browser_with_budget.post(f"/budgets/{account.id}/remove")

    assert fetch_amounts(admin) == []


def test_removed_budget_stays_in_the_audit_log(account, browser_with_budget):
    browser_with_budget.post(f"/budgets/{account.id}/remove")

    text = get_text(browser_with_budget.get("/audit-log"))
    assert "$100.00 → None" in text
    assert "Projected overrun" in text


def test_report_lists_an_applied_change_with_its_impact(graph, clock, account, owner):
    campaign = create_running_campaign(graph, account)
    apply_change(owner, build_budget_body(campaign, 15_000, reason="<b>Strong</b> week"))
    set_days(graph, campaign, range(-4, 1), spend=150)
    clock.advance(days=4)
    run_due_sync(account)

    text = get_text(sign_in(owner).get(f"/reports/{account.id}"))

    assert "Daily budget: $100.00 → $150.00 <b>Strong</b> week" in text
    assert "Confirmed by Meta $150.00" in text
    assert "72 hours* $450.00 $300.00 2.67× 4.00×" in text


def test_approved_first_share_counts_every_kind_of_change(graph, account, campaign, owner):
    apply_change(owner, build_budget_body(campaign))
    apply_change(owner, build_plan_body(graph, account, owner))
    edit_externally(graph, campaign, daily_budget=9000)
    run_due_sync(account)
    submit_proposal(owner, build_pause_body(campaign))

    text = get_text(sign_in(owner).get(f"/reports/{account.id}"))

    assert "66% 2 of 3 changes" in text


def test_report_lists_an_external_change_with_its_actor(graph, account, campaign, owner):
    apply_change(owner, build_budget_body(campaign))
    edit_externally(graph, campaign, daily_budget=9000)
    run_due_sync(account)

    text = get_text(sign_in(owner).get(f"/reports/{account.id}"))

    assert "Daily budget: $70.00 → $90.00 Changed Dana Whitfield" in text


def test_report_month_follows_the_account_time_zone(graph, clock, organization, owner):
    account = create_account(graph, organization, timezone_name="Asia/Tokyo")
    campaign = create_campaign(graph, account, daily_budget=5000)
    for hour, reason in ((14, "January reason"), (15, "February reason")):
        clock.now = datetime(2027, 1, 31, hour, 30, tzinfo=UTC)
        apply_change(owner, build_budget_body(reload_row(campaign), hour * 1000, reason=reason))

    text = get_text(sign_in(owner).get(f"/reports/{account.id}", month="2027-01"))

    assert "January reason" in text
    assert "February reason" not in text


def test_invalid_month_is_not_found(account, owner):
    assert sign_in(owner).get(f"/reports/{account.id}", month="2027-13").status_code == 404
