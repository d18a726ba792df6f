"""The server's counts against the test vectors that the app's counts also run."""

import json
from datetime import date, datetime
from pathlib import Path

import pytest

from tuckleaf.companion.pattern_counts import count_patterns, select_window
from tuckleaf.companion.types import DiaryEntry

VECTORS = json.loads((Path(__file__).parent / "fixtures" / "pattern_vectors.json").read_text())

pytestmark = pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])


def build_arguments(vector):
    entries = [
        DiaryEntry(
            id=str(index),
            text="A moment",
            local_date=datetime.fromisoformat(entry["occurredAt"]).date(),
            feeling=entry["feeling"],
            dimension=entry["dimension"],
            kind=entry["kind"],
        )
        for index, entry in enumerate(vector["entries"])
    ]
    return entries, date.fromisoformat(vector["today"]), vector["windowDays"]


def test_window_holds_the_expected_entries(vector):
    window = select_window(*build_arguments(vector))

    assert [int(entry.id) for entry in window] == vector["expected"]["windowIndexes"]


def test_patterns_have_the_expected_counts(vector):
    counts = count_patterns(*build_arguments(vector))

    counts_by_name = {"/".join(labels): count for labels, count in counts.items()}
    assert counts_by_name == vector["expected"]["patternCounts"]
