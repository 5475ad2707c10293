"""Encryption of the secrets that are stored in PostgreSQL."""

from countersign.core.runtime import get_settings
from countersign.core.settings import create_cipher


def encrypt_secret(plaintext: str) -> bytes:
    return create_cipher(get_settings().token_encryption_keys).encrypt(plaintext.encode())


def decrypt_secret(ciphertext: bytes) -> str:
    return create_cipher(get_settings().token_encryption_keys).decrypt(ciphertext).decode()
