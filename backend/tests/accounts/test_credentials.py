import json

import pytest

from tests.support.clock import advance_clock
from tests.support.devices import PASSWORD, build_credentials, read_error, sign_up_device
from tests.support.live_server import run_concurrently


def log_in(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def test_email_case_and_surrounding_spaces_are_ignored(client):
    device = sign_up_device(client, email="  Maya.Case@Example.COM ")

    response = log_in(client, " MAYA.case@example.com\n")

    assert response.json()["user"]["id"] == str(device.user_id)
    assert response.json()["user"]["email"] == "maya.case@example.com"


def test_signup_with_a_taken_email_is_refused(client, device):
    response = client.post("/auth/signup", json=build_credentials(email=device.email.upper()))

    assert read_error(response) == (409, "email_taken")


def test_unknown_email_and_wrong_password_get_the_same_response(client, device):
    unknown_email = log_in(client, "nobody@example.com")
    wrong_password = log_in(client, device.email, "wrong password")

    assert read_error(unknown_email) == (401, "invalid_credentials")
    assert unknown_email.json() == wrong_password.json()


def test_password_over_72_bytes_is_not_truncated(client):
    device = sign_up_device(client, password="🔒" * 30 + "a")

    assert log_in(client, device.email, "🔒" * 30 + "a").status_code == 200
    assert log_in(client, device.email, "🔒" * 30 + "b").status_code == 401


def test_password_matches_in_any_unicode_normal_form(client):
    device = sign_up_device(client, password="caf\u00e9 au lait")

    assert log_in(client, device.email, "cafe\u0301 au lait").status_code == 200


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "not an address"),
        ("email", "a\x00b@example.com"),
        ("email", "a\ud800@example.com"),
        ("password", "short"),
        ("password", "long enough\x00"),
        ("password", "long enough\ud800"),
        ("password", "x" * 1025),
        ("timeZone", "Europe"),
        ("timeZone", "\ud800"),
        ("deviceName", "\x00"),
    ],
    ids=lambda value: ascii(value[:20]),
)
def test_invalid_signup_field_is_named(client, field, value):
    response = client.post(
        "/auth/signup",
        content=json.dumps(build_credentials(**{field: value})),
        headers={"Content-Type": "application/json"},
    )

    assert read_error(response) == (422, "invalid_request")
    assert response.json()["detail"].startswith(f"{field}: ")


def test_login_updates_the_time_zone(device):
    device.log_in_again(timeZone="Asia/Tokyo")

    assert device.get("/account").json()["timeZone"] == "Asia/Tokyo"


def test_ten_failed_logins_block_the_email_for_fifteen_minutes(client, device):
    for _ in range(10):
        log_in(client, device.email, "wrong password")

    response = log_in(client, device.email)

    assert read_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 900
    with advance_clock(minutes=15):
        assert log_in(client, device.email).status_code == 200


def test_blocked_email_does_not_block_another(client, device):
    for _ in range(11):
        log_in(client, "nobody@example.com")

    assert log_in(client, device.email).status_code == 200


def test_successful_logins_are_not_rate_limited(client, device):
    assert {log_in(client, device.email).status_code for _ in range(12)} == {200}


def test_thirty_signups_from_one_address_succeed(client):
    assert len({sign_up_device(client).user_id for _ in range(30)}) == 30


def test_login_limit_holds_for_concurrent_requests_across_workers(live_server, device):
    responses = run_concurrently(
        lambda _: log_in(live_server.client, device.email, "wrong password"), range(20)
    )

    assert sorted(response.status_code for response in responses) == [401] * 10 + [429] * 10


def test_responses_that_hold_a_token_are_not_cached(client):
    credentials = build_credentials()

    responses = [client.post(path, json=credentials) for path in ("/auth/signup", "/auth/login")]

    assert [response.headers["Cache-Control"] for response in responses] == ["no-store"] * 2
