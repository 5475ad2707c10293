from cryptography.fernet import InvalidToken
from sqlalchemy import select

from countersign.ad_accounts.credentials import decrypt_secret, encrypt_secret
from countersign.ad_accounts.models import BusinessManager
from countersign.audit.events import record_audit_event
from countersign.core.database import db


class MissingKeyError(Exception):
    """A stored secret was encrypted with a key that TOKEN_ENCRYPTION_KEYS lacks."""


def commit_reencryption() -> int:
    """Encrypt all stored Meta credentials with the first key in one transaction. Return the number of rows."""
    # The lock keeps a token that is replaced concurrently from being overwritten with its predecessor.
    statement = (
        select(BusinessManager)
        .where(BusinessManager.access_token_ciphertext.is_not(None))
        .order_by(BusinessManager.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    business_managers = db.session.scalars(statement).all()
    for manager in business_managers:
        try:
            manager.access_token_ciphertext = reencrypt_secret(manager.access_token_ciphertext)
            manager.app_secret_ciphertext = reencrypt_secret(manager.app_secret_ciphertext)
        except InvalidToken:
            message = f"No key decrypts business manager {manager.external_id} of organization {manager.org_id}"
            db.session.rollback()
            raise MissingKeyError(message) from None
        record_audit_event("business_manager.reencrypted", subject_id=manager.id, org_id=manager.org_id, actor_id=None)
    db.session.commit()
    return len(business_managers)


def reencrypt_secret(ciphertext: bytes | None) -> bytes | None:
    return encrypt_secret(decrypt_secret(ciphertext)) if ciphertext else None
