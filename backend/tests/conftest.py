"""Fixtures on a real PostgreSQL database that is created for the run and dropped after it.

Tests share the database and stay independent by using their own accounts.
"""

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import delete

from dev.database import create_temporary_database
from dev.errors import SetupError
from tests.support.devices import sign_up_device
from tests.support.live_server import start_live_server
from tests.support.rows import build_relationship
from tests.support.settings import build_test_settings
from tuckleaf.main import create_app
from tuckleaf.models import RateLimitCounter
from tuckleaf.services.passwords import password_context

MIN_BCRYPT_ROUNDS = 4


@pytest.fixture(scope="session")
def database_url():
    try:
        with create_temporary_database() as url:
            yield url
    except SetupError as error:
        pytest.exit(str(error), returncode=1)


@pytest.fixture(scope="session")
def settings(database_url):
    return build_test_settings(database_url)


@pytest.fixture(scope="session")
def app(settings):
    password_context.update(bcrypt_sha256__default_rounds=MIN_BCRYPT_ROUNDS)
    return create_app(settings)


@pytest.fixture(scope="session")
def running_client(app):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def database(app):
    """The session factory: `with database.begin() as session`."""
    return app.state.database


@pytest.fixture
def client(running_client, database):
    """An in-process client with no token, and with every rate limit reset."""
    with database.begin() as session:
        session.execute(delete(RateLimitCounter))
    return running_client


@pytest.fixture
def device(client):
    """A phone that is signed in to a new account."""
    return sign_up_device(client)


@pytest.fixture
def second_device(device):
    """Another phone on the account of `device`."""
    return device.log_in_again()


@pytest.fixture
def other_user_device(client):
    """A phone that is signed in to a different account."""
    return sign_up_device(client)


@pytest.fixture
def relationship(device):
    """A relationship that `device` has pushed."""
    row = build_relationship()
    device.push(relationships=[row])
    return row


@pytest.fixture(scope="session")
def live_server(database_url, tmp_path_factory):
    """The production entry point on two uvicorn workers, on the same database as `client`."""
    with start_live_server(database_url, tmp_path_factory.mktemp("server") / "log") as server:
        yield server


@pytest.fixture
def isolated_database_url():
    """A database of the test's own, for operations that affect every account."""
    with create_temporary_database() as url:
        yield url
