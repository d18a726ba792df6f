"""Logistic regression over TF-IDF features, with weights from `training.train_entries`."""

from collections.abc import Sequence
from functools import cache
from pathlib import Path
from typing import Any

import numpy as np

from tuckleaf.classifier.features import compute_tfidf
from tuckleaf.classifier.labels import Classification, Correction, RunnerUpLabels
from tuckleaf.enums import Role

MODEL_PATH = Path(__file__).parent / "data" / "entry_model.npz"
AXES = ("dimension", "life_area", "kind")
ROLE_LIFE_AREAS = {"coworker": "work", "family": "family", "friend": "social"}
ROLE_LOGIT_BONUS = 1.0


class EntryModel:
    def __init__(self) -> None:
        with np.load(MODEL_PATH) as archive:
            self.arrays = dict(archive)
        terms = self.arrays["terms"].tolist()
        self.idf_by_term = dict(zip(terms, self.arrays["idf"].tolist(), strict=True))
        self.index_by_term = {term: index for index, term in enumerate(terms)}

    def rank_labels(self, axis: str, features: dict[str, float], role: Role) -> list[Any]:
        """Return the labels of `axis`, most probable first."""
        labels = self.arrays[f"{axis}_labels"]
        weights = self.arrays[f"{axis}_weights"][[self.index_by_term[term] for term in features]]
        logits = np.array(list(features.values())) @ weights + self.arrays[f"{axis}_bias"]
        logits += ROLE_LOGIT_BONUS * (labels == ROLE_LIFE_AREAS.get(role))
        return list(labels[np.argsort(-logits)].tolist())


@cache
def load_model() -> EntryModel:
    return EntryModel()


def classify_entry(text: str, role: Role, corrections: Sequence[Correction] = ()) -> Classification:
    """Label `text`. A correction of the same text, given newest first, overrides the model."""
    model = load_model()
    features = compute_tfidf(text, model.idf_by_term)
    correction = next((row for row in corrections if row.text.casefold() == text.casefold()), None)
    rankings = []
    for axis in AXES:
        ranking = model.rank_labels(axis, features, role)
        if correction and (corrected_label := getattr(correction, axis)):
            ranking.insert(0, ranking.pop(ranking.index(corrected_label)))
        rankings.append(ranking)
    dimensions, life_areas, kinds = rankings
    runner_up_labels = RunnerUpLabels(dimensions[1], life_areas[1], kinds[1])
    return Classification(dimensions[0], life_areas[0], kinds[0], runner_up_labels)
