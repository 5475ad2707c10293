"""The settings of a production server, checked at start-up."""

import re
import sys
from email.utils import parseaddr
from typing import Self
from urllib.parse import urlsplit

from pydantic import SecretStr, ValidationError, ValidationInfo, field_validator, model_validator
from pydantic_core import ErrorDetails
from pydantic_settings import SettingsConfigDict

from countersign.core.settings import Settings

# gunicorn stops when a worker exits with this status. After any other status it restarts the worker without limit.
APP_LOAD_ERROR_STATUS = 4
SENTRY_DSN_PATTERN = re.compile(r"https?://\S+@\S+/\d+")
URL_SCHEMES = {
    "database_url": ("postgresql", "postgresql+psycopg"),
    "redis_url": ("redis", "rediss"),
    "public_url": ("https", "http"),
    "meta_base_url": ("https", "http"),
}


class ProductionSettings(Settings):
    """Refuses at start-up the values that would otherwise fail at their first use."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    @field_validator(*URL_SCHEMES)
    @classmethod
    def validate_url_scheme(cls, url: str | SecretStr, info: ValidationInfo) -> str | SecretStr:
        schemes = URL_SCHEMES[str(info.field_name)]
        if urlsplit(url.get_secret_value() if isinstance(url, SecretStr) else url).scheme not in schemes:
            raise ValueError(f"must start with {' or '.join(f'{scheme}://' for scheme in schemes)}")
        return url

    @field_validator("sentry_dsn")
    @classmethod
    def validate_sentry_dsn(cls, dsn: SecretStr | None) -> SecretStr | None:
        if dsn and not SENTRY_DSN_PATTERN.fullmatch(dsn.get_secret_value()):
            raise ValueError("must have the form https://KEY@HOST/PROJECT_ID")
        return dsn

    @field_validator("mail_sender")
    @classmethod
    def validate_mail_sender(cls, sender: str) -> str:
        if "@" not in parseaddr(sender)[1]:
            raise ValueError("must contain an email address")
        return sender

    @model_validator(mode="after")
    def validate_smtp_credentials(self) -> Self:
        if (self.smtp_username is None) != (self.smtp_password is None):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        return self

    @model_validator(mode="after")
    def validate_assistant_settings(self) -> Self:
        if bool(self.assistant_base_url) != bool(self.assistant_model_name):
            raise ValueError("ASSISTANT_BASE_URL and ASSISTANT_MODEL_NAME must be set together")
        url = urlsplit(self.assistant_base_url)
        if self.assistant_base_url and not (url.scheme in ("https", "http") and url.hostname):
            raise ValueError("ASSISTANT_BASE_URL must be an https:// or http:// address")
        return self


def load_settings() -> Settings:
    """Read the environment, or exit with one line that names each missing or invalid setting without its value."""
    try:
        return ProductionSettings()
    except ValidationError as error:
        problems = "; ".join(format_setting_error(details) for details in error.errors())
        print(f"Countersign cannot start: {problems}", file=sys.stderr)
        sys.exit(APP_LOAD_ERROR_STATUS)


def format_setting_error(details: ErrorDetails) -> str:
    reason = details["msg"].removeprefix("Value error, ")
    if not details["loc"]:
        return reason
    name = str(details["loc"][0]).upper()
    return f"{name} is missing" if details["type"] == "missing" else f"{name} is invalid ({reason})"
