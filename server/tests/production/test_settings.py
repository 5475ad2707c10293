from pathlib import Path

import pytest

from countersign.core.settings import Settings
from countersign.production.settings import load_settings

OPERATIONS_PAGE = Path(__file__).parents[3] / "docs" / "operations.md"


@pytest.fixture
def get_start_error(required_variables, monkeypatch, capsys):
    def get_error(**overrides):
        for name, value in (required_variables | overrides).items():
            monkeypatch.setenv(name, value)
        with pytest.raises(SystemExit):
            load_settings()
        return capsys.readouterr().err

    return get_error


def test_one_line_names_every_missing_setting(get_start_error):
    expected = "Countersign cannot start: SECRET_KEY is missing; SMTP_HOST is missing\n"

    assert get_start_error(SECRET_KEY="", SMTP_HOST="") == expected


def test_proxy_count_is_required(get_start_error):
    assert get_start_error(TRUSTED_PROXY_COUNT="") == "Countersign cannot start: TRUSTED_PROXY_COUNT is missing\n"


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "mysql://user:password@db.example.com/countersign"),
        ("REDIS_URL", "memory://"),
        ("SECRET_KEY", "too-short-secret"),
        ("TOKEN_ENCRYPTION_KEYS", "not-a-fernet-key"),
        ("PUBLIC_URL", "countersign.example.com"),
        ("MAIL_SENDER", "No Address"),
        ("SMTP_PORT", "70000"),
    ],
)
def test_invalid_setting_is_named_without_its_value(get_start_error, name, value):
    message = get_start_error(**{name: value})

    assert message.startswith(f"Countersign cannot start: {name} is invalid (")
    assert value not in message


def test_smtp_username_requires_a_password(get_start_error):
    assert "SMTP_USERNAME and SMTP_PASSWORD must be set together" in get_start_error(SMTP_USERNAME="mailer")


def test_every_setting_is_documented():
    page = OPERATIONS_PAGE.read_text(encoding="utf-8")

    assert [name for name in Settings.model_fields if f"`{name.upper()}`" not in page] == []
