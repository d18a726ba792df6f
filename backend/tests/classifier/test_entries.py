import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from training.datasets import load_rows
from training.evaluate import predict_row
from tuckleaf.classifier import Correction, classify_entry
from tuckleaf.classifier.entries import load_entry_model

CORRECTION = Correction("He left his wet towels on the bed again", "trust", "money", "said")


def test_cancelling_without_texting_follows_the_labelling_guide():
    labels = classify_entry("He cancelled again without texting", "partner")

    assert labels.dimension in {"communication", "respect"}
    assert labels.life_area == "social"
    assert labels.kind in {"withheld", "did"}


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("He forgot my interview", "withheld"),
        ("He didn't even hesitate to pay", "did"),
        ("She called me stupid", "said"),
    ],
)
def test_kind_is_not_decided_by_negation_alone(text, expected):
    assert classify_entry(text, "partner").kind == expected


@pytest.mark.parametrize("text", ["feeling low today", "I'm so tired and sad tonight"])
def test_entry_in_which_nobody_acts_has_no_kind(text):
    labels = classify_entry(text, "partner")

    assert labels.kind is None
    assert labels.runner_up_labels.kind is not None


def test_case_accents_and_curly_quotes_do_not_change_the_labels():
    expected = classify_entry("my fiance didn't call", "partner")

    assert classify_entry("  MY FIANCÉ  DIDN’T CALL 😞", "partner") == expected


@settings(max_examples=50, derandomize=True, deadline=None)
@given(st.text(max_size=200))
def test_any_text_gets_labels_that_differ_from_their_runner_ups(text):
    *labels, runner_up_labels = classify_entry(text, "friend", [CORRECTION])

    assert all(label != other for label, other in zip(labels, runner_up_labels, strict=True))


@pytest.mark.parametrize(
    ("axis", "minimum"), [("dimension", 0.82), ("life_area", 0.8), ("kind", 0.85)]
)
def test_validation_accuracy_does_not_regress(axis, minimum):
    rows = [row for row in load_rows("validation/*.jsonl") if "dimension" in row]
    outcomes = [predict_row(load_entry_model(), row) for row in rows]

    is_correct = [len(set(outcome[axis])) == 1 for outcome in outcomes]

    assert sum(is_correct) / len(is_correct) >= minimum


@pytest.mark.parametrize("text", [CORRECTION.text, "left a wet towel on our bed this morning"])
def test_entry_similar_to_a_correction_follows_it(text):
    assert classify_entry(text, "partner", [CORRECTION])[:3] == CORRECTION[1:]


@pytest.mark.parametrize(
    "text", ["He left the party early again", "He never left his wet towels on the bed again"]
)
def test_different_or_negated_entry_ignores_a_correction(text):
    assert classify_entry(text, "partner", [CORRECTION]) == classify_entry(text, "partner")


def test_newest_of_two_equal_corrections_wins():
    corrections = [CORRECTION._replace(dimension="support"), CORRECTION]

    assert classify_entry(CORRECTION.text, "partner", corrections).dimension == "support"


def test_oldest_of_100_corrections_is_found():
    others = [Correction(f"He was {count} minutes late", None, None, None) for count in range(99)]

    labels = classify_entry("wet towels left on the bed", "partner", [*others, CORRECTION])

    assert labels[:3] == CORRECTION[1:]


def test_axis_without_a_corrected_label_keeps_the_prediction():
    expected = classify_entry(CORRECTION.text, "partner").kind

    labels = classify_entry(CORRECTION.text, "partner", [CORRECTION._replace(kind=None)])

    assert labels.kind == expected


def test_correction_does_not_affect_a_later_call():
    expected = classify_entry(CORRECTION.text, "partner")

    classify_entry(CORRECTION.text, "partner", [CORRECTION])

    assert classify_entry(CORRECTION.text, "partner") == expected
