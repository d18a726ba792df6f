"""`WebSocket /live`: tells a connected phone when to pull."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager, suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from fastapi.websockets import WebSocketState

from tuckleaf.database import DATABASE_UNAVAILABLE_ERRORS
from tuckleaf.errors import ApiError
from tuckleaf.routes.dependencies import AppSettings, Database
from tuckleaf.services.live import ChangeListener
from tuckleaf.services.sign_ins import authenticate_token

TOKEN_TIMEOUT_SECONDS = 10

router = APIRouter()


@contextmanager
def watch_for_disconnect(websocket: WebSocket, wake_event: asyncio.Event) -> Iterator[None]:
    """Discard incoming messages in the background, and set `wake_event` on disconnect."""

    async def discard_messages() -> None:
        while websocket.client_state is WebSocketState.CONNECTED:
            await websocket.receive()
        wake_event.set()

    task = asyncio.create_task(discard_messages())
    try:
        yield
    finally:
        task.cancel()


@router.websocket("/live")
async def stream_changes(websocket: WebSocket, database: Database, settings: AppSettings) -> None:
    """Read the token from the first message, then send `{"type": "changed"}` on each change.

    The first notice is sent at once, since the account may have changed while disconnected.
    """
    listener: ChangeListener = websocket.app.state.change_listener
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            message = await asyncio.wait_for(websocket.receive(), TOKEN_TIMEOUT_SECONDS)
            if message["type"] == "websocket.disconnect":
                return
            token = message.get("text") or ""
            identity = await run_in_threadpool(authenticate_token, database, settings, token)
            with (
                listener.subscribe(identity.user_id) as changed,
                watch_for_disconnect(websocket, changed),
            ):
                while websocket.client_state is WebSocketState.CONNECTED:
                    changed.clear()
                    await websocket.send_json({"type": "changed"})
                    await changed.wait()
                    # The sign-in may have been revoked since the last notice.
                    await run_in_threadpool(authenticate_token, database, settings, token)
        except ApiError as error:
            await websocket.close(status.WS_1008_POLICY_VIOLATION, error.code)
        except TimeoutError:
            await websocket.close(status.WS_1008_POLICY_VIOLATION, "token_timeout")
        except DATABASE_UNAVAILABLE_ERRORS:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER, "database_unavailable")
