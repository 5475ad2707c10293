"""Reads of business managers and their ad accounts."""

import re
from dataclasses import dataclass
from zoneinfo import ZoneInfo, available_timezones

from countersign.meta_api.client import GraphClient, JsonObject
from countersign.meta_api.objects import parse_object_name
from countersign.meta_api.values import (
    PARSE_ERRORS,
    parse_budget,
    parse_decimal,
    parse_enum_value,
    parse_id,
    parse_integer,
    parse_or_none,
    parse_spend_cap,
    parse_text,
)

ACCOUNT_FIELDS = (
    "id,name,currency,timezone_name,timezone_offset_hours_utc,account_status,disable_reason,min_daily_budget,"
    "user_tasks,spend_cap,amount_spent,default_dsa_beneficiary,default_dsa_payor"
)
ACCOUNT_ID_PATTERN = re.compile(r"act_\d{1,30}", re.ASCII)
CURRENCY_PATTERN = re.compile("[A-Z]{3}")
TIMEZONE_NAMES = available_timezones()


@dataclass(frozen=True)
class PlatformBusiness:
    external_id: str
    name: str


@dataclass(frozen=True)
class PlatformAdAccount:
    """`external_id` has the `act_` prefix. `min_daily_budget_minor` is a lower bound: Meta can require more."""

    external_id: str
    name: str
    currency: str
    timezone_name: str
    account_status: int | None
    disable_reason: int
    min_daily_budget_minor: int | None
    spend_cap_minor: int | None
    # The spend that counts against the cap.
    amount_spent_minor: int | None
    user_tasks: tuple[str, ...]
    default_dsa_beneficiary: str | None
    default_dsa_payor: str | None


@dataclass(frozen=True)
class IncompleteAdAccount:
    """A listed account without a readable currency or time zone, typically one that the token may not read."""

    external_id: str
    name: str


def fetch_business(client: GraphClient, business_id: str) -> PlatformBusiness:
    return client.fetch_object(
        business_id, {"fields": "id,name"}, lambda row: PlatformBusiness(parse_id(row["id"]), parse_object_name(row))
    )


def list_business_accounts(client: GraphClient, business_id: str) -> list[PlatformAdAccount | IncompleteAdAccount]:
    """List owned and client accounts, each once. The token may be unable to read some of them."""
    accounts: dict[str, PlatformAdAccount | IncompleteAdAccount] = {}
    for edge in ("owned_ad_accounts", "client_ad_accounts"):
        for account in client.list_readable_objects(
            f"{business_id}/{edge}", {"fields": ACCOUNT_FIELDS}, parse_listed_account
        ):
            if not isinstance(accounts.get(account.external_id), PlatformAdAccount):
                accounts[account.external_id] = account
    return list(accounts.values())


def fetch_account(client: GraphClient, account_id: str) -> PlatformAdAccount:
    return client.fetch_object(account_id, {"fields": ACCOUNT_FIELDS}, parse_account)


def parse_listed_account(row: JsonObject) -> PlatformAdAccount | IncompleteAdAccount:
    try:
        return parse_account(row)
    except PARSE_ERRORS:
        return IncompleteAdAccount(parse_matching_text(row["id"], ACCOUNT_ID_PATTERN), parse_object_name(row))


def parse_account(row: JsonObject) -> PlatformAdAccount:
    return PlatformAdAccount(
        external_id=parse_matching_text(row["id"], ACCOUNT_ID_PATTERN),
        name=parse_object_name(row),
        currency=parse_matching_text(row["currency"], CURRENCY_PATTERN),
        timezone_name=parse_timezone_name(row),
        account_status=parse_or_none(row, "account_status", parse_integer),
        disable_reason=parse_or_none(row, "disable_reason", parse_integer) or 0,
        min_daily_budget_minor=parse_or_none(row, "min_daily_budget", parse_budget),
        spend_cap_minor=parse_or_none(row, "spend_cap", parse_spend_cap),
        amount_spent_minor=parse_or_none(row, "amount_spent", parse_integer),
        user_tasks=parse_or_none(row, "user_tasks", lambda tasks: tuple(map(parse_enum_value, tasks))) or (),
        default_dsa_beneficiary=parse_or_none(row, "default_dsa_beneficiary", parse_text),
        default_dsa_payor=parse_or_none(row, "default_dsa_payor", parse_text),
    )


def parse_matching_text(value: object, pattern: re.Pattern[str]) -> str:
    if not pattern.fullmatch(text := parse_text(value)):
        raise ValueError(f"The value does not match pattern={pattern.pattern}")
    return text


def parse_timezone_name(row: JsonObject) -> str:
    """A zone that the time zone database lacks is replaced by the fixed zone nearest to its current offset."""
    name = parse_or_none(row, "timezone_name", parse_text)
    if name is None or name not in TIMEZONE_NAMES:
        # The names of the fixed zones have the opposite sign.
        name = f"Etc/GMT{-round(parse_decimal(row['timezone_offset_hours_utc'])):+d}"
    return ZoneInfo(name).key
