"""Print accuracy, macro-F1 and confusions: `python -m training.evaluate [report]`."""

import argparse
import random
from collections import Counter
from collections.abc import Sequence
from itertools import groupby
from operator import itemgetter

import numpy as np
from sklearn.metrics import f1_score

from training.datasets import FIELD_BY_AXIS, Row, load_rows
from training.train_entries import train_entry_model
from tuckleaf.classifier import detect_crisis
from tuckleaf.classifier.crisis_phrases import match_crisis_phrase
from tuckleaf.classifier.entries import load_entry_model, rank_labels
from tuckleaf.classifier.features import extract_entry_terms
from tuckleaf.classifier.model import Model

CURVE_ROW_COUNTS = (1000, 2000, 4000, 8000)
CONFUSION_COUNT = 5
HELD_OUT_BATCH_STRIDE = 4

# An (expected, predicted) pair per axis. An axis whose only label is null is absent.
Outcome = dict[str, tuple[str, str]]


def predict_row(model: Model, row: Row) -> Outcome:
    """A prediction that is any of the row's labels is taken as the expected one."""
    terms = extract_entry_terms(row["text"], row.get("role", "partner"))
    outcome = {}
    for axis, (predicted, *_) in rank_labels(model.compute_scores(terms)).items():
        if labels := [label for label in row[FIELD_BY_AXIS[axis]] if label]:
            outcome[axis] = (predicted if predicted in labels else labels[0], predicted)
    return outcome


def print_entry_figures(model: Model, rows: Sequence[Row]) -> None:
    outcomes = [predict_row(model, row) for row in rows]
    for axis in FIELD_BY_AXIS:
        pairs = [outcome[axis] for outcome in outcomes if axis in outcome]
        expected, predicted = np.array(pairs).T
        macro_f1 = f1_score(expected, predicted, average="macro")
        print(f"  {axis}: accuracy {np.mean(expected == predicted):.1%}, macro-F1 {macro_f1:.1%}")
        confusions = Counter(" as ".join(pair) for pair in pairs if pair[0] != pair[1])
        print(f"    confusions: {dict(confusions.most_common(CONFUSION_COUNT))}")
        if axis == "kind":
            withheld_recall = np.mean(predicted[expected == "withheld"] == "withheld")
            print(f"  withheld recall {withheld_recall:.1%}")
    is_correct = [all(len(set(pair)) == 1 for pair in outcome.values()) for outcome in outcomes]
    print(f"  all three {np.mean(is_correct):.1%}")


def print_crisis_figures(rows: Sequence[Row]) -> None:
    is_crisis = np.array([row["crisis"] for row in rows])
    for name, detect in (("server", detect_crisis), ("phrase list", match_crisis_phrase)):
        is_flagged = np.array([detect(row["text"]) is not None for row in rows])
        print(
            f"  crisis, {name}: found {is_flagged[is_crisis].sum()} of {is_crisis.sum()}, "
            f"false alarms {is_flagged[~is_crisis].sum()} of {(~is_crisis).sum()}"
        )


def print_figures(directory_name: str) -> None:
    for batch, group in groupby(load_rows(f"{directory_name}/*.jsonl"), itemgetter("batch")):
        rows = list(group)
        print(f"{batch} ({len(rows)} rows)")
        if "dimension" in rows[0]:
            print_entry_figures(load_entry_model(), rows)
        print_crisis_figures(rows)


def print_learning_curve() -> None:
    rows = load_rows("entries/*.jsonl")
    random.Random(0).shuffle(rows)
    validation_rows = [row for row in load_rows("validation/*.jsonl") if "dimension" in row]
    for row_count in CURVE_ROW_COUNTS:
        print(f"{row_count} training rows")
        print_entry_figures(train_entry_model(rows[:row_count]), validation_rows)
    print(f"{len(rows)} training rows (the stored model)")
    print_entry_figures(load_entry_model(), validation_rows)


def print_held_out_batch_figures() -> None:
    """Train without every fourth batch and score those, so no writer is on both sides."""
    rows = load_rows("entries/*.jsonl")
    batches = sorted({row["batch"] for row in rows})[::HELD_OUT_BATCH_STRIDE]
    model = train_entry_model([row for row in rows if row["batch"] not in batches])
    held_out_rows = [row for row in rows if row["batch"] in batches]
    print(f"{len(batches)} held-out batches ({len(held_out_rows)} rows)")
    print_entry_figures(model, held_out_rows)


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "report",
        nargs="?",
        default="validation",
        choices=("validation", "test", "batches", "curve"),
    )
    report = parser.parse_args().report
    if report == "curve":
        print_learning_curve()
    elif report == "batches":
        print_held_out_batch_figures()
    else:
        print_figures(report)
