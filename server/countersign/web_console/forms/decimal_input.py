"""Numbers and amounts as people type or paste them, in the digits of any script and with either decimal separator.

The app's parseAmount.ts has the same rule, and both are tested from amount_cases.json.
"""

import json
import re
import unicodedata
from collections.abc import Mapping
from decimal import Decimal
from enum import Enum
from pathlib import Path

from countersign.ad_accounts.models import AdAccount

MAX_TEXT_LENGTH = 64
MAX_DIGIT_COUNT = 15
MAX_FRACTION_LENGTH = 2
# The console is in English.
GROUP_SEPARATOR = ","
# Maps a lowercase symbol to the space-separated ISO codes that it can mean.
CURRENCIES_BY_SYMBOL: Mapping[str, str] = json.loads(Path(__file__).with_name("currency_symbols.json").read_bytes())

# Full-width and Arabic punctuation becomes ASCII, apostrophes become spaces, and direction marks are dropped.
CHARACTER_TABLE = str.maketrans(
    "\uff0c\u3001\u060c\uff0e\u3002\uff04'\u2019\u066c", ",,,..$   ", "\u200e\u200f\u061c\u2066\u2067\u2068\u2069"
)
# The dash of "50,-".
WHOLE_AMOUNT_MARK = re.compile(r"(?<=\d)[.,][-\u2013]+(?=\D*$)")
# A leading "." or "," belongs to the number, as in ".5". U+066B is the Arabic decimal separator.
AMOUNT = re.compile(r"(?P<prefix>\D*?)(?P<number>\d[\d.,\u066b ]*|[.,\u066b]\d+)(?P<suffix>\D*)")
# Groups of three digits, or the Indian 12,34,567, with one kind of separator.
GROUPED_INTEGER = re.compile(r"[1-9]\d{0,2}([., ])(?:\d{3}\1)*\d{3}|[1-9]\d?(?:,\d{2})+,\d{3}")
# A thousand in some languages and a fraction in others.
AMBIGUOUS_NUMBER = re.compile(r"[1-9]\d{0,2}[.,]\d{3}")
FRACTIONAL_NUMBER = re.compile(r"(.*)([.,\u066b])(\d*)")


class NumberFault(Enum):
    """The values are messages for the user."""

    EMPTY = "Enter a number, such as 150 or 1,250."
    INVALID = "Enter a number in digits and without a sign, such as 150 or 1,250."
    OTHER_CURRENCY = "That is not this field’s currency. Enter the number without a symbol."
    AMBIGUOUS = "That period could mean thousands or decimals. Write it like 1250 or 1.25."
    MISPLACED_SEPARATOR = "A thousands separator needs exactly three digits after it, as in 12,000."
    TOO_PRECISE = "Use at most two decimals, and none in a currency that has none."
    TOO_LARGE = "That number is too large."


class NumberInputError(ValueError):
    def __init__(self, fault: NumberFault) -> None:
        super().__init__(fault.value)
        self.fault = fault


def parse_amount(text: str, account: AdAccount) -> Decimal:
    """Return major units of account.currency, with no more decimals than its currency_offset allows."""
    amount = parse_decimal(text, account)
    amount_minor = amount * (account.currency_offset or 10**MAX_FRACTION_LENGTH)
    if amount_minor >= 10**MAX_DIGIT_COUNT:
        raise NumberInputError(NumberFault.TOO_LARGE)
    if amount_minor % 1:
        raise NumberInputError(NumberFault.TOO_PRECISE)
    return amount


def parse_decimal(text: str, account: AdAccount | None = None) -> Decimal:
    """With account, text is in its currency and may include that currency's symbol."""
    if len(text) > MAX_TEXT_LENGTH:
        raise NumberInputError(NumberFault.TOO_LARGE)
    text = normalize_text(text)
    match = AMOUNT.fullmatch(text)
    if match is None:
        raise NumberInputError(NumberFault.INVALID if text else NumberFault.EMPTY)
    for affix in (match["prefix"], match["suffix"]):
        validate_symbol(affix.strip(), account.currency if account else None)
    # The period in "kr.50" is a decimal point or the end of an abbreviation.
    if match["prefix"][-1:].isalpha() and match["number"].startswith("."):
        raise NumberInputError(NumberFault.AMBIGUOUS)

    integer, fraction = split_number(match["number"].strip(), has_decimals=not account or account.currency_offset != 1)
    digits = re.sub(r"\D", "", integer) or "0"
    return Decimal(f"{digits}.{fraction.rstrip('0')}")


def normalize_text(text: str) -> str:
    text = re.sub(r"\d", lambda digit: str(unicodedata.decimal(digit[0])), text).translate(CHARACTER_TABLE)
    return " ".join(WHOLE_AMOUNT_MARK.sub("", text).split())


def validate_symbol(affix: str, currency: str | None) -> None:
    symbol = re.sub(r"[.,\u066b ]", "", affix).lower()
    currencies = CURRENCIES_BY_SYMBOL.get(symbol, "").split()
    if not affix or currency in (symbol.upper(), *currencies):
        return
    is_currency = currencies or re.fullmatch("[A-Z]{3}", affix)
    raise NumberInputError(NumberFault.OTHER_CURRENCY if is_currency else NumberFault.INVALID)


def split_number(text: str, *, has_decimals: bool) -> tuple[str, str]:
    """Return the integer part, with its group separators, and the fraction digits."""
    if has_decimals and AMBIGUOUS_NUMBER.fullmatch(text) and GROUP_SEPARATOR not in text:
        raise NumberInputError(NumberFault.AMBIGUOUS)
    if text.isdecimal() or GROUPED_INTEGER.fullmatch(text):
        return text, ""

    match = FRACTIONAL_NUMBER.fullmatch(text)
    if match is None:
        raise NumberInputError(NumberFault.MISPLACED_SEPARATOR)
    integer, separator, fraction = match.groups()
    is_grouped = GROUPED_INTEGER.fullmatch(integer) and separator not in integer
    # "1,2000" and "500,00 ¥" are mistyped thousands rather than decimals.
    is_mistyped_group = separator == GROUP_SEPARATOR and len(fraction) > (MAX_FRACTION_LENGTH if has_decimals else 0)
    if not is_grouped and (is_mistyped_group or re.search(r"\D", integer)):
        raise NumberInputError(NumberFault.MISPLACED_SEPARATOR)
    if len(fraction) > MAX_FRACTION_LENGTH:
        raise NumberInputError(NumberFault.TOO_PRECISE)
    return integer, fraction
