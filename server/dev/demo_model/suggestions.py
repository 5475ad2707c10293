"""The app's suggested questions, which it sends in the user's language."""

import json
from functools import cache
from pathlib import Path

from countersign.core.settings import DEFAULT_LOCALE, SUPPORTED_LOCALES

LOCALES_DIRECTORY = Path(__file__).parents[3] / "src/locales"
RIGHT_TO_LEFT_MARK = "\u200f"


@cache
def load_suggestions(locale: str) -> dict[str, str]:
    catalog = json.loads((LOCALES_DIRECTORY / f"{locale}.json").read_text(encoding="utf-8"))
    return dict(catalog["assistant"]["suggestions"])


def translate_suggestion(question: str) -> str:
    """Return the English text of a suggested question. Any other question is returned unchanged."""
    for locale in SUPPORTED_LOCALES:
        for key, text in load_suggestions(locale).items():
            if text == question.removeprefix(RIGHT_TO_LEFT_MARK):
                return load_suggestions(DEFAULT_LOCALE)[key]
    return question
