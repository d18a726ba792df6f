import pytest

from dev.mail import InProcessMailQueue
from tuckleaf.routes.dependencies import get_mail_queue


@pytest.fixture
def outbox(app, database, monkeypatch):
    """The list of mails that the API has sent."""
    mails = []
    queue = InProcessMailQueue(database, mails.append)
    monkeypatch.setitem(app.dependency_overrides, get_mail_queue, lambda: queue)
    return mails
