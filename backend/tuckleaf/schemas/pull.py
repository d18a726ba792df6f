"""The body of `GET /sync/pull`."""

from pydantic import Field

from tuckleaf.schemas.account import Account
from tuckleaf.schemas.common import ApiModel
from tuckleaf.schemas.rows import (
    CircleResponseRow,
    EntryRow,
    MessageRow,
    RelationshipRow,
    SessionRow,
    ShareRow,
)


class PullResponse(ApiModel):
    """At most 1,000 rows in all. A row can arrive on an earlier page than its parent."""

    cursor: str = Field(description="Opaque; the `since` of the next pull.")
    epoch: str = Field(description="Changes when a backup is restored.")
    has_more: bool
    remaining_count: int = Field(description="The number of rows left after this page.")
    user: Account
    relationships: list[RelationshipRow]
    entries: list[EntryRow]
    sessions: list[SessionRow]
    messages: list[MessageRow]
    shares: list[ShareRow]
    responses: list[CircleResponseRow]
