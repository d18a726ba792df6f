import base64

from fastapi.testclient import TestClient
from sqlalchemy import select

from tests.faults.populate import populate_database
from tests.support.settings import ENCRYPTION_KEY, build_test_settings
from tuckleaf.database import close_connections, create_session_factory
from tuckleaf.main import create_app
from tuckleaf.models import Base, Encrypted
from tuckleaf.services.maintenance import rotate_keys

NEW_KEY = base64.b64encode(b"n" * 32).decode()
ENCRYPTED_COLUMNS = [
    column
    for table in Base.metadata.sorted_tables
    for column in table.c
    if isinstance(column.type, Encrypted)
]


def read_encrypted_columns(database):
    with database.begin() as session:
        return {
            str(column): session.scalars(
                select(column).where(column.is_not(None)).order_by(column.table.c.id)
            ).all()
            for column in ENCRYPTED_COLUMNS
        }


def run_with_keys(function, database_url, keys):
    database = create_session_factory(build_test_settings(database_url, ENCRYPTION_KEYS=keys))
    try:
        return function(database)
    finally:
        close_connections(database)
        # The keyring is process-wide, so the keys of later tests are loaded again.
        create_session_factory(build_test_settings(database_url))


def test_rotation_covers_every_encrypted_column(isolated_database_url):
    app = create_app(build_test_settings(isolated_database_url))
    with TestClient(app) as client:
        populate_database(client, app.state.database)
        expected = read_encrypted_columns(app.state.database)
    assert [name for name, values in expected.items() if not values] == []

    run_with_keys(rotate_keys, isolated_database_url, f"{NEW_KEY},{ENCRYPTION_KEY}")

    assert run_with_keys(read_encrypted_columns, isolated_database_url, NEW_KEY) == expected
    assert run_with_keys(rotate_keys, isolated_database_url, NEW_KEY) == 0
