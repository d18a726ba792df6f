"""A real Celery worker, started with the documented command on a Redis server of the test's own."""

import base64
import json
import os
import shutil
import subprocess
import sys
from contextlib import contextmanager

import pytest
from redis import Redis

from dev.server_process import find_free_port
from tests.support.devices import read_json
from tests.support.live_server import BACKEND_DIRECTORY, TIMEOUT_SECONDS, wait_until
from tests.support.mail import extract_code, request_confirmation_code, submit_confirmation_code
from tests.support.records import insert_share
from tests.support.rows import push_entry
from tests.support.settings import build_environment, build_test_settings
from tests.support.smtp import start_smtp_server
from tuckleaf.clock import get_current_time
from tuckleaf.models import Share
from tuckleaf.tasks.queue import create_celery_app

pytestmark = pytest.mark.skipif(not shutil.which("redis-server"), reason="needs redis-server")


@contextmanager
def start_process(arguments, log_path, environment=None):
    """Run a command in the directory of `log_path`, where it may write state files."""
    with log_path.open("w") as log_file:
        process = subprocess.Popen(
            arguments,
            cwd=log_path.parent,
            env=os.environ | {"PYTHONPATH": str(BACKEND_DIRECTORY)} | (environment or {}),
            stdout=log_file,
            stderr=subprocess.STDOUT,
        )
    try:
        yield
    finally:
        process.terminate()
        process.wait(TIMEOUT_SECONDS)


@pytest.fixture
def redis_url(tmp_path):
    port, log_path = find_free_port(), tmp_path / "redis.log"
    with start_process(["redis-server", "--bind", "127.0.0.1", "--port", str(port)], log_path):
        wait_until(lambda: "Ready to accept connections" in log_path.read_text())
        yield f"redis://127.0.0.1:{port}"


def start_worker(log_path, environment):
    command = "celery --app tuckleaf.tasks.worker worker --beat --concurrency 1 --loglevel INFO"
    return start_process([sys.executable, "-m", *command.split()], log_path, environment)


def test_worker_retries_a_mail_and_exposes_neither_address_nor_code(
    database_url, device, redis_url, configure_broker, tmp_path
):
    log_path = tmp_path / "worker.log"
    configure_broker(redis_url)
    assert request_confirmation_code(device).status_code == 204
    with Redis.from_url(redis_url) as redis:
        [envelope] = redis.lrange("celery", 0, -1)

    with start_smtp_server(refusal_count=1) as inbox:
        environment = build_environment(database_url, REDIS_URL=redis_url, SMTP_URL=inbox.url)
        with start_worker(log_path, environment):
            wait_until(lambda: inbox.messages)

    code = extract_code(inbox.messages[0].get_body().get_content())
    assert read_json(submit_confirmation_code(device, code))["isEmailConfirmed"]
    payload = base64.b64decode(json.loads(envelope)["body"])
    exposed_text = f"{envelope} {payload} {log_path.read_text()}"
    assert device.email not in exposed_text
    assert code not in exposed_text


def test_cleanup_job_marks_an_expired_share(
    database_url, database, device, relationship, redis_url, tmp_path
):
    entry = push_entry(device, relationship)
    share = insert_share(database, device, entry, expires_at=get_current_time())
    with create_celery_app(build_test_settings(database_url, REDIS_URL=redis_url)) as celery:
        celery.send_task("clean_up")
    log_path = tmp_path / "worker.log"

    with start_worker(log_path, build_environment(database_url, REDIS_URL=redis_url)):
        wait_until(lambda: "succeeded" in log_path.read_text())

    with database.begin() as session:
        assert session.get(Share, share.id).status == "expired"
