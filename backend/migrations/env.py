"""Runs migrations against DATABASE_URL, or the `database_url` attribute of the Alembic config."""

from typing import Literal

from alembic import context
from sqlalchemy import NullPool, create_engine

from tuckleaf.config import DatabaseSettings
from tuckleaf.database import build_engine_url
from tuckleaf.models import Base, Encrypted


def render_item(_kind: str, item: object, _context: object) -> str | Literal[False]:
    """Render `Encrypted` as its storage type, so that migrations import no application code."""
    return "sa.LargeBinary()" if isinstance(item, Encrypted) else False


database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
with create_engine(build_engine_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection, target_metadata=Base.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
