"""Training the crisis model and the phrase list's weights.

Both have two outputs, positive if the text is any crisis and if it is the writer's own self-harm.
"""

import math
from collections.abc import Sequence
from typing import Any

import numpy as np
from sklearn.feature_extraction import DictVectorizer

from training.datasets import Row, load_rows
from training.fitting import build_matrix, fit_linear_model, fit_vectorizer
from tuckleaf.classifier import crisis_phrases
from tuckleaf.classifier.features import extract_crisis_terms
from tuckleaf.classifier.model import Model
from tuckleaf.classifier.vectorizer import FloatArray

# Subtracted from the phrase list's biases, to flag no more ordinary entries than the model.
PHRASE_THRESHOLD = 0.1
PATTERN_FEATURE_VALUE = 0.3
# Phrase weights are integers, so that Python and JavaScript compute the same sums.
PHRASE_WEIGHT_SCALE = 100
MIN_PHRASE_WEIGHT = 15


def load_crisis_rows() -> list[Row]:
    """Return the crisis rows and the entries that have a crisis label."""
    entries = [row for row in load_rows("entries/*.jsonl") if "crisis" in row]
    return load_rows("crisis/*.jsonl") + entries


def _build_examples(rows: Sequence[Row]) -> tuple[list[Sequence[str]], FloatArray]:
    """Return windows and targets. A long crisis row is skipped: its disclosure is not located."""
    examples, targets = [], []
    for row in rows:
        windows = crisis_phrases.split_windows(crisis_phrases.split_words(row["text"]))
        if row["crisis"] and len(windows) > 1:
            continue
        is_kind_unknown = row["crisis"] and "category" not in row
        is_self_harm = math.nan if is_kind_unknown else row.get("category") == "self_harm"
        examples += windows
        targets += [(row["crisis"], is_self_harm)] * len(windows)
    return examples, np.array(targets, np.float32)


def train_crisis_model(rows: Sequence[Row]) -> Model:
    windows, targets = _build_examples(rows)
    documents = [extract_crisis_terms(window) for window in windows]
    vectorizer = fit_vectorizer(documents)
    weights, bias = fit_linear_model(
        build_matrix(vectorizer, documents), targets, cost=0.4, ratio_exponent=0.5
    )
    return Model(vectorizer, weights, np.zeros((0, len(bias)), np.float32), bias)


def _extract_phrase_values(words: Sequence[str]) -> dict[str, float]:
    value = 1 / math.sqrt(len(words) + crisis_phrases.LENGTH_SMOOTHING)
    return {
        **dict.fromkeys(crisis_phrases.extract_word_phrases(words), value),
        **dict.fromkeys(crisis_phrases.extract_pattern_phrases(words), PATTERN_FEATURE_VALUE),
    }


def train_phrase_weights(rows: Sequence[Row]) -> dict[str, Any]:
    """Return the `bias` and `weights` fields of the phrase list."""
    windows, targets = _build_examples(rows)
    vectorizer = DictVectorizer()
    matrix = vectorizer.fit_transform(map(_extract_phrase_values, windows))
    matrix.sort_indices()
    is_repeated = matrix.getnnz(axis=0) > 1
    phrases = vectorizer.get_feature_names_out()[is_repeated]
    weights, bias = fit_linear_model(matrix[:, is_repeated], targets, cost=1, ratio_exponent=0.5)
    weights[[phrase.startswith("#") for phrase in phrases]] *= PATTERN_FEATURE_VALUE
    integer_weights = np.round(weights * PHRASE_WEIGHT_SCALE).astype(int).tolist()
    return {
        "bias": np.round((bias - PHRASE_THRESHOLD) * PHRASE_WEIGHT_SCALE).astype(int).tolist(),
        "weights": {
            phrase: pair
            for phrase, pair in zip(phrases, integer_weights, strict=True)
            if max(map(abs, pair)) >= MIN_PHRASE_WEIGHT
        },
    }
