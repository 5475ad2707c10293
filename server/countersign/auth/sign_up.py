"""Sign-up. Each attempt has its own password and code, and no User exists until one of them is confirmed."""

from uuid import UUID

from sqlalchemy import select

from countersign.auth.email_codes import (
    REQUEST_LIFETIME,
    commit_and_send_email_code,
    commit_code_attempt,
    create_email_code,
    delete_email_codes,
)
from countersign.auth.errors import EmailAlreadyUsedError
from countersign.auth.models import CodePurpose, EmailCode, SignUp, User
from countersign.auth.passwords import hash_password, require_uncommon_password
from countersign.auth.users import create_user, find_user_by_email, normalize_email
from countersign.core.database import db
from countersign.core.runtime import get_now


def commit_sign_up_start(name: str, email: str, password: str, locale: str) -> EmailCode:
    """Store the attempt, then mail its code. After a mail failure, a login with the same password resumes it."""
    require_uncommon_password(password)
    password_hash = hash_password(password)
    if find_user_by_email(email):
        raise EmailAlreadyUsedError("A user with this email exists")
    email_code = create_email_code(CodePurpose.SIGN_UP, normalize_email(email), locale)
    db.session.add(SignUp(email_code=email_code, name=name, password_hash=password_hash))
    db.session.commit()
    return send_sign_up_code(email_code.id)


def send_sign_up_code(sign_up_id: UUID) -> EmailCode:
    return commit_and_send_email_code(sign_up_id, CodePurpose.SIGN_UP)


def commit_sign_up_completion(sign_up_id: UUID, code: str) -> User:
    email_code = commit_code_attempt(sign_up_id, CodePurpose.SIGN_UP, code)
    sign_up = db.session.get_one(SignUp, sign_up_id)
    user = create_user(sign_up.name, email_code.email, sign_up.password_hash, email_code.locale)
    delete_email_codes(CodePurpose.SIGN_UP, user.email)
    db.session.commit()
    return user


def find_latest_sign_up(email: str) -> SignUp | None:
    return db.session.scalar(
        select(SignUp)
        .join(SignUp.email_code)
        .where(EmailCode.email == normalize_email(email), EmailCode.created_at > get_now() - REQUEST_LIFETIME)
        .order_by(EmailCode.created_at.desc())
        .limit(1)
    )
