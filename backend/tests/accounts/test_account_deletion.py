import pytest
from sqlalchemy import select

from dev.receipts import FAKE_STORE, FakeReceiptVerifier
from tests.support.devices import PASSWORD, count_rows, read_error, read_json, sign_up_device
from tests.support.mail import confirm_email, request_reset_code
from tests.support.receipts import build_fake_receipt, submit_receipt
from tests.support.records import insert_reply, insert_response, insert_share
from tests.support.rows import build_relationship, push_entry
from tuckleaf.models import Base


@pytest.fixture
def create_full_account(app, client, database, outbox, monkeypatch):
    """Returns a function that signs up and gives the account a row in every table."""
    monkeypatch.setitem(app.state.receipt_verifiers, FAKE_STORE, FakeReceiptVerifier())

    def create_account():
        device = sign_up_device(client)
        relationship = build_relationship()
        device.push(relationships=[relationship])
        entry = push_entry(device, relationship)
        insert_reply(database, device, entry)
        insert_response(database, device, insert_share(database, device, entry))
        confirm_email(device, outbox)
        request_reset_code(client, device.email)
        read_json(submit_receipt(device, FAKE_STORE, build_fake_receipt(device.user_id)))
        client.post("/auth/login", json={"email": device.email, "password": "wrong"})
        reset_body = {"email": device.email, "code": "1", "password": PASSWORD}
        client.post("/auth/reset-password", json=reset_body)
        device.post("/account/verify-password", json={"password": "wrong"})
        return device

    return create_account


def delete_account(device):
    assert device.delete("/account", json={"password": PASSWORD}).status_code == 204


def read_primary_keys(database):
    """Return `(table name, primary key)` for every row of every table."""
    with database.begin() as session:
        return {
            (table.name, key)
            for table in Base.metadata.sorted_tables
            for key in session.scalars(select(*table.primary_key))
        }


def test_only_the_deleted_id_is_left_in_any_table(database, create_full_account):
    create_full_account()  # Its rows must survive. It also creates the per-IP counters.
    keys_before = read_primary_keys(database)
    device = create_full_account()
    filled_tables = {name for name, _key in read_primary_keys(database) - keys_before}
    assert filled_tables == set(Base.metadata.tables) - {"deleted_accounts", "sync_epoch"}

    delete_account(device)

    assert read_primary_keys(database) == keys_before | {("deleted_accounts", device.user_id)}


def test_every_device_gets_account_deleted(device, second_device):
    delete_account(device)

    for phone in (device, second_device):
        assert read_error(phone.get("/account")) == (401, "account_deleted")


def test_token_revoked_before_the_deletion_reports_it(device, second_device):
    device.delete("/account/sign-ins")
    delete_account(device)

    assert read_error(second_device.get("/account")) == (401, "account_deleted")


def test_share_link_stops_working(client, database, device, relationship):
    share = insert_share(database, device, push_entry(device, relationship))

    delete_account(device)

    assert "This link is no longer available." in client.get(f"/s/{share.token}").text


def test_same_email_starts_empty(client, create_full_account):
    device = create_full_account()
    delete_account(device)

    page = sign_up_device(client, email=device.email).pull()

    assert (count_rows(page), page["user"]["tier"]) == (0, "free")
