"""Entry classification, with weights from `training.train`."""

from collections.abc import Sequence
from functools import cache
from typing import Any, get_args

import numpy as np

from tuckleaf.classifier.corrections import find_similar_correction
from tuckleaf.classifier.features import extract_entry_terms
from tuckleaf.classifier.labels import Classification, Correction, RunnerUpLabels
from tuckleaf.classifier.model import Model
from tuckleaf.classifier.text import DATA_DIRECTORY
from tuckleaf.classifier.vectorizer import FloatArray
from tuckleaf.enums import Dimension, Kind, LifeArea, Role

MODEL_PATH = DATA_DIRECTORY / "entry_model.npz"
# The model has one output per label, in this order. The kind is None if nobody acts.
LABELS_BY_AXIS: dict[str, tuple[Any, ...]] = {
    "dimension": get_args(Dimension),
    "life_area": get_args(LifeArea),
    "kind": (*get_args(Kind), None),
}


@cache
def load_entry_model() -> Model:
    return Model.load(MODEL_PATH)


def rank_labels(scores: FloatArray) -> dict[str, list[Any]]:
    """Return each axis's labels in descending order of their entry in `scores`."""
    rankings = {}
    start = 0
    for axis, labels in LABELS_BY_AXIS.items():
        order = np.argsort(-scores[start : start + len(labels)])
        rankings[axis] = [labels[index] for index in order]
        start += len(labels)
    return rankings


def classify_entry(text: str, role: Role, corrections: Sequence[Correction] = ()) -> Classification:
    """Label `text`. A similar entry in `corrections`, given newest first, overrides the model."""
    model = load_entry_model()
    rankings = rank_labels(model.compute_scores(extract_entry_terms(text, role)))
    correction = find_similar_correction(text, corrections, model.vectorizer)
    for axis, ranking in rankings.items():
        if correction and (label := getattr(correction, axis)):
            ranking.insert(0, ranking.pop(ranking.index(label)))
    dimensions, life_areas, kinds = rankings.values()
    runner_up_labels = RunnerUpLabels(dimensions[1], life_areas[1], kinds[1] or kinds[2])
    return Classification(dimensions[0], life_areas[0], kinds[0], runner_up_labels)
