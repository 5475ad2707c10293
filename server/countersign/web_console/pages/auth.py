"""Sign-in, sign-up, password reset and sign-out."""

from collections.abc import Callable
from contextlib import AbstractContextManager
from uuid import UUID

from flask import Blueprint, flash, redirect, session, url_for
from flask.typing import ResponseReturnValue

from countersign.api.sign_in_limits import (
    limit_logins,
    limit_reset_checks,
    limit_reset_mails,
    limit_reset_resends,
    limit_sign_up_checks,
    limit_sign_up_mails,
    limit_sign_up_resends,
)
from countersign.auth.devices import commit_device_sign_out
from countersign.auth.errors import EmailNotVerifiedError
from countersign.auth.login import authenticate_user
from countersign.auth.models import EmailCode
from countersign.auth.password_changes import (
    commit_password_reset_start,
    complete_password_reset,
    send_password_reset_code,
)
from countersign.auth.sign_up import commit_sign_up_completion, commit_sign_up_start, send_sign_up_code
from countersign.core.settings import DEFAULT_LOCALE
from countersign.web_console.forms.auth import (
    CODE_ERROR_FIELDS,
    ForgotPasswordForm,
    ResetPasswordForm,
    SignInForm,
    SignUpForm,
    VerifyForm,
)
from countersign.web_console.login_session import (
    get_device_name,
    get_login_session,
    get_next_url,
    is_signed_in,
    redirect_to_next_url,
    start_login,
)
from countersign.web_console.refusals import report_refusal
from countersign.web_console.rendering import render_page

SIGN_UP_KEY = "sign_up"
RESET_KEY = "password_reset"
EMAIL_ERROR_FIELDS = dict.fromkeys(("email_already_used", "email_undeliverable"), "email")
PASSWORD_ERROR_FIELDS = {"password_too_common": "password"}

blueprint = Blueprint("auth", __name__)


@blueprint.route("/sign-in", methods=["GET", "POST"])
def sign_in() -> ResponseReturnValue:
    if is_signed_in():
        return redirect_to_next_url()
    form = SignInForm()
    if form.validate_on_submit():
        with report_refusal(form):
            try:
                with limit_logins(form.data["email"]):
                    return start_login(authenticate_user(**form.data), is_confirmed=False)
            except EmailNotVerifiedError as error:
                return redirect_to_code_form(
                    SIGN_UP_KEY, error.details["sign_up_id"], error.details["email"], ".verify_email"
                )
    return render_page("auth/sign_in", form=form)


@blueprint.route("/sign-up", methods=["GET", "POST"])
def sign_up() -> ResponseReturnValue:
    if is_signed_in():
        return redirect_to_next_url()
    form = SignUpForm()
    if form.validate_on_submit():
        with (
            report_refusal(form, **EMAIL_ERROR_FIELDS, **PASSWORD_ERROR_FIELDS),
            limit_sign_up_mails(form.data["email"]),
        ):
            email_code = commit_sign_up_start(**form.data, locale=DEFAULT_LOCALE)
            return redirect_to_code_form(SIGN_UP_KEY, email_code.id, email_code.email, ".verify_email")
    return render_page("auth/sign_up", form=form)


@blueprint.route("/verify", methods=["GET", "POST"])
def verify_email() -> ResponseReturnValue:
    if (sign_up_id := find_pending_code_id(SIGN_UP_KEY)) is None:
        return redirect(url_for(".sign_up", next=get_next_url()))
    form = VerifyForm()
    if form.validate_on_submit():
        with report_refusal(form, **CODE_ERROR_FIELDS), limit_sign_up_checks(sign_up_id):
            return start_login(commit_sign_up_completion(sign_up_id, form.data["code"]), is_confirmed=True)
    return render_page("auth/verify", form=form, email=session[SIGN_UP_KEY]["email"])


@blueprint.post("/verify/resend")
def resend_sign_up_code() -> ResponseReturnValue:
    return resend_code(SIGN_UP_KEY, send_sign_up_code, limit_sign_up_resends, ".verify_email")


@blueprint.route("/forgot-password", methods=["GET", "POST"])
def forgot_password() -> ResponseReturnValue:
    form = ForgotPasswordForm()
    if form.validate_on_submit():
        with report_refusal(form, **EMAIL_ERROR_FIELDS), limit_reset_mails(form.data["email"]):
            email_code = commit_password_reset_start(form.data["email"], DEFAULT_LOCALE)
            return redirect_to_code_form(RESET_KEY, email_code.id, email_code.email, ".reset_password")
    return render_page("auth/forgot_password", form=form)


@blueprint.route("/reset-password", methods=["GET", "POST"])
def reset_password() -> ResponseReturnValue:
    if (reset_id := find_pending_code_id(RESET_KEY)) is None:
        return redirect(url_for(".forgot_password", next=get_next_url()))
    form = ResetPasswordForm()
    if form.validate_on_submit():
        code, password = form.data["code"], form.data["password"]
        with report_refusal(form, **CODE_ERROR_FIELDS, **PASSWORD_ERROR_FIELDS), limit_reset_checks(reset_id):
            return start_login(complete_password_reset(reset_id, code, password, get_device_name()), is_confirmed=True)
    return render_page("auth/reset_password", form=form, email=session[RESET_KEY]["email"])


@blueprint.post("/reset-password/resend")
def resend_reset_code() -> ResponseReturnValue:
    return resend_code(RESET_KEY, send_password_reset_code, limit_reset_resends, ".reset_password")


@blueprint.post("/sign-out")
def sign_out() -> ResponseReturnValue:
    if is_signed_in():
        commit_device_sign_out(get_login_session().user_id, get_login_session().id)
    session.clear()
    return redirect(url_for(".sign_in", next=get_next_url()))


def redirect_to_code_form(session_key: str, code_id: UUID, email: str, endpoint: str) -> ResponseReturnValue:
    """Keep the request in the cookie, so that its id appears in no URL, and redirect to the code's form."""
    session[session_key] = {"id": str(code_id), "email": email}
    return redirect(url_for(endpoint, next=get_next_url()))


def resend_code(
    session_key: str,
    send_code: Callable[[UUID], EmailCode],
    limit_resends: Callable[[UUID], AbstractContextManager[None]],
    endpoint: str,
) -> ResponseReturnValue:
    if code_id := find_pending_code_id(session_key):
        with report_refusal(), limit_resends(code_id):
            send_code(code_id)
            flash("We sent a new code.", "success")
    return redirect(url_for(endpoint, next=get_next_url()))


def find_pending_code_id(session_key: str) -> UUID | None:
    return UUID(session[session_key]["id"]) if session_key in session else None
