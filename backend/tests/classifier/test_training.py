import numpy as np

from training.datasets import load_rows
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


def test_no_validation_text_is_a_training_text():
    training_rows = load_rows("entries/*.jsonl") + load_rows("crisis/*.jsonl")
    validation_texts = {row["text"].casefold() for row in load_rows("validation/*.jsonl")}

    assert validation_texts.isdisjoint(row["text"].casefold() for row in training_rows)
