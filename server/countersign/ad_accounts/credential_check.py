"""Checks with Meta that credentials can manage a business manager's ad accounts. Nothing is stored."""

from dataclasses import dataclass

from countersign.ad_accounts.errors import (
    AppCredentialsInvalidError,
    BusinessInaccessibleError,
    ConnectionCheckUnavailableError,
    ConnectionRefusalError,
    TokenAppMismatchError,
    TokenExpiredError,
    TokenInvalidError,
    TokenScopesMissingError,
)
from countersign.core.runtime import get_now, get_runtime
from countersign.meta_api.accounts import (
    IncompleteAdAccount,
    PlatformAdAccount,
    PlatformBusiness,
    fetch_business,
    list_business_accounts,
)
from countersign.meta_api.client import GraphClient, GraphCredentials
from countersign.meta_api.errors import UNANSWERED_KINDS, GraphError, GraphErrorKind
from countersign.meta_api.tokens import TokenInfo, fetch_token_info

TIMEOUT_SECONDS = 15
# debug_token refuses another app's token with code 100 and no subcode, so only its message identifies the cause.
APP_MISMATCH_TEXT = "did not match the Viewing App"


@dataclass(frozen=True)
class CredentialCheck:
    token: TokenInfo
    business: PlatformBusiness
    accounts: list[PlatformAdAccount | IncompleteAdAccount]


def check_credentials(business_id: str, credentials: GraphCredentials) -> CredentialCheck:
    """Raise a ConnectionRefusalError that names the first value that is wrong."""
    if not business_id.isdecimal():
        raise BusinessInaccessibleError("The business manager ID must consist of digits")
    runtime = get_runtime()
    client = GraphClient(runtime.http_client, runtime.settings.meta_api_url, credentials, TIMEOUT_SECONDS)
    token = check_token(client)
    try:
        return CredentialCheck(token, fetch_business(client, business_id), list_business_accounts(client, business_id))
    except GraphError as error:
        if error.kind is GraphErrorKind.NOT_FOUND:
            raise BusinessInaccessibleError(
                f"Business manager {business_id} does not exist, or the token's system user does not belong to it"
            ) from error
        raise convert_error(error) from error


def check_token(client: GraphClient) -> TokenInfo:
    app_id = client.credentials.app_id
    try:
        token = fetch_token_info(client)
    except GraphError as error:
        if error.kind in (GraphErrorKind.TOKEN_INVALID, GraphErrorKind.APP_SECRET_INVALID):
            raise AppCredentialsInvalidError("Meta does not accept this app ID with this app secret") from error
        if error.code == 100 and APP_MISMATCH_TEXT in error.user_message:
            raise build_app_mismatch_error(app_id) from error
        raise convert_error(error) from error

    if token.expires_at is not None and token.expires_at <= get_now():
        raise TokenExpiredError(f"The access token expired on {token.expires_at:%Y-%m-%d}", expired_at=token.expires_at)
    if not token.is_valid:
        raise TokenInvalidError("Meta does not accept the access token: it is incomplete or was revoked")
    if token.app_id != app_id:
        raise build_app_mismatch_error(app_id)
    if token.missing_scopes:
        raise TokenScopesMissingError(
            f"The access token lacks these permissions: {', '.join(token.missing_scopes)}", scopes=token.missing_scopes
        )
    return token


def build_app_mismatch_error(app_id: str) -> TokenAppMismatchError:
    return TokenAppMismatchError(f"The access token was issued by another app than {app_id}", app_id=app_id)


def convert_error(error: GraphError) -> ConnectionRefusalError:
    if error.kind in (*UNANSWERED_KINDS, GraphErrorKind.RATE_LIMITED):
        return ConnectionCheckUnavailableError(f"The credentials could not be checked now: {error.user_message}")
    return ConnectionRefusalError(f"Meta refused the check: {error.user_message}", meta_message=error.user_message)
