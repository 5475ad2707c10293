"""Reads of business managers and their ad accounts."""

from dataclasses import dataclass

from countersign.meta_api.client import GraphClient, JsonObject
from countersign.meta_api.values import parse_budget, parse_integer, parse_or_none, parse_spend_cap

ACCOUNT_FIELDS = (
    "id,name,currency,timezone_name,account_status,disable_reason,min_daily_budget,user_tasks,"
    "spend_cap,amount_spent,default_dsa_beneficiary,default_dsa_payor"
)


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
    account_status: int
    disable_reason: int
    min_daily_budget_minor: int | None
    spend_cap_minor: int | None
    # The spend that counts against the cap.
    amount_spent_minor: int | None
    user_tasks: tuple[str, ...]
    default_dsa_beneficiary: str | None
    default_dsa_payor: str | None


def fetch_business(client: GraphClient, business_id: str) -> PlatformBusiness:
    return client.fetch_object(business_id, {"fields": "id,name"}, lambda row: PlatformBusiness(row["id"], row["name"]))


def list_business_accounts(client: GraphClient, business_id: str) -> list[PlatformAdAccount]:
    """List owned and client accounts, each once. The token may be unable to read some of them."""
    accounts = {
        account.external_id: account
        for edge in ("owned_ad_accounts", "client_ad_accounts")
        for account in client.list_objects(f"{business_id}/{edge}", {"fields": ACCOUNT_FIELDS}, parse_account)
    }
    return list(accounts.values())


def fetch_account(client: GraphClient, account_id: str) -> PlatformAdAccount:
    return client.fetch_object(account_id, {"fields": ACCOUNT_FIELDS}, parse_account)


def parse_account(row: JsonObject) -> PlatformAdAccount:
    return PlatformAdAccount(
        external_id=row["id"],
        name=row.get("name") or row["id"],
        currency=row["currency"],
        timezone_name=row["timezone_name"],
        account_status=row["account_status"],
        disable_reason=row.get("disable_reason", 0),
        min_daily_budget_minor=parse_budget(row.get("min_daily_budget")),
        spend_cap_minor=parse_or_none(row, "spend_cap", parse_spend_cap),
        amount_spent_minor=parse_or_none(row, "amount_spent", parse_integer),
        user_tasks=tuple(row.get("user_tasks", ())),
        default_dsa_beneficiary=row.get("default_dsa_beneficiary"),
        default_dsa_payor=row.get("default_dsa_payor"),
    )
