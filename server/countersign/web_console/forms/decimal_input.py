"""Numbers as people type them, in the digits of any script and with either decimal separator."""

import re
import unicodedata
from decimal import Decimal

MAX_TEXT_LENGTH = 40
# Arabic separators become ASCII ones, and apostrophes group digits as spaces do.
SEPARATOR_TABLE = str.maketrans({"\u066b": ".", "\u066c": " ", "'": " ", "’": " "})
AMBIGUOUS_NUMBER = re.compile(r"(?!0)\d{1,3}[.,]\d{3}")
NUMBER = re.compile(
    r"(?P<integer>(?!0)\d{1,3}(?P<separator>[., ])\d{3}(?:(?P=separator)\d{3})*|\d*)"
    r"(?:(?!(?P=separator))[.,](?P<fraction>\d+))?"
)


def parse_decimal(text: str) -> Decimal:
    """Raise ValueError with a message for the user."""
    text = " ".join(unicodedata.normalize("NFKC", text).translate(SEPARATOR_TABLE).split())
    if AMBIGUOUS_NUMBER.fullmatch(text):
        whole_number = re.sub(r"\D", "", text)
        raise ValueError(f"{text} can be read in two ways. Write {whole_number}, or use at most two decimals.")
    match = NUMBER.fullmatch(text) if 0 < len(text) <= MAX_TEXT_LENGTH else None
    if match is None:
        raise ValueError("Enter a number without a sign or symbol, such as 150 or 1.5.")
    integer_digits = re.sub(r"\D", "", match["integer"]) or "0"
    return Decimal(f"{integer_digits}.{match['fraction']}" if match["fraction"] else integer_digits)
