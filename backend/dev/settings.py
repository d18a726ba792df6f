"""Development settings. The keys are public, so they protect nothing."""

import base64
import os

from pydantic import ValidationError

from dev.errors import SetupError
from tuckleaf.config import Settings

DEFAULT_DATABASE_URL = "postgresql:///tuckleaf_dev"
DEFAULT_PORT = 8000
MAX_PORT = 65535


def get_port() -> int:
    port = os.environ.get("PORT") or str(DEFAULT_PORT)
    if not port.isdecimal() or int(port) > MAX_PORT:
        raise SetupError(f"PORT must be an integer of at most {MAX_PORT}, not {port!r}.")
    return int(port)


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def build_dev_settings(**overrides: object) -> Settings:
    """Build settings from `overrides`, then the environment, then development defaults."""
    defaults = {
        "database_url": DEFAULT_DATABASE_URL,
        "secret_key": "development-only-secret-key-never-deploy",
        "encryption_keys": base64.b64encode(b"development-only-encryption-key!").decode(),
        "public_base_url": f"http://localhost:{get_port()}",
        "mail_from": "Tuckleaf <hello@example.com>",
        # Required, but unused: `dev.mail` stands in for both.
        "smtp_url": "smtp://smtp.invalid",
        "redis_url": "redis://redis.invalid",
    }
    values = {name: os.environ.get(name.upper()) or value for name, value in defaults.items()}
    try:
        return Settings(**{**values, **overrides})  # type: ignore[arg-type]
    except ValidationError as error:
        details = error.errors()[0]
        raise SetupError(f"{str(details['loc'][0]).upper()} is invalid: {details['msg']}") from None
