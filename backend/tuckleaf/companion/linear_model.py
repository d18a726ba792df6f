"""Inference for the small logistic regressions that `training.companion.train` writes."""

from collections.abc import Iterable
from functools import cache
from itertools import pairwise

import numpy as np

from tuckleaf.companion.text import DATA_DIRECTORY, split_words, stem_word

_PRONOUNS = {
    **dict.fromkeys(("he", "she", "they"), "he"),
    **dict.fromkeys(("him", "her", "them", "his", "their"), "him"),
    **dict.fromkeys(("hes", "shes", "theyre"), "hes"),
    "u": "you",
}


def extract_tokens(folded_text: str) -> list[str]:
    """Return stems, with third-person pronouns merged so that gender has no effect."""
    return [_PRONOUNS.get(word) or stem_word(word[:30]) for word in split_words(folded_text)]


def extract_ngrams(tokens: list[str]) -> set[str]:
    return {*tokens, *(f"{left} {right}" for left, right in pairwise(["^", *tokens, "$"]))}


class LinearModel:
    """A multinomial logistic regression over L2-normalised binary features."""

    def __init__(self, name: str) -> None:
        with np.load(DATA_DIRECTORY / f"{name}.npz") as arrays:
            self._labels: list[str] = arrays["labels"].tolist()
            self._indexes = {name: i for i, name in enumerate(arrays["features"].tolist())}
            self._weights = arrays["weights"].astype(np.float32)
            self._bias = arrays["bias"].astype(np.float32)

    def predict_probabilities(self, features: Iterable[str]) -> dict[str, float]:
        rows = sorted(self._indexes[name] for name in features if name in self._indexes)
        logits = self._weights[rows].sum(axis=0) / max(len(rows), 1) ** 0.5 + self._bias
        exponentials = np.exp(logits - logits.max())
        return dict(zip(self._labels, (exponentials / exponentials.sum()).tolist(), strict=True))


@cache
def load_model(name: str) -> LinearModel:
    return LinearModel(name)
