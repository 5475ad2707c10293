import json
import re
import time
from collections.abc import Generator

from countersign.core.assistant_model import ModelRequest, ToolCall, ToolTurn, UserTurn
from dev.demo_model import answers, drafts
from dev.demo_model.scripts import Script
from dev.demo_model.suggestions import translate_suggestion

WORD_INTERVAL_SECONDS = 0.02
LOOKUP_SECONDS = 0.3

SCRIPTS_BY_PATTERN: dict[str, Script] = {
    r"\b(?P<type>pause|resume)\s+(?P<name>.+)": drafts.change_status,
    r"\b(?P<verb>raise|increase|lower|reduce|set)\b.*?\bbudget\s+(?:of|for|on)\s+(?P<name>.+?)"
    r"(?:\s+(?P<mode>to|by)\s+[$€£]?(?P<number>\d+(?:\.\d+)?)\s*(?P<percent>%)?)?$": drafts.change_budget,
    r"\b(?:plan|new campaign)\b": drafts.plan_campaign,
    r"\b(?:attention|findings?|alerts?)\b": answers.list_findings,
    r"\b(?:waiting|approvals?|proposals?)\b": answers.list_waiting_proposals,
    r"\b(?:best|top|roas|return)\b": answers.rank_campaigns,
    r"\b(?:week|7 days|spend|summary)\b": answers.summarize_week,
}
HELP_TEXT = """This development server has a demo model instead of a language model. It answers the suggested \
questions, and these requests in English:

- Pause *campaign*, or resume *campaign*
- Raise the budget of *campaign* by 20%, or lower it to an amount
- Plan a campaign for *account*, with a photo attached"""


class DemoModel:
    provider_name = "Local Demo Model"

    def stream_turn(self, request: ModelRequest) -> Generator[str | ToolCall]:
        output = choose_output(request)
        time.sleep(LOOKUP_SECONDS)
        if isinstance(output, ToolCall):
            yield output
            return
        for word in re.findall(r"\S+\s*", output):
            time.sleep(WORD_INTERVAL_SECONDS)
            yield word


def choose_output(request: ModelRequest) -> str | ToolCall:
    """Replay the question's script with the tool results so far, and return its next tool call or its answer."""
    questions = [(index, turn.text) for index, turn in enumerate(request.turns) if isinstance(turn, UserTurn)]
    question_index, question = questions[-1]
    results = [json.loads(turn.result_json) for turn in request.turns[question_index:] if isinstance(turn, ToolTurn)]
    first_line = translate_suggestion(question).partition("\n")[0].rstrip(".?! ")
    for pattern, script in SCRIPTS_BY_PATTERN.items():
        if match := re.search(pattern, first_line, re.IGNORECASE):
            steps = script(match, question)
            break
    else:
        return HELP_TEXT
    try:
        call = next(steps)
        for result in results:
            if "error" in result:
                return f"I could not do that. The server answered: {result.get('message', result['error'])}."
            call = steps.send(result)
    except StopIteration as end:
        return str(end.value)
    return call
