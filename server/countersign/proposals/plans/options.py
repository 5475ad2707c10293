"""What an ad account can use in a plan, read from Meta and cached."""

from collections.abc import Collection
from dataclasses import asdict, dataclass, replace
from datetime import timedelta
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy.dialects.postgresql import insert

from countersign.ad_accounts.credentials import commit_and_create_guarded_client
from countersign.ad_accounts.models import AdAccount
from countersign.core.database import db
from countersign.core.errors import ApiError, NotFoundError
from countersign.core.runtime import get_now, get_settings
from countersign.meta_api.accounts import fetch_account
from countersign.meta_api.assets import (
    PlatformAsset,
    list_account_instagram_profiles,
    list_account_pages,
    list_account_pixels,
    list_user_pages,
)
from countersign.meta_api.errors import GraphError
from countersign.organizations.access import find_membership, require_permission
from countersign.organizations.models import Membership, Permission
from countersign.proposals.account_checks import require_editable_account
from countersign.proposals.errors import (
    AccountUnreadableError,
    convert_temporary_error,
)
from countersign.proposals.plans.models import CachedPlanOptions

CACHE_DURATION = timedelta(minutes=15)


class CurrencyUnsupportedError(ApiError):
    status_code, code = 409, "currency_unsupported"


@dataclass(frozen=True)
class PlanOptions:
    pages: list[PlatformAsset]
    # False if pages are those of the system user, because the account lists none.
    has_own_pages: bool
    instagram_profiles: list[PlatformAsset]
    pixels: list[PlatformAsset]
    min_daily_budget_minor: int
    default_dsa_beneficiary: str | None
    default_dsa_payor: str | None

    def map_asset_names(self) -> dict[str, str]:
        return {asset.external_id: asset.name for asset in (*self.pages, *self.instagram_profiles, *self.pixels)}

    def has_assets(self, asset_ids: Collection[str]) -> bool:
        """Without asset_ids, return whether there are a Page and a pixel: the form offers a retry for either."""
        return self.map_asset_names().keys() >= set(asset_ids) if asset_ids else bool(self.pages and self.pixels)


OPTIONS_ADAPTER = TypeAdapter(PlanOptions)


def get_account_for_plan(user_id: UUID, ad_account_id: UUID) -> tuple[AdAccount, Membership]:
    """Return the account, and the membership through which user_id may propose in it."""
    account = db.session.get(AdAccount, ad_account_id)
    membership = find_membership(user_id, account.org_id) if account else None
    if account is None or membership is None or not membership.can_access_account(ad_account_id):
        raise NotFoundError(f"AdAccount id={ad_account_id} was not found")
    require_permission(membership, Permission.PROPOSE)
    return account, membership


def commit_and_fetch_plan_options(
    account: AdAccount, membership: Membership, asset_ids: Collection[str] = ()
) -> PlanOptions:
    """The system user's Pages belong to every client, so only a member with access to all accounts gets them."""
    options = commit_and_load_options(account, asset_ids)
    return options if options.has_own_pages or membership.account_ids is None else replace(options, pages=[])


def commit_and_load_options(account: AdAccount, asset_ids: Collection[str]) -> PlanOptions:
    """Use the cache unless it lacks an asset, which may have been added in Meta since."""
    require_editable_account(account)
    if account.currency_offset is None:
        raise CurrencyUnsupportedError(f"currency={account.currency} has no known unit", currency=account.currency)
    cached_options = find_cached_options(account)
    if cached_options and cached_options.has_assets(asset_ids):
        return cached_options
    options = commit_options_read(account)
    values = {"options": asdict(options), "read_at": get_now()}
    statement = insert(CachedPlanOptions).values(ad_account_id=account.id, **values)
    db.session.execute(statement.on_conflict_do_update(index_elements=["ad_account_id"], set_=values))
    db.session.commit()
    return options


def find_cached_options(account: AdAccount) -> PlanOptions | None:
    row = db.session.get(CachedPlanOptions, account.id, populate_existing=True)
    if row is None or row.read_at + CACHE_DURATION <= get_now():
        return None
    return OPTIONS_ADAPTER.validate_python(row.options)


def commit_options_read(account: AdAccount) -> PlanOptions:
    try:
        client = commit_and_create_guarded_client(account, get_settings().meta_read_timeout_seconds)
        platform_account = fetch_account(client, account.external_id)
        own_pages = list_account_pages(client, account.external_id)
        return PlanOptions(
            pages=own_pages or list_user_pages(client),
            has_own_pages=bool(own_pages),
            instagram_profiles=list_account_instagram_profiles(client, account.external_id),
            pixels=list_account_pixels(client, account.external_id),
            min_daily_budget_minor=platform_account.min_daily_budget_minor or 1,
            default_dsa_beneficiary=platform_account.default_dsa_beneficiary,
            default_dsa_payor=platform_account.default_dsa_payor,
        )
    except GraphError as error:
        refusal = AccountUnreadableError(f"Meta refused the read of the plan options: {error}")
        raise convert_temporary_error(error) or refusal from error
