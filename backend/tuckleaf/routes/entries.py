"""Entry classification."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from tuckleaf.routes.dependencies import AUTHENTICATION_ERRORS, CurrentIdentity, Database
from tuckleaf.schemas.classification import ClassificationResponse
from tuckleaf.schemas.common import describe_errors
from tuckleaf.services.classification import classify_stored_entry

router = APIRouter(prefix="/entries", tags=["entries"], responses=AUTHENTICATION_ERRORS)


@router.post(
    "/{id}/classify",
    responses=describe_errors({404: "`not_found`: unknown, deleted or another user's."}),
)
def classify_entry(
    entry_id: Annotated[UUID, Path(alias="id")], identity: CurrentIdentity, database: Database
) -> ClassificationResponse:
    """Label a pushed entry and set it to `done`. A `userSet` entry returns the user's labels."""
    with database.begin() as session:
        return classify_stored_entry(session, identity.user_id, entry_id)
