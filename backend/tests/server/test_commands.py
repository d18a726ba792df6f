import base64
from dataclasses import replace

import pytest
from fastapi.testclient import TestClient

from dev.mail import InProcessMailQueue
from tests.support.devices import read_error, sign_up_device
from tests.support.live_server import run_module
from tests.support.mail import extract_code, request_confirmation_code, submit_confirmation_code
from tests.support.records import insert_reply, insert_response, insert_share
from tests.support.rows import build_relationship, push_entries
from tests.support.settings import ENCRYPTION_KEY, build_environment, build_test_settings
from tuckleaf.database import create_session_factory
from tuckleaf.main import create_app

NEW_KEY = base64.b64encode(b"n" * 32).decode()


@pytest.fixture
def populated_device(isolated_database_url):
    """A device with rows in every collection, in a database of its own."""
    settings = build_test_settings(isolated_database_url)
    app = create_app(settings)
    with TestClient(app) as client:
        device, database = sign_up_device(client, deviceName="Pixel 9"), app.state.database
        relationship = build_relationship()
        device.push([relationship])
        entry = push_entries(device, relationship, 501)[0]
        insert_reply(database, device, entry)
        insert_response(database, device, insert_share(database, device, entry))
        yield device
    # The keyring is process-wide, so the keys of later tests are loaded again.
    create_session_factory(settings)


def run_command(name, database_url, **overrides):
    result = run_module(["tuckleaf.commands", name], build_environment(database_url, **overrides))
    assert result.returncode == 0, result.stderr
    return result.stdout


def test_reset_epoch_revokes_tokens(isolated_database_url, populated_device):
    run_command("reset-epoch", isolated_database_url)

    assert read_error(populated_device.get("/account")) == (401, "unauthorized")


def test_reset_epoch_revokes_links(isolated_database_url, populated_device):
    run_command("reset-epoch", isolated_database_url)

    assert populated_device.log_in_again().pull()["shares"][0]["status"] == "revoked"


def test_reset_epoch_revokes_email_codes(isolated_database_url, populated_device):
    state, mails = populated_device.client.app.state, []
    state.mail_queue = InProcessMailQueue(state.database, mails.append)
    request_confirmation_code(populated_device)

    run_command("reset-epoch", isolated_database_url)

    response = submit_confirmation_code(
        populated_device.log_in_again(), extract_code(mails[0].body)
    )
    assert read_error(response) == (403, "invalid_code")


def test_reset_epoch_restarts_cursors(isolated_database_url, populated_device):
    before = populated_device.pull()

    run_command("reset-epoch", isolated_database_url)

    after = populated_device.log_in_again().pull(before["cursor"])
    assert after["epoch"] != before["epoch"]
    assert after["entries"] == before["entries"]


def test_everything_is_readable_with_only_the_new_key_after_rotation(
    isolated_database_url, populated_device
):
    before = populated_device.pull()

    output = run_command(
        "rotate-keys", isolated_database_url, ENCRYPTION_KEYS=f"{NEW_KEY}, {ENCRYPTION_KEY}"
    )

    assert "506 rows" in output
    settings = build_test_settings(isolated_database_url, ENCRYPTION_KEYS=NEW_KEY)
    with TestClient(create_app(settings)) as client:
        assert replace(populated_device, client=client).pull() == before
