import pytest

from tests.support.rows import push_entry
from tuckleaf.companion import generate_reply
from tuckleaf.services.reflections import replies


@pytest.fixture(autouse=True)
def entry(device, relationship):
    """The one entry of `relationship`."""
    return push_entry(device, relationship)


class CompanionSpy:
    """Records the calls of the real companion, and runs `after_generation(reply)` in each."""

    def __init__(self):
        self.requests = []
        self.model_urls = []
        self.after_generation = lambda _reply: None

    def __call__(self, request, model_url):
        self.requests.append(request)
        self.model_urls.append(model_url)
        reply = generate_reply(request)
        self.after_generation(reply)
        return reply


@pytest.fixture
def companion(monkeypatch):
    spy = CompanionSpy()
    monkeypatch.setattr(replies, "generate_reply", spy)
    return spy
