"""Values at the edges of what PostgreSQL and the libraries accept."""

import pytest

from tests.support.devices import build_credentials, read_error, sign_up_device
from tests.support.rows import build_entry, push_entry


@pytest.mark.parametrize(
    "timestamp",
    [
        "2026-03-01T12:00:00+15:59",
        "2026-03-01T12:00:00-00:30",
        "1900-01-01T00:00:00+14:00",
        "9998-12-31T23:59:59.999-12:00",
    ],
)
def test_extreme_timestamp_is_stored_unchanged(device, relationship, timestamp):
    entry = push_entry(device, relationship, occurredAt=timestamp, updatedAt=timestamp)

    assert device.pull_entry(entry)["occurredAt"] == timestamp


@pytest.mark.parametrize("field", ["occurredAt", "updatedAt"])
@pytest.mark.parametrize("offset", ["+23:59", "-16:00"])
def test_offset_beyond_the_range_of_postgresql_is_refused(device, relationship, field, offset):
    entry = build_entry(relationship, **{field: f"2026-03-01T12:00:00{offset}"})

    response = device.post("/sync/push", json={"entries": [entry]})

    assert read_error(response) == (422, "invalid_request")


def test_password_of_1024_emoji_signs_in(client):
    password = "🍃" * 1024
    device = sign_up_device(client, password=password)

    assert device.log_in_again(password=password).get("/account").status_code == 200


@pytest.mark.parametrize("path", ["/auth/signup", "/auth/login"])
def test_password_that_expands_past_the_limit_in_nfkc_is_refused(client, path):
    response = client.post(path, json=build_credentials(password="\ufdfa" * 1024))

    assert read_error(response) == (422, "invalid_request")
