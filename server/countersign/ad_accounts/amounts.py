"""An ad account's amounts in major units, and as English text for the console."""

from decimal import Decimal
from functools import lru_cache

from babel.numbers import format_currency

from countersign.ad_accounts.models import AdAccount

# Ten times this value is still an exact integer in JavaScript.
MAX_BUDGET_MINOR = 10**14

# The audit log repeats a proposal's amounts in each of its events.
format_currency_cached = lru_cache(maxsize=1024)(format_currency)


def convert_to_major(account: AdAccount, amount_minor: int | None) -> Decimal | None:
    """Return None also if the budget unit of the account's currency is unknown."""
    if amount_minor is None or account.currency_offset is None:
        return None
    return Decimal(amount_minor) / account.currency_offset


def format_money(amount: Decimal, account: AdAccount) -> str:
    return format_currency_cached(amount, account.currency, locale="en")


def format_budget(amount_minor: int, account: AdAccount) -> str:
    amount = convert_to_major(account, amount_minor)
    return "Unknown amount" if amount is None else format_money(amount, account)
