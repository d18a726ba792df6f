"""Fitting the vocabulary and the linear models."""

from collections import Counter
from collections.abc import Sequence

import numpy as np
from scipy import sparse
from sklearn.svm import LinearSVC

from tuckleaf.classifier.features import TermsByGroup
from tuckleaf.classifier.vectorizer import FloatArray, Vectorizer

MIN_DOCUMENT_COUNT = 2


def fit_vectorizer(
    documents: Sequence[TermsByGroup], min_document_count: int = MIN_DOCUMENT_COUNT
) -> Vectorizer:
    counts = Counter(
        f"{group}:{term}"
        for document in documents
        for group, terms in document.items()
        for term in set(terms)
    )
    names = sorted(name for name, count in counts.items() if count >= min_document_count)
    document_counts = np.array([counts[name] for name in names], np.float32)
    return Vectorizer(names, 1 + np.log(len(documents) / document_counts))


def build_matrix(vectorizer: Vectorizer, documents: Sequence[TermsByGroup]) -> sparse.csr_matrix:
    vectors = [vectorizer.vectorize(document) for document in documents]
    return sparse.csr_matrix(
        (
            np.concatenate([vector.values for vector in vectors]),
            np.concatenate([vector.indexes for vector in vectors]),
            np.cumsum([0, *(len(vector.indexes) for vector in vectors)]),
        ),
        shape=(len(vectors), len(vectorizer.feature_names)),
    )


def fit_linear_model(
    matrix: sparse.csr_matrix, targets: FloatArray, *, cost: float, ratio_exponent: float
) -> tuple[FloatArray, FloatArray]:
    """Return the weights and biases of one NB-SVM per column of `targets`.

    A target is 1, 0, or NaN to leave the row out. Each feature is scaled by its naive Bayes
    log-count ratio to the power of `ratio_exponent`; the scale is folded into the weights.
    """
    weights, biases = [], []
    for column in targets.T:
        is_labelled = ~np.isnan(column)
        rows, is_positive = matrix[is_labelled], column[is_labelled] > 0
        positive_counts = rows[is_positive].getnnz(axis=0) + 1
        negative_counts = rows[~is_positive].getnnz(axis=0) + 1
        ratios = positive_counts / positive_counts.sum() / (negative_counts / negative_counts.sum())
        scales = np.abs(np.log(ratios)) ** ratio_exponent
        svm = LinearSVC(C=cost, dual=True, tol=0.05, random_state=0)
        svm.fit(rows.multiply(scales).tocsr(), is_positive)
        weights.append(svm.coef_[0] * scales)
        biases.append(svm.intercept_[0])
    return np.array(weights, np.float32).T, np.array(biases, np.float32)
