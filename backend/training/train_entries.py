"""Training the entry classifier."""

import math
from collections.abc import Sequence

import numpy as np

from training.datasets import FIELD_BY_AXIS, Row, load_rows
from training.fitting import fit_model
from tuckleaf.classifier.entries import LABELS_BY_AXIS, MODEL_PATH
from tuckleaf.classifier.features import extract_entry_terms
from tuckleaf.classifier.model import Model


def _encode_targets(row: Row) -> list[float]:
    """Return 1 for each first label, 0 for a wrong label, and NaN where either is acceptable."""
    targets = []
    for axis, labels in LABELS_BY_AXIS.items():
        first_label, *other_labels = row[FIELD_BY_AXIS[axis]]
        targets += [
            math.nan
            if first_label is None or label in other_labels
            else float(label == first_label)
            for label in labels
        ]
    return targets


def train_entry_model(rows: Sequence[Row]) -> Model:
    documents = [extract_entry_terms(row["text"], row.get("role")) for row in rows]
    return fit_model(documents, np.array([_encode_targets(row) for row in rows], np.float32))


if __name__ == "__main__":
    train_entry_model(load_rows("entries/*.jsonl")).save(MODEL_PATH)
