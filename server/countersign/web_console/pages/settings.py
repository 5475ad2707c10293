from flask import flash, redirect, url_for
from flask.typing import ResponseReturnValue

from countersign.device_confirmation import commit_confirmation_setting
from countersign.operations.member_access import commit_member_departure, commit_ownership_transfer
from countersign.organizations.administration import lock_organization, require_admin, require_owner
from countersign.organizations.invitations import list_invited_emails
from countersign.organizations.lifecycle import commit_organization_deletion, commit_organization_name
from countersign.organizations.members import list_members
from countersign.organizations.ownership import is_last_owner
from countersign.proposals.deletion import delete_proposals
from countersign.web_console.blueprints import create_organization_blueprint, get_page_membership
from countersign.web_console.forms.base import build_choices
from countersign.web_console.forms.organizations import DeleteOrganizationForm, OrganizationSettingsForm, TransferForm
from countersign.web_console.refusals import report_refusal
from countersign.web_console.rendering import render_page

blueprint = create_organization_blueprint("settings", "/settings", is_admin_only=False)


@blueprint.route("", methods=["GET", "POST"])
def show_settings() -> ResponseReturnValue:
    membership = get_page_membership()
    form = OrganizationSettingsForm(row=membership.organization)
    if form.is_submitted():
        require_admin(membership)
        if form.validate() and form.check_unchanged(lock_organization(membership.org_id)):
            commit_organization_name(membership, form.data["name"])
            flash("The name was saved.", "success")
            return redirect(url_for(".show_settings"))
    return render_page(
        "settings/index",
        form=form,
        is_last_owner=is_last_owner(membership),
        invited_emails=list_invited_emails(membership),
    )


@blueprint.post("/confirm-new-devices/<any(on, off):state>")
def post_device_confirmation(state: str) -> ResponseReturnValue:
    commit_confirmation_setting(get_page_membership(), is_enabled=state == "on")
    flash(f"Confirm new devices is {state}.", "success")
    return redirect(url_for(".show_settings"))


@blueprint.post("/leave")
def post_leave() -> ResponseReturnValue:
    membership = get_page_membership()
    organization_name = membership.organization.name
    with report_refusal():
        commit_member_departure(membership)
        flash(f"You left {organization_name}.", "success")
        return redirect(url_for("console.home.show_home"))
    return redirect(url_for(".show_settings"))


@blueprint.route("/transfer", methods=["GET", "POST"])
def confirm_transfer() -> ResponseReturnValue:
    membership, form = get_page_membership(), TransferForm()
    require_owner(membership)
    others = [member.user for member in list_members(membership.org_id) if member.user_id != membership.user_id]
    form.user_id.choices = build_choices({user.id: user.name for user in others})
    if form.validate_on_submit():
        commit_ownership_transfer(membership, form.user_id.data)
        flash("Ownership was transferred. You are now an admin.", "success")
        return redirect(url_for("console.members.show_members"))
    return render_page("settings/transfer", form=form, users=others)


@blueprint.route("/delete", methods=["GET", "POST"])
def confirm_deletion() -> ResponseReturnValue:
    membership = get_page_membership()
    require_owner(membership)
    form = DeleteOrganizationForm(membership.organization.name)
    if form.validate_on_submit():
        with report_refusal(form):
            delete_proposals(membership.org_id)
            commit_organization_deletion(membership)
            flash(f"{form.organization_name} was deleted.", "success")
            return redirect(url_for("console.home.show_home"))
    return render_page("settings/delete", form=form)
