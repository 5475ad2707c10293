"""Server settings, read from environment variables with the upper-case field names."""

import json
from typing import Annotated, Any

from cryptography.fernet import Fernet, MultiFernet
from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

# The languages of the app and of mail.
SUPPORTED_LOCALES = ("en", "es", "pt-BR", "fr", "de", "it", "ja", "zh-Hans", "id", "vi", "th", "ar")
DEFAULT_LOCALE = "en"
RESERVED_ASSISTANT_FIELDS = ("model", "messages", "tools", "stream")


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: SecretStr
    redis_url: SecretStr
    secret_key: SecretStr = Field(min_length=32)
    # Comma-separated Fernet keys. The first key encrypts; every key decrypts.
    token_encryption_keys: SecretStr
    public_url: str
    # The number of reverse proxies that append to X-Forwarded-For. With 0, the header is ignored.
    # No default is safe: too low, all users share one rate limit; too high, a client can choose its address.
    trusted_proxy_count: int = Field(ge=0)
    # Without it, no error report is sent.
    sentry_dsn: SecretStr | None = None

    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_timeout_seconds: float = Field(default=5, gt=0)
    smtp_use_tls: bool = True
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: str

    meta_base_url: str = "https://graph.facebook.com"
    meta_api_version: str = "v27.0"
    # An apply makes up to three reads and one write, and must answer within the app's 15 s timeout.
    meta_read_timeout_seconds: float = 3
    meta_write_timeout_seconds: float = 5
    # Long enough for an image upload. A worker does not look for another worker's object before this has passed.
    meta_plan_timeout_seconds: float = Field(default=60, gt=0)
    meta_sync_timeout_seconds: float = 60

    # Recovery runs at this interval, and takes over an apply of this age. Longer than an apply request.
    apply_recovery_seconds: float = Field(default=30, gt=0)
    apply_verification_seconds: float = Field(default=900, gt=0)

    # There is no default provider: without an address, the assistant is not set up.
    assistant_base_url: str = ""
    assistant_model_name: str = ""
    assistant_api_key: SecretStr | None = None
    assistant_provider_name: str = ""
    assistant_timeout_seconds: float = Field(default=60, gt=0)
    # Added to each request. NoDecode leaves the JSON to the validator, whose errors name the setting.
    assistant_extra_body: Annotated[dict[str, Any], NoDecode] = {}

    @field_validator("assistant_extra_body", mode="before")
    @classmethod
    def parse_extra_body(cls, value: object) -> object:
        fields = json.loads(value or "{}") if isinstance(value, str) else value
        if not isinstance(fields, dict) or fields.keys() & RESERVED_ASSISTANT_FIELDS:
            raise ValueError(f"must be a JSON object without the fields {', '.join(RESERVED_ASSISTANT_FIELDS)}")
        return fields

    @field_validator("token_encryption_keys")
    @classmethod
    def validate_encryption_keys(cls, keys: SecretStr) -> SecretStr:
        create_cipher(keys)
        return keys

    @property
    def meta_api_url(self) -> str:
        return f"{self.meta_base_url.rstrip('/')}/{self.meta_api_version}"


def create_cipher(keys: SecretStr) -> MultiFernet:
    return MultiFernet([Fernet(key.strip()) for key in keys.get_secret_value().split(",")])
