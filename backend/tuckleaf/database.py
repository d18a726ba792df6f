"""The connection to PostgreSQL."""

from sqlalchemy import URL, create_engine, exc, make_url
from sqlalchemy.orm import Session, sessionmaker

from tuckleaf.config import Settings
from tuckleaf.encryption import keyring

POOL_SIZE = 15
CONNECT_TIMEOUT_SECONDS = 5
# PostgreSQL is unreachable, or the pool had no free connection within its timeout.
DATABASE_UNAVAILABLE_ERRORS = (exc.OperationalError, exc.TimeoutError)

SessionFactory = sessionmaker[Session]


def build_engine_url(database_url: str) -> URL:
    """Select the psycopg driver for a plain `postgresql://` address."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def build_libpq_url(database_url: str) -> str:
    """Return `database_url` in the form that `psycopg.connect` takes."""
    return database_url.replace("+psycopg://", "://", 1)


def create_session_factory(settings: Settings) -> SessionFactory:
    """Load the encryption keys and create a connection pool. It connects on first use."""
    keyring.set_keys([key.get_secret_value() for key in settings.encryption_keys])
    engine = create_engine(
        build_engine_url(settings.database_url),
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )
    return sessionmaker(engine, expire_on_commit=False)


def close_connections(database: SessionFactory) -> None:
    database.kw["bind"].dispose()
