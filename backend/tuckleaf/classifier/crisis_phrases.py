"""The crisis phrase matcher. `mobile/src/utils/crisis.js` implements the same algorithm.

Patterns match whole words of normalised text, and `{name}` expands to an entry of `terms`.
Matches of `ignored` (figures of speech) are removed first. No pattern has an unbounded
quantifier that spans words, so matching takes linear time.
"""

import json
import re
from collections.abc import Iterable

from tuckleaf.classifier.text import DATA_DIRECTORY, fold_text
from tuckleaf.enums import CrisisKind

_PHRASES = json.loads((DATA_DIRECTORY / "crisis_phrases.json").read_text(encoding="utf-8"))


def _compile_patterns(patterns: Iterable[str]) -> re.Pattern[str]:
    source = re.sub(
        r"\{([a-z_]+)\}", lambda match: f"(?:{_PHRASES['terms'][match[1]]})", "|".join(patterns)
    )
    return re.compile(f" (?:{source})(?= )")


_IGNORED_PATTERN = _compile_patterns(_PHRASES["ignored"])
_PATTERN_BY_KIND: dict[CrisisKind, re.Pattern[str]] = {
    crisis_kind: _compile_patterns(patterns)
    for crisis_kind, patterns in _PHRASES["patterns"].items()
}


def _normalize_text(text: str) -> str:
    """Return space-delimited words, with " . " between sentences so that no pattern spans two."""
    sentences = re.split(r"[.!?]+", fold_text(text))
    return f" {' . '.join(' '.join(re.findall('[a-z0-9]+', part)) for part in sentences)} "


def match_crisis_phrase(text: str) -> CrisisKind | None:
    """Return the first crisis kind that has a matching pattern, or None."""
    literal_text = _IGNORED_PATTERN.sub(" .", _normalize_text(text))
    return next(
        (kind for kind, pattern in _PATTERN_BY_KIND.items() if pattern.search(literal_text)), None
    )
