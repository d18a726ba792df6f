"""Sending mail through the server of SMTP_URL."""

import asyncio
from urllib.parse import unquote, urlsplit

from aiosmtplib import SMTPException
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import NameEmail, SecretStr

from tuckleaf.config import Settings
from tuckleaf.services.code_mail import Mail

DEFAULT_PORTS = {"smtp": 587, "smtps": 465}
LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "::1"}
TIMEOUT_SECONDS = 20


class SmtpError(Exception):
    """A failed delivery. It names only the type of its cause, whose message can hold an address."""


def build_connection_config(settings: Settings) -> ConnectionConfig:
    """`smtps://` uses TLS. `smtp://` requires STARTTLS, except of a relay on this machine."""
    url = urlsplit(settings.smtp_url)
    return ConnectionConfig(
        MAIL_SERVER=url.hostname or "",
        MAIL_PORT=url.port or DEFAULT_PORTS[url.scheme],
        MAIL_SSL_TLS=url.scheme == "smtps",
        MAIL_STARTTLS=url.scheme == "smtp" and url.hostname not in LOOPBACK_HOSTS,
        USE_CREDENTIALS=bool(url.username),
        MAIL_USERNAME=unquote(url.username or ""),
        MAIL_PASSWORD=SecretStr(unquote(url.password or "")),
        MAIL_FROM=settings.mail_from.email,
        MAIL_FROM_NAME=settings.mail_from.name,
        TIMEOUT=TIMEOUT_SECONDS,
    )


def send_smtp_mail(settings: Settings, mail: Mail) -> None:
    message = MessageSchema(
        recipients=[NameEmail("", mail.recipient)],
        subject=mail.subject,
        body=mail.body,
        subtype=MessageType.plain,
    )
    try:
        asyncio.run(FastMail(build_connection_config(settings)).send_message(message))
    except (ConnectionErrors, SMTPException) as error:
        cause = error.__context__ or error
        raise SmtpError(f"Delivery through SMTP_URL failed: {type(cause).__name__}") from None
