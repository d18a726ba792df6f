"""Stands in for Redis, the worker and the SMTP server: jobs run at once, and mail is printed."""

import tempfile
from collections.abc import Callable
from pathlib import Path
from urllib.parse import quote

from dev.settings import get_port
from tuckleaf.database import SessionFactory
from tuckleaf.services.code_mail import CodeMailJob, Mail, deliver_code


class InProcessMailQueue:
    def __init__(self, database: SessionFactory, send_mail: Callable[[Mail], None]) -> None:
        self._database = database
        self._send_mail = send_mail

    def enqueue(self, job: CodeMailJob) -> None:
        deliver_code(self._database, job, self._send_mail)


def print_mail(mail: Mail) -> None:
    """Print `mail`, and keep each recipient's latest in a file that end-to-end tests read."""
    text = f"To: {mail.recipient}\nSubject: {mail.subject}\n\n{mail.body}"
    print(text, flush=True)
    inbox_directory = Path(tempfile.gettempdir()) / f"tuckleaf-mail-{get_port()}"
    inbox_directory.mkdir(mode=0o700, exist_ok=True)
    (inbox_directory / quote(mail.recipient, safe="@")).write_text(text, encoding="utf-8")
