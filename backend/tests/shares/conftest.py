import pytest

from tests.support.rows import USER_SET_LABELS, push_entry
from tests.support.shares import create_share


@pytest.fixture(autouse=True)
def clear_cookies(client):
    yield
    client.cookies.clear()


@pytest.fixture
def entry(device, relationship):
    return push_entry(device, relationship, text="Daniel cancelled again", **USER_SET_LABELS)


@pytest.fixture
def share(device, entry):
    return create_share(device, [entry], question="Is it me?")
