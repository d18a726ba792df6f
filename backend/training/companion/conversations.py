"""Sample diaries, and running a conversation over one."""

import json
from collections.abc import Iterator, Sequence
from dataclasses import replace
from datetime import date, timedelta
from pathlib import Path
from typing import Any

from tuckleaf.classifier import classify_entry, detect_crisis
from tuckleaf.companion import (
    DiaryEntry,
    FriendResponse,
    ReflectionRequest,
    Reply,
    Turn,
    generate_reply,
)
from tuckleaf.enums import Role

SAMPLE_DIARIES_PATH = Path(__file__).parent / "diaries.json"
TODAY = date(2027, 1, 10)


def load_diaries(path: Path = SAMPLE_DIARIES_PATH) -> list[dict[str, Any]]:
    diaries: list[dict[str, Any]] = json.loads(path.read_text(encoding="utf-8"))
    return diaries


def _build_entry(index: int, row: dict[str, Any], role: Role) -> DiaryEntry:
    """A row without labels gets the classifier's, as a synced entry does."""
    labels = classify_entry(row["text"], role)
    return DiaryEntry(
        id=f"entry-{index}",
        text=row["text"],
        local_date=TODAY - timedelta(days=row["daysAgo"]),
        feeling=row.get("feeling"),
        dimension=row.get("dimension", labels.dimension),
        life_area=row.get("lifeArea", labels.life_area),
        kind=row.get("kind", labels.kind),
        is_crisis=bool(row.get("isCrisis") or detect_crisis(row["text"])),
    )


def build_entries(diary: dict[str, Any]) -> list[DiaryEntry]:
    return [_build_entry(index, row, diary["role"]) for index, row in enumerate(diary["entries"])]


def build_request(diary: dict[str, Any], seed: int = 0) -> ReflectionRequest:
    """Return a request without a message. `sourceEntryIndex` and `responses` are optional keys."""
    entries = build_entries(diary)
    responses = [
        FriendResponse(
            f"response-{index}",
            response["nickname"],
            response["read"],
            response.get("standsOut", ""),
            response.get("wantYouToKnow", ""),
        )
        for index, response in enumerate(diary.get("responses", []))
    ]
    source_index = diary.get("sourceEntryIndex")
    return ReflectionRequest(
        name=diary["name"],
        role=diary["role"],
        entries=entries,
        today=TODAY,
        message="",
        source_entry_id=None if source_index is None else entries[source_index].id,
        responses=responses,
        seed=seed,
    )


def run_conversation(
    request: ReflectionRequest, messages: Sequence[str], model_url: str | None = None
) -> Iterator[tuple[ReflectionRequest, Reply]]:
    """Yield each turn. Metadata passes through JSON, as it does in the server's database."""
    turns: tuple[Turn, ...] = ()
    for message in messages:
        turn_request = replace(request, message=message, turns=turns)
        reply = generate_reply(turn_request, model_url)
        turns += (Turn(message, json.loads(json.dumps(reply.metadata))),)
        yield turn_request, reply
