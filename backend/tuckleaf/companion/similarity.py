"""Similarity of meaning, from small word vectors trained on the labelled entries."""

from collections.abc import Iterable
from functools import cache

import numpy as np
from numpy.typing import NDArray

from tuckleaf.companion.text import DATA_DIRECTORY


@cache
def _load_vectors() -> tuple[dict[str, int], NDArray[np.float32]]:
    with np.load(DATA_DIRECTORY / "vectors.npz") as arrays:
        indexes = {stem: index for index, stem in enumerate(arrays["stems"].tolist())}
        return indexes, arrays["vectors"].astype(np.float32)


def is_known_stem(stem: str) -> bool:
    return stem in _load_vectors()[0]


def embed_terms(stems: Iterable[str]) -> NDArray[np.float32]:
    """Return the unit-length sum of the stems' vectors, or zeros if none is known."""
    indexes, vectors = _load_vectors()
    total = vectors[sorted(indexes[stem] for stem in stems if stem in indexes)].sum(axis=0)
    return np.asarray(total / (np.linalg.norm(total) or 1), dtype=np.float32)
