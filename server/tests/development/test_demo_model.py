import json
from pathlib import Path

import pytest

from dev.demo_model.model import HELP_TEXT, choose_output
from tests.support.assistant_requests import ask_question
from tests.support.insights import set_daily_insights, sync_accounts

APP_TEXT = json.loads((Path(__file__).parents[3] / "src/locales/en.json").read_text(encoding="utf-8"))["assistant"]


@pytest.fixture(autouse=True)
def use_demo_model(app, adapters, monkeypatch):
    def stream_turn(request):
        yield choose_output(request)

    monkeypatch.setattr(adapters.assistant_model, "stream_turn", stream_turn)


@pytest.mark.parametrize("suggestion", APP_TEXT["suggestions"].values())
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
