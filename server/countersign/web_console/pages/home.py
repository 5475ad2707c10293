"""Pages outside an organization: the entry point, a new organization and the user's invitations."""

from uuid import UUID

from flask import flash, redirect, url_for
from flask.typing import ResponseReturnValue

from countersign.core.errors import NotFoundError
from countersign.operations.member_access import commit_invitation_acceptance, commit_new_organization
from countersign.organizations.invitations import (
    commit_invitation_refusal,
    get_own_invitation,
    list_pending_invitations,
)
from countersign.web_console.blueprints import create_user_blueprint
from countersign.web_console.forms.organizations import OrganizationForm
from countersign.web_console.limits import limit_created_organizations
from countersign.web_console.login_session import get_login_user
from countersign.web_console.navigation import load_navigation
from countersign.web_console.refusals import report_refusal
from countersign.web_console.rendering import render_page

blueprint = create_user_blueprint("home")


@blueprint.get("/", strict_slashes=False)
def show_home() -> ResponseReturnValue:
    membership = load_navigation().current
    if membership and not list_pending_invitations(get_login_user()):
        return redirect(url_for("console.overview.show_overview", org_id=membership.org_id))
    return redirect(url_for(".add_organization"))


@blueprint.route("/orgs", methods=["GET", "POST"])
def add_organization() -> ResponseReturnValue:
    form, user = OrganizationForm(), get_login_user()
    if form.validate_on_submit():
        with report_refusal(form), limit_created_organizations():
            organization = commit_new_organization(form.data["name"], user, actor_id=user.id)
            return redirect(url_for("console.overview.show_overview", org_id=organization.id))
    return render_page("organizations", form=form, invitations=list_pending_invitations(user))


@blueprint.get("/invitations/<uuid:invitation_id>")
def show_invitation(invitation_id: UUID) -> ResponseReturnValue:
    try:
        return render_page("invitation", invitation=get_own_invitation(get_login_user(), invitation_id))
    except NotFoundError:
        page_html, _status_code = render_page("invitation", invitation=None)
        return page_html, 404


@blueprint.post("/invitations/<uuid:invitation_id>/accept")
def post_accept_invitation(invitation_id: UUID) -> ResponseReturnValue:
    with report_refusal():
        membership = commit_invitation_acceptance(get_login_user(), invitation_id)
        flash(f"You joined {membership.organization.name}.", "success")
        return redirect(url_for("console.overview.show_overview", org_id=membership.org_id))
    return redirect(url_for(".add_organization"))


@blueprint.post("/invitations/<uuid:invitation_id>/decline")
def post_decline_invitation(invitation_id: UUID) -> ResponseReturnValue:
    commit_invitation_refusal(get_login_user(), invitation_id)
    flash("Invitation declined.", "success")
    return redirect(url_for(".add_organization"))
