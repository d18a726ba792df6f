import socket
import ssl
from types import SimpleNamespace

import pytest

from tests.support.devices import PASSWORD, read_error
from tests.support.mail import request_confirmation_code, request_reset_code
from tests.support.settings import build_test_settings
from tests.support.smtp import start_smtp_server
from tuckleaf.routes.dependencies import get_mail_queue
from tuckleaf.services.code_mail import Mail, deliver_code
from tuckleaf.services.recovery import CODES_PER_USER
from tuckleaf.services.smtp import SmtpError, build_connection_config, send_smtp_mail
from tuckleaf.tasks.queue import create_celery_app

MAIL = Mail("maya@example.com", "Your code", "12345678")
MAIL_UNAVAILABLE = (503, "mail_unavailable")


def test_mail_reaches_an_smtp_server(database_url):
    with start_smtp_server() as inbox:
        send_smtp_mail(build_test_settings(database_url, SMTP_URL=inbox.url), MAIL)

    [message] = inbox.messages
    assert (message["From"], message["To"]) == ("Tuckleaf <hello@example.com>", MAIL.recipient)
    assert message.get_body().get_content() == MAIL.body


def test_smtp_refusal_does_not_name_the_recipient(database_url):
    with start_smtp_server(refusal_count=1) as inbox, pytest.raises(SmtpError) as error:
        send_smtp_mail(build_test_settings(database_url, SMTP_URL=inbox.url), MAIL)

    assert MAIL.recipient not in str(error.value)


@pytest.mark.parametrize(
    ("smtp_url", "expected"),
    [
        ("smtp://me%40example.com:p%2Fw@smtp.invalid", (587, False, True, "me@example.com")),
        ("smtps://smtp.invalid", (465, True, False, "")),
    ],
)
def test_remote_smtp_server_always_gets_tls(database_url, smtp_url, expected):
    config = build_connection_config(build_test_settings(database_url, SMTP_URL=smtp_url))

    actual = (config.MAIL_PORT, config.MAIL_SSL_TLS, config.MAIL_STARTTLS, config.MAIL_USERNAME)
    assert actual == expected


def test_queued_job_sends_nothing_once_the_account_is_deleted(app, database, device, monkeypatch):
    jobs, mails = [], []
    queue = SimpleNamespace(enqueue=jobs.append)
    monkeypatch.setitem(app.dependency_overrides, get_mail_queue, lambda: queue)
    request_confirmation_code(device)
    device.delete("/account", json={"password": PASSWORD})

    deliver_code(database, jobs[0], mails.append)

    assert mails == []


def test_redis_outage_gives_503_and_does_not_use_up_the_rate_limit(device):
    for _ in range(CODES_PER_USER.max_attempt_count + 1):
        assert read_error(request_confirmation_code(device)) == MAIL_UNAVAILABLE


def test_redis_outage_gives_503_for_an_unknown_address_too(client):
    assert read_error(request_reset_code(client, "unknown@example.com")) == MAIL_UNAVAILABLE


def test_unresponsive_redis_gives_503(device, configure_broker):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        configure_broker(f"redis://127.0.0.1:{listener.getsockname()[1]}")

        assert read_error(request_confirmation_code(device)) == MAIL_UNAVAILABLE


def test_redis_over_tls_requires_a_valid_certificate(database_url):
    settings = build_test_settings(database_url, REDIS_URL="rediss://redis.invalid")

    connection = create_celery_app(settings).connection_for_write()

    assert connection.ssl["ssl_cert_reqs"] == ssl.CERT_REQUIRED
