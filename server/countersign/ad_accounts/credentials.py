"""A business manager's stored credentials: their encryption, and the clients for Meta that use them."""

from typing import TypeVar

from countersign.ad_accounts.models import AdAccount, BusinessManager
from countersign.ad_accounts.quota import FOREGROUND_SHARE, QuotaLedger, QuotaShare
from countersign.core.database import commit_before_request, db
from countersign.core.runtime import get_runtime, get_settings
from countersign.core.settings import create_cipher
from countersign.meta_api.client import GraphClient, GraphCredentials
from countersign.meta_api.errors import GraphError, GraphErrorKind

Client = TypeVar("Client", bound=GraphClient)


class DisconnectedError(GraphError):
    """The business manager has no credentials, so no request was sent."""


def create_graph_client(client_type: type[Client], business_manager: BusinessManager, timeout_seconds: float) -> Client:
    if business_manager.access_token_ciphertext is None or business_manager.app_secret_ciphertext is None:
        raise DisconnectedError(
            GraphErrorKind.TOKEN_INVALID, f"Business manager id={business_manager.id} is disconnected"
        )
    credentials = GraphCredentials(
        access_token=decrypt_secret(business_manager.access_token_ciphertext),
        app_id=business_manager.app_id,
        app_secret=decrypt_secret(business_manager.app_secret_ciphertext),
    )
    runtime = get_runtime()
    return client_type(runtime.http_client, runtime.settings.meta_api_url, credentials, timeout_seconds)


def commit_and_create_client(
    client_type: type[Client], account: AdAccount, timeout_seconds: float, share: QuotaShare | None = None
) -> Client:
    """The client shares the usage that Meta reports. Without a share it may use the whole quota, as an apply does."""
    # The session's copy can hold credentials that were erased or replaced during an earlier request to Meta.
    business_manager = db.session.get_one(BusinessManager, account.bm_id, populate_existing=True)
    commit_before_request()
    client = create_graph_client(client_type, business_manager, timeout_seconds)
    client.quota_guard = QuotaLedger(business_manager.app_id, account.external_id, share)
    return client


def commit_and_create_guarded_client(
    account: AdAccount, timeout_seconds: float, share: QuotaShare = FOREGROUND_SHARE
) -> GraphClient:
    """Return a client that raises QuotaReservedError instead of sending a request beyond share."""
    return commit_and_create_client(GraphClient, account, timeout_seconds, share)


def encrypt_secret(plaintext: str) -> bytes:
    return create_cipher(get_settings().token_encryption_keys).encrypt(plaintext.encode())


def decrypt_secret(ciphertext: bytes) -> str:
    return create_cipher(get_settings().token_encryption_keys).decrypt(ciphertext).decode()
