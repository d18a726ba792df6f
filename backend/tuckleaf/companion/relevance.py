"""The trained scorer of how well each entry suits a message."""

import math
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from itertools import pairwise
from pathlib import Path
from typing import Self

import numpy as np

from tuckleaf.classifier.vectorizer import FloatArray, Vectorizer
from tuckleaf.companion.entries import AnalyzedEntry
from tuckleaf.companion.message import Message
from tuckleaf.companion.text import DATA_DIRECTORY, split_words

RANKER_PATH = DATA_DIRECTORY / "ranker.npz"
_SHARED_HEADS = ("moment", "reaction", "tone", "dimension", "life_area", "kind")
_FEELINGS = (1, 2, 3, 4, 5, None)
# The inverse document frequency of a stem that training never saw.
_MAX_IDF = 12.0
_PREFIX_LENGTH = 4


@dataclass(frozen=True, slots=True)
class Query:
    """A message in its conversation. `quoted_ids` has the entry ids of each earlier reply."""

    message: Message
    previous_message: Message | None
    quoted_ids: Sequence[Sequence[str]]


@dataclass(frozen=True, slots=True)
class Features:
    """`pairs` and `entries` have one row per entry, and `query` describes the message alone."""

    query: FloatArray
    pairs: FloatArray
    entries: FloatArray


def _list_bigrams(folded_text: str) -> set[tuple[str, str]]:
    return set(pairwise(split_words(folded_text)))


def _compute_overlaps(
    message: Message, entries: Sequence[AnalyzedEntry], vectorizer: Vectorizer
) -> FloatArray:
    """Return, per entry, measures of the words, themes and predictions that it shares."""
    frequencies = Counter(stem for entry in entries for stem in entry.terms)
    bigrams = _list_bigrams(message.folded_text)
    prefixes = {stem[:_PREFIX_LENGTH] for stem in message.terms}
    rows = []
    for entry in entries:
        stems = message.terms.keys() & entry.terms.keys()
        rarities = [vectorizer.get_idf("word", stem, _MAX_IDF) / _MAX_IDF for stem in stems]
        agreements = [
            float(message.prediction.probabilities[head] @ entry.prediction.probabilities[head])
            for head in _SHARED_HEADS
        ]
        # The last label of these heads is None, and sharing it is no evidence.
        detail_agreements = [
            math.sqrt(
                message.prediction.probabilities[head][:-1]
                @ entry.prediction.probabilities[head][:-1]
            )
            for head in ("moment", "reaction")
        ]
        rows.append(
            [
                max(rarities, default=0),
                math.sqrt(sum(rarities)),
                max((1 / frequencies[stem] for stem in stems), default=0),
                len(stems) / (len(message.terms) or 1),
                math.sqrt(len(bigrams & _list_bigrams(entry.folded_text))),
                math.sqrt(len(prefixes & {stem[:_PREFIX_LENGTH] for stem in entry.terms})),
                math.sqrt(len(message.themes.keys() & entry.themes.keys())),
                3 * float(message.prediction.embedding @ entry.prediction.embedding),
                *agreements,
                *detail_agreements,
            ]
        )
    return np.array(rows, np.float32)


def _describe_position(query: Query, entry: AnalyzedEntry, latest: AnalyzedEntry) -> list[float]:
    """Return measures of the entry's age, its length and its use in the conversation."""
    entry_id = entry.source.id
    return [
        entry is latest,
        entry.index == 0,
        math.exp((entry.index - latest.index) / 3),
        math.exp((entry.date - latest.date).days / 30),
        min(math.log1p(len(entry.folded_text.split())), 3.5) - 2.5,
        any(entry_id in entry_ids for entry_ids in query.quoted_ids[-1:]),
        any(entry_id in entry_ids for entry_ids in query.quoted_ids[:-1]),
    ]


def extract_relevance_features(
    query: Query, entries: Sequence[AnalyzedEntry], vectorizer: Vectorizer
) -> Features:
    message = query.message
    overlaps = _compute_overlaps(message, entries, vectorizer)
    previous_overlaps = np.zeros_like(overlaps)
    if query.previous_message:
        previous_overlaps = _compute_overlaps(query.previous_message, entries, vectorizer)
    positions = np.array([_describe_position(query, e, entries[-1]) for e in entries], np.float32)
    descriptions = np.array(
        [
            np.concatenate(
                [
                    *(entry.prediction.probabilities[head] for head in _SHARED_HEADS),
                    [entry.feeling == feeling for feeling in _FEELINGS],
                ]
            )
            for entry in entries
        ],
        np.float32,
    )
    good_share = sum(entry.tone == "good" for entry in entries) / len(entries)
    query_vector = np.concatenate(
        [
            message.intent_probabilities,
            message.prediction.probabilities["concern"],
            *(message.prediction.probabilities[head][:-1] for head in ("moment", "reaction")),
            message.prediction.probabilities["tone"] / 2,
            [1, 2 * good_share - 0.7, not query.quoted_ids],
        ]
    )
    return Features(
        query_vector.astype(np.float32),
        np.hstack([overlaps, previous_overlaps, positions]),
        np.hstack([descriptions, positions, overlaps]),
    )


@dataclass(frozen=True)
class Ranker:
    """An entry's score is linear in its pair features, and bilinear in it and the query."""

    pair_weights: FloatArray
    interaction_weights: FloatArray

    def compute_scores(self, features: Features) -> FloatArray:
        interaction = features.entries @ (features.query @ self.interaction_weights)
        return np.asarray(features.pairs @ self.pair_weights + interaction, np.float32)

    def save(self, path: Path) -> None:
        weights = self.interaction_weights.astype(np.float16)
        np.savez_compressed(path, pair_weights=self.pair_weights, interaction_weights=weights)

    @classmethod
    def load(cls, path: Path) -> Self:
        with np.load(path) as arrays:
            return cls(arrays["pair_weights"], arrays["interaction_weights"].astype(np.float32))


@cache
def load_ranker() -> Ranker:
    return Ranker.load(RANKER_PATH)
