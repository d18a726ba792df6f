"""Sparse TF-IDF vectors, shared by training and inference."""

from collections import Counter
from collections.abc import Mapping, Sequence
from typing import Any, NamedTuple, Self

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
    "word_order": 0.8,
    "class_ngram": 0.7,
    "pattern": 0.3,
}


class SparseVector(NamedTuple):
    indexes: NDArray[np.intp]
    values: FloatArray

    def multiply(self, weights: FloatArray) -> FloatArray:
        """Return the product with `weights`, which has one row per feature."""
        return self.values @ weights[self.indexes]


class Vectorizer:
    """Converts terms to a vector. A feature name is "<group>:<term>"."""

    def __init__(self, feature_names: Sequence[str], idf: FloatArray) -> None:
        self.feature_names = feature_names
        self.idf = idf
        self._indexes: Mapping[str, dict[str, int]] = {group: {} for group in GROUP_NORMS}
        for index, name in enumerate(feature_names):
            group, term = name.split(":", 1)
            self._indexes[group][term] = index

    @classmethod
    def from_arrays(cls, arrays: Mapping[str, Any]) -> Self:
        feature_names = arrays["feature_names"].tobytes().decode().split("\t")
        return cls(feature_names, arrays["idf"].astype(np.float32))

    def to_arrays(self) -> dict[str, Any]:
        """Return the arrays that store the vocabulary in a model file."""
        feature_names = np.frombuffer("\t".join(self.feature_names).encode(), np.uint8)
        return {"feature_names": feature_names, "idf": self.idf.astype(np.float16)}

    def get_idf(self, group: str, term: str, default: float) -> float:
        index = self._indexes[group].get(term)
        return default if index is None else float(self.idf[index])

    def vectorize(self, terms_by_group: TermsByGroup) -> SparseVector:
        """Return the sublinear TF-IDF vector. Terms outside the vocabulary are dropped."""
        indexes: list[int | None] = []
        counts: list[int] = []
        group_sizes = []
        for group, terms in terms_by_group.items():
            count_by_index = Counter(map(self._indexes[group].get, terms))
            del count_by_index[None]
            indexes += count_by_index
            counts += count_by_index.values()
            group_sizes.append(len(count_by_index))
        index_array = np.array(indexes, np.intp)
        values = (1 + np.log(counts)) * self.idf[index_array]
        groups = np.repeat(np.arange(len(group_sizes)), group_sizes)
        values /= np.sqrt(np.bincount(groups, values**2))[groups]
        values *= np.array([GROUP_NORMS[group] for group in terms_by_group])[groups]
        return SparseVector(index_array, values.astype(np.float32))
