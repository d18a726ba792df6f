from dataclasses import replace

import jwt
import pytest
from sqlalchemy import delete, select

from tests.support.clock import advance_clock
from tests.support.devices import read_error
from tuckleaf.models import DeletedAccount, SignIn, User


def delete_user(database, device, is_recorded):
    with database.begin() as session:
        session.execute(delete(User).where(User.id == device.user_id))
        if is_recorded:
            session.add(DeletedAccount(id=device.user_id))


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer a.b.c", "Basic dXNlcg=="])
def test_request_without_a_valid_token_is_unauthorized(client, authorization):
    response = client.get("/account", headers={"Authorization": authorization})

    assert read_error(response) == (401, "unauthorized")


def test_token_signed_with_another_key_is_unauthorized(device):
    claims = jwt.decode(device.token, options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.load("x" * 32, "HS256"), "HS256")

    response = replace(device, token=token).get("/account")

    assert read_error(response) == (401, "unauthorized")


def test_logout_revokes_only_that_device(device, second_device):
    assert device.post("/auth/logout").status_code == 204

    assert read_error(device.get("/account")) == (401, "unauthorized")
    assert second_device.get("/account").status_code == 200


def test_fresh_token_is_not_renewed(device):
    assert "X-Renewed-Token" not in device.get("/account").headers


def test_renewed_token_outlives_the_original(device):
    with advance_clock(days=100):
        renewed_device = replace(device, token=device.get("/sync/pull").headers["X-Renewed-Token"])

    with advance_clock(days=200):
        assert read_error(device.get("/account")) == (401, "unauthorized")
        assert renewed_device.get("/account").status_code == 200


def test_logout_with_a_renewed_token_revokes_the_original(device):
    with advance_clock(days=2):
        replace(device, token=device.get("/account").headers["X-Renewed-Token"]).post(
            "/auth/logout"
        )

    assert device.get("/account").status_code == 401


def test_sign_in_records_the_device_name_and_last_use(database, device):
    named_device = device.log_in_again(deviceName="Pixel 9")
    device.post("/auth/logout")

    with advance_clock(days=3):
        named_device.get("/account")

    with database.begin() as session:
        sign_in = session.scalars(select(SignIn).where(SignIn.user_id == device.user_id)).one()
    assert sign_in.device_name == "Pixel 9"
    assert (sign_in.last_used_at - sign_in.created_at).days == 3


@pytest.mark.parametrize("token_age_days", [0, 400])
def test_token_of_a_deleted_account_reports_the_deletion(database, device, token_age_days):
    delete_user(database, device, is_recorded=True)

    with advance_clock(days=token_age_days):
        assert read_error(device.get("/sync/pull")) == (401, "account_deleted")


def test_missing_user_is_not_reported_as_deleted(database, device):
    delete_user(database, device, is_recorded=False)

    assert read_error(device.get("/sync/pull")) == (401, "unauthorized")
