"""Fitting a `Model` to term lists and targets."""

import math
from collections import Counter
from collections.abc import Sequence

import numpy as np
from scipy import sparse
from sklearn.svm import LinearSVC

from tuckleaf.classifier.features import TermsByGroup
from tuckleaf.classifier.model import Model
from tuckleaf.classifier.vectorizer import FloatArray, Vectorizer

MIN_DOCUMENT_COUNT = 2


def fit_vectorizer(documents: Sequence[TermsByGroup]) -> Vectorizer:
    counts = Counter(
        f"{group}:{term}"
        for document in documents
        for group, terms in document.items()
        for term in set(terms)
    )
    names = sorted(name for name, count in counts.items() if count >= MIN_DOCUMENT_COUNT)
    return Vectorizer(names, [1 + math.log(len(documents) / counts[name]) for name in names])


def build_matrix(vectorizer: Vectorizer, documents: Sequence[TermsByGroup]) -> sparse.csr_matrix:
    vectors = [vectorizer.vectorize(document) for document in documents]
    return sparse.csr_matrix(
        (
            np.array([value for vector in vectors for value in vector.values], dtype=np.float32),
            [index for vector in vectors for index in vector.indexes],
            np.cumsum([0, *(len(vector.indexes) for vector in vectors)]),
        ),
        shape=(len(vectors), len(vectorizer.feature_names)),
    )


def fit_nb_svm(
    matrix: sparse.csr_matrix, targets: FloatArray, regularization: float
) -> tuple[FloatArray, float]:
    """Return the weights and bias of an SVM on features scaled by naive Bayes log-count ratios.

    `targets` holds 1, 0, or NaN for a row that is left out.
    """
    is_labelled = ~np.isnan(targets)
    matrix, is_positive = matrix[is_labelled], targets[is_labelled] > 0
    positive_counts = matrix[is_positive].getnnz(axis=0) + 1
    negative_counts = matrix[~is_positive].getnnz(axis=0) + 1
    ratios = np.abs(
        np.log(positive_counts / positive_counts.sum() / (negative_counts / negative_counts.sum()))
    )
    svm = LinearSVC(C=regularization, dual=True, tol=0.05, random_state=0)
    svm.fit(matrix @ sparse.diags(ratios), is_positive)
    return svm.coef_[0] * ratios, svm.intercept_[0]


def fit_model(documents: Sequence[TermsByGroup], targets: FloatArray) -> Model:
    """Fit one output per column of `targets`."""
    vectorizer = fit_vectorizer(documents)
    matrix = build_matrix(vectorizer, documents)
    weights, bias = zip(*(fit_nb_svm(matrix, column, 0.1) for column in targets.T), strict=True)
    return Model(vectorizer, np.array(weights, np.float32).T, np.array(bias, np.float32))
