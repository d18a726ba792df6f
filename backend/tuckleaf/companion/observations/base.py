"""The value that every observation returns, and helpers that they share."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass, field

from tuckleaf.companion.context import Context
from tuckleaf.companion.entries import AnalyzedEntry
from tuckleaf.companion.tone import get_feeling_tone
from tuckleaf.companion.types import QuoteSegment

SlotValue = str | int | QuoteSegment

_MAX_WORD_LENGTH = 30


@dataclass(frozen=True, slots=True)
class Observation:
    """Something true of the diary, with its evidence.

    `variant`, which defaults to `kind`, selects the sentences in `data/observations.toml`, and
    `slots` fills them. `other` is a second entry to quote, and `phrase` a verbatim part of `entry`.
    `topic` is the detail, theme or label that the finding is about, and `counted` holds the entries
    behind its `count` slot. The {note} slot is a remark of the detail `remark_key`, or else the
    note `note`. `confidence` is the probability of the predictions that the finding rests on.
    """

    kind: str
    entry: AnalyzedEntry
    variant: str | None = None
    other: AnalyzedEntry | None = None
    phrase: str | None = None
    topic: str | None = None
    slots: Mapping[str, SlotValue] = field(default_factory=dict)
    counted: Sequence[AnalyzedEntry] = ()
    note: str | None = None
    remark_key: str | None = None
    confidence: float = 1.0

    @property
    def key(self) -> str:
        """An identifier, free of diary text, that is equal for repeats of a finding."""
        if self.remark_key:
            return f"detail:{self.remark_key}"
        return f"{self.kind}:{self.topic or min(e.source.id for e in self.quoted_entries)}"

    @property
    def template_key(self) -> str:
        return self.variant or self.kind

    @property
    def is_withheld(self) -> bool:
        """Whether only the entry's first word is quoted, because every reply must cite one."""
        return self.template_key.endswith("_withheld")

    @property
    def quoted_entries(self) -> list[AnalyzedEntry]:
        """The entries to quote, oldest first."""
        return sort_oldest_first(self.entry, self.other) if self.other else [self.entry]


def sort_oldest_first(*entries: AnalyzedEntry) -> list[AnalyzedEntry]:
    return sorted(entries, key=lambda entry: entry.index)


def quote_inline(entry: AnalyzedEntry, phrase: str) -> QuoteSegment:
    return QuoteSegment(f"“{phrase}”", entry.source.id, "inline")


def withhold_entry(kind: str, entry: AnalyzedEntry, variant: str) -> Observation:
    """Return an observation that quotes the first word of `entry`. `variant` ends in _withheld."""
    word = quote_inline(entry, entry.source.text.split()[0][:_MAX_WORD_LENGTH])
    return Observation(kind, entry, variant, slots={"word": word})


def select_other(
    context: Context, entry: AnalyzedEntry, candidates: Iterable[AnalyzedEntry]
) -> AnalyzedEntry:
    """Return the most relevant of `candidates` other than `entry`, preferring an unquoted one."""
    used_ids = context.list_used("entryIds")
    return max(
        (candidate for candidate in candidates if candidate is not entry),
        key=lambda other: context.get_relevance(other) / (1 + 2 * used_ids.count(other.source.id)),
    )


def select_rated(entries: Iterable[AnalyzedEntry], tone: str) -> list[AnalyzedEntry]:
    """Return the entries that the user herself rated as `tone`."""
    return [entry for entry in entries if get_feeling_tone(entry.feeling) == tone]


def summarize_ratings(entries: Sequence[AnalyzedEntry]) -> tuple[str | None, dict[str, SlotValue]]:
    """Return the key and slots of a note on how the user rated `entries`, if there is one."""
    counts = {tone: len(select_rated(entries, tone)) for tone in ("hard", "good")}
    for tone, count in counts.items():
        if count == len(entries):
            return f"{'both' if count == 2 else 'all'}_{tone}", {}
    if all(counts.values()):
        return "mixed", {"good_count": counts["good"], "hard_count": counts["hard"]}
    for tone, count in counts.items():
        if count > len(entries) / 2:
            return f"most_{tone}", {"rated_count": count}
    return None, {}
