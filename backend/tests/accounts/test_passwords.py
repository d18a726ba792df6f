import pytest

from tests.support.devices import PASSWORD, read_error
from tests.support.mail import extract_code, request_confirmation_code, submit_confirmation_code
from tuckleaf.services.password_checks import PASSWORD_FAILURES_PER_USER

NEW_PASSWORD = "a different passphrase"
GUARDED_REQUESTS = [
    ("POST", "/account/verify-password", {}),
    ("POST", "/account/password", {"newPassword": NEW_PASSWORD}),
    ("POST", "/account/email-code", {"email": "new@example.com"}),
    ("DELETE", "/account", {}),
]


def verify_password(device, password):
    return device.post("/account/verify-password", json={"password": password})


def change_password(device, new_password=NEW_PASSWORD):
    body = {"password": PASSWORD, "newPassword": new_password}
    return device.post("/account/password", json=body)


def test_right_password_is_verified_any_number_of_times(device):
    attempt_count = PASSWORD_FAILURES_PER_USER.max_attempt_count + 1

    assert {verify_password(device, PASSWORD).status_code for _ in range(attempt_count)} == {204}


@pytest.mark.parametrize(("method", "path", "body"), GUARDED_REQUESTS)
def test_wrong_password_gives_403_and_changes_nothing(device, outbox, method, path, body):
    response = device.request(method, path, json={**body, "password": "wrong"})

    assert read_error(response) == (403, "wrong_password")
    assert verify_password(device, PASSWORD).status_code == 204
    assert outbox == []


@pytest.mark.parametrize(("method", "path", "body"), GUARDED_REQUESTS)
def test_wrong_passwords_share_one_rate_limit(device, method, path, body):
    for _ in range(PASSWORD_FAILURES_PER_USER.max_attempt_count):
        verify_password(device, "wrong")

    response = device.request(method, path, json={**body, "password": PASSWORD})

    assert read_error(response) == (429, "rate_limited")


def test_changed_password_replaces_the_old_one(device):
    change_password(device)

    assert verify_password(device, PASSWORD).status_code == 403
    assert device.log_in_again(password=NEW_PASSWORD).get("/account").status_code == 200


def test_password_change_signs_out_only_the_other_devices(device, second_device):
    change_password(device)

    assert device.get("/account").status_code == 200
    assert read_error(second_device.get("/account")) == (401, "unauthorized")


def test_password_change_revokes_a_pending_email_change(device, outbox):
    request_confirmation_code(device, "pending@example.com")
    change_password(device)

    response = submit_confirmation_code(device, extract_code(outbox[0].body))

    assert read_error(response) == (403, "invalid_code")


def test_short_new_password_is_refused(device):
    assert read_error(change_password(device, "short")) == (422, "invalid_request")
