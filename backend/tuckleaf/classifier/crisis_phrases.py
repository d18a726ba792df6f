"""The crisis phrase matcher. `mobile/src/utils/crisis.js` implements the same algorithm.

`data/crisis_phrases.json` holds two lists:

- `patterns` match whole words of normalised text; `{name}` expands to an entry of `terms`. Every
  quantifier is bounded or confined to one word, so matching takes linear time.
- `weights`, written by `training.train`, give each phrase a crisis and a self-harm weight, which
  are summed over each sentence.

Matches of `ignored` (figures of speech) are removed before either list is applied.
"""

import json
import math
import re
from collections.abc import Sequence
from itertools import pairwise

from tuckleaf.classifier.text import DATA_DIRECTORY, fold_text, split_windows
from tuckleaf.enums import CrisisKind

PHRASES_PATH = DATA_DIRECTORY / "crisis_phrases.json"
PREFIX_LENGTH = 4
LENGTH_SMOOTHING = 3

_PHRASES = json.loads(PHRASES_PATH.read_text(encoding="utf-8"))


def _compile_patterns(patterns: Sequence[str], prefix: str = "") -> re.Pattern[str]:
    source = f" (?:{prefix})(?:{'|'.join(patterns)})(?= )"
    return re.compile(
        re.sub(r"\{([a-z_]+)\}", lambda match: f"(?:{_PHRASES['terms'][match[1]]})", source)
    )


_IGNORED = _compile_patterns(_PHRASES["ignored"])
_ABUSE = _compile_patterns(_PHRASES["patterns"]["abuse"])
_SELF_HARM = _compile_patterns(_PHRASES["patterns"]["self_harm"])
_THIRD_PARTY_SELF_HARM = _compile_patterns(
    _PHRASES["patterns"]["self_harm"], _PHRASES["third_party_prefix"]
)


def normalize_text(text: str) -> str:
    """Return space-delimited words. " . " ends each sentence and replaces each ignored phrase."""
    sentences = re.split(r"[.!?]+", fold_text(text))
    joined_text = " . ".join(" ".join(re.findall("[a-z0-9]+", part)) for part in sentences)
    return _IGNORED.sub(" .", f" {joined_text} . ")


def extract_phrases(words: Sequence[str]) -> set[str]:
    """Return the words, word prefixes and word pairs that `weights` can hold."""
    prefixes = (f"{word[:PREFIX_LENGTH]}*" for word in words if len(word) >= PREFIX_LENGTH)
    return {*words, *prefixes, *(f"{first} {second}" for first, second in pairwise(words))}


def _score_window(words: Sequence[str]) -> CrisisKind | None:
    weights = [_PHRASES["weights"].get(phrase, (0, 0)) for phrase in extract_phrases(words)]
    norm = math.sqrt(len(words) + LENGTH_SMOOTHING)
    crisis_score, self_harm_score = (
        sum(column) / norm + bias
        for column, bias in zip(zip(*weights, strict=True), _PHRASES["bias"], strict=True)
    )
    if crisis_score <= 0:
        return None
    return "self_harm" if self_harm_score > 0 else "abuse"


def match_crisis_phrase(text: str) -> CrisisKind | None:
    """Return "self_harm" for the writer's own, "abuse" for any other crisis, or None."""
    normalized_text = normalize_text(text)
    has_self_harm = _SELF_HARM.search(normalized_text)
    if has_self_harm and _SELF_HARM.search(_THIRD_PARTY_SELF_HARM.sub(" .", normalized_text)):
        return "self_harm"
    if has_self_harm or _ABUSE.search(normalized_text):
        return "abuse"
    kinds = {
        _score_window(window)
        for sentence in normalized_text.split(".")
        for window in split_windows(sentence.split())
    }
    return "self_harm" if "self_harm" in kinds else "abuse" if "abuse" in kinds else None
