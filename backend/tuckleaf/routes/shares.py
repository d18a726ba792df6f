"""The owner's side of shares."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from tuckleaf.routes.dependencies import (
    AUTHENTICATION_ERRORS,
    AppSettings,
    CurrentIdentity,
    Database,
)
from tuckleaf.schemas.common import describe_errors
from tuckleaf.schemas.rows import CircleResponseRow, ShareRow
from tuckleaf.schemas.shares import ShareCreateRequest, SharePreview, SharePreviewRequest
from tuckleaf.services.shares import lifecycle, responses, snapshots

NOT_FOUND_ERROR = describe_errors(
    {404: "`not_found`: an id is unknown, deleted or another user's."}
)

router = APIRouter(
    prefix="/shares", tags=["shares"], responses=AUTHENTICATION_ERRORS | NOT_FOUND_ERROR
)


@router.post("/preview")
def preview_share(
    body: SharePreviewRequest, identity: CurrentIdentity, database: Database, settings: AppSettings
) -> SharePreview:
    """Build the snapshot that a recipient would see. Nothing is stored."""
    with database.begin() as session:
        return snapshots.build_preview(session, settings, identity.user_id, body)


@router.post(
    "",
    status_code=201,
    responses=describe_errors({409: "`preview_changed`: the snapshot is not the previewed one."}),
)
def create_share(
    body: ShareCreateRequest, identity: CurrentIdentity, database: Database, settings: AppSettings
) -> ShareRow:
    """Freeze a previewed snapshot behind a new link. A repeated `id` returns the stored share."""
    with database.begin() as session:
        return lifecycle.create_share(session, settings, identity.user_id, body)


@router.post("/{id}/revoke")
def revoke_share(
    share_id: Annotated[UUID, Path(alias="id")],
    identity: CurrentIdentity,
    database: Database,
    settings: AppSettings,
) -> ShareRow:
    """Stop the link for good. The snapshot and the responses stay with the owner."""
    with database.begin() as session:
        return lifecycle.revoke_share(session, settings, identity.user_id, share_id)


@router.delete("/{id}", status_code=204)
def delete_share(
    share_id: Annotated[UUID, Path(alias="id")], identity: CurrentIdentity, database: Database
) -> None:
    """Stop the link, and erase the snapshot and the responses."""
    with database.begin() as session:
        lifecycle.delete_share(session, identity.user_id, share_id)


@router.get("/{id}/responses")
def list_responses(
    share_id: Annotated[UUID, Path(alias="id")],
    identity: CurrentIdentity,
    database: Database,
    settings: AppSettings,
) -> list[CircleResponseRow]:
    """List the responses, oldest first."""
    with database.begin() as session:
        share = lifecycle.read_share(session, settings, identity.user_id, share_id)
        return responses.list_responses(session, identity.user_id, share.id)


@router.delete("/{id}/responses/{responseId}", status_code=204)
def delete_response(
    share_id: Annotated[UUID, Path(alias="id")],
    response_id: Annotated[UUID, Path(alias="responseId")],
    identity: CurrentIdentity,
    database: Database,
) -> None:
    """Erase one response."""
    with database.begin() as session:
        responses.delete_response(session, identity.user_id, share_id, response_id)
