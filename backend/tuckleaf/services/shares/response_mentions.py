"""Removes erased responses from the companion's stored replies: their quotes and nicknames."""

import re
from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tuckleaf.companion.slots import get_safe_name
from tuckleaf.models import Message, ReflectionSession
from tuckleaf.services.changes import allocate_change_numbers

ANONYMOUS_NICKNAME = "a friend"
# The text around a nickname in the sentences of `companion.friends.report_responses`.
_NICKNAME_PREFIX = r"(?P<prefix>^|\. |, | and )"
_NICKNAME_SUFFIX = r"(?=(?:(?:,| and) [^.]+)? (?:read it as|answered unsure)| wrote $)"


def anonymize_nickname(text: str, nickname: str) -> str:
    """Replace `nickname` only where `text` attributes a read or a quote to it."""

    def format_replacement(match: re.Match[str]) -> str:
        starts_sentence = match["prefix"] in {"", ". "}
        replacement = ANONYMOUS_NICKNAME.capitalize() if starts_sentence else ANONYMOUS_NICKNAME
        return match["prefix"] + replacement

    rendered_nickname = re.escape(get_safe_name(nickname, ANONYMOUS_NICKNAME))
    pattern = f"{_NICKNAME_PREFIX}(?i:{rendered_nickname}){_NICKNAME_SUFFIX}"
    return re.sub(pattern, format_replacement, text)


def erase_from_segment(
    segment: dict[str, Any], nicknames_by_id: Mapping[str, str]
) -> dict[str, Any]:
    text = "" if segment.get("responseId") in nicknames_by_id else segment["text"]
    if segment["type"] == "text":
        # Longest first, because "Jo" is also a part of the nickname "Jo and Sam".
        for nickname in sorted(nicknames_by_id.values(), key=len, reverse=True):
            text = anonymize_nickname(text, nickname)
    return {**segment, "text": text}


def erase_mentions(session: Session, user_id: UUID, nicknames_by_id: Mapping[str, str]) -> None:
    """`nicknames_by_id` maps the id of each erased response to its nickname."""
    # A session records only its latest share, and can still quote an earlier one.
    messages = session.scalars(
        select(Message)
        .join(ReflectionSession, ReflectionSession.id == Message.session_id)
        .where(Message.user_id == user_id, ReflectionSession.seeded_share_id.is_not(None))
    ).all()
    for message in messages:
        segments = [erase_from_segment(segment, nicknames_by_id) for segment in message.segments]
        if segments != message.segments:
            message.change_number = next(allocate_change_numbers(session, user_id))
            message.segments = segments
            message.text = "".join(segment["text"] for segment in segments)
