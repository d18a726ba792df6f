"""Training the crisis model and the phrase list's weights.

Both have two outputs: whether the text is a crisis, and whether a crisis is the writer's own
self-harm.
"""

import math
from collections.abc import Callable, Sequence
from typing import Any

import numpy as np
from sklearn.feature_extraction.text import CountVectorizer

from training.datasets import Row, load_rows
from training.fitting import build_matrix, fit_linear_model, fit_vectorizer
from tuckleaf.classifier.crisis import split_text
from tuckleaf.classifier.crisis_phrases import LENGTH_SMOOTHING, extract_phrases, normalize_text
from tuckleaf.classifier.features import extract_crisis_terms
from tuckleaf.classifier.model import Model
from tuckleaf.classifier.text import split_windows
from tuckleaf.classifier.vectorizer import FloatArray

ORDINARY_ENTRY_STRIDE = 3
PHRASE_SCORE_THRESHOLD = 0.35
# Phrase weights are integers, so that Python and JavaScript compute the same sums.
PHRASE_WEIGHT_SCALE = 100
MIN_PHRASE_WEIGHT = 8


def load_crisis_rows() -> list[Row]:
    """Return the crisis rows, the entries flagged as a crisis, and a sample of the others."""
    entries = [row for row in load_rows("entries/*.jsonl") if "crisis" in row]
    return load_rows("crisis/*.jsonl") + [
        row
        for index, row in enumerate(entries)
        if row["crisis"] or index % ORDINARY_ENTRY_STRIDE == 0
    ]


def _build_examples(
    rows: Sequence[Row], split: Callable[[str], list[Sequence[str]]]
) -> tuple[list[Sequence[str]], FloatArray]:
    """Return windows and targets. A long crisis row is skipped: its disclosure is not located."""
    examples, targets = [], []
    for row in rows:
        windows = split(row["text"])
        if row["crisis"] and len(windows) > 1:
            continue
        has_kind = row["crisis"] and "category" in row
        target = (row["crisis"], row["category"] == "self_harm" if has_kind else math.nan)
        examples += windows
        targets += [target] * len(windows)
    return examples, np.array(targets, np.float32)


def train_crisis_model(rows: Sequence[Row]) -> Model:
    windows, targets = _build_examples(rows, split_text)
    documents = [extract_crisis_terms(window) for window in windows]
    vectorizer = fit_vectorizer(documents)
    matrix = build_matrix(vectorizer, documents)
    weights, bias = fit_linear_model(matrix, targets, cost=0.2, ratio_exponent=0.5)
    return Model(vectorizer, weights, np.zeros((0, len(bias)), np.float32), bias)


def train_phrase_weights(rows: Sequence[Row]) -> dict[str, Any]:
    """Return the `bias` and `weights` fields of the phrase list."""
    windows, targets = _build_examples(
        rows, lambda text: split_windows(normalize_text(text).replace(".", "").split())
    )
    vectorizer = CountVectorizer(analyzer=lambda words: sorted(extract_phrases(words)), min_df=2)
    norms = np.sqrt([[len(window) + LENGTH_SMOOTHING] for window in windows])
    matrix = vectorizer.fit_transform(windows).multiply(1 / norms).tocsr()
    weights, bias = fit_linear_model(matrix, targets, cost=0.5, ratio_exponent=0.5)
    bias[0] -= PHRASE_SCORE_THRESHOLD
    integer_weights = np.round(weights * PHRASE_WEIGHT_SCALE).astype(int).tolist()
    return {
        "bias": np.round(bias * PHRASE_WEIGHT_SCALE).astype(int).tolist(),
        "weights": {
            phrase: pair
            for phrase, pair in zip(
                vectorizer.get_feature_names_out(), integer_weights, strict=True
            )
            if max(map(abs, pair)) >= MIN_PHRASE_WEIGHT
        },
    }
