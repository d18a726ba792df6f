"""Creates shares and answers them through the API."""

from urllib.parse import urlsplit
from uuid import uuid4

from tests.support.devices import read_json


def build_share_request(entries, **fields):
    return {
        "type": "circle",
        "relationshipId": entries[0]["relationshipId"],
        "entryIds": [entry["id"] for entry in entries],
        **fields,
    }


def preview_share(device, entries, **fields):
    return read_json(device.post("/shares/preview", json=build_share_request(entries, **fields)))


def build_create_request(device, entries, **fields):
    digest = preview_share(device, entries, **fields)["previewDigest"]
    return build_share_request(entries, id=str(uuid4()), previewDigest=digest, **fields)


def create_share(device, entries, **fields):
    """Return the created share, with the `path` of its link."""
    share = read_json(device.post("/shares", json=build_create_request(device, entries, **fields)))
    return share | {"path": urlsplit(share["url"]).path}


def submit_response(client, share, has_cookie=False, **fields):
    """Post the form from a browser that has no cookie, or else the answered cookie."""
    return client.post(
        f"{share['path']}/respond",
        data={"nickname": "Jo", "read": "mixed", **fields},
        headers={"Cookie": "answered=1" if has_cookie else "other=1"},
        follow_redirects=False,
    )


def list_responses(device, share):
    return read_json(device.get(f"/shares/{share['id']}/responses"))
