"""The job that mails a code. Its payload holds no address, and the code only as ciphertext."""

import base64
from collections.abc import Callable
from typing import NamedTuple, Protocol
from uuid import UUID

from tuckleaf.clock import get_current_time
from tuckleaf.database import SessionFactory
from tuckleaf.encryption import keyring
from tuckleaf.models import EmailCode

CODE_LIFETIME_MINUTES = 15

# Someone else may read the inbox or a notification, so neither says what the code is for.
SUBJECT = "Your code"
BODY = (
    "Here is the code you asked for. It works once, for {minutes} minutes.\n\n"
    "{code}\n\n"
    "If you didn't ask for it, you can ignore this email.\n"
)


class Mail(NamedTuple):
    recipient: str
    subject: str
    body: str


class CodeMailJob(NamedTuple):
    code_id: str
    encrypted_code: str


class MailQueue(Protocol):
    def enqueue(self, job: CodeMailJob) -> None:
        """Arrange for `deliver_code` to run on `job`, or raise a 503."""


def build_code_mail_job(code_id: UUID, code: str) -> CodeMailJob:
    return CodeMailJob(str(code_id), base64.b64encode(keyring.encrypt(code.encode())).decode())


def deliver_code(
    database: SessionFactory, job: CodeMailJob, send_mail: Callable[[Mail], None]
) -> None:
    """Mail the code, unless it has expired, or was replaced, used or deleted with its account."""
    with database.begin() as session:
        stored_code = session.get(EmailCode, UUID(job.code_id))
    if stored_code is None or stored_code.expires_at <= get_current_time():
        return
    code = keyring.decrypt(base64.b64decode(job.encrypted_code)).decode()
    body = BODY.format(code=code, minutes=CODE_LIFETIME_MINUTES)
    send_mail(Mail(stored_code.email, SUBJECT, body))
