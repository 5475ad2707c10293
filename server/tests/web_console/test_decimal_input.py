"""The console's side of the rule for typed amounts. The app's parseAmount.test.ts reads the same cases."""

import json
from decimal import Decimal
from pathlib import Path

import pytest

from countersign.ad_accounts.models import AdAccount
from countersign.web_console.forms.decimal_input import NumberFault, NumberInputError, parse_amount, parse_decimal

TABLE = json.loads(Path(__file__).with_name("amount_cases.json").read_bytes())
CASES = [(case["text"], case["currency"], case["expected"]) for case in TABLE["cases"] if case["language"] == "en"]


def build_account(currency):
    return AdAccount(currency=currency, currency_offset=TABLE["currencyOffsets"][currency])


@pytest.mark.parametrize(("text", "currency", "expected"), [case for case in CASES if isinstance(case[2], int)])
def test_amount_is_read_as_typed(text, currency, expected):
    account = build_account(currency)

    assert parse_amount(text, account) * account.currency_offset == expected


@pytest.mark.parametrize(("text", "currency", "expected"), [case for case in CASES if isinstance(case[2], str)])
def test_amount_is_refused_with_its_cause(text, currency, expected):
    with pytest.raises(NumberInputError) as error:
        parse_amount(text, build_account(currency))

    assert error.value.fault is NumberFault[expected.upper()]


def test_number_without_a_currency_has_decimals():
    assert parse_decimal("1,5") == Decimal("1.5")


def test_number_without_a_currency_takes_no_symbol():
    with pytest.raises(NumberInputError):
        parse_decimal("$5")
