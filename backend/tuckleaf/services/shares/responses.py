"""Friends' responses: accepting, listing and erasing them."""

from typing import Literal
from uuid import UUID, uuid4, uuid5

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from tuckleaf.errors import ApiError
from tuckleaf.models import CircleResponse, Share, User
from tuckleaf.schemas.rows import CircleResponseRow
from tuckleaf.schemas.shares import ValidatedResponse
from tuckleaf.services.changes import allocate_change_numbers, update_synced_rows
from tuckleaf.services.shares.links import find_open_share
from tuckleaf.services.shares.response_mentions import erase_mentions
from tuckleaf.services.users import lock_user

MAX_RESPONSE_COUNT = 12
RESPONSE_TOMBSTONE = {
    "deleted": True,
    "nickname": "",
    "read": None,
    "stands_out": "",
    "want_you_to_know": "",
}


def is_share_full(session: Session, share: Share) -> bool:
    statement = select(func.count()).where(
        CircleResponse.user_id == share.user_id,
        CircleResponse.share_id == share.id,
        ~CircleResponse.deleted,
    )
    return session.execute(statement).scalar_one() >= MAX_RESPONSE_COUNT


def add_response(
    session: Session, share: Share, response: ValidatedResponse, nonce: str
) -> Literal["accepted", "full", "unavailable"]:
    """Store `response` once for each `nonce`, since a double tap arrives before any cookie."""
    # Every write to a share holds its owner's row lock, so the checks below hold until commit.
    session.execute(select(User.id).where(User.id == share.user_id).with_for_update(key_share=True))
    if find_open_share(session, share.token or "") is None:
        return "unavailable"
    response_id = uuid5(share.id, nonce + response.model_dump_json()) if nonce else uuid4()
    if session.get(CircleResponse, response_id):
        return "accepted"
    if is_share_full(session, share):
        return "full"
    session.add(
        CircleResponse(
            id=response_id,
            user_id=share.user_id,
            change_number=next(allocate_change_numbers(session, share.user_id)),
            share_id=share.id,
            **response.model_dump(),
        )
    )
    return "accepted"


def list_responses(session: Session, user_id: UUID, share_id: UUID) -> list[CircleResponseRow]:
    rows = session.execute(
        select(CircleResponse.__table__)
        .where(CircleResponse.user_id == user_id, CircleResponse.share_id == share_id)
        .where(~CircleResponse.deleted)
        .order_by(CircleResponse.created_at)
    ).mappings()
    return [CircleResponseRow.model_validate(dict(row)) for row in rows]


def erase_responses(session: Session, user_id: UUID, condition: ColumnElement[bool]) -> None:
    """Erase the responses that meet `condition`, and their mentions in reflections."""
    lock_user(session, user_id)
    rows = session.execute(
        select(CircleResponse.id, CircleResponse.nickname).where(
            CircleResponse.user_id == user_id, ~CircleResponse.deleted, condition
        )
    )
    if nicknames_by_id := {str(response_id): nickname for response_id, nickname in rows}:
        update_synced_rows(session, user_id, CircleResponse, condition, RESPONSE_TOMBSTONE)
        erase_mentions(session, user_id, nicknames_by_id)


def delete_response(session: Session, user_id: UUID, share_id: UUID, response_id: UUID) -> None:
    """Erase one response, which makes room for another. Deleting it again succeeds."""
    is_response = CircleResponse.id == response_id
    statement = select(CircleResponse.id).where(
        CircleResponse.user_id == user_id, CircleResponse.share_id == share_id, is_response
    )
    if session.scalar(statement) is None:
        raise ApiError(404, "not_found", "No such response.")
    erase_responses(session, user_id, is_response)
