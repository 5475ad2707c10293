"""A script yields tool calls, receives their results and returns the text of the reply."""

import re
from collections.abc import Callable, Generator

from babel.numbers import format_currency

from countersign.core.assistant_model import ToolCall
from countersign.core.database import JsonObject

Steps = Generator[ToolCall, JsonObject, str]
Script = Callable[[re.Match[str], str], Steps]


def format_amount(amount: float, currency: str) -> str:
    return format_currency(amount, currency, locale="en")


def format_link(name: str, path: str) -> str:
    escaped_name = re.sub(r"[\[\]\\*_`]", r"\\\g<0>", name)
    return f"[{escaped_name}]({path})"


def format_campaign_link(campaign: JsonObject) -> str:
    return format_link(campaign["name"], f"/campaigns/{campaign['campaign_id']}")
