import pytest

from countersign.core.assistant_model import ModelRequest, UserTurn
from countersign.core.settings import SUPPORTED_LOCALES
from dev.demo_model.model import HELP_TEXT, choose_output
from dev.demo_model.suggestions import load_suggestions
from tests.support.assistant_requests import ask_question
from tests.support.insights import set_daily_insights, sync_accounts


@pytest.fixture(autouse=True)
def use_demo_model(app, adapters, monkeypatch):
    def stream_turn(request):
        yield choose_output(request)

    monkeypatch.setattr(adapters.assistant_model, "stream_turn", stream_turn)


@pytest.mark.parametrize("suggestion", load_suggestions("en").values())
def test_every_suggestion_is_answered(member, graph, account, campaign, suggestion):
    set_daily_insights(graph, campaign.external_id, range(1, 8), spend="10", purchases=1, purchase_value="40")
    sync_accounts(account)

    reply = ask_question(member, suggestion)

    assert reply["state"] == "complete"
    assert reply["notices"] == []
    assert reply["text"] != HELP_TEXT


@pytest.mark.parametrize(
    ("question", "expected"),
    [
        ("Pause test campaign.", {"status": "PAUSED"}),
        ("Raise the budget of Test campaign", {"dailyBudgetMinor": 6000}),
        ("Raise the budget of Test campaign by 10%", {"dailyBudgetMinor": 5500}),
        ("lower the daily budget of Test campaign by 5", {"dailyBudgetMinor": 4500}),
        ("Lower the budget of Test campaign to $32.50", {"dailyBudgetMinor": 3250}),
    ],
)
def test_change_request_gives_a_draft(member, campaign, question, expected):
    assert [draft["after"] for draft in ask_question(member, question)["drafts"]] == [expected]


def test_request_after_a_draft_gives_a_draft(member, campaign):
    ask_question(member, "Raise the budget of Test campaign")

    [draft] = ask_question(member, "Pause test campaign.")["drafts"]

    assert draft["type"] == "pause"


@pytest.mark.parametrize("locale", SUPPORTED_LOCALES)
def test_translated_suggestions_call_their_tools(locale):
    requests = {key: ModelRequest("", [UserTurn(text)], []) for key, text in load_suggestions(locale).items()}

    assert {key: choose_output(request).name for key, request in requests.items()} == {
        "week": "get_summary",
        "attention": "get_findings",
        "best": "rank_campaigns",
        "waiting": "get_proposals",
    }


def test_suggestion_with_a_direction_mark_is_answered(member):
    assert ask_question(member, "\u200f" + load_suggestions("ar")["waiting"])["text"] == "Nothing waits for approval."
