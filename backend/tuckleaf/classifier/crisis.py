"""Detection of text that signals abuse or self-harm."""

from tuckleaf.classifier.crisis_phrases import match_crisis_phrase
from tuckleaf.enums import CrisisKind


def detect_crisis(text: str) -> CrisisKind | None:
    """Return the crisis kind of `text`, or None."""
    return match_crisis_phrase(text)
