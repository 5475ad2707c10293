from countersign.auth.email_codes import get_resend_wait_seconds
from countersign.auth.errors import EmailNotVerifiedError, InvalidCredentialsError
from countersign.auth.models import User
from countersign.auth.passwords import verify_password
from countersign.auth.sign_up import find_latest_sign_up, send_sign_up_code
from countersign.auth.users import find_user_by_email
from countersign.core.database import commit_before_request


def authenticate_user(email: str, password: str) -> User:
    """Return the user. An incorrect password costs two queries and one hash, whether or not the email is known."""
    user, sign_up = find_user_by_email(email), find_latest_sign_up(email)
    password_owner = user or sign_up
    commit_before_request()
    is_password_correct = verify_password(password_owner.password_hash if password_owner else None, password)
    if is_password_correct and user:
        return user
    if is_password_correct and sign_up:
        # The error tells the user to enter a mailed code, so the mail that the sign-up failed to send comes first.
        if sign_up.email_code.code_hash is None:
            send_sign_up_code(sign_up.id)
        raise EmailNotVerifiedError(
            f"Sign-up id={sign_up.id} is not confirmed",
            sign_up_id=sign_up.id,
            email=sign_up.email_code.email,
            resend_in_seconds=get_resend_wait_seconds(sign_up.email_code),
        )
    raise InvalidCredentialsError("The email or password is incorrect")
