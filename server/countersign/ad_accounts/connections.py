"""Connecting and disconnecting business managers. The caller authorizes actor_id, which is None for an operator."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from countersign.ad_accounts.cache import store_accounts
from countersign.ad_accounts.credential_check import check_credentials
from countersign.ad_accounts.credentials import decrypt_secret, encrypt_secret
from countersign.ad_accounts.errors import AppCredentialsInvalidError
from countersign.ad_accounts.health import set_account_health
from countersign.ad_accounts.models import AdAccount, BusinessManager, UnreadableReason
from countersign.audit.events import record_audit_event
from countersign.core.database import commit_before_request, db
from countersign.core.runtime import get_now
from countersign.meta_api.client import GraphCredentials
from countersign.meta_api.tokens import PAGE_SCOPES

# These concern the whole connection, so a passed credential check shows that they no longer hold.
CONNECTION_REASONS = (
    UnreadableReason.TOKEN_EXPIRED,
    UnreadableReason.TOKEN_INVALID,
    UnreadableReason.APP_SECRET_INVALID,
    UnreadableReason.USER_CHECKPOINT,
    UnreadableReason.DISCONNECTED,
    UnreadableReason.VERSION_EXPIRED,
)


@dataclass(frozen=True)
class ConnectionResult:
    business_manager: BusinessManager
    account_count: int
    # Needed only to create ads, so the connection is saved without them.
    missing_page_scopes: list[str]


def commit_connection(
    org_id: UUID, business_id: str, credentials: GraphCredentials, *, actor_id: UUID | None = None
) -> ConnectionResult:
    """Check the credentials, then store them and make every sync due. A known business_id keeps its history."""
    credentials = GraphCredentials(
        credentials.access_token.strip(), credentials.app_id.strip(), credentials.app_secret.strip()
    )
    commit_before_request()
    check = check_credentials(business_id.strip(), credentials)

    statement = insert(BusinessManager).values(
        id=uuid4(),
        org_id=org_id,
        external_id=check.business.external_id,
        name=check.business.name,
        app_id=credentials.app_id,
        connected=False,
    )
    db.session.execute(statement.on_conflict_do_nothing())
    business_manager = lock_business_manager(org_id, check.business.external_id)
    record_event(business_manager, "token_replaced" if business_manager.connected else "connected", actor_id)
    business_manager.connected = True
    business_manager.reset_sync_failures()
    business_manager.unreadable_reason = None
    business_manager.app_id = credentials.app_id
    business_manager.access_token_ciphertext = encrypt_secret(credentials.access_token)
    business_manager.app_secret_ciphertext = encrypt_secret(credentials.app_secret)
    business_manager.token_expires_at = check.token.expires_at

    store_accounts(business_manager, check.accounts)
    accounts, now = lock_accounts(business_manager), get_now()
    for account in accounts:
        start_reimport(account)
    for source in (business_manager, *accounts):
        source.next_sync_at = max(now, source.sync_deferred_until or now)
    db.session.commit()
    return ConnectionResult(business_manager, len(check.accounts), sorted(PAGE_SCOPES - check.token.scopes))


def start_reimport(account: AdAccount) -> None:
    if account.unreadable_reason in CONNECTION_REASONS:
        set_account_health(account, None)
    account.is_reimport_pending = True


def replace_access_token(
    business_manager: BusinessManager, access_token: str, *, actor_id: UUID | None = None
) -> ConnectionResult:
    """Replace the token with one that the same Meta app issued."""
    if business_manager.app_secret_ciphertext is None:
        raise AppCredentialsInvalidError("The business manager is disconnected: connect it with the app ID and secret")
    app_secret = decrypt_secret(business_manager.app_secret_ciphertext)
    credentials = GraphCredentials(access_token, business_manager.app_id, app_secret)
    return commit_connection(business_manager.org_id, business_manager.external_id, credentials, actor_id=actor_id)


def commit_disconnection(business_manager: BusinessManager, *, actor_id: UUID | None = None) -> None:
    """Erase the credentials and stop the syncs. Accounts, campaigns and proposals stay."""
    business_manager = lock_business_manager(business_manager.org_id, business_manager.external_id)
    if business_manager.connected:
        record_event(business_manager, "disconnected", actor_id)
        business_manager.connected = False
        business_manager.unreadable_reason = UnreadableReason.DISCONNECTED
        business_manager.access_token_ciphertext = business_manager.app_secret_ciphertext = None
        business_manager.token_expires_at = business_manager.next_sync_at = None
        business_manager.reset_sync_failures()
        for account in lock_accounts(business_manager):
            account.next_sync_at, account.is_reimport_pending = None, False
            set_account_health(account, UnreadableReason.DISCONNECTED)
    db.session.commit()


def lock_business_manager(org_id: UUID, external_id: str) -> BusinessManager:
    statement = select(BusinessManager).filter_by(org_id=org_id, external_id=external_id)
    return db.session.scalars(statement.with_for_update(key_share=True).execution_options(populate_existing=True)).one()


def lock_accounts(business_manager: BusinessManager) -> Sequence[AdAccount]:
    statement = select(AdAccount).filter_by(bm_id=business_manager.id).order_by(AdAccount.id)
    return db.session.scalars(statement.with_for_update(key_share=True).execution_options(populate_existing=True)).all()


def record_event(business_manager: BusinessManager, verb: str, actor_id: UUID | None) -> None:
    record_audit_event(
        f"business_manager.{verb}",
        subject_id=business_manager.id,
        actor_id=actor_id,
        org_id=business_manager.org_id,
        details={"external_id": business_manager.external_id},
    )
