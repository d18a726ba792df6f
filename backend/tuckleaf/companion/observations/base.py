"""The value that every observation returns, and helpers that they share."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field

from tuckleaf.companion.entries import AnalyzedEntry
from tuckleaf.companion.lexicon import THEMES
from tuckleaf.companion.retrieval import Anchor
from tuckleaf.companion.tone import get_feeling_tone
from tuckleaf.companion.types import QuoteSegment

SlotValue = str | int | QuoteSegment


@dataclass(frozen=True, slots=True)
class Observation:
    """Something true of the diary, with its evidence.

    `variant` selects the sentences in `data/observations.toml`, and `slots` fills them. `entry` is
    the one that the question is about, and `phrase` is a verbatim part of it. `other` is a second
    entry to quote. `counted` holds the entries behind the `count` slot.
    """

    kind: str
    variant: str
    entry: AnalyzedEntry
    strength: float
    other: AnalyzedEntry | None = None
    phrase: str | None = None
    theme: str | None = None
    slots: Mapping[str, SlotValue] = field(default_factory=dict)
    counted: Sequence[AnalyzedEntry] = ()
    note: str | None = None

    @property
    def quoted_entries(self) -> list[AnalyzedEntry]:
        return [self.entry, self.other] if self.other else [self.entry]


def quote_inline(entry: AnalyzedEntry, phrase: str) -> QuoteSegment:
    return QuoteSegment(f"“{phrase}”", entry.source.id, "inline")


def select_other(
    entry: AnalyzedEntry, candidates: Sequence[AnalyzedEntry], used_ids: Sequence[str] = ()
) -> AnalyzedEntry:
    """Return the most salient candidate, preferring unquoted ones of the tone of `entry`."""
    return max(
        (candidate for candidate in candidates if candidate is not entry),
        key=lambda candidate: (
            candidate.source.id not in used_ids,
            candidate.tone == entry.tone,
            candidate.salience,
            abs(candidate.index - entry.index),
        ),
    )


def list_behaviours(anchor: Anchor) -> list[str]:
    """Return the anchor's themes that the message shares, or else its behaviour themes."""
    shared = [key for key in anchor.themes if THEMES[key].is_behaviour] or list(anchor.themes)
    return shared or [key for key in anchor.entry.themes if THEMES[key].is_behaviour]


def summarize_ratings(entries: Sequence[AnalyzedEntry]) -> tuple[str | None, dict[str, SlotValue]]:
    """Return the key and slots of a note on how the user rated `entries`, if there is one."""
    tones = [get_feeling_tone(entry.feeling) for entry in entries]
    feelings = [entry.feeling for entry in entries if entry.feeling is not None]
    is_falling = len(feelings) == len(entries) > 2 and feelings == sorted(feelings, reverse=True)
    if is_falling and feelings[0] - feelings[-1] > 1:
        return "falling", {"first_rating": str(feelings[0]), "last_rating": str(feelings[-1])}
    for tone in ("hard", "good"):
        if tones.count(tone) == len(entries):
            return f"{'both' if len(entries) == 2 else 'all'}_{tone}", {}
        if tones.count(tone) > len(entries) / 2:
            return f"most_{tone}", {"rated_count": tones.count(tone)}
    return ("mixed", {}) if {"good", "hard"} <= set(tones) else (None, {})
