"""The network that reads messages and entries, with weights from `training.companion.train`."""

import re
from dataclasses import dataclass
from functools import cache
from itertools import accumulate
from pathlib import Path
from typing import Self

import numpy as np

from tuckleaf.classifier.entries import LABELS_BY_AXIS
from tuckleaf.classifier.features import TermsByGroup, extract_entry_terms
from tuckleaf.classifier.text import stem_word, tokenize_text
from tuckleaf.classifier.vectorizer import FloatArray, Vectorizer
from tuckleaf.companion.catalog import CONCERNS, MOMENTS, REACTIONS
from tuckleaf.companion.lexicon import replace_name
from tuckleaf.companion.text import DATA_DIRECTORY, fold_text

MODEL_PATH = DATA_DIRECTORY / "model.npz"
# One softmax per head. None means that no class applies.
LABELS_BY_HEAD: dict[str, tuple[str | None, ...]] = {
    "concern": tuple(sorted(CONCERNS)),
    "moment": (*sorted(MOMENTS), None),
    "reaction": (*sorted(REACTIONS), None),
    "tone": ("good", "hard", "neutral"),
    **LABELS_BY_AXIS,
}
_INDEXES_BY_HEAD = {
    head: {label: index for index, label in enumerate(labels)}
    for head, labels in LABELS_BY_HEAD.items()
}
_HEAD_BOUNDARIES = list(accumulate(map(len, LABELS_BY_HEAD.values())))[:-1]
# Longer text is read from both ends, which bounds the time per prediction.
_MAX_CHARACTERS = 400
_MASCULINE_BY_PRONOUN = {
    **dict.fromkeys(("she", "they"), "he"),
    **dict.fromkeys(("her", "them", "their", "his"), "him"),
    **dict.fromkeys(("shes", "theyre"), "hes"),
    **dict.fromkeys(("herself", "themselves", "themself"), "himself"),
}
_PRONOUN = re.compile(rf"\b(?:{'|'.join(_MASCULINE_BY_PRONOUN)})\b")
_PREFIX_LENGTH = 4
_INT8_LIMIT = 127


@dataclass(frozen=True, slots=True, eq=False)
class Prediction:
    """`probabilities` has a distribution per head. `embedding` has unit length."""

    probabilities: dict[str, FloatArray]
    embedding: FloatArray

    def get_best(self, head: str) -> tuple[str | None, float]:
        index = int(self.probabilities[head].argmax())
        return LABELS_BY_HEAD[head][index], float(self.probabilities[head][index])

    def replace_concern(self, key: str) -> "Prediction":
        """Return a copy in which the concern `key` is certain."""
        concern = np.array([label == key for label in LABELS_BY_HEAD["concern"]], np.float32)
        return Prediction(self.probabilities | {"concern": concern}, self.embedding)

    def sum_probabilities(self, head: str, labels: set[str]) -> float:
        indexes = sorted(_INDEXES_BY_HEAD[head][label] for label in labels)
        return float(self.probabilities[head][indexes].sum())


def extract_features(text: str, name: str, feeling: int | None, is_message: bool) -> TermsByGroup:
    """Return the entry classifier's terms, with word prefixes, trigrams and skip-grams.

    Gender and the diary's `name` have no effect.
    """
    if len(text) > _MAX_CHARACTERS:
        text = f"{text[: _MAX_CHARACTERS // 2]} {text[-_MAX_CHARACTERS // 2 :]}"
    text = replace_name(fold_text(text), name)
    text = _PRONOUN.sub(lambda match: _MASCULINE_BY_PRONOUN[match[0]], text)
    terms = extract_entry_terms(text, None)
    stems = [stem_word(word) for word in tokenize_text(text)]
    padded_stems = ["^", *stems, "$"]
    return terms | {
        "character": [stem[:_PREFIX_LENGTH] for stem in stems if len(stem) >= _PREFIX_LENGTH],
        "class_ngram": [" ".join(padded_stems[i : i + 3]) for i in range(len(stems))],
        "word_order": [
            f"{first} {second}" for i, first in enumerate(stems) for second in stems[i + 2 : i + 5]
        ],
        "role": [
            "message" if is_message else f"feeling {feeling}",
            f"length {len(stems).bit_length()}",
        ],
    }


def apply_softmax(scores: FloatArray) -> FloatArray:
    exponentials = np.exp(scores - scores.max())
    return np.asarray(exponentials / exponentials.sum(), np.float32)


@dataclass(frozen=True)
class Network:
    """One linear embedding, shared by the heads of `LABELS_BY_HEAD`."""

    vectorizer: Vectorizer
    input_weights: FloatArray
    output_weights: FloatArray
    bias: FloatArray

    def predict(self, features: TermsByGroup) -> Prediction:
        activations = self.vectorizer.vectorize(features).multiply(self.input_weights)
        scores = activations @ self.output_weights + self.bias
        distributions = map(apply_softmax, np.split(scores, _HEAD_BOUNDARIES))
        embedding = activations / (np.linalg.norm(activations) or 1)
        return Prediction(dict(zip(LABELS_BY_HEAD, distributions, strict=True)), embedding)

    def save(self, path: Path) -> None:
        """Write `input_weights` as 8-bit integers, and fold their scale into `output_weights`."""
        step = np.abs(self.input_weights).max() / _INT8_LIMIT
        np.savez_compressed(
            path,
            labels=[str(label) for labels in LABELS_BY_HEAD.values() for label in labels],
            **self.vectorizer.to_arrays(),
            input_weights=np.round(self.input_weights / step).astype(np.int8),
            output_weights=self.output_weights * step,
            bias=self.bias,
        )

    @classmethod
    def load(cls, path: Path) -> Self:
        with np.load(path) as arrays:
            return cls(
                Vectorizer.from_arrays(arrays),
                arrays["input_weights"],
                arrays["output_weights"],
                arrays["bias"],
            )


@cache
def load_network() -> Network:
    return Network.load(MODEL_PATH)
