"""Print accuracy, macro-F1 and confusions: `python -m training.evaluate [report]`."""

import argparse
from collections import Counter
from collections.abc import Callable, Sequence
from functools import partial
from itertools import groupby
from operator import itemgetter

import numpy as np
from sklearn.metrics import f1_score

from training.datasets import FIELD_BY_AXIS, Row, load_rows
from training.train_crisis import load_crisis_rows, train_crisis_model
from training.train_entries import train_entry_model
from tuckleaf.classifier import detect_crisis
from tuckleaf.classifier.crisis import predict_crisis
from tuckleaf.classifier.crisis_phrases import match_crisis_phrase
from tuckleaf.classifier.entries import load_entry_model, rank_labels
from tuckleaf.classifier.features import extract_entry_terms
from tuckleaf.classifier.model import Model

CURVE_STRIDES = (8, 4, 2, 1)
CONFUSION_COUNT = 5
HELD_OUT_BATCH_STRIDE = 4

# An (expected, predicted) pair per axis. A null kind is "None".
Outcome = dict[str, tuple[str, str]]


def predict_row(model: Model, row: Row) -> Outcome:
    """A prediction that is any of the row's labels is taken as the expected one."""
    terms = extract_entry_terms(row["text"], row.get("role", "partner"))
    outcome = {}
    for axis, (predicted, *_) in rank_labels(model.compute_scores(terms)).items():
        labels = row[FIELD_BY_AXIS[axis]]
        outcome[axis] = (str(predicted if predicted in labels else labels[0]), str(predicted))
    return outcome


def print_entry_figures(model: Model, rows: Sequence[Row]) -> None:
    outcomes = [predict_row(model, row) for row in rows]
    for axis in FIELD_BY_AXIS:
        pairs = [outcome[axis] for outcome in outcomes]
        expected, predicted = np.array(pairs).T
        macro_f1 = f1_score(expected, predicted, average="macro", labels=np.unique(expected))
        print(f"  {axis}: accuracy {np.mean(expected == predicted):.1%}, macro-F1 {macro_f1:.1%}")
        confusions = Counter(" as ".join(pair) for pair in pairs if pair[0] != pair[1])
        print(f"    confusions: {dict(confusions.most_common(CONFUSION_COUNT))}")
        if axis == "kind":
            for label in ("withheld", "None"):
                found_count = np.sum(predicted[expected == label] == label)
                print(f"    {label}: found {found_count} of {np.sum(expected == label)}")
            print(f"    wrongly None: {np.sum(expected[predicted == 'None'] != 'None')}")
    is_correct = [all(len(set(pair)) == 1 for pair in outcome.values()) for outcome in outcomes]
    print(f"  all three {np.mean(is_correct):.1%}")


def print_crisis_figures(name: str, detect: Callable[[str], object], rows: Sequence[Row]) -> None:
    is_crisis = np.array([row["crisis"] for row in rows])
    is_flagged = np.array([bool(detect(row["text"])) for row in rows])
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
        print_crisis_figures("server", detect_crisis, rows)
        print_crisis_figures("phrase list", match_crisis_phrase, rows)
        print_crisis_figures(
            "either", lambda text: match_crisis_phrase(text) or detect_crisis(text), rows
        )


def split_batches(rows: Sequence[Row], stride: int) -> tuple[list[Row], list[Row]]:
    """Return every `stride`th training row, and the held-out rows. No batch is in both."""
    batches = sorted({row["batch"] for row in rows})[::HELD_OUT_BATCH_STRIDE]
    training_rows = [row for row in rows if row["batch"] not in batches][::stride]
    held_out_rows = [row for row in rows if row["batch"] in batches]
    print(f"{len(training_rows)} training rows, {len(held_out_rows)} held-out rows")
    return training_rows, held_out_rows


def print_held_out_entry_figures(stride: int) -> None:
    training_rows, held_out_rows = split_batches(load_rows("entries/*.jsonl"), stride)
    print_entry_figures(train_entry_model(training_rows), held_out_rows)


def print_held_out_crisis_figures(stride: int) -> None:
    training_rows, held_out_rows = split_batches(load_crisis_rows(), stride)
    detect = partial(predict_crisis, train_crisis_model(training_rows))
    print_crisis_figures("crisis rows", detect, [row for row in held_out_rows if "category" in row])
    print_crisis_figures("entries", detect, [row for row in held_out_rows if "dimension" in row])


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "report",
        nargs="?",
        default="validation",
        choices=("validation", "test", "batches", "curve"),
    )
    report = parser.parse_args().report
    if report in {"validation", "test"}:
        print_figures(report)
    else:
        for row_stride in CURVE_STRIDES if report == "curve" else (1,):
            print_held_out_crisis_figures(row_stride)
            print_held_out_entry_figures(row_stride)
