"""Token, proof and scope checks, and the `debug_token` endpoint."""

import hmac
from typing import Any

from tests.fakes.graph_api.errors import NAMED_ERRORS, build_named_error, build_parameter_error
from tests.fakes.graph_api.records import Business, Node, Token
from tests.fakes.graph_api.state import GraphState


def authenticate_token(state: GraphState, access_token: str, proof: str) -> Token:
    if error_name := find_token_error(state, access_token):
        raise build_named_error(error_name)
    token = state.tokens[access_token]
    if proof != hmac.new(token.app_secret.encode(), access_token.encode(), "sha256").hexdigest():
        raise build_named_error("app_secret_invalid")
    return token


def check_scopes(token: Token, method: str, node: Node) -> None:
    if isinstance(node, Business):
        sufficient_scopes = {"business_management"}
    else:
        sufficient_scopes = {"ads_read", "ads_management"} if method == "GET" else {"ads_management"}
    if sufficient_scopes.isdisjoint(token.scopes):
        raise build_named_error("permission_missing")


def debug_token(state: GraphState, app_token: str, input_token: str) -> dict[str, Any]:
    if not any(app_token == f"{token.app_id}|{token.app_secret}" for token in state.tokens.values()):
        raise build_named_error("token_invalid")
    if input_token in state.tokens and state.tokens[input_token].app_id != app_token.partition("|")[0]:
        raise build_parameter_error("The App_id in the input_token did not match the Viewing App")
    error_name = find_token_error(state, input_token)
    data: dict[str, Any] = {"is_valid": error_name is None, "scopes": []}
    if token := state.tokens.get(input_token):
        expires_at = int(token.expires_at.timestamp()) if token.expires_at else 0
        data |= {"app_id": token.app_id, "type": "SYSTEM_USER", "expires_at": expires_at, "scopes": token.scopes}
    if error_name:
        error = NAMED_ERRORS[error_name][1]
        data["error"] = {"code": error["code"], "subcode": error.get("error_subcode"), "message": error["message"]}
    return {"data": data}


def find_token_error(state: GraphState, access_token: str) -> str | None:
    token = state.tokens.get(access_token)
    if token is None:
        return "token_invalid"
    return "token_expired" if token.expires_at and token.expires_at <= state.clock() else token.error
