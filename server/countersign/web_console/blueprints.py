"""Blueprint factories, which apply the access rules before a page's own code runs."""

from typing import Any

from flask import Blueprint, g, request, session

from countersign.device_confirmation import is_administration_blocked, require_confirmation_to_administer
from countersign.organizations.access import get_membership
from countersign.organizations.administration import require_admin
from countersign.organizations.models import Membership
from countersign.web_console.login_session import get_login_session, get_login_user, require_login

LAST_ORG_ID_KEY = "last_org_id"


def create_user_blueprint(name: str, url_prefix: str = "") -> Blueprint:
    blueprint = Blueprint(name, __name__, url_prefix=url_prefix)
    blueprint.before_request(require_login)
    return blueprint


def create_organization_blueprint(name: str, url_prefix: str, *, is_admin_only: bool) -> Blueprint:
    """Create a blueprint under /orgs/<org_id>. Its views call get_page_membership, and url_for fills in org_id."""
    blueprint = create_user_blueprint(name, f"/orgs/<uuid:org_id>{url_prefix}")

    @blueprint.url_value_preprocessor
    def extract_org_id(_endpoint: str | None, values: dict[str, Any] | None) -> None:
        g.org_id = (values or {}).pop("org_id")

    @blueprint.url_defaults
    def add_org_id(_endpoint: str, values: dict[str, Any]) -> None:
        values.setdefault("org_id", g.get("org_id"))

    @blueprint.before_request
    def load_membership() -> None:
        g.membership = get_membership(get_login_user().id, g.org_id)
        session[LAST_ORG_ID_KEY] = str(g.org_id)
        if is_admin_only:
            require_admin(g.membership)

    @blueprint.before_request
    def require_confirmed_browser() -> None:
        g.is_administration_blocked = is_administration_blocked(get_login_session(), g.membership)
        if request.method == "POST":
            require_confirmation_to_administer(get_login_session(), g.membership)

    return blueprint


def get_page_membership() -> Membership:
    membership: Membership = g.membership
    return membership
