import pytest

from tests.support.rows import push_entry


@pytest.fixture
def entry(device, relationship):
    """A pending entry that `device` has pushed."""
    return push_entry(device, relationship)
