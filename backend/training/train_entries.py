"""Training the entry classifier: an NB-SVM per label, summed with a small network."""

from collections.abc import Sequence

import numpy as np

from training.datasets import FIELD_BY_AXIS, Row
from training.fitting import build_matrix, fit_linear_model, fit_vectorizer
from training.network import fit_network
from tuckleaf.classifier.entries import LABELS_BY_AXIS
from tuckleaf.classifier.features import extract_entry_terms
from tuckleaf.classifier.model import Model
from tuckleaf.classifier.vectorizer import FloatArray

SECOND_LABEL_WEIGHT = 2 / 3
NETWORK_WEIGHT = np.float32(0.6)
# Subtracted from the bias. The life area "other" is the largest class and is otherwise predicted
# too often; a null kind hides a chip, so it needs a margin.
PENALTY_BY_OUTPUT = {("life_area", "other"): 0.7, ("kind", None): 1.0}


def _encode_labels(rows: Sequence[Row], axis: str) -> FloatArray:
    """Return 1 for each row's first label, `SECOND_LABEL_WEIGHT` for a second, and 0 elsewhere."""
    labels = LABELS_BY_AXIS[axis]
    weights = np.zeros((len(rows), len(labels)), np.float32)
    for row_index, row in enumerate(rows):
        for rank, label in enumerate(row[FIELD_BY_AXIS[axis]]):
            weights[row_index, labels.index(label)] = SECOND_LABEL_WEIGHT if rank else 1
    return weights


def _build_binary_targets(weights: FloatArray) -> FloatArray:
    """Return NaN, which leaves a row out, for second labels."""
    return np.where(np.isin(weights, (0, 1)), weights, np.float32(np.nan))


def train_entry_model(rows: Sequence[Row]) -> Model:
    documents = [extract_entry_terms(row["text"], row.get("role")) for row in rows]
    vectorizer = fit_vectorizer(documents)
    matrix = build_matrix(vectorizer, documents)
    label_weights = [_encode_labels(rows, axis) for axis in LABELS_BY_AXIS]

    binary_targets = np.hstack([_build_binary_targets(weights) for weights in label_weights])
    linear_weights, linear_bias = fit_linear_model(
        matrix, binary_targets, cost=0.15, ratio_exponent=1
    )
    distributions = [weights / weights.sum(axis=1, keepdims=True) for weights in label_weights]
    hidden_weights, output_weights, network_bias = fit_network(matrix, distributions)

    bias = linear_bias + NETWORK_WEIGHT * network_bias
    outputs = [(axis, label) for axis, labels in LABELS_BY_AXIS.items() for label in labels]
    bias -= [PENALTY_BY_OUTPUT.get(output, 0) for output in outputs]
    weights = np.hstack([linear_weights, hidden_weights])
    return Model(vectorizer, weights, NETWORK_WEIGHT * output_weights, bias)
