"""The settings of a server under test."""

import base64

from tuckleaf.config import Settings

ENCRYPTION_KEY = base64.b64encode(b"k" * 32).decode()


def build_environment(database_url, **overrides):
    """Return every environment variable that production requires."""
    return {
        "DATABASE_URL": database_url,
        "SECRET_KEY": "s" * 32,
        "ENCRYPTION_KEYS": ENCRYPTION_KEY,
        "PUBLIC_BASE_URL": "https://tuckleaf.example",
        "SMTP_URL": "smtp://smtp.invalid",
        "MAIL_FROM": "Tuckleaf <hello@example.com>",
        # Redis is down unless a test starts one.
        "REDIS_URL": "redis+socket:///nonexistent/redis.sock",
        **overrides,
    }


def build_test_settings(database_url, **overrides):
    environment = build_environment(database_url, **overrides)
    return Settings(**{name.lower(): value for name, value in environment.items()})
