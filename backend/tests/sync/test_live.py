import json
from contextlib import contextmanager

import pytest
from sqlalchemy import exc, text
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from tests.support.live_server import TIMEOUT_SECONDS
from tests.support.rows import build_relationship

NOTICE = {"type": "changed"}


def receive_json(websocket):
    return json.loads(websocket.recv(TIMEOUT_SECONDS))


def receive_close(websocket):
    """Return the close code and reason, failing if a message arrives first."""
    with pytest.raises(ConnectionClosed) as closure:
        websocket.recv(TIMEOUT_SECONDS)
    return closure.value.rcvd.code, closure.value.rcvd.reason


@contextmanager
def subscribe(live_server, device):
    with connect(live_server.websocket_url, proxy=None) as websocket:
        websocket.send(device.token)
        assert receive_json(websocket) == NOTICE
        yield websocket


def test_push_in_another_process_sends_a_notice(live_server, device, second_device):
    with subscribe(live_server, device) as websocket:
        second_device.push([build_relationship()])

        assert receive_json(websocket) == NOTICE


def test_other_users_push_sends_no_notice(live_server, device, other_user_device):
    with subscribe(live_server, device) as websocket:
        other_user_device.push([build_relationship()])

        with pytest.raises(TimeoutError):
            websocket.recv(0.3)


def test_logout_closes_the_connection(live_server, device):
    with subscribe(live_server, device) as websocket:
        device.post("/auth/logout")

        assert receive_close(websocket) == (1008, "unauthorized")


@pytest.mark.parametrize("message", ["not a token", b"\x00\xff"])
def test_invalid_first_message_closes_the_connection(live_server, message):
    with connect(live_server.websocket_url, proxy=None) as websocket:
        websocket.send(message)

        assert receive_close(websocket) == (1008, "unauthorized")


def test_notice_is_sent_after_the_listen_connection_is_lost(live_server, database, device):
    with subscribe(live_server, device) as websocket:
        with database.begin() as session:
            session.execute(
                text(
                    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                    "WHERE datname = current_database() AND query LIKE 'LISTEN%'"
                )
            )

        assert receive_json(websocket) == NOTICE


def test_pool_timeout_closes_the_connection_for_a_retry(client, device, monkeypatch):
    def raise_pool_timeout(*_):
        raise exc.TimeoutError

    monkeypatch.setattr("tuckleaf.routes.live.authenticate_token", raise_pool_timeout)

    with client.websocket_connect("/live") as websocket:
        websocket.send_text(device.token)
        message = websocket.receive()

    assert (message["code"], message["reason"]) == (1013, "database_unavailable")
