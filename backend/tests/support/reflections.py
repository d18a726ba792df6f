"""Requests to the companion."""

from uuid import uuid4

from tests.support.devices import read_json


def send_message(device, relationship, session_id=None, **fields):
    """Post a message, to a new session unless `session_id` is given, and return the response."""
    body = {
        "messageId": str(uuid4()),
        "relationshipId": relationship["id"],
        "text": "Should I leave?",
        **fields,
    }
    return device.post(f"/reflections/{session_id or uuid4()}/messages", json=body)


def get_reply(device, relationship, session_id=None, **fields):
    return read_json(send_message(device, relationship, session_id, **fields))


def get_session_count(device):
    return read_json(device.get("/account"))["sessionsThisMonth"]
