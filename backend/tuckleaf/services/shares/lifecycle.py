"""Creating, revoking, deleting and expiring shares."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import and_, select
from sqlalchemy.orm import Session

from tuckleaf.clock import get_current_time
from tuckleaf.config import Settings
from tuckleaf.errors import ApiError
from tuckleaf.models import CircleResponse, Share
from tuckleaf.schemas.rows import ShareRow
from tuckleaf.schemas.shares import ShareCreateRequest, Snapshot
from tuckleaf.services.changes import allocate_change_numbers, update_synced_rows
from tuckleaf.services.shares.links import generate_token, hash_token
from tuckleaf.services.shares.responses import erase_responses
from tuckleaf.services.shares.snapshots import build_preview, compute_digest
from tuckleaf.services.sync.serializers import serialize_share
from tuckleaf.services.users import lock_user

SHARE_TOMBSTONE = {
    "deleted": True,
    "status": "revoked",
    "token": None,
    "token_hash": None,
    "snapshot": None,
    "question": None,
    "entry_ids": [],
}


def read_share(session: Session, settings: Settings, user_id: UUID, share_id: UUID) -> ShareRow:
    """Return the user's undeleted share, or raise a 404."""
    statement = select(Share.__table__).where(
        Share.user_id == user_id, Share.id == share_id, ~Share.deleted
    )
    row = session.execute(statement).mappings().one_or_none()
    if row is None:
        raise ApiError(404, "not_found", "No such share.")
    return serialize_share(dict(row), settings.public_base_url)


def check_digest(request: ShareCreateRequest, expected_digest: str) -> None:
    if request.preview_digest != expected_digest:
        detail = "previewDigest does not match the snapshot. Request a new preview."
        raise ApiError(409, "preview_changed", detail)


def create_share(
    session: Session, settings: Settings, user_id: UUID, request: ShareCreateRequest
) -> ShareRow:
    """Freeze the previewed snapshot. A repeated `request.id` returns the stored share."""
    lock_user(session, user_id)
    if session.scalar(select(Share.id).where(Share.id == request.id)):
        stored_share = read_share(session, settings, user_id, request.id)
        stored_snapshot = Snapshot.model_validate(stored_share.snapshot)
        check_digest(request, compute_digest(settings, user_id, stored_snapshot))
        return stored_share

    preview = build_preview(session, settings, user_id, request)
    check_digest(request, preview.preview_digest)
    token = generate_token()
    session.add(
        Share(
            id=request.id,
            user_id=user_id,
            change_number=next(allocate_change_numbers(session, user_id)),
            relationship_id=request.relationship_id,
            type=request.type,
            entry_ids=list(dict.fromkeys(request.entry_ids)),
            token=token,
            token_hash=hash_token(token),
            snapshot=preview.snapshot.model_dump(mode="json", by_alias=True),
            question=preview.snapshot.question,
            include_name=request.include_name,
            expires_at=get_current_time() + timedelta(days=request.expires_in_days),
        )
    )
    session.flush()
    return read_share(session, settings, user_id, request.id)


def revoke_share(session: Session, settings: Settings, user_id: UUID, share_id: UUID) -> ShareRow:
    is_active_share = and_(Share.id == share_id, Share.status == "active")
    update_synced_rows(session, user_id, Share, is_active_share, {"status": "revoked"})
    return read_share(session, settings, user_id, share_id)


def delete_share(session: Session, user_id: UUID, share_id: UUID) -> None:
    """Erase the share and its responses. Deleting it again succeeds."""
    if not session.scalar(select(Share.id).where(Share.user_id == user_id, Share.id == share_id)):
        raise ApiError(404, "not_found", "No such share.")
    update_synced_rows(session, user_id, Share, Share.id == share_id, SHARE_TOMBSTONE)
    erase_responses(session, user_id, CircleResponse.share_id == share_id)


def expire_shares(session: Session) -> int:
    """Mark the active shares that are past `expires_at`, and return their count."""
    is_due = and_(Share.status == "active", Share.expires_at <= get_current_time(), ~Share.deleted)
    # A fixed order of user locks keeps two concurrent runs from deadlocking.
    user_ids = session.scalars(
        select(Share.user_id).where(is_due).distinct().order_by(Share.user_id)
    ).all()
    return sum(
        len(update_synced_rows(session, user_id, Share, is_due, {"status": "expired"}))
        for user_id in user_ids
    )
