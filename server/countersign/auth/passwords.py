"""Password hashes. Passwords are normalized, because keyboards encode the same accented letter differently."""

import secrets
import unicodedata
from functools import cache

from sqlalchemy import select
from werkzeug.security import check_password_hash, generate_password_hash
from zxcvbn import zxcvbn

from countersign.auth.errors import PasswordTooCommonError
from countersign.auth.models import User
from countersign.core.database import db
from countersign.core.threads import run_in_thread

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
# zxcvbn scores from 0 to 4. Below 2, a password is among the first million guesses.
MIN_PASSWORD_SCORE = 2
# zxcvbn tries each way to read digits and symbols as letters. Without these bounds, that can take seconds.
MAX_SCORED_LENGTH = 32
MAX_SCORED_DISTINCT_NON_LETTERS = 12


def require_uncommon_password(password: str) -> None:
    """For a new password only."""
    if run_in_thread(zxcvbn, get_scored_prefix(password), user_inputs=["countersign"])["score"] < MIN_PASSWORD_SCORE:
        raise PasswordTooCommonError(f"The password has a zxcvbn score below {MIN_PASSWORD_SCORE}")


def get_scored_prefix(password: str) -> str:
    """Return the longest prefix within MAX_SCORED_LENGTH and MAX_SCORED_DISTINCT_NON_LETTERS."""
    prefix = unicodedata.normalize("NFKC", password)[:MAX_SCORED_LENGTH]
    while len({character for character in prefix if not character.isalpha()}) > MAX_SCORED_DISTINCT_NON_LETTERS:
        prefix = prefix[:-1]
    return prefix


def hash_password(password: str) -> str:
    return run_in_thread(generate_password_hash, unicodedata.normalize("NFKC", password))


def verify_password(password_hash: str | None, password: str) -> bool:
    """Compute one hash even if password_hash is None, so that the duration does not reveal an unknown email."""
    normalized_password = unicodedata.normalize("NFKC", password)
    return run_in_thread(check_password_hash, password_hash or get_dummy_hash(), normalized_password)


def lock_unchanged_password(user: User) -> bool:
    """Lock the row of user, and return whether it still has the password hash that this request loaded.

    Verification is slow and holds no lock, so a reset or change can commit during it.
    """
    statement = select(User.password_hash).filter_by(id=user.id).with_for_update(key_share=True)
    return db.session.scalar(statement) == user.password_hash


@cache
def get_dummy_hash() -> str:
    return hash_password(secrets.token_urlsafe())
