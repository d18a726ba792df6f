"""A trained model and its file format."""

from dataclasses import dataclass
from pathlib import Path
from typing import Self

import numpy as np

from tuckleaf.classifier.features import TermsByGroup
from tuckleaf.classifier.vectorizer import FloatArray, Vectorizer


@dataclass(frozen=True)
class Model:
    vectorizer: Vectorizer
    weights: FloatArray
    bias: FloatArray

    def compute_scores(self, terms: TermsByGroup) -> FloatArray:
        return self.vectorizer.vectorize(terms).multiply(self.weights) + self.bias

    def save(self, path: Path) -> None:
        np.savez_compressed(
            path,
            feature_names=np.frombuffer(
                "\t".join(self.vectorizer.feature_names).encode(), np.uint8
            ),
            idf=np.array(self.vectorizer.idf, dtype=np.float16),
            weights=self.weights.astype(np.float16),
            bias=self.bias,
        )

    @classmethod
    def load(cls, path: Path) -> Self:
        with np.load(path) as arrays:
            feature_names = arrays["feature_names"].tobytes().decode().split("\t")
            vectorizer = Vectorizer(feature_names, arrays["idf"].tolist())
            return cls(vectorizer, arrays["weights"].astype(np.float32), arrays["bias"])
