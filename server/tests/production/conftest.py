import pytest
from cryptography.fernet import Fernet


@pytest.fixture(scope="session")
def required_variables():
    return {
        "DATABASE_URL": "postgresql:///unused",
        "REDIS_URL": "redis://127.0.0.1/0",
        "SECRET_KEY": "s" * 32,
        "TOKEN_ENCRYPTION_KEYS": Fernet.generate_key().decode(),
        "PUBLIC_URL": "https://countersign.example.com",
        "TRUSTED_PROXY_COUNT": "1",
        "SMTP_HOST": "127.0.0.1",
        "MAIL_SENDER": "Countersign <countersign@example.com>",
    }
