"""A trained model and its file format."""

from dataclasses import dataclass
from pathlib import Path
from typing import Self

import numpy as np

from tuckleaf.classifier.features import TermsByGroup
from tuckleaf.classifier.vectorizer import FloatArray, Vectorizer

# Weights are stored as integer multiples of this step, which compress well.
WEIGHT_STEP = 1 / 128


@dataclass(frozen=True)
class Model:
    """The sum of a linear model and a network with one hidden ReLU layer, which may be empty.

    `weights` has one row per feature: a column per output, then a column per hidden unit.
    """

    vectorizer: Vectorizer
    weights: FloatArray
    output_weights: FloatArray
    bias: FloatArray

    def compute_scores(self, terms: TermsByGroup) -> FloatArray:
        activations = self.vectorizer.vectorize(terms).multiply(self.weights)
        linear_scores, hidden = np.split(activations, [len(self.bias)])
        network_scores = np.maximum(hidden, 0) @ self.output_weights
        return np.asarray(linear_scores + network_scores + self.bias, dtype=np.float32)

    def save(self, path: Path) -> None:
        np.savez_compressed(
            path,
            **self.vectorizer.to_arrays(),
            weights=np.round(self.weights / WEIGHT_STEP).astype(np.int16),
            output_weights=self.output_weights,
            bias=self.bias,
        )

    @classmethod
    def load(cls, path: Path) -> Self:
        with np.load(path) as arrays:
            return cls(
                Vectorizer.from_arrays(arrays),
                arrays["weights"] * np.float32(WEIGHT_STEP),
                arrays["output_weights"],
                arrays["bias"],
            )
