"""The values that the public templates receive. No model or id is among them."""

import secrets
from typing import Any
from zoneinfo import ZoneInfo

from pydantic import ValidationError
from sqlalchemy import select
from sqlalchemy.orm import Session

from tuckleaf.models import Share, User
from tuckleaf.schemas.shares import (
    MAX_ANSWER_LENGTH,
    MAX_NICKNAME_LENGTH,
    ResponseForm,
    Snapshot,
    normalize_form_text,
)


def build_share_context(session: Session, share: Share) -> dict[str, Any]:
    time_zone = ZoneInfo(
        session.scalar(select(User.time_zone).where(User.id == share.user_id)) or "UTC"
    )
    return {
        "snapshot": Snapshot.model_validate(share.snapshot),
        "creation_date": share.created_at.astimezone(time_zone).date(),
        "expiry_date": share.expires_at.astimezone(time_zone).date(),
    }


def build_form_context(
    token: str, form: ResponseForm, error: ValidationError | None
) -> dict[str, Any]:
    """`errors` maps each invalid field to its error type and its text's length."""
    errors = {
        str(item["loc"][0]): {
            "type": item["type"],
            "length": len(normalize_form_text(item["input"])),
        }
        for item in (error.errors() if error else [])
    }
    return {
        "form_action": f"/s/{token}/respond",
        "values": form.model_dump(by_alias=True),
        "nonce": secrets.token_urlsafe(12),
        "errors": errors,
        "max_nickname_length": MAX_NICKNAME_LENGTH,
        "max_answer_length": MAX_ANSWER_LENGTH,
    }
