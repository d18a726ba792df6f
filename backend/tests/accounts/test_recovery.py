import pytest

from tests.support.clock import advance_clock
from tests.support.devices import build_credentials, read_error, read_json, sign_up_device
from tests.support.live_server import run_concurrently
from tests.support.mail import (
    confirm_email,
    extract_code,
    request_confirmation_code,
    request_reset_code,
    submit_confirmation_code,
)
from tests.support.records import dump_database
from tuckleaf.services.code_mail import CODE_LIFETIME_MINUTES
from tuckleaf.services.credentials import LOGIN_FAILURES_PER_EMAIL
from tuckleaf.services.email_codes import MAX_GUESS_COUNT
from tuckleaf.services.recovery import RESET_CODES_PER_EMAIL, RESET_GUESSES_PER_EMAIL

NEW_PASSWORD = "a different passphrase"
INVALID_CODE = (403, "invalid_code")


@pytest.fixture
def reset_code(client, device, outbox):
    confirm_email(device, outbox)
    request_reset_code(client, device.email)
    return extract_code(outbox.pop().body)


@pytest.fixture
def new_email():
    return build_credentials()["email"]


def reset_password(client, email, code):
    body = {"email": email, "code": code, "password": NEW_PASSWORD}
    return client.post("/auth/reset-password", json=body)


def test_signing_up_sends_no_mail(client, outbox):
    sign_up_device(client)

    assert outbox == []


def test_code_confirms_the_current_address(device, outbox):
    account = confirm_email(device, outbox)

    assert (account["email"], account["isEmailConfirmed"]) == (device.email, True)


def test_address_changes_only_once_its_code_is_entered(device, outbox, new_email):
    request_confirmation_code(device, f" {new_email.upper()} ")
    [mail] = outbox
    assert mail.recipient == new_email
    assert read_json(device.get("/account"))["email"] == device.email

    submit_confirmation_code(device, extract_code(mail.body))

    assert device.log_in_again(email=new_email).get("/account").status_code == 200


def test_another_accounts_address_is_refused(device, other_user_device, outbox):
    response = request_confirmation_code(device, other_user_device.email)

    assert read_error(response) == (409, "email_taken")
    assert outbox == []


def test_address_taken_after_the_code_was_sent_is_refused(client, device, outbox, new_email):
    request_confirmation_code(device, new_email)
    sign_up_device(client, email=new_email)

    response = submit_confirmation_code(device, extract_code(outbox[0].body))

    assert read_error(response) == (409, "email_taken")


def test_reset_sets_the_password(client, device, reset_code):
    assert reset_password(client, device.email, reset_code).status_code == 204

    assert device.log_in_again(password=NEW_PASSWORD).get("/account").status_code == 200


def test_reset_signs_every_device_out(client, device, reset_code):
    reset_password(client, device.email, reset_code)

    assert read_error(device.get("/account")) == (401, "unauthorized")


def test_reset_clears_the_failed_sign_in_count(client, device, reset_code):
    for _ in range(LOGIN_FAILURES_PER_EMAIL.max_attempt_count):
        client.post("/auth/login", json={"email": device.email, "password": "forgotten"})

    reset_password(client, device.email, reset_code)

    assert device.log_in_again(password=NEW_PASSWORD).get("/account").status_code == 200


def test_unknown_and_unconfirmed_addresses_get_204_and_no_mail(client, device, outbox, new_email):
    responses = [request_reset_code(client, email) for email in (new_email, device.email)]

    assert [response.status_code for response in responses] == [204, 204]
    assert outbox == []


def test_wrong_code_and_unknown_address_get_the_same_answer(client, device, reset_code, new_email):
    known, unknown = (reset_password(client, email, "1") for email in (device.email, new_email))

    assert read_error(known) == INVALID_CODE
    assert known.json() == unknown.json()


def test_code_is_accepted_with_spaces_and_a_hyphen(client, device, reset_code):
    typed_code = f" {reset_code[:4]} - {reset_code[4:]}\n"

    assert reset_password(client, device.email, typed_code).status_code == 204


def test_code_works_once_among_concurrent_requests(client, device, reset_code):
    responses = run_concurrently(
        lambda _: reset_password(client, device.email, reset_code), range(4)
    )

    assert sorted(response.status_code for response in responses) == [204, 403, 403, 403]


def test_code_expires(client, device, reset_code):
    with advance_clock(minutes=CODE_LIFETIME_MINUTES):
        assert read_error(reset_password(client, device.email, reset_code)) == INVALID_CODE


@pytest.mark.parametrize(
    ("wrong_guess_count", "expected_status"), [(MAX_GUESS_COUNT - 1, 204), (MAX_GUESS_COUNT, 403)]
)
def test_code_allows_few_guesses(client, device, reset_code, wrong_guess_count, expected_status):
    for _ in range(wrong_guess_count):
        reset_password(client, device.email, "1")

    assert reset_password(client, device.email, reset_code).status_code == expected_status


def test_new_code_replaces_the_earlier_one(client, device, reset_code):
    request_reset_code(client, device.email)

    assert read_error(reset_password(client, device.email, reset_code)) == INVALID_CODE


def test_confirmation_code_does_not_reset_the_password(client, device, outbox):
    confirm_email(device, outbox)
    request_confirmation_code(device)

    response = reset_password(client, device.email, extract_code(outbox[0].body))

    assert read_error(response) == INVALID_CODE


def test_email_change_revokes_a_reset_code(client, device, outbox, reset_code, new_email):
    confirm_email(device, outbox, new_email)

    assert read_error(reset_password(client, new_email, reset_code)) == INVALID_CODE


def test_reset_codes_are_rate_limited_for_any_address(client, outbox, new_email):
    for _ in range(RESET_CODES_PER_EMAIL.max_attempt_count):
        request_reset_code(client, new_email)

    assert read_error(request_reset_code(client, new_email)) == (429, "rate_limited")


def test_reset_guesses_are_rate_limited_for_any_address(client, new_email):
    for _ in range(RESET_GUESSES_PER_EMAIL.max_attempt_count):
        reset_password(client, new_email, "1")

    assert read_error(reset_password(client, new_email, "1")) == (429, "rate_limited")


def test_database_holds_neither_the_code_nor_a_pending_address(device, database, outbox, new_email):
    request_confirmation_code(device, new_email)

    dump = dump_database(database)

    assert extract_code(outbox[0].body) not in dump
    assert new_email not in dump


@pytest.mark.parametrize("word", ["diary", "relationship", "reflect", "entries", "password"])
def test_mail_does_not_say_what_the_code_is_for(client, device, outbox, reset_code, word):
    request_reset_code(client, device.email)

    assert word not in f"{outbox[0].subject} {outbox[0].body}".lower()
