"""Settings, read from environment variables."""

import base64
import hmac
from typing import Annotated

from pydantic import Field, FilePath, NameEmail, SecretBytes, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

ENCRYPTION_KEY_LENGTH = 32


class DatabaseSettings(BaseSettings):
    """All that migrations need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    encryption_keys: Annotated[list[SecretBytes], NoDecode] = Field(min_length=1)
    public_base_url: str = Field(pattern=r"^https?://[^/\s]+")
    companion_model_url: str | None = Field(default=None, pattern=r"^https?://[^/\s]+")

    smtp_url: str = Field(pattern=r"^smtps?://[^/\s]+/?$", repr=False)
    mail_from: NameEmail
    redis_url: str = Field(pattern=r"^(rediss?|redis\+socket)://", repr=False)

    store_app_id: str = "app.tuckleaf"
    store_product_id: str = "tuckleaf_plus"
    app_store_root_certificate_path: FilePath | None = None
    app_store_accept_sandbox: bool = False
    google_play_service_account_path: FilePath | None = None
    google_play_api_url: str = "https://androidpublisher.googleapis.com"

    @field_validator("encryption_keys", mode="before")
    @classmethod
    def decode_keys(cls, value: object) -> object:
        """Decode comma-separated base64 keys, newest first."""
        if not isinstance(value, str):
            return value
        keys = [base64.b64decode(key.strip(), altchars=b"-_") for key in value.split(",")]
        if any(len(key) != ENCRYPTION_KEY_LENGTH for key in keys):
            raise ValueError("each key of ENCRYPTION_KEYS must be 32 bytes, in base64")
        return keys

    @field_validator("public_base_url")
    @classmethod
    def remove_trailing_slash(cls, url: str) -> str:
        return url.rstrip("/")

    def compute_hmac(self, message: str) -> bytes:
        """Return the HMAC-SHA256 of `message` under SECRET_KEY. Each use has its own prefix."""
        return hmac.digest(self.secret_key.get_secret_value().encode(), message.encode(), "sha256")
