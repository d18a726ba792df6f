from uuid import uuid4

import pytest

from dev.receipts import FAKE_STORE, FakeReceiptVerifier
from tests.support.clock import advance_clock
from tests.support.devices import PASSWORD, read_error, read_json, sign_up_device
from tests.support.live_server import run_concurrently
from tests.support.receipts import build_fake_receipt, get_tier, submit_receipt


@pytest.fixture(autouse=True)
def accept_fake_receipts(app, monkeypatch):
    monkeypatch.setitem(app.state.receipt_verifiers, FAKE_STORE, FakeReceiptVerifier())


def purchase_subscription(device, subscription_id=None, remaining_days=30):
    receipt = build_fake_receipt(device.user_id, subscription_id, remaining_days)
    read_json(submit_receipt(device, FAKE_STORE, receipt))
    return receipt


def test_purchase_reaches_the_other_devices(device, second_device):
    purchase_subscription(device)

    assert second_device.pull()["user"]["tier"] == "paid"


def test_tier_lapses_on_expiry(device):
    purchase_subscription(device)

    with advance_clock(days=31):
        assert get_tier(device) == "free"


def test_renewed_receipt_extends_the_tier(device):
    subscription_id = uuid4()
    purchase_subscription(device, subscription_id)

    with advance_clock(days=31):
        purchase_subscription(device, subscription_id)

        assert get_tier(device) == "paid"


def test_expired_receipt_does_not_end_another_subscription(device):
    purchase_subscription(device)
    purchase_subscription(device, remaining_days=-1)

    assert get_tier(device) == "paid"


def test_receipt_without_an_account_serves_one_of_several_concurrent_accounts(client):
    devices = [sign_up_device(client) for _ in range(4)]
    receipt = build_fake_receipt(user_id=None)

    responses = run_concurrently(lambda phone: submit_receipt(phone, FAKE_STORE, receipt), devices)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_deleted_accounts_subscription_is_restored_by_one_new_account(client, device):
    receipt = purchase_subscription(device)
    device.delete("/account", json={"password": PASSWORD})

    first, second = (submit_receipt(sign_up_device(client), FAKE_STORE, receipt) for _ in range(2))

    assert read_json(first)["tier"] == "paid"
    assert read_error(second) == (409, "receipt_in_use")


def test_lapsed_subscription_is_bought_again_for_another_account(device, other_user_device):
    subscription_id = uuid4()
    purchase_subscription(device, subscription_id, remaining_days=-1)

    purchase_subscription(other_user_device, subscription_id)

    assert (get_tier(device), get_tier(other_user_device)) == ("free", "paid")


@pytest.mark.parametrize("store", [FAKE_STORE, "appStore", "googlePlay"])
def test_production_server_refuses_the_fake_receipt(live_server, store):
    device = sign_up_device(live_server.client)

    response = submit_receipt(device, store, build_fake_receipt(device.user_id))

    assert read_error(response) == (422, "invalid_receipt")
    assert get_tier(device) == "free"
