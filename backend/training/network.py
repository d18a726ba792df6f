"""A network with one hidden layer, shared by several softmax heads, on sparse input.

scikit-learn's MLP has neither input dropout nor soft targets, and updates every row of the input
weights on each batch.
"""

from collections.abc import Iterator, Sequence

import numpy as np
from numpy.typing import NDArray
from scipy import sparse, special

from tuckleaf.classifier.vectorizer import FloatArray

HIDDEN_UNIT_COUNT = 64
EPOCH_COUNT = 10
BATCH_SIZE = 32
INPUT_DROPOUT = 0.6
HIDDEN_DROPOUT = 0.3
INPUT_LEARNING_RATE = 0.1
OUTPUT_LEARNING_RATE = 0.05
BIAS_LEARNING_RATE = 0.005


def compute_score_gradient(scores: FloatArray, targets: Sequence[FloatArray]) -> FloatArray:
    """Return the cross-entropy gradient. A head whose target row is all zeros contributes none."""
    boundaries = np.cumsum([target.shape[1] for target in targets])[:-1]
    return np.hstack(
        [
            special.softmax(head_scores, axis=1) * target.sum(axis=1, keepdims=True) - target
            for head_scores, target in zip(np.hsplit(scores, boundaries), targets, strict=True)
        ]
    )


def iterate_batches(
    matrix: sparse.csr_matrix, generator: np.random.Generator, dropout: float, batch_size: int
) -> Iterator[tuple[NDArray[np.int64], NDArray[np.int64], sparse.csr_matrix]]:
    """Yield one shuffled epoch: row indexes, the columns that they use, and those columns alone."""
    row_count = matrix.shape[0]
    inputs = matrix.copy()
    inputs.data *= (generator.random(inputs.nnz) > dropout) / (1 - dropout)
    inputs.eliminate_zeros()
    for indexes in np.array_split(generator.permutation(row_count), row_count // batch_size):
        batch = inputs[indexes]
        columns, compact_indexes = np.unique(batch.indices, return_inverse=True)
        shape = (len(indexes), len(columns))
        yield (
            indexes,
            columns,
            sparse.csr_matrix((batch.data, compact_indexes, batch.indptr), shape),
        )


def fit_network(
    matrix: sparse.csr_matrix, targets: Sequence[FloatArray]
) -> tuple[FloatArray, FloatArray, FloatArray]:
    """Return input weights, output weights and biases. `targets` has a distribution per head."""
    generator = np.random.default_rng(0)
    feature_count = matrix.shape[1]
    output_count = sum(target.shape[1] for target in targets)
    input_weights = generator.normal(0, 0.03, (feature_count, HIDDEN_UNIT_COUNT)).astype(np.float32)
    output_weights = generator.normal(0, 0.2, (HIDDEN_UNIT_COUNT, output_count)).astype(np.float32)
    bias = np.zeros(output_count, np.float32)
    squared_gradients = np.full_like(output_weights, 1e-6)

    for _ in range(EPOCH_COUNT):
        for indexes, columns, batch in iterate_batches(
            matrix, generator, INPUT_DROPOUT, BATCH_SIZE
        ):
            hidden = batch @ input_weights[columns]
            is_active = (hidden > 0) & (generator.random(hidden.shape) > HIDDEN_DROPOUT)
            mask = is_active / np.float32(1 - HIDDEN_DROPOUT)
            hidden *= mask
            gradient = compute_score_gradient(
                hidden @ output_weights + bias, [target[indexes] for target in targets]
            )
            input_gradient = batch.T @ (gradient @ output_weights.T * mask)
            output_gradient = hidden.T @ gradient
            squared_gradients += output_gradient**2
            input_weights[columns] -= INPUT_LEARNING_RATE * input_gradient
            output_weights -= OUTPUT_LEARNING_RATE * output_gradient / np.sqrt(squared_gradients)
            bias -= BIAS_LEARNING_RATE * gradient.sum(axis=0)
    return input_weights, output_weights, bias
