from uuid import UUID

from flask import flash, redirect, request, url_for
from flask.typing import ResponseReturnValue

from countersign.ad_accounts.connections import (
    ConnectionResult,
    commit_connection,
    commit_disconnection,
    replace_access_token,
)
from countersign.core.errors import NotFoundError
from countersign.core.tasks import enqueue_task
from countersign.meta_api.client import GraphCredentials
from countersign.meta_api.tokens import PAGE_SCOPES, REQUIRED_SCOPES
from countersign.sync.connection_check.reports import find_check_time, list_check_reports
from countersign.sync.connection_check.runs import commit_check_request
from countersign.sync.connection_check.tasks import enqueue_due_checks
from countersign.sync.tasks import enqueue_due_syncs
from countersign.web_console.blueprints import create_organization_blueprint, get_page_membership
from countersign.web_console.connection_status import ConnectionStatus, list_connection_statuses
from countersign.web_console.forms.connections import ConnectionForm, TokenForm
from countersign.web_console.limits import limit_credential_checks
from countersign.web_console.refusals import report_refusal
from countersign.web_console.rendering import render_page

TOKEN_ERROR_FIELDS = dict.fromkeys(
    ("token_invalid", "token_expired", "token_app_mismatch", "token_scopes_missing"), "access_token"
)
CONNECTION_ERROR_FIELDS = TOKEN_ERROR_FIELDS | {
    "app_credentials_invalid": "app_secret",
    "business_inaccessible": "business_id",
}

blueprint = create_organization_blueprint("connections", "/connections", is_admin_only=True)


@blueprint.context_processor
def add_scope_lists() -> dict[str, list[str]]:
    return {"required_scopes": sorted(REQUIRED_SCOPES), "page_scopes": sorted(PAGE_SCOPES)}


@blueprint.get("")
def show_connections() -> ResponseReturnValue:
    return render_page("connections/list", connections=list_connection_statuses(get_page_membership()))


@blueprint.route("/new", methods=["GET", "POST"])
def add_connection() -> ResponseReturnValue:
    """The query string prefills the two ids when a known business manager is connected again."""
    form = ConnectionForm(business_id=request.args.get("business_id"), app_id=request.args.get("app_id"))
    if form.validate_on_submit():
        membership, values = get_page_membership(), form.data
        credentials = GraphCredentials(values["access_token"], values["app_id"], values["app_secret"])
        with report_refusal(form, **CONNECTION_ERROR_FIELDS), limit_credential_checks():
            result = commit_connection(
                membership.org_id, values["business_id"], credentials, actor_id=membership.user_id
            )
            return start_import(result, f"{result.business_manager.name} is connected.")
    return render_page("connections/new", form=form)


@blueprint.get("/<uuid:business_manager_id>")
def show_connection(business_manager_id: UUID) -> ResponseReturnValue:
    connection = get_connection(business_manager_id)
    return render_page("connections/detail", connection=connection, checked_at=find_check_time(business_manager_id))


@blueprint.route("/<uuid:business_manager_id>/token", methods=["GET", "POST"])
def replace_token(business_manager_id: UUID) -> ResponseReturnValue:
    business_manager, form = get_connection(business_manager_id).business_manager, TokenForm()
    if form.validate_on_submit():
        actor_id = get_page_membership().user_id
        with report_refusal(form, **TOKEN_ERROR_FIELDS), limit_credential_checks():
            result = replace_access_token(business_manager, form.data["access_token"], actor_id=actor_id)
            return start_import(result, "The token was replaced.")
    return render_page("connections/token", form=form, business_manager=business_manager)


@blueprint.get("/<uuid:business_manager_id>/check")
def show_check(business_manager_id: UUID) -> ResponseReturnValue:
    business_manager = get_connection(business_manager_id).business_manager
    reports = list_check_reports(business_manager.id)
    return render_page("connections/check", business_manager=business_manager, reports=reports)


@blueprint.post("/<uuid:business_manager_id>/check")
def post_check(business_manager_id: UUID) -> ResponseReturnValue:
    business_manager = get_connection(business_manager_id).business_manager
    with report_refusal(), limit_credential_checks():
        commit_check_request(business_manager)
        enqueue_task(enqueue_due_checks)
    return redirect(url_for(".show_check", business_manager_id=business_manager.id))


@blueprint.post("/<uuid:business_manager_id>/disconnect")
def post_disconnect(business_manager_id: UUID) -> ResponseReturnValue:
    business_manager = get_connection(business_manager_id).business_manager
    commit_disconnection(business_manager, actor_id=get_page_membership().user_id)
    flash(f"{business_manager.name} is disconnected. Its history is kept.", "success")
    return redirect(url_for(".show_connections"))


def get_connection(business_manager_id: UUID) -> ConnectionStatus:
    for connection in list_connection_statuses(get_page_membership()):
        if connection.business_manager.id == business_manager_id:
            return connection
    raise NotFoundError(f"BusinessManager id={business_manager_id} was not found")


def start_import(result: ConnectionResult, confirmation: str) -> ResponseReturnValue:
    enqueue_task(enqueue_due_syncs)
    flash(confirmation, "success")
    if result.missing_page_scopes:
        scopes = ", ".join(result.missing_page_scopes)
        flash(f"The token lacks {scopes}. New campaigns can’t be created until you replace it.", "warning")
    return redirect(url_for(".show_connection", business_manager_id=result.business_manager.id))
