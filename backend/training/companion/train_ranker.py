"""Training the ranker: a softmax over each diary's entries, towards those labelled right."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from typing import Any

import numpy as np
from numpy.typing import NDArray
from scipy import optimize

from training.companion.conversations import build_entries
from training.companion.datasets import Diary
from tuckleaf.companion.entries import analyze_entry
from tuckleaf.companion.message import analyze_message
from tuckleaf.companion.model import Network
from tuckleaf.companion.relevance import Features, Query, Ranker, extract_relevance_features

REGULARIZATION = 6.0
ACCEPTABLE_WEIGHT = 0.35
ITERATION_COUNT = 80


@dataclass(frozen=True, slots=True)
class RankingExample:
    """`targets` has a weight per entry. A search with no right entry has only zeros."""

    features: Features
    targets: NDArray[np.float32]
    is_search: bool


def _encode_targets(row: dict[str, Any], entry_count: int) -> NDArray[np.float32]:
    targets = np.zeros(entry_count, np.float32)
    targets[row["acceptable"]] = ACCEPTABLE_WEIGHT
    targets[row["best"]] = 1
    return np.asarray(targets / (targets.sum() or 1), np.float32)


def build_ranking_examples(diary: Diary, network: Network) -> Iterator[RankingExample]:
    """Yield each message of `diary`, as if earlier replies had quoted their best entries."""
    entries = [
        analyze_entry(entry, index, False, diary["name"], network)
        for index, entry in enumerate(build_entries(diary))
    ]
    for conversation in diary["conversations"]:
        previous_message = None
        quoted_ids: list[list[str]] = []
        for row in conversation:
            message = analyze_message(row["text"], diary["name"], network)
            query = Query(message, previous_message, quoted_ids)
            features = extract_relevance_features(query, entries, network.vectorizer)
            is_search = message.intent == "topic"
            if row["best"] or is_search:
                yield RankingExample(features, _encode_targets(row, len(entries)), is_search)
            previous_message = message
            quoted_ids.append([entries[index].source.id for index in row["best"][:1]])


def train_ranker(examples: Sequence[RankingExample]) -> Ranker:
    """Minimise cross-entropy. In a search, "no entry" competes with the score 0."""
    queries = np.array([example.features.query for example in examples])
    pairs = np.vstack([example.features.pairs for example in examples])
    entries = np.vstack([example.features.entries for example in examples])
    targets = np.concatenate([example.targets for example in examples])
    is_search = np.array([example.is_search for example in examples])
    sizes = [len(example.targets) for example in examples]
    starts = np.cumsum([0, *sizes[:-1]])
    owners = np.repeat(np.arange(len(examples)), sizes)

    def build_ranker(parameters: NDArray[np.float64]) -> Ranker:
        pair_weights, interactions = np.split(parameters.astype(np.float32), [pairs.shape[1]])
        return Ranker(pair_weights, interactions.reshape(queries.shape[1], -1))

    def compute_loss(parameters: NDArray[np.float64]) -> tuple[float, NDArray[np.float64]]:
        ranker = build_ranker(parameters)
        projections = (queries @ ranker.interaction_weights)[owners]
        scores = pairs @ ranker.pair_weights + np.einsum("ij,ij->i", entries, projections)
        exponentials = np.exp(scores.astype(np.float64))
        totals = np.add.reduceat(exponentials, starts) + is_search
        errors = (exponentials / totals[owners] - targets).astype(np.float32)
        interaction_gradient = queries.T @ np.add.reduceat(entries * errors[:, None], starts)
        gradient = np.concatenate([errors @ pairs, interaction_gradient.ravel()])
        loss = (
            np.log(totals).sum() - targets @ scores + REGULARIZATION * parameters @ parameters / 2
        )
        return float(loss), gradient + REGULARIZATION * parameters

    initial = np.zeros(pairs.shape[1] + queries.shape[1] * entries.shape[1])
    options = {"maxiter": ITERATION_COUNT}
    result = optimize.minimize(compute_loss, initial, jac=True, method="L-BFGS-B", options=options)
    return build_ranker(result.x)
