"""Train the entry classifier and the crisis detector: `python -m training.train`."""

import json
import re

from training.datasets import load_rows
from training.train_crisis import load_crisis_rows, train_crisis_model, train_phrase_weights
from training.train_entries import train_entry_model
from tuckleaf.classifier import crisis, entries
from tuckleaf.classifier.crisis_phrases import PHRASES_PATH


def write_crisis_weights() -> None:
    rows = load_crisis_rows()
    train_crisis_model(rows).save(crisis.MODEL_PATH)
    phrases = json.loads(PHRASES_PATH.read_text(encoding="utf-8")) | train_phrase_weights(rows)
    # Prettier keeps a pair of numbers on one line.
    source = re.sub(r"\[\s+(-?\d+),\s+(-?\d+)\s+\]", r"[\1, \2]", json.dumps(phrases, indent=2))
    PHRASES_PATH.write_text(f"{source}\n", encoding="utf-8")


if __name__ == "__main__":
    write_crisis_weights()
    train_entry_model(load_rows("entries/*.jsonl")).save(entries.MODEL_PATH)
