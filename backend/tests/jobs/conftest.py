import pytest

from tests.support.settings import build_test_settings
from tuckleaf.routes.dependencies import get_mail_queue
from tuckleaf.tasks.queue import CeleryMailQueue


@pytest.fixture
def configure_broker(app, database_url, monkeypatch):
    """Returns a function that makes the API publish its jobs to `redis_url`."""

    def apply_redis_url(redis_url):
        queue = CeleryMailQueue(build_test_settings(database_url, REDIS_URL=redis_url))
        monkeypatch.setitem(app.dependency_overrides, get_mail_queue, lambda: queue)

    return apply_redis_url
