"""Confirmation of this browser by a mailed code."""

from flask import flash, redirect, url_for
from flask.typing import ResponseReturnValue

from countersign.api.sign_in_limits import limit_confirmation_checks, limit_confirmation_mails
from countersign.auth.session_confirmation import commit_confirmation_start, confirm_session_by_code, has_valid_code
from countersign.device_confirmation import DeviceConfirmationRequiredError
from countersign.web_console.blueprints import create_user_blueprint
from countersign.web_console.forms.auth import CODE_ERROR_FIELDS, VerifyForm
from countersign.web_console.login_session import (
    get_login_session,
    get_next_url,
    get_referring_url,
    redirect_to_next_url,
)
from countersign.web_console.refusals import report_refusal
from countersign.web_console.rendering import render_page

blueprint = create_user_blueprint("device_confirmation", "/confirm-browser")


@blueprint.route("", methods=["GET", "POST"])
def confirm_browser() -> ResponseReturnValue:
    form, device_session = VerifyForm(), get_login_session()
    if device_session.confirmed_at:
        return redirect_to_next_url()
    if form.validate_on_submit():
        with report_refusal(form, **CODE_ERROR_FIELDS), limit_confirmation_checks(device_session):
            confirm_session_by_code(device_session, form.data["code"])
            flash("This browser is confirmed.", "success")
            return redirect_to_next_url()
    return render_page("auth/confirm_browser", form=form, is_code_sent=has_valid_code(device_session))


@blueprint.post("/send")
def send_confirmation_code() -> ResponseReturnValue:
    with report_refusal(), limit_confirmation_mails(get_login_session()):
        commit_confirmation_start(get_login_session())
        flash("We sent you a code.", "success")
    return redirect(url_for(".confirm_browser", next=get_next_url()))


def redirect_refused_form(_error: DeviceConfirmationRequiredError) -> ResponseReturnValue:
    flash("Nothing was changed. Confirm this browser, then try again.", "danger")
    return redirect(url_for("console.device_confirmation.confirm_browser", next=get_referring_url()))
