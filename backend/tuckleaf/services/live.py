"""Fan-out of PostgreSQL notifications to this worker's WebSocket connections."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import psycopg
from psycopg import sql

from tuckleaf.database import CONNECT_TIMEOUT_SECONDS, build_libpq_url
from tuckleaf.services.changes import CHANGE_CHANNEL

RECONNECT_DELAY_SECONDS = 2

logger = logging.getLogger(__name__)


class ChangeListener:
    """Holds one LISTEN connection, however many devices are subscribed."""

    def __init__(self, database_url: str) -> None:
        self._url = build_libpq_url(database_url)
        self._events_by_user_id: dict[str, set[asyncio.Event]] = {}

    @contextmanager
    def subscribe(self, user_id: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that is set whenever the account of `user_id` changes."""
        event = asyncio.Event()
        events = self._events_by_user_id.setdefault(str(user_id), set())
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_user_id[str(user_id)]

    async def run(self) -> None:
        """Deliver notifications until cancelled, reconnecting when PostgreSQL restarts."""
        while True:
            try:
                await self._listen()
            except psycopg.OperationalError:
                logger.warning("The LISTEN connection failed; reconnecting.")
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._url, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
        ) as connection:
            await connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(CHANGE_CHANNEL)))
            # Notifications are not queued while nobody listens, so any account may have changed.
            for user_id in self._events_by_user_id:
                self._wake_subscribers(user_id)
            async for notification in connection.notifies():
                self._wake_subscribers(notification.payload)

    def _wake_subscribers(self, user_id: str) -> None:
        for event in self._events_by_user_id.get(user_id, ()):
            event.set()
