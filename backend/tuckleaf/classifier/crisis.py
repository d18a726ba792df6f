"""Crisis detection on the server, with weights from `training.train`."""

import heapq
from collections.abc import Sequence
from functools import cache

from tuckleaf.classifier.crisis_phrases import (
    compute_phrase_scores,
    match_certain_pattern,
    select_kind,
    split_windows,
    split_words,
)
from tuckleaf.classifier.features import extract_crisis_terms
from tuckleaf.classifier.model import Model
from tuckleaf.classifier.text import DATA_DIRECTORY
from tuckleaf.enums import CrisisKind

MODEL_PATH = DATA_DIRECTORY / "crisis_model.npz"
MAX_WINDOW_COUNT = 5


@cache
def load_crisis_model() -> Model:
    return Model.load(MODEL_PATH)


def _select_windows(words: Sequence[str]) -> list[Sequence[str]]:
    """Return the windows with the highest phrase scores, which are much cheaper to compute."""
    return heapq.nlargest(
        MAX_WINDOW_COUNT, split_windows(words), lambda window: max(compute_phrase_scores(window))
    )


def predict_crisis(model: Model, text: str) -> CrisisKind | None:
    words = split_words(text)
    scores = [
        model.compute_scores(extract_crisis_terms(window)).tolist()
        for window in _select_windows(words)
    ]
    return select_kind(match_certain_pattern(words), scores)


def detect_crisis(text: str) -> CrisisKind | None:
    """Return "self_harm" for the writer's own, "abuse" for any other crisis, or None.

    Another person's self-harm or suicide threat is "abuse".
    """
    return predict_crisis(load_crisis_model(), text)
