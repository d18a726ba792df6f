"""Every release must migrate and serve this dump. Add a fixture for a new format; edit none."""

import json
from pathlib import Path
from urllib.parse import urlsplit

import psycopg
import pytest
import time_machine
from fastapi.testclient import TestClient

from dev.database import prepare_database
from tests.support.devices import COLLECTIONS, PASSWORD, Device
from tests.support.settings import build_test_settings
from tuckleaf.database import build_libpq_url
from tuckleaf.main import create_app

FIXTURE_DIRECTORY = Path(__file__).parents[1] / "fixtures"
EXPECTED = json.loads((FIXTURE_DIRECTORY / "database_v1.json").read_text(encoding="utf-8"))


@pytest.fixture
def restored_device(isolated_database_url):
    """The device that was signed in when the dump was made, with the clock at that time."""
    with psycopg.connect(build_libpq_url(isolated_database_url)) as connection:
        connection.execute("DROP SCHEMA public CASCADE; CREATE SCHEMA public")
        connection.execute((FIXTURE_DIRECTORY / "database_v1.sql").read_bytes())
    prepare_database(isolated_database_url)
    user = EXPECTED["pull"]["user"]
    with (
        time_machine.travel(user["createdAt"]),
        TestClient(create_app(build_test_settings(isolated_database_url))) as client,
    ):
        yield Device(client, user["email"], user["id"], EXPECTED["token"])


def test_stored_token_pulls_every_row_unchanged(restored_device):
    for collection in COLLECTIONS:
        rows = restored_device.pull_rows(collection)
        expected_rows = EXPECTED["pull"][collection]

        assert len(rows) == len(expected_rows) > 0
        # A later release may add fields.
        assert [
            {key: rows[row["id"]][key] for key in row} for row in expected_rows
        ] == expected_rows


def test_stored_password_signs_in(restored_device):
    assert restored_device.log_in_again(password=PASSWORD).get("/account").status_code == 200


def test_stored_cursor_is_current(restored_device):
    assert restored_device.pull(EXPECTED["pull"]["cursor"])["entries"] == []


def test_stored_links_open(restored_device):
    links = [urlsplit(share["url"]).path for share in EXPECTED["pull"]["shares"]]
    pages = [restored_device.client.get(link).text for link in links]

    assert ["cancelled again" in page for page in pages] == [True, True]
