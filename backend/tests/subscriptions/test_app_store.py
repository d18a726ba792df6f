from dataclasses import replace

import pytest

from tests.support.app_store import (
    VALIDITY_DAYS,
    create_leaf,
    create_signer,
    get_epoch_milliseconds,
    sign_transaction,
)
from tests.support.devices import read_error, read_json
from tests.support.receipts import get_tier, submit_receipt

INVALID_RECEIPT = (422, "invalid_receipt")
ROOT = create_signer("Root")
LEAF = create_leaf(ROOT)


@pytest.fixture(autouse=True)
def root_path(tmp_path, configure_stores):
    path = tmp_path / "root.cer"
    path.write_bytes(ROOT.der)
    configure_stores(APP_STORE_ROOT_CERTIFICATE_PATH=path)
    return path


def submit_transaction(device, leaf=LEAF, **fields):
    return submit_receipt(device, "appStore", sign_transaction(leaf, device.user_id, **fields))


def test_signed_transaction_sets_the_paid_tier(device):
    assert read_json(submit_transaction(device))["tier"] == "paid"


@pytest.mark.parametrize(
    "leaf",
    [
        pytest.param(create_leaf(create_signer("Root")), id="another root"),
        pytest.param(create_leaf(ROOT, leaf_oid=None), id="leaf without the OID"),
        pytest.param(create_leaf(ROOT, intermediate_oid=None), id="intermediate without the OID"),
        pytest.param(replace(LEAF, key=create_leaf(ROOT).key), id="signature of another key"),
    ],
)
def test_untrusted_signer_is_refused(device, leaf):
    assert read_error(submit_transaction(device, leaf)) == INVALID_RECEIPT
    assert get_tier(device) == "free"


@pytest.mark.parametrize(
    "fields",
    [
        {"bundleId": "app.other"},
        {"productId": "other"},
        {"environment": "Sandbox"},
        {"expiresDate": None},
        {"signedDate": get_epoch_milliseconds(-VALIDITY_DAYS - 1)},
    ],
    ids=lambda fields: next(iter(fields)),
)
def test_mismatched_transaction_is_refused(device, fields):
    assert read_error(submit_transaction(device, **fields)) == INVALID_RECEIPT


@pytest.mark.parametrize("receipt", ["text", "a.b.c", "e30.e30.", "eyJhbGciOiJub25lIn0.e30.", "é"])
def test_malformed_receipt_is_refused(device, receipt):
    assert read_error(submit_receipt(device, "appStore", receipt)) == INVALID_RECEIPT


def test_sandbox_transaction_is_accepted_when_enabled(device, root_path, configure_stores):
    configure_stores(APP_STORE_ROOT_CERTIFICATE_PATH=root_path, APP_STORE_ACCEPT_SANDBOX="true")

    assert read_json(submit_transaction(device, environment="Sandbox"))["tier"] == "paid"


def submit_refunded_transaction(device):
    submit_transaction(device, signedDate=get_epoch_milliseconds(-2))
    return submit_transaction(device, revocationDate=get_epoch_milliseconds(-1))


def test_refund_ends_the_tier(device):
    assert read_json(submit_refunded_transaction(device))["tier"] == "free"


def test_replayed_receipt_does_not_undo_a_refund(device):
    submit_refunded_transaction(device)

    response = submit_transaction(device, signedDate=get_epoch_milliseconds(-2))

    assert read_json(response)["tier"] == "free"


def test_transaction_of_another_account_is_refused(device, other_user_device):
    response = submit_transaction(device, appAccountToken=str(other_user_device.user_id))

    assert read_error(response) == (409, "receipt_in_use")
