"""The crisis phrase matcher. `mobile/src/utils/crisis.js` implements the same algorithm.

`data/crisis_phrases.json` holds:

- `certain_patterns`, whose match flags a text without a score.
- `patterns`, whose match is one more weighted phrase, "#abuse" or "#self_harm".
- `ignored`, figures of speech that are removed before either list is matched.
- `weights` and `bias`, written by `training.train`: a crisis and a self-harm weight per phrase.

A pattern matches whole words of normalised text, and `{name}` expands to an entry of `terms`. Every
quantifier is bounded or confined to one word, so matching takes linear time.
"""

import json
import math
import re
from collections.abc import Collection, Iterable, Mapping, Sequence
from itertools import pairwise

from tuckleaf.classifier.text import DATA_DIRECTORY, fold_text
from tuckleaf.enums import CrisisKind

PHRASES_PATH = DATA_DIRECTORY / "crisis_phrases.json"
WINDOW_LENGTH = 30
PREFIX_LENGTH = 4
LENGTH_SMOOTHING = 3

_PHRASES = json.loads(PHRASES_PATH.read_text(encoding="utf-8"))


def _compile_patterns(patterns: Sequence[str], prefix: str = "") -> re.Pattern[str]:
    source = f" (?:{prefix})(?:{'|'.join(patterns)})(?= )"
    return re.compile(
        re.sub(r"\{([a-z_]+)\}", lambda match: f"(?:{_PHRASES['terms'][match[1]]})", source)
    )


class _PatternSet:
    def __init__(self, patterns: Mapping[CrisisKind, Sequence[str]]) -> None:
        self._abuse = _compile_patterns(patterns["abuse"])
        self._self_harm = _compile_patterns(patterns["self_harm"])
        self._third_party = _compile_patterns(patterns["self_harm"], _PHRASES["third_party_prefix"])

    def match_kind(self, literal_text: str) -> CrisisKind | None:
        if not self._self_harm.search(literal_text):
            return "abuse" if self._abuse.search(literal_text) else None
        is_own = self._self_harm.search(self._third_party.sub(" .", literal_text))
        return "self_harm" if is_own else "abuse"


_IGNORED = _compile_patterns(_PHRASES["ignored"])
_CERTAIN_PATTERNS = _PatternSet(_PHRASES["certain_patterns"])
_PATTERNS = _PatternSet(_PHRASES["patterns"])


def split_words(text: str) -> list[str]:
    """Return the folded words of `text`, with "." between sentences."""
    sentences = (re.findall("[a-z0-9]+", part) for part in re.split(r"[.!?]+", fold_text(text)))
    return " . ".join(" ".join(words) for words in sentences if words).split()


def split_windows(words: Sequence[str]) -> list[Sequence[str]]:
    """Return a short text whole, and a long one by sentence so that no disclosure is diluted.

    A sentence of more than `WINDOW_LENGTH` words becomes overlapping windows.
    """
    if len(words) <= WINDOW_LENGTH:
        return [words] if words else []
    stride = WINDOW_LENGTH // 2
    return [
        sentence[start : start + WINDOW_LENGTH]
        for sentence in map(str.split, " ".join(words).split("."))
        for start in range(0, max(len(sentence) - stride, 1), stride)
    ]


def match_certain_pattern(words: Sequence[str]) -> CrisisKind | None:
    text = f" {' '.join(words)} . "
    # The first match skips the slower `_IGNORED` expression for nearly every text.
    return _CERTAIN_PATTERNS.match_kind(text) and _CERTAIN_PATTERNS.match_kind(
        _IGNORED.sub(" .", text)
    )


def extract_pattern_phrases(words: Sequence[str]) -> list[str]:
    """Return "#ignored" if `words` has a figure of speech, and "#<kind>" if a pattern matches."""
    literal_text, ignored_count = _IGNORED.subn(" .", f" {' '.join(words)} . ")
    names = (ignored_count and "ignored", _PATTERNS.match_kind(literal_text))
    return [f"#{name}" for name in names if name]


def extract_word_phrases(words: Sequence[str]) -> set[str]:
    """Return the words, word prefixes and word pairs that `weights` can hold."""
    prefixes = (f"{word[:PREFIX_LENGTH]}*" for word in words if len(word) >= PREFIX_LENGTH)
    return {*words, *prefixes, *map(" ".join, pairwise(words))}


def _sum_weights(phrases: Iterable[str]) -> tuple[int, int]:
    pairs = list(filter(None, map(_PHRASES["weights"].get, phrases)))
    return sum(pair[0] for pair in pairs), sum(pair[1] for pair in pairs)


def compute_phrase_scores(words: Sequence[str], pattern_phrases: Iterable[str] = ()) -> list[float]:
    """Return the crisis and self-harm scores. Only word phrases are normalised by length."""
    norm = math.sqrt(len(words) + LENGTH_SMOOTHING)
    word_sums = _sum_weights(extract_word_phrases(words))
    columns = zip(word_sums, _sum_weights(pattern_phrases), _PHRASES["bias"], strict=True)
    return [word_sum / norm + pattern_sum + bias for word_sum, pattern_sum, bias in columns]


def select_kind(
    certain_kind: CrisisKind | None, scores: Collection[Sequence[float]]
) -> CrisisKind | None:
    """Combine `certain_kind` with each window's (crisis, self-harm) scores."""
    if certain_kind == "self_harm" or any(score > 0 for _, score in scores):
        return "self_harm"
    return "abuse" if certain_kind or any(score > 0 for score, _ in scores) else None


def match_crisis_phrase(text: str) -> CrisisKind | None:
    """Return "self_harm" for the writer's own, "abuse" for any other crisis, or None."""
    words = split_words(text)
    scores = [
        compute_phrase_scores(window, extract_pattern_phrases(window))
        for window in split_windows(words)
    ]
    return select_kind(match_certain_pattern(words), scores)
