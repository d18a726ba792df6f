"""Sparse TF-IDF vectors, shared by training and inference."""

import math
from collections import Counter
from collections.abc import Mapping, Sequence
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from tuckleaf.classifier.features import TermsByGroup

FloatArray = NDArray[np.float32]

# The L2 norm of each feature group.
GROUP_NORMS = {
    "word": 1.0,
    "bigram": 0.8,
    "character": 1.0,
    "concept": 0.8,
    "concept_pair": 0.3,
    "concept_context": 0.5,
    "scoped_word": 0.7,
    "scoped_concept": 0.6,
    "main_clause": 0.4,
    "role": 0.4,
    "concept_order": 0.8,
    "entry_concept": 0.4,
}


class SparseVector(NamedTuple):
    indexes: list[int]
    values: list[float]

    def multiply(self, weights: FloatArray) -> FloatArray:
        """Return the product with `weights`, which has one row per feature."""
        return np.array(self.values, dtype=np.float32) @ weights[self.indexes]


class Vectorizer:
    """Converts terms to a vector. A feature name is "<group>:<term>"."""

    def __init__(self, feature_names: Sequence[str], idf: Sequence[float]) -> None:
        self.feature_names = feature_names
        self.idf = idf
        self._indexes: Mapping[str, dict[str, int]] = {group: {} for group in GROUP_NORMS}
        for index, name in enumerate(feature_names):
            group, term = name.split(":", 1)
            self._indexes[group][term] = index

    def get_idf(self, group: str, term: str, default: float) -> float:
        index = self._indexes[group].get(term)
        return default if index is None else self.idf[index]

    def vectorize(self, terms_by_group: TermsByGroup) -> SparseVector:
        """Return the sublinear TF-IDF vector. Terms outside the vocabulary are dropped."""
        vector = SparseVector([], [])
        for group, terms in terms_by_group.items():
            index_by_term = self._indexes[group]
            counts = Counter(index_by_term[term] for term in terms if term in index_by_term)
            values = [(1 + math.log(count)) * self.idf[index] for index, count in counts.items()]
            norm = math.hypot(*values) / GROUP_NORMS[group]
            vector.indexes.extend(counts)
            vector.values.extend(value / norm for value in values)
        return vector
