"""A message to the companion, and its reply."""

from typing import Annotated
from uuid import UUID

from pydantic import Field

from tuckleaf.schemas.account import Account
from tuckleaf.schemas.common import ApiModel, NonBlankText
from tuckleaf.schemas.rows import MessageRow, SessionRow

MAX_MESSAGE_LENGTH = 2000


class MessageRequest(ApiModel):
    message_id: UUID = Field(description="A repeated id returns the stored reply.")
    relationship_id: UUID
    text: Annotated[NonBlankText, Field(max_length=MAX_MESSAGE_LENGTH)]
    entry_id: UUID | None = Field(None, description="The entry that the message is about.")
    seeded_share_id: UUID | None = Field(
        None, description="The share whose responses the session reflects on from now on."
    )


class ReplyResponse(MessageRow):
    """The companion's message, with the other rows that the request wrote."""

    suggested_replies: list[str]
    user_message: MessageRow
    session: SessionRow
    user: Account
