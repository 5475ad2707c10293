"""Inspection of an access token."""

from dataclasses import dataclass
from datetime import UTC, datetime

from countersign.meta_api.client import GraphClient, JsonObject

REQUIRED_SCOPES = frozenset({"ads_read", "ads_management", "business_management"})
# Needed only to create ads.
PAGE_SCOPES = frozenset({"pages_show_list", "pages_read_engagement", "pages_manage_ads"})


@dataclass(frozen=True)
class TokenInfo:
    """`expires_at` is None for a token that never expires. An unparsable token has no `app_id` or `token_type`."""

    is_valid: bool
    app_id: str | None
    token_type: str | None
    expires_at: datetime | None
    scopes: frozenset[str]

    @property
    def missing_scopes(self) -> list[str]:
        return sorted(REQUIRED_SCOPES - self.scopes)


def fetch_token_info(client: GraphClient) -> TokenInfo:
    """Inspect the client's access token. The request is authenticated with the app id and secret.

    A bad access token gives `is_valid=False`; a GraphError of kind TOKEN_INVALID means a bad app id or secret.
    """
    parameters = {"input_token": client.credentials.access_token}
    return client.fetch_object("debug_token", parameters, parse_token_info, use_app_token=True)


def parse_token_info(body: JsonObject) -> TokenInfo:
    data = body["data"]
    return TokenInfo(
        is_valid=data["is_valid"],
        app_id=data.get("app_id"),
        token_type=data.get("type"),
        expires_at=datetime.fromtimestamp(data["expires_at"], UTC) if data.get("expires_at") else None,
        scopes=frozenset(data.get("scopes", ())),
    )
