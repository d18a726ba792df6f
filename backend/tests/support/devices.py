"""A signed-in API client, over a TestClient or a live server's httpx client."""

from dataclasses import dataclass, replace
from functools import partialmethod
from typing import Any
from uuid import UUID, uuid4

PASSWORD = "correct horse battery"
COLLECTIONS = ("relationships", "entries", "sessions", "messages", "shares", "responses")


@dataclass
class Device:
    client: Any
    email: str
    user_id: UUID
    token: str

    def request(self, method, path, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.token}", **(headers or {})}
        return self.client.request(method, path, headers=headers, **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")

    def log_in_again(self, **fields):
        """Return another device on the same account."""
        body = {"email": self.email, "password": PASSWORD, **fields}
        return replace(self, token=read_json(self.client.post("/auth/login", json=body))["token"])

    def push(self, relationships=(), entries=()):
        """Push rows and return the rejection code of each rejected id."""
        body = {"relationships": list(relationships), "entries": list(entries)}
        rejected = read_json(self.post("/sync/push", json=body))["rejected"]
        return {row["id"]: row["code"] for row in rejected}

    def pull(self, since="0"):
        return read_json(self.get("/sync/pull", params={"since": since}))

    def pull_pages(self, since="0"):
        pages = [self.pull(since)]
        while pages[-1]["hasMore"]:
            pages.append(self.pull(pages[-1]["cursor"]))
        return pages

    def pull_rows(self, collection, since="0"):
        """Return the latest version of each row of `collection`, by id."""
        return {row["id"]: row for page in self.pull_pages(since) for row in page[collection]}

    def pull_entry(self, entry):
        return self.pull_rows("entries")[entry["id"]]

    def classify(self, entry):
        return read_json(self.post(f"/entries/{entry['id']}/classify"))


def read_json(response):
    assert response.is_success, f"{response.status_code}: {response.text}"
    return response.json()


def read_error(response):
    """Return the status and the error code of `response`."""
    return response.status_code, response.json().get("code")


def count_rows(page):
    return sum(len(page[collection]) for collection in COLLECTIONS)


def build_credentials(**fields):
    email = f"{uuid4().hex}@example.com"
    return {"email": email, "password": PASSWORD, "timeZone": "Europe/London", **fields}


def sign_up_device(client, **fields):
    body = read_json(client.post("/auth/signup", json=build_credentials(**fields)))
    return Device(client, body["user"]["email"], UUID(body["user"]["id"]), body["token"])
