"""Sync between the vault on the phone and the cloud copy."""

from typing import Annotated

from fastapi import APIRouter, Query

from tuckleaf.routes.dependencies import (
    AUTHENTICATION_ERRORS,
    AppSettings,
    CurrentIdentity,
    Database,
)
from tuckleaf.schemas.pull import PullResponse
from tuckleaf.schemas.push import PushRequest, PushResponse
from tuckleaf.services.sync.cursor import CURSOR_PATTERN
from tuckleaf.services.sync.pull import read_page
from tuckleaf.services.sync.push import apply_push

router = APIRouter(prefix="/sync", tags=["sync"], responses=AUTHENTICATION_ERRORS)


@router.post("/push")
def push_changes(body: PushRequest, identity: CurrentIdentity, database: Database) -> PushResponse:
    """Store changed rows in one transaction. Repeating a push changes nothing.

    A row that breaks the schema fails the whole push with 422, and `detail` starts with its
    path, such as `entries[3].text`. A row that cannot be stored is listed in `rejected`.
    """
    with database.begin() as session:
        return PushResponse(rejected=apply_push(session, identity, body))


@router.get("/pull")
def pull_changes(
    identity: CurrentIdentity,
    database: Database,
    settings: AppSettings,
    since: Annotated[str, Query(pattern=CURSOR_PATTERN)] = "0",
) -> PullResponse:
    """Return the rows that changed after the cursor `since`.

    `0`, or a cursor of another epoch, starts from the beginning: relationships first, then the
    other rows, newest first.
    """
    with database.begin() as session:
        return read_page(session, identity.user_id, since, settings.public_base_url)
