import pytest

from countersign.assistant.tools.registry import list_tool_definitions
from tests.fakes.assistant_model import build_call
from tests.support.ad_factories import create_account, create_campaign
from tests.support.assistant_requests import ask_with_calls
from tests.support.factories import update_row
from tests.support.findings import RECENT_AGES, create_running_campaign, set_days
from tests.support.insights import set_daily_insights, sync_accounts
from tests.support.proposal_requests import build_budget_body, post_action, submit_approved_proposal, submit_proposal


@pytest.fixture
def run_tool(member, model):
    def fetch_tool_result(tool_name, **arguments):
        ask_with_calls(member, build_call(tool_name, **arguments))
        return model.list_tool_results()[0]

    return fetch_tool_result


@pytest.fixture
def other_campaign(graph, account, campaign):
    """Spends 30 a day without purchases, while campaign spends 10 a day at a ROAS of 4."""
    other_campaign = create_campaign(graph, account, "100% Wool", daily_budget=3000)
    set_daily_insights(graph, campaign.external_id, range(1, 15), spend="10", purchases=1, purchase_value="40")
    set_daily_insights(graph, other_campaign.external_id, range(1, 15), spend="30")
    sync_accounts(account)
    return other_campaign


def test_every_tool_has_a_description():
    for tool in list_tool_definitions():
        assert tool.description


def test_every_tool_refuses_an_unknown_argument(member, model):
    ask_with_calls(member, *(build_call(tool.name, unknown=1) for tool in list_tool_definitions()))

    for result in model.list_tool_results():
        assert ["unknown"] in [problem["field"] for problem in result["problems"]]


def test_definition_inlines_an_optional_enum():
    [tool] = [tool for tool in list_tool_definitions() if tool.name == "rank_campaigns"]

    expected_schema = {"type": "string", "enum": ["ACTIVE", "PAUSED", "ARCHIVED", "DELETED"]}
    assert tool.parameters["properties"]["status"] == expected_schema


def test_summary_sums_the_period(run_tool, other_campaign):
    summary = run_tool("get_summary", period="7d")

    assert summary["currency"] == "USD"
    assert summary["totals"]["spend"] == 280
    assert summary["totals"]["roas"] == 1


@pytest.fixture
def scoped_account(graph, organization, member):
    """The only account in the member's scope. It spends 5 a day."""
    scoped_account = create_account(graph, organization, "Scoped")
    set_daily_insights(graph, create_campaign(graph, scoped_account, "Scoped").external_id, range(1, 15), spend="5")
    sync_accounts(scoped_account)
    update_row(member.membership, scope_account_ids=[scoped_account.id])
    return scoped_account


def test_summary_totals_one_account_outside_the_scope(run_tool, account, other_campaign, scoped_account):
    assert run_tool("get_summary", account_id=account.id)["totals"]["spend"] == 280


def test_summary_of_one_account_keeps_the_stored_scope(run_tool, account, other_campaign, scoped_account):
    run_tool("get_summary", account_id=account.id)

    assert run_tool("get_summary")["totals"]["spend"] == 35


def test_ranking_lists_an_account_outside_the_scope(run_tool, account, campaign, other_campaign, scoped_account):
    names = [row["name"] for row in run_tool("rank_campaigns", account_id=account.id)["campaigns"]]

    assert names == [other_campaign.name, campaign.name]


def test_ranking_follows_the_metric(run_tool, campaign, other_campaign):
    names = [row["name"] for row in run_tool("rank_campaigns", sort="roas")["campaigns"]]

    assert names == [campaign.name, other_campaign.name]


def test_comparison_gives_budgets_in_major_units(run_tool, campaign, other_campaign):
    rows = run_tool("compare_campaigns", campaign_ids=[campaign.id, other_campaign.id])["campaigns"]

    assert [(row["daily_budget"], row["totals"]["spend"]) for row in rows] == [(50, 70), (30, 210)]


@pytest.mark.parametrize("name", ["%", " wool  100 "])
def test_search_matches_literal_words_in_any_case(run_tool, other_campaign, name):
    assert [row["name"] for row in run_tool("find_campaigns", name=name)["campaigns"]] == [other_campaign.name]


def test_findings_name_their_campaign(run_tool, graph, account):
    set_days(graph, create_running_campaign(graph, account, "Launch"), RECENT_AGES, purchases=0, purchase_value=0)
    sync_accounts(account)

    [finding] = run_tool("get_findings")["findings"]

    assert finding["campaign"]["name"] == "Launch"
    assert finding["code"] == "spend_without_purchases"
    assert finding["value"] == 300


def test_proposals_have_their_values_in_major_units(run_tool, member, campaign):
    submit_proposal(member, build_budget_body(campaign, 7050))

    [proposal] = run_tool("get_proposals", state_group="waiting")["proposals"]

    assert proposal["before"] == {"daily_budget": 50}
    assert proposal["after"] == {"daily_budget": 70.5}


@pytest.fixture
def changed_campaign(owner, campaign):
    post_action(owner, submit_approved_proposal(owner, owner, build_budget_body(campaign)), "apply")
    return campaign


def test_applied_change_is_in_the_history(run_tool, changed_campaign):
    [proposal] = run_tool("get_campaign_history", campaign_id=changed_campaign.id)["proposals"]

    assert proposal["state"] == "applied"


def test_applied_change_has_pending_impact_checks(run_tool, changed_campaign):
    [change] = run_tool("get_impact_checks")["changes"]

    assert [check["state"] for check in change["checks"]] == ["pending", "pending"]
