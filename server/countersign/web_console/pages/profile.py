"""The signed-in user's own name, devices, password and deletion."""

from uuid import UUID

from flask import flash, redirect, session, url_for
from flask.typing import ResponseReturnValue

from countersign.account_deletion import commit_user_deletion
from countersign.api.schemas.base import MAX_PAGE_SIZE
from countersign.api.sign_in_limits import limit_password_checks
from countersign.auth.devices import commit_device_sign_out, commit_other_sign_outs, list_device_sessions
from countersign.auth.password_changes import change_password
from countersign.auth.users import lock_user
from countersign.organizations.members import commit_profile_update
from countersign.organizations.ownership import list_solely_owned_organizations
from countersign.web_console.blueprints import create_user_blueprint
from countersign.web_console.formatting import format_count
from countersign.web_console.forms.auth import ChangePasswordForm, DeleteUserForm
from countersign.web_console.forms.profile import ProfileForm
from countersign.web_console.login_session import get_login_session, get_login_user
from countersign.web_console.refusals import report_refusal
from countersign.web_console.rendering import render_page

blueprint = create_user_blueprint("profile", "/account")


@blueprint.route("", methods=["GET", "POST"])
def show_profile() -> ResponseReturnValue:
    form = ProfileForm(row=get_login_user())
    if form.validate_on_submit() and form.check_unchanged(lock_user(get_login_user())):
        commit_profile_update(get_login_user(), form.data["name"])
        flash("Your name was saved.", "success")
        return redirect(url_for(".show_profile"))
    devices = list_device_sessions(get_login_session(), None, MAX_PAGE_SIZE).items
    return render_page("profile/index", form=form, devices=devices)


@blueprint.post("/devices/<uuid:device_id>/sign-out")
def post_sign_out_device(device_id: UUID) -> ResponseReturnValue:
    commit_device_sign_out(get_login_user().id, device_id)
    flash("The device was signed out.", "success")
    return redirect(url_for(".show_profile"))


@blueprint.post("/devices/sign-out-others")
def post_sign_out_others() -> ResponseReturnValue:
    flash(f"Signed out {format_count(commit_other_sign_outs(get_login_session()), 'device')}.", "success")
    return redirect(url_for(".show_profile"))


@blueprint.route("/password", methods=["GET", "POST"])
def edit_password() -> ResponseReturnValue:
    form = ChangePasswordForm()
    if form.validate_on_submit():
        current_password, new_password = form.data["current_password"], form.data["new_password"]
        with (
            report_refusal(form, password_incorrect="current_password", password_too_common="new_password"),
            limit_password_checks(get_login_session()),
        ):
            change_password(get_login_session(), current_password, new_password)
            flash("Your password was changed, and your other devices were signed out.", "success")
            return redirect(url_for(".show_profile"))
    return render_page("profile/password", form=form)


@blueprint.route("/delete", methods=["GET", "POST"])
def confirm_deletion() -> ResponseReturnValue:
    form, user = DeleteUserForm(), get_login_user()
    if form.validate_on_submit():
        with report_refusal(form, password_incorrect="password"), limit_password_checks(get_login_session()):
            commit_user_deletion(user, form.data["password"])
            session.clear()
            flash("Your account was deleted.", "success")
            return redirect(url_for("console.auth.sign_in"))
    return render_page("profile/delete", form=form, owned_organizations=list_solely_owned_organizations(user.id))
