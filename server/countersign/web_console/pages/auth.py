"""Sign-in, sign-up, password reset and sign-out."""

from collections.abc import Callable
from uuid import UUID

from flask import Blueprint, flash, g, redirect, session, url_for
from flask.typing import ResponseReturnValue

from countersign.auth.devices import sign_out_device
from countersign.auth.errors import EmailNotVerifiedError
from countersign.auth.models import EmailCode
from countersign.auth.password_changes import complete_password_reset, send_password_reset_code, start_password_reset
from countersign.auth.sign_up import complete_sign_up, send_sign_up_code, start_sign_up
from countersign.core.locales import DEFAULT_LOCALE
from countersign.web_console.forms.auth import ForgotPasswordForm, ResetPasswordForm, SignInForm, SignUpForm, VerifyForm
from countersign.web_console.limits import attempt_code, attempt_code_mail, attempt_login
from countersign.web_console.login_session import (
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
CODE_ERROR_FIELDS = dict.fromkeys(("code_incorrect", "code_expired", "code_attempts_exceeded"), "code")
EMAIL_ERROR_FIELDS = dict.fromkeys(("email_already_used", "email_undeliverable"), "email")

blueprint = Blueprint("auth", __name__)


@blueprint.route("/sign-in", methods=["GET", "POST"])
def sign_in() -> ResponseReturnValue:
    if is_signed_in():
        return redirect_to_next_url()
    form = SignInForm()
    if form.validate_on_submit():
        g.attempt_email = form.data["email"]
        with report_refusal(form):
            try:
                return start_login(attempt_login(**form.data))
            except EmailNotVerifiedError as error:
                return await_code(SIGN_UP_KEY, error.details["sign_up_id"], ".verify_email")
    return render_page("auth/sign_in", form=form)


@blueprint.route("/sign-up", methods=["GET", "POST"])
def sign_up() -> ResponseReturnValue:
    if is_signed_in():
        return redirect_to_next_url()
    form = SignUpForm()
    if form.validate_on_submit():
        g.attempt_email = form.data["email"]
        with report_refusal(form, **EMAIL_ERROR_FIELDS):
            email_code = attempt_code_mail(lambda: start_sign_up(**form.data, locale=DEFAULT_LOCALE))
            return await_code(SIGN_UP_KEY, email_code.id, ".verify_email")
    return render_page("auth/sign_up", form=form)


@blueprint.route("/verify", methods=["GET", "POST"])
def verify_email() -> ResponseReturnValue:
    if (sign_up_id := resume_code_request(SIGN_UP_KEY)) is None:
        return redirect(url_for(".sign_up", next=get_next_url()))
    form = VerifyForm()
    if form.validate_on_submit():
        with report_refusal(form, **CODE_ERROR_FIELDS):
            return start_login(attempt_code(lambda: complete_sign_up(sign_up_id, form.data["code"])))
    return render_page("auth/verify", form=form, email=g.attempt_email)


@blueprint.post("/verify/resend")
def resend_sign_up_code() -> ResponseReturnValue:
    return resend_code(SIGN_UP_KEY, send_sign_up_code, ".verify_email")


@blueprint.route("/forgot-password", methods=["GET", "POST"])
def forgot_password() -> ResponseReturnValue:
    form = ForgotPasswordForm()
    if form.validate_on_submit():
        g.attempt_email = form.data["email"]
        with report_refusal(form, **EMAIL_ERROR_FIELDS):
            email_code = attempt_code_mail(lambda: start_password_reset(form.data["email"], DEFAULT_LOCALE))
            return await_code(RESET_KEY, email_code.id, ".reset_password")
    return render_page("auth/forgot_password", form=form)


@blueprint.route("/reset-password", methods=["GET", "POST"])
def reset_password() -> ResponseReturnValue:
    if (reset_id := resume_code_request(RESET_KEY)) is None:
        return redirect(url_for(".forgot_password", next=get_next_url()))
    form = ResetPasswordForm()
    if form.validate_on_submit():
        code, password = form.data["code"], form.data["password"]
        with report_refusal(form, **CODE_ERROR_FIELDS):
            return start_login(attempt_code(lambda: complete_password_reset(reset_id, code, password)))
    return render_page("auth/reset_password", form=form, email=g.attempt_email)


@blueprint.post("/reset-password/resend")
def resend_reset_code() -> ResponseReturnValue:
    return resend_code(RESET_KEY, send_password_reset_code, ".reset_password")


@blueprint.post("/sign-out")
def sign_out() -> ResponseReturnValue:
    if is_signed_in():
        sign_out_device(get_login_session().user_id, get_login_session().id)
    session.clear()
    return redirect(url_for(".sign_in", next=get_next_url()))


def await_code(session_key: str, code_id: UUID, endpoint: str) -> ResponseReturnValue:
    """Keep the request in the cookie, so that its id appears in no URL, and redirect to the code's form."""
    session[session_key] = {"id": str(code_id), "email": g.attempt_email}
    return redirect(url_for(endpoint, next=get_next_url()))


def resend_code(session_key: str, send_code: Callable[[UUID], EmailCode], endpoint: str) -> ResponseReturnValue:
    if code_id := resume_code_request(session_key):
        with report_refusal():
            attempt_code_mail(lambda: send_code(code_id))
            flash("We sent a new code.", "success")
    return redirect(url_for(endpoint, next=get_next_url()))


def resume_code_request(session_key: str) -> UUID | None:
    if session_key not in session:
        return None
    g.attempt_email = session[session_key]["email"]
    return UUID(session[session_key]["id"])
