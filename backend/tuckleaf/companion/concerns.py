"""What a message is concerned with, and the telling details of an entry."""

import re
from dataclasses import dataclass
from typing import Any, Literal

from tuckleaf.companion.lexicon import is_negated
from tuckleaf.companion.text import Span, compile_pattern, load_data
from tuckleaf.companion.tone import Tone

_CONCERN_FILES = ("safety", "turning_points", "situations", "dilemmas", "feelings", "stances")
_DETAIL_FILES = ("safety", "everyday", "responses")
_DEFAULT_INTENTS = (
    "disclosure",
    "event",
    "pushback",
    "advice",
    "verdict",
    "doubt",
    "motive",
    "open",
)


@dataclass(frozen=True, slots=True)
class Concern:
    """One table of `data/concerns/`. The first whose `pattern` and `intents` match applies.

    Retrieval prefers entries that match `evidence`, have one of `tags` (theme, marker or detail
    keys), have `tone` or, by the weight `recency`, are new. `danger` says whether the concern
    applies while `Context.is_dangerous`. `is_discreet` asks for a short reply with no crisis quote.
    With `answers_question`, the openings also suit a message that asks something.
    """

    key: str
    pattern: re.Pattern[str]
    evidence: re.Pattern[str] | None = None
    intents: tuple[str, ...] = _DEFAULT_INTENTS
    tags: tuple[str, ...] = ()
    tone: Tone | None = None
    recency: float = 0.0
    danger: Literal["never", "also", "only"] = "never"
    is_discreet: bool = False
    answers_question: bool = False
    openings: tuple[str, ...] = ()
    questions: tuple[str, ...] = ()


@dataclass(frozen=True, slots=True)
class Detail:
    """One table of `data/details/`. `tone` is that of the entries that it applies to."""

    key: str
    pattern: re.Pattern[str]
    remark: str
    questions: tuple[str, ...]
    tone: Literal["good", "hard", "not_good", "any"] = "not_good"
    is_danger_safe: bool = False
    is_minor: bool = False


def _convert_fields(table: dict[str, Any]) -> dict[str, Any]:
    fields = {key: tuple(v) if isinstance(v, list) else v for key, v in table.items()}
    return fields | {
        key: compile_pattern(table[key]) for key in table.keys() & {"pattern", "evidence"}
    }


CONCERNS = {
    key: Concern(key, **_convert_fields(table))
    for name in _CONCERN_FILES
    for key, table in load_data(f"concerns/{name}").items()
}
DETAILS = {
    key: Detail(key, **_convert_fields(table))
    for name in _DETAIL_FILES
    for key, table in load_data(f"details/{name}").items()
}


def find_concern(folded_text: str, intent: str, danger: str | None) -> Concern | None:
    """`danger` is a DangerLevel. A concern about safety needs "explicit"."""
    excluded = {None: ("only",), "possible": ("only", "never"), "explicit": ("never",)}[danger]
    for concern in CONCERNS.values():
        applies = intent in concern.intents or (concern.is_discreet and intent == "greeting")
        if not applies or concern.danger in excluded:
            continue
        match = concern.pattern.search(folded_text)
        if match and not (concern.tone == "good" and is_negated(folded_text, match.start())):
            return concern
    return None


def find_details(folded_text: str, tone: Tone) -> dict[str, Span]:
    """Return the first span of each detail in an entry of `tone`."""
    tones = ("any", tone, "good" if tone == "good" else "not_good")
    matches = (
        (key, detail.pattern.search(folded_text))
        for key, detail in DETAILS.items()
        if detail.tone in tones
    )
    return {key: match.span() for key, match in matches if match}
