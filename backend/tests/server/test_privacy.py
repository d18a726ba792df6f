import secrets
from uuid import uuid4

import pytest
from cryptography.exceptions import InvalidTag

from tests.support.devices import PASSWORD, read_error
from tests.support.live_server import wait_until
from tests.support.records import dump_database, insert_reply, insert_response, insert_share
from tests.support.rows import push_entry
from tuckleaf.encryption import Keyring


def build_keyring(*keys):
    keyring = Keyring()
    keyring.set_keys(keys)
    return keyring


def test_database_holds_no_text_name_or_credential(database, device, relationship):
    entry = push_entry(device, relationship, conflictTexts=["An earlier wording"])
    insert_reply(database, device, entry)
    share = insert_share(database, device, entry)
    response = insert_response(database, device, share)
    device.log_in_again(deviceName="Maya's phone")

    dump = dump_database(database)

    assert entry["id"] in dump
    private_values = [
        *(entry["text"], *entry["conflictTexts"], relationship["name"], "You wrote"),
        *(share.token, share.question, response.nickname, response.read),
        *(response.stands_out, response.want_you_to_know, "Maya's phone", PASSWORD, device.token),
    ]
    assert [value for value in private_values if value in dump] == []


def test_pulled_diary_text_is_not_cached(device):
    assert device.get("/sync/pull").headers["Cache-Control"] == "no-store"


def test_equal_values_have_different_ciphertexts():
    keyring = build_keyring(b"a" * 32)

    assert keyring.encrypt(b"same") != keyring.encrypt(b"same")


def test_altered_ciphertext_is_refused():
    keyring = build_keyring(b"a" * 32)
    ciphertext = keyring.encrypt(b"text")

    with pytest.raises(InvalidTag):
        keyring.decrypt(ciphertext[:-1] + bytes([ciphertext[-1] ^ 1]))


@pytest.mark.parametrize("path", ["/s/{}", "/s/{}/respond", "/S/{}", "/{}.", "/health?link={}"])
def test_access_log_holds_no_share_token(live_server, path):
    token, marker_path = secrets.token_urlsafe(24), f"/entries/{uuid4()}/classify"

    live_server.client.get(path.format(token))
    live_server.client.post(marker_path)

    wait_until(lambda: marker_path in live_server.log_path.read_text())
    assert token not in live_server.log_path.read_text()


def test_unexpected_error_is_logged_without_its_message(device, relationship, monkeypatch, caplog):
    def raise_with_text(text, *_):
        raise ValueError(text)

    monkeypatch.setattr("tuckleaf.services.classification.classify_entry", raise_with_text)
    entry = push_entry(device, relationship)

    response = device.post(f"/entries/{entry['id']}/classify")

    assert read_error(response) == (500, "internal_error")
    assert "ValueError" in caplog.text
    assert entry["text"] not in caplog.text + response.text
