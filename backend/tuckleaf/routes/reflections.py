"""Conversations with the companion."""

from typing import Annotated
from uuid import UUID

from anyio import CapacityLimiter, to_thread
from fastapi import APIRouter, Path

from tuckleaf.routes.dependencies import (
    AUTHENTICATION_ERRORS,
    AppSettings,
    CurrentIdentity,
    Database,
)
from tuckleaf.schemas.common import describe_errors
from tuckleaf.schemas.reflections import MessageRequest, ReplyResponse
from tuckleaf.services.reflections.replies import answer_message
from tuckleaf.services.reflections.sessions import Submission, delete_session

router = APIRouter(prefix="/reflections", tags=["reflections"], responses=AUTHENTICATION_ERRORS)

# Replies have their own threads, so that a slow language model cannot starve the other routes.
reply_thread_limiter = CapacityLimiter(40)


@router.post(
    "/{sessionId}/messages",
    responses=describe_errors(
        {
            402: "`session_limit_reached`: the month's free sessions are used. Nothing is stored.",
            404: "`not_found`: an id is unknown or another user's, or the diary was deleted.",
            409: "`empty_diary`. `session_closed`: expired, full or deleted. `diary_changed`: "
            "the quoted entries kept changing during generation; retry.",
        }
    ),
)
async def send_message(
    session_id: Annotated[UUID, Path(alias="sessionId")],
    body: MessageRequest,
    identity: CurrentIdentity,
    database: Database,
    settings: AppSettings,
) -> ReplyResponse:
    """Store a message and its reply. The first successful reply creates and counts the session."""
    submission = Submission(identity.user_id, session_id, body)
    return await to_thread.run_sync(
        answer_message,
        database,
        submission,
        settings.companion_model_url,
        limiter=reply_thread_limiter,
    )


@router.delete(
    "/{sessionId}",
    status_code=204,
    responses=describe_errors({404: "`not_found`: unknown or another user's."}),
)
def delete_reflection(
    session_id: Annotated[UUID, Path(alias="sessionId")],
    identity: CurrentIdentity,
    database: Database,
) -> None:
    """Erase a session and its messages. It still counts towards the month's free sessions."""
    with database.begin() as session:
        delete_session(session, identity.user_id, session_id)
