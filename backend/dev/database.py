"""Creating, migrating and dropping the databases of development and tests."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from urllib.parse import urlsplit
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql

from dev.errors import SetupError
from dev.settings import get_database_url
from tuckleaf.database import CONNECT_TIMEOUT_SECONDS, build_libpq_url

ALEMBIC_CONFIG_PATH = Path(__file__).parents[1] / "alembic.ini"


def connect_to_server(database_url: str) -> psycopg.Connection:
    """Connect to the maintenance database of the server that `database_url` names."""
    try:
        return psycopg.connect(
            build_libpq_url(database_url),
            dbname="postgres",
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        )
    except psycopg.Error as error:
        raise SetupError(
            "Cannot connect to PostgreSQL: start it, or set DATABASE_URL to "
            f"postgresql://user:password@host:port/database ({str(error).splitlines()[0]})"
        ) from None


def create_database_if_missing(database_url: str) -> None:
    name = urlsplit(database_url).path.removeprefix("/")
    if not name:
        raise SetupError(
            "DATABASE_URL names no database: end it with a name, such as /tuckleaf_dev."
        )
    with connect_to_server(database_url) as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            return
        try:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
        except psycopg.errors.InsufficientPrivilege:
            raise SetupError(
                f"The PostgreSQL role cannot create the database {name}. As a superuser, run: "
                f'ALTER ROLE "{connection.info.user}" CREATEDB'
            ) from None


def build_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    create_database_if_missing(database_url)
    command.upgrade(build_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server of DATABASE_URL, then drop it."""
    name = f"tuckleaf_test_{uuid4().hex}"
    server = urlsplit(get_database_url())
    database_url = f"{server.scheme}://{server.netloc}/{name}?{server.query}".removesuffix("?")
    try:
        prepare_database(database_url)
        yield database_url
    finally:
        with connect_to_server(database_url) as connection:
            statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
            connection.execute(statement.format(sql.Identifier(name)))
