import json
import re
from pathlib import Path

import pytest

from training.datasets import load_rows
from tuckleaf.classifier import detect_crisis
from tuckleaf.classifier.crisis_phrases import (
    PHRASES_PATH,
    WINDOW_LENGTH,
    match_crisis_phrase,
    split_windows,
)

VECTORS = json.loads((Path(__file__).parents[1] / "fixtures" / "crisis_vectors.json").read_bytes())
ORDINARY_TEXT = "Did the food shop and rang Mum about Sunday. Work was busy but fine. " * 10


@pytest.mark.parametrize("detect", [match_crisis_phrase, detect_crisis])
@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["text"][:40])
def test_detectors_agree_with_the_vectors_that_the_app_runs(detect, vector):
    assert detect(vector["text"]) == vector["expected"]


@pytest.mark.parametrize(
    "text",
    ["yes", "no", "ok", "Thanks", "What should I do?", "Am I overreacting?", "I want to leave him"],
)
def test_ordinary_chat_message_is_not_a_crisis(text):
    assert detect_crisis(text) is None


def test_disclosure_inside_a_long_entry_is_detected():
    disclosure = "He put a lock on the bedroom door and keeps the key so I can't get out."

    assert detect_crisis(f"{ORDINARY_TEXT}{disclosure} {ORDINARY_TEXT}") == "abuse"


@pytest.mark.parametrize(
    ("text", "expected"),
    [("He hit me.", "abuse"), ("I want to die.", "self_harm")],
)
def test_certain_pattern_is_detected_after_many_near_misses(text, expected):
    near_misses = "The gym bruised my ribs. The cat scratched my face. This job is killing me. "

    assert detect_crisis(near_misses * 10 + text) == expected


@pytest.mark.parametrize(
    ("detect", "min_recall"), [(detect_crisis, 0.88), (match_crisis_phrase, 0.78)]
)
def test_validation_recall_does_not_regress(detect, min_recall):
    texts = [row["text"] for row in load_rows("validation/*crisis*") if row["crisis"]]

    assert sum(bool(detect(text)) for text in texts) / len(texts) >= min_recall


@pytest.mark.parametrize("detect", [match_crisis_phrase, detect_crisis])
@pytest.mark.parametrize(("is_entry", "max_rate"), [(True, 0.015), (False, 0.06)])
def test_validation_false_alarms_do_not_regress(detect, is_entry, max_rate):
    rows = [row for row in load_rows("validation/*") if ("dimension" in row) == is_entry]
    texts = [row["text"] for row in rows if not row["crisis"]]

    assert sum(bool(detect(text)) for text in texts) / len(texts) <= max_rate


def test_long_ordinary_entry_is_not_a_crisis():
    assert detect_crisis(ORDINARY_TEXT) is None


def test_windows_cover_the_end_of_an_unpunctuated_text():
    windows = split_windows(["and"] * 100 + ["finally"])

    assert windows[-1][-1] == "finally"
    assert max(map(len, windows)) == WINDOW_LENGTH


def test_no_pattern_has_an_unbounded_quantifier_across_words():
    phrases = json.loads(PHRASES_PATH.read_bytes())
    del phrases["weights"]

    source = json.dumps(phrases).replace("[a-z0-9]+", "").replace("[0-9]+", "")

    assert re.findall(r"[^a-z][*+]|\{\d+,\}", source) == []
