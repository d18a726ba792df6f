"""Training the network that reads messages and entries."""

from collections.abc import Sequence

import numpy as np
from scipy import sparse

from training.companion.datasets import Example
from training.fitting import build_matrix, fit_vectorizer
from training.network import compute_score_gradient, iterate_batches
from tuckleaf.classifier.vectorizer import FloatArray
from tuckleaf.companion.model import LABELS_BY_HEAD, Network, extract_features

EMBEDDING_SIZE = 112
MIN_DOCUMENT_COUNT = 6
EPOCH_COUNT = 10
BATCH_SIZE = 128
INPUT_DROPOUT = 0.5
EMBEDDING_DROPOUT = 0.2
INPUT_LEARNING_RATE = 0.1
OUTPUT_LEARNING_RATE = 0.03
BIAS_LEARNING_RATE = 0.002
# The learning rates fall linearly by this share over the epochs.
LEARNING_RATE_DECAY = 0.8
SECOND_LABEL_WEIGHT = 0.5


def _encode_labels(examples: Sequence[Example], head: str) -> FloatArray:
    """Return a distribution per example, or zeros where `head` is unlabelled."""
    indexes = {label: index for index, label in enumerate(LABELS_BY_HEAD[head])}
    weights = np.zeros((len(examples), len(indexes)), np.float32)
    for row_index, example in enumerate(examples):
        for rank, label in enumerate(example.labels.get(head, [])):
            weights[row_index, indexes[label]] = SECOND_LABEL_WEIGHT if rank else 1
    return np.asarray(weights / np.maximum(weights.sum(axis=1, keepdims=True), 1), np.float32)


def _fit_weights(
    matrix: sparse.csr_matrix, targets: Sequence[FloatArray]
) -> tuple[FloatArray, FloatArray, FloatArray]:
    """Return input weights, output weights and biases, fitted with Adagrad and dropout."""
    generator = np.random.default_rng(0)
    feature_count = matrix.shape[1]
    output_count = sum(target.shape[1] for target in targets)
    input_weights = generator.normal(0, 0.02, (feature_count, EMBEDDING_SIZE)).astype(np.float32)
    output_weights = generator.normal(0, 0.1, (EMBEDDING_SIZE, output_count)).astype(np.float32)
    bias = np.zeros(output_count, np.float32)
    input_squares = np.full((feature_count, 1), 1e-2, np.float32)
    output_squares = np.full_like(output_weights, 1e-3)

    for epoch in range(EPOCH_COUNT):
        scale = 1 - LEARNING_RATE_DECAY * epoch / EPOCH_COUNT
        for indexes, columns, batch in iterate_batches(
            matrix, generator, INPUT_DROPOUT, BATCH_SIZE
        ):
            is_kept = generator.random((len(indexes), EMBEDDING_SIZE)) > EMBEDDING_DROPOUT
            mask = is_kept / np.float32(1 - EMBEDDING_DROPOUT)
            embeddings = (batch @ input_weights[columns]) * mask
            gradient = compute_score_gradient(
                embeddings @ output_weights + bias, [target[indexes] for target in targets]
            )
            input_gradient = batch.T @ (gradient @ output_weights.T * mask)
            output_gradient = embeddings.T @ gradient
            input_squares[columns] += (input_gradient**2).mean(axis=1, keepdims=True)
            output_squares += output_gradient**2
            input_step = input_gradient / np.sqrt(input_squares[columns])
            output_step = output_gradient / np.sqrt(output_squares)
            input_weights[columns] -= scale * INPUT_LEARNING_RATE * input_step
            output_weights -= scale * OUTPUT_LEARNING_RATE * output_step
            bias -= BIAS_LEARNING_RATE * gradient.sum(axis=0)
    return input_weights, output_weights, bias


def train_network(examples: Sequence[Example]) -> Network:
    documents = [extract_features(e.text, e.name, e.feeling, e.is_message) for e in examples]
    vectorizer = fit_vectorizer(documents, MIN_DOCUMENT_COUNT)
    targets = [_encode_labels(examples, head) for head in LABELS_BY_HEAD]
    matrix = build_matrix(vectorizer, documents)
    return Network(vectorizer, *_fit_weights(matrix, targets))
