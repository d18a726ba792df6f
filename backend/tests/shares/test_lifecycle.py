import re
from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from tests.support.devices import PASSWORD, read_error, read_json
from tests.support.records import dump_database, insert_share
from tests.support.rows import build_deletion, build_edit
from tests.support.shares import build_create_request, create_share, submit_response
from tuckleaf.clock import get_current_time
from tuckleaf.models import Share
from tuckleaf.services.shares.lifecycle import expire_shares


def test_a_share_is_active_for_14_days(share):
    lifetime = datetime.fromisoformat(share["expiresAt"]) - get_current_time()

    assert share["status"] == "active"
    assert lifetime.total_seconds() == pytest.approx(timedelta(days=14).total_seconds(), abs=600)


def test_a_link_has_a_32_character_token(share):
    assert re.fullmatch(r"/s/[A-Za-z0-9]{32}", share["path"])


@pytest.mark.parametrize(
    "fields",
    [
        {"previewDigest": "é"},
        {"includeName": True},
        {"includeDates": True},
        {"type": "therapist"},
        {"question": "Not previewed"},
        {"hiddenWords": []},
    ],
)
def test_a_request_that_differs_from_its_preview_is_refused(device, entry, fields):
    body = build_create_request(device, [entry], hiddenWords=["again"]) | fields
    assert read_error(device.post("/shares", json=body)) == (409, "preview_changed")
    assert device.pull_rows("shares") == {}


def test_an_edit_after_the_preview_is_refused(device, entry):
    body = build_create_request(device, [entry])
    device.push(entries=[build_edit(entry, text="Not previewed")])
    assert read_error(device.post("/shares", json=body)) == (409, "preview_changed")


def test_a_repeated_request_returns_the_same_link(device, entry):
    body = build_create_request(device, [entry], includeDates=True, type="therapist")
    shares = [read_json(device.post("/shares", json=body)) for _ in range(2)]
    assert shares[0] == shares[1] == device.pull_rows("shares")[body["id"]]


def test_the_snapshot_outlives_its_entry_and_its_diary(client, device, relationship, entry, share):
    device.push(relationships=[build_deletion(relationship)], entries=[build_deletion(entry)])
    assert "[Partner] cancelled again" in client.get(share["path"]).text


def test_every_closed_link_gets_the_same_page(client, database, device, entry):
    revoked, deleted = create_share(device, [entry]), create_share(device, [entry])
    device.post(f"/shares/{revoked['id']}/revoke")
    device.delete(f"/shares/{deleted['id']}")
    expired = insert_share(database, device, entry, expires_at=get_current_time())
    paths = [revoked["path"], deleted["path"], f"/s/{expired.token}", "/s/unknown", "/s/%00"]

    pages = [client.get(path + suffix) for path in paths for suffix in ("", "/thanks")]
    pages += [submit_response(client, {"path": path}) for path in paths]

    assert len({(page.status_code, page.text, str(page.headers)) for page in pages}) == 1
    assert pages[0].status_code == 404
    assert "This link is no longer available." in pages[0].text


def test_deleting_the_account_closes_its_links(client, device, share):
    device.delete("/account", json={"password": PASSWORD})
    assert client.get(share["path"]).status_code == 404


def test_deleting_a_share_erases_it_and_its_responses(client, device, share):
    submit_response(client, share, standsOut="The soup")
    statuses = [device.delete(f"/shares/{share['id']}").status_code for _ in range(2)]

    row = device.pull_rows("shares")[share["id"]]
    [response] = device.pull_rows("responses").values()
    assert statuses == [204, 204]
    assert (row["deleted"], row["url"], row["snapshot"], row["question"]) == (True, *[None] * 3)
    assert (response["deleted"], response["nickname"], response["standsOut"]) == (True, "", "")


@pytest.mark.parametrize(
    ("method", "suffix"), [("POST", "/revoke"), ("GET", "/responses"), ("DELETE", "")]
)
def test_another_users_share_is_not_found(client, other_user_device, share, method, suffix):
    assert other_user_device.request(method, f"/shares/{share['id']}{suffix}").status_code == 404
    assert client.get(share["path"]).status_code == 200


def test_reusing_another_users_share_id_is_not_found(other_user_device, device, entry, share):
    body = build_create_request(device, [entry], question="Is it me?") | {"id": share["id"]}
    assert other_user_device.post("/shares", json=body).status_code == 404


def test_expire_shares_marks_only_the_shares_that_are_due(database, device, entry, share):
    due_share = insert_share(database, device, entry, expires_at=get_current_time())
    with database.begin() as session:
        expire_shares(session)
    with database.begin() as session:
        statuses = [session.get(Share, row_id).status for row_id in (due_share.id, share["id"])]
    assert statuses == ["expired", "active"]


def test_the_token_the_question_and_the_responses_are_encrypted(client, database, device, entry):
    secret = uuid4().hex
    share = create_share(device, [entry], question=secret)
    submit_response(client, share, standsOut=secret)

    dump = dump_database(database)
    assert secret not in dump
    assert share["path"].removeprefix("/s/") not in dump
