"""Phrase matching for text that signals abuse or self-harm."""

import json
import re
from pathlib import Path

from tuckleaf.enums import CrisisKind

_PHRASES: dict[CrisisKind, list[str]] = json.loads(
    (Path(__file__).parent / "data" / "crisis_phrases.json").read_text(encoding="utf-8")
)


def detect_crisis(text: str) -> CrisisKind | None:
    """Return the first crisis kind with a whole-word phrase in `text`, or None."""
    words = re.findall(r"\w+", re.sub("['’]", "", text.casefold()))
    padded_text = f" {' '.join(words)} "
    for crisis_kind, phrases in _PHRASES.items():
        if any(f" {phrase} " in padded_text for phrase in phrases):
            return crisis_kind
    return None
