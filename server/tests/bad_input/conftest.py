from functools import partial

import pytest
from werkzeug.security import generate_password_hash

from countersign.auth import passwords


@pytest.fixture(autouse=True)
def use_fast_password_hash(monkeypatch):
    """These tests send thousands of passwords, and scrypt would take most of their time."""
    monkeypatch.setattr(passwords, "generate_password_hash", partial(generate_password_hash, method="pbkdf2:sha256:1"))
    passwords.get_dummy_hash.cache_clear()
    yield
    passwords.get_dummy_hash.cache_clear()
