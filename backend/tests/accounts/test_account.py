from datetime import UTC, date, datetime, timedelta

import pytest
import time_machine

from tests.support.devices import read_error, sign_up_device
from tests.support.records import update_user
from tuckleaf.clock import get_current_time

# 1 April in Auckland, and still 31 March in Los Angeles.
MONTH_BOUNDARY = datetime(2026, 3, 31, 20, tzinfo=UTC)


@time_machine.travel(MONTH_BOUNDARY, tick=False)
def test_new_account_is_free_and_unlocked(client):
    device = sign_up_device(client)

    assert device.get("/account").json() == {
        "id": str(device.user_id),
        "email": device.email,
        "isEmailConfirmed": False,
        "tier": "free",
        "sessionsThisMonth": 0,
        "monthStart": "2026-03-01",
        "appLock": False,
        "timeZone": "Europe/London",
        "createdAt": "2026-03-31T20:00:00.000Z",
    }


def test_update_changes_only_the_given_fields(device):
    device.patch("/account", json={"appLock": True})

    user = device.pull()["user"]
    assert (user["appLock"], user["timeZone"]) == (True, "Europe/London")


def test_update_with_an_unknown_time_zone_is_refused(device):
    response = device.patch("/account", json={"timeZone": "Mars/Olympus"})

    assert read_error(response) == (422, "invalid_request")


def test_update_cannot_set_the_tier(device):
    assert device.patch("/account", json={"tier": "paid"}).json()["tier"] == "free"


@pytest.mark.parametrize(
    ("time_zone", "stored_month", "expected"),
    [
        ("Pacific/Auckland", 3, ("2026-04-01", 0)),
        ("America/Los_Angeles", 3, ("2026-03-01", 5)),
        ("America/Los_Angeles", 4, ("2026-04-01", 5)),
    ],
)
def test_month_start_follows_the_time_zone_and_never_decreases(
    database, device, time_zone, stored_month, expected
):
    month_start = date(2026, stored_month, 1)
    update_user(
        database, device, time_zone=time_zone, month_start=month_start, sessions_this_month=5
    )

    with time_machine.travel(MONTH_BOUNDARY):
        user = device.get("/account").json()

    assert (user["monthStart"], user["sessionsThisMonth"]) == expected


@pytest.mark.parametrize(("days_left", "expected_tier"), [(1, "paid"), (-1, "free")])
def test_paid_tier_lapses_on_expiry(database, device, days_left, expected_tier):
    expires_at = get_current_time() + timedelta(days=days_left)
    update_user(database, device, tier="paid", tier_expires_at=expires_at)

    assert device.get("/account").json()["tier"] == expected_tier
