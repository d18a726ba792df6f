import numpy as np
import pytest

from training.datasets import load_rows
from training.deduplicate import find_redundant_indexes
from training.train_entries import train_entry_model
from tuckleaf.classifier.features import extract_entry_terms
from tuckleaf.classifier.model import Model

ROWS = load_rows("entries/starter.jsonl")[::4]


def test_training_is_reproducible():
    assert np.array_equal(train_entry_model(ROWS).weights, train_entry_model(ROWS).weights)


def test_saved_model_scores_like_the_trained_one(tmp_path):
    model = train_entry_model(ROWS)
    terms = extract_entry_terms(ROWS[0]["text"], "partner")

    model.save(tmp_path / "model.npz")

    scores = Model.load(tmp_path / "model.npz").compute_scores(terms)
    assert np.allclose(scores, model.compute_scores(terms), atol=0.1)


@pytest.mark.parametrize("directory_name", ["validation", "test"])
def test_no_evaluation_text_is_a_training_text(directory_name):
    training_rows = load_rows("entries/*.jsonl") + load_rows("crisis/*.jsonl")
    texts = {row["text"].casefold() for row in load_rows(f"{directory_name}/*.jsonl")}

    overlap_count = len(texts & {row["text"].casefold() for row in training_rows})

    assert overlap_count == 0


def test_row_that_resembles_an_evaluation_row_is_redundant():
    rows = [{"text": "We cooked dinner"}, {"text": "he hid my keys!"}]

    assert find_redundant_indexes(rows, [{"text": "He hid my keys"}]) == {1}


def test_repeated_row_is_redundant_only_if_its_labels_are_equal():
    rows = [{"text": "He hid my keys", "crisis": is_crisis} for is_crisis in (True, False, True)]

    assert find_redundant_indexes(rows, []) == {2}
