from uuid import uuid4

import pytest
from sqlalchemy import delete

from tests.support.devices import PASSWORD, build_credentials
from tuckleaf.models import User


@pytest.fixture
def signup(client):
    return client.post("/auth/signup", json=build_credentials()).json()


@pytest.fixture
def missing_signup(signup, database):
    """An account whose row is absent, as after restoring an older backup."""
    with database.begin() as session:
        session.execute(delete(User).where(User.id == signup["user"]["id"]))
    return signup


def log_in(client, signup, **overrides):
    body = {
        "email": signup["user"]["email"],
        "password": PASSWORD,
        "restoreTicket": signup["restoreTicket"],
    }
    return client.post("/auth/login", json=body | overrides)


def test_a_ticket_and_the_password_restore_a_missing_account(client, missing_signup):
    assert log_in(client, missing_signup).json()["user"]["id"] == missing_signup["user"]["id"]


@pytest.mark.parametrize(
    "overrides",
    [
        {"password": "another password"},
        {"email": "another-address@example.com"},
        {"restoreTicket": "not a ticket é"},
        {"restoreTicket": None},
    ],
)
def test_restoring_needs_the_ticket_with_its_email_and_password(client, missing_signup, overrides):
    assert log_in(client, missing_signup, **overrides).status_code == 401


def test_a_ticket_does_not_restore_a_deleted_account(client, signup):
    headers = {"Authorization": f"Bearer {signup['token']}"}
    client.request("DELETE", "/account", json={"password": PASSWORD}, headers=headers)

    assert log_in(client, signup).status_code == 401


def test_a_ticket_does_not_restore_a_changed_password(client, signup):
    headers = {"Authorization": f"Bearer {signup['token']}"}
    body = {"password": PASSWORD, "newPassword": "another password"}
    client.post("/account/password", json=body, headers=headers)

    assert log_in(client, signup).status_code == 401


def test_a_ticket_does_not_open_an_account_whose_email_changed(client, signup, database):
    with database.begin() as session:
        session.get(User, signup["user"]["id"]).email = f"{uuid4()}@example.com"

    assert log_in(client, signup).status_code == 401
