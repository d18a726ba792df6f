from datetime import timedelta

import pytest

from tests.support.devices import read_error, read_json
from tests.support.google_play import start_google_play
from tests.support.receipts import get_tier, submit_receipt
from tuckleaf.clock import get_current_time
from tuckleaf.schemas.common import format_utc


@pytest.fixture
def google_play(tmp_path, configure_stores):
    path = tmp_path / "service-account.json"
    with start_google_play(path) as server:
        configure_stores(GOOGLE_PLAY_SERVICE_ACCOUNT_PATH=path, GOOGLE_PLAY_API_URL=server.url)
        yield server


def add_purchase(google_play, device, state="ACTIVE", product_id="tuckleaf_plus"):
    """Return the token of a new, unacknowledged purchase by the account of `device`."""
    token = f"token.AO-J1_{device.user_id}"
    expiry_time = format_utc(get_current_time() + timedelta(days=30))
    google_play.purchases[token] = {
        "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
        "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
        "externalAccountIdentifiers": {"obfuscatedExternalAccountId": str(device.user_id)},
        "lineItems": [{"productId": product_id, "expiryTime": expiry_time}],
    }
    return token


def add_linked_purchase(google_play, device, linked_token):
    """Return the token of a purchase that resumes the cancelled one of `linked_token`."""
    token = f"resumed.{linked_token}"
    google_play.purchases[token] = google_play.purchases[linked_token] | {
        "linkedPurchaseToken": linked_token,
        "externalAccountIdentifiers": {"obfuscatedExternalAccountId": str(device.user_id)},
    }
    return token


def is_acknowledged(google_play, token):
    return google_play.purchases[token]["acknowledgementState"].endswith("_ACKNOWLEDGED")


@pytest.mark.parametrize("state", ["ACTIVE", "IN_GRACE_PERIOD", "CANCELED"])
def test_entitled_state_sets_the_paid_tier_and_is_acknowledged(google_play, device, state):
    token = add_purchase(google_play, device, state)

    assert read_json(submit_receipt(device, "googlePlay", token))["tier"] == "paid"
    assert is_acknowledged(google_play, token)


@pytest.mark.parametrize("state", ["PENDING", "PAUSED", "ON_HOLD", "EXPIRED"])
def test_other_state_leaves_the_free_tier_and_is_not_acknowledged(google_play, device, state):
    token = add_purchase(google_play, device, state)

    assert read_json(submit_receipt(device, "googlePlay", token))["tier"] == "free"
    assert not is_acknowledged(google_play, token)


def test_purchase_of_another_account_is_refused(google_play, device, other_user_device):
    token = add_purchase(google_play, other_user_device)

    assert read_error(submit_receipt(device, "googlePlay", token)) == (409, "receipt_in_use")
    assert not is_acknowledged(google_play, token)


def test_resumed_subscription_serves_no_second_account(google_play, device, other_user_device):
    first_token = add_purchase(google_play, device, "CANCELED")
    submit_receipt(device, "googlePlay", first_token)
    token = add_linked_purchase(google_play, other_user_device, first_token)

    response = submit_receipt(other_user_device, "googlePlay", token)

    assert read_error(response) == (409, "receipt_in_use")


def test_resumed_subscription_serves_the_same_account(google_play, device):
    first_token = add_purchase(google_play, device, "CANCELED")
    submit_receipt(device, "googlePlay", first_token)
    token = add_linked_purchase(google_play, device, first_token)

    assert read_json(submit_receipt(device, "googlePlay", token))["tier"] == "paid"


def test_another_product_is_refused(google_play, device):
    token = add_purchase(google_play, device, product_id="other")

    assert read_error(submit_receipt(device, "googlePlay", token)) == (422, "invalid_receipt")


@pytest.mark.parametrize("template", ["unknown", "{}#suffix", "other/../{}", ".."])
def test_unknown_or_malformed_token_is_refused(google_play, device, template):
    receipt = template.format(add_purchase(google_play, device))

    assert read_error(submit_receipt(device, "googlePlay", receipt)) == (422, "invalid_receipt")


@pytest.mark.parametrize("status", [401, 429, 503])
def test_last_known_tier_holds_while_the_store_fails(google_play, device, status):
    token = add_purchase(google_play, device)
    submit_receipt(device, "googlePlay", token)
    google_play.failure_status = status

    assert read_error(submit_receipt(device, "googlePlay", token)) == (503, "store_unavailable")
    assert get_tier(device) == "paid"
