"""Observations of an entry's form, and retrieval by a rare or associated word."""

import pytest

from tests.companion.builders import build_diary, build_entry, get_reply, run_observer
from tuckleaf.companion.observations import structure, trend


@pytest.mark.parametrize(
    ("text", "phrase"), [("He left. Took the car", "Took the car"), ("He left. Hated that", None)]
)
def test_last_line_needs_an_entry_without_a_feeling(text, phrase):
    observation = run_observer(structure.observe_last_line, [build_entry(text, feeling=2)])
    assert (observation and observation.phrase) == phrase


@pytest.mark.parametrize(("text", "is_found"), [("Waited 3 hours", True), ("6 years old", False)])
def test_duration_is_not_an_age(text, is_found):
    observation = run_observer(structure.observe_duration, [build_entry(text, feeling=2)])
    assert (observation is not None) == is_found


def test_linked_word_includes_a_shared_second_word():
    entries = [build_entry("Saw the piano stool", 9, 2), build_entry("Sold the piano stool", 1, 3)]
    assert (
        run_observer(structure.observe_linked_word, entries).slots["word"].text == "“piano stool”"
    )


def test_distance_pairs_a_hard_entry_with_a_good_first_entry():
    entries = build_diary()
    assert run_observer(structure.observe_distance, entries).other.source == entries[0]


def test_recovery_pairs_a_hard_entry_with_the_next_good_one():
    entries = [
        build_entry("He cooked", days, feeling, "treatment other did")
        for days, feeling in ((9, 5), (5, 2), (4, 5))
    ]
    assert run_observer(structure.observe_recovery, entries, index=1).other.source == entries[2]


def test_trend_follows_a_noun_of_the_message():
    entries = [build_entry(f"A walk of {days} miles", days, 3) for days in (30, 20, 10)]
    observation = run_observer(trend.observe_trend, entries, "how have the walks changed?")
    assert observation.variant == "trend_word"


def test_associated_word_retrieves_an_entry():
    entry = build_entry("Found a betting slip", 35, 2)
    assert entry.id in get_reply([*build_diary(), entry], "I hate the casino").cited_entry_ids
