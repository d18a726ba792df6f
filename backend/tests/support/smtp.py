"""A local SMTP server."""

from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from dev.server_process import find_free_port
from tests.support.live_server import TIMEOUT_SECONDS


class Inbox:
    """Keeps messages, after refusing the first `refusal_count` recipients."""

    def __init__(self, refusal_count):
        self.port = find_free_port()
        self.url = f"smtp://127.0.0.1:{self.port}"
        self.refusal_count = refusal_count
        self.messages = []

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if self.refusal_count > 0:
            self.refusal_count -= 1
            return f"451 {address} is temporarily unavailable"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@contextmanager
def start_smtp_server(refusal_count=0):
    inbox = Inbox(refusal_count)
    controller = Controller(inbox, "127.0.0.1", inbox.port, ready_timeout=TIMEOUT_SECONDS)
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()
