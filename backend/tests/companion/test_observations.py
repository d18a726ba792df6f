"""Each observation, with the evidence that produces it and the nearest case that does not."""

import pytest

from tests.companion.builders import build_diary, build_entry, run_observer
from tuckleaf.companion.observations import (
    contrast,
    pairs,
    ratings,
    recurrence,
    sequence,
    trend,
    wording,
)

SILENCE = "communication other withheld"


def test_label_recurrence_counts_the_smallest_window_that_holds_every_match():
    entries = [build_entry("No reply", days, 2, SILENCE) for days in (90, 59, 30, 10, 0)]
    slots = run_observer(recurrence.observe_label_recurrence, entries).slots
    assert (slots["count"], slots["window"]) == (4, "60")


def test_two_entries_are_not_a_label_pattern():
    entries = [build_entry("No reply", days, 2, SILENCE) for days in (10, 0)]
    assert run_observer(recurrence.observe_label_recurrence, entries) is None


def test_theme_recurrence_groups_different_wordings_of_unclassified_entries():
    texts = ("She bailed on lunch", "Pulled out of the trip", "They cancelled tonight")
    entries = [build_entry(text, 9 - index, 2) for index, text in enumerate(texts)]
    observation = run_observer(recurrence.observe_theme_recurrence, entries)
    assert (observation.theme, observation.slots["count"]) == ("cancelling", 3)


@pytest.mark.parametrize("text", ["I cancelled my gym class", "He didn't cancel this time"])
def test_theme_recurrence_ignores_own_and_negated_acts(text):
    entries = [build_entry(text, 5, 2), build_entry("He cancelled", 1, 2)]
    assert run_observer(recurrence.observe_theme_recurrence, entries) is None


def test_subject_history_collects_the_entries_about_a_named_person():
    entries = [build_entry("Lunch with Mina", 9), build_entry("Rain", 5), build_entry("Mina rang")]
    message = "what have I written about Mina"
    assert len(run_observer(recurrence.observe_subject_history, entries, message).counted) == 2


def test_common_thread_links_omissions_across_dimensions():
    entries = [
        build_entry("Nothing on my first day", 9, 2, "support work withheld"),
        build_entry("No reply", 1, 2, SILENCE),
    ]
    assert run_observer(pairs.observe_common_thread, entries).other.source == entries[0]


def test_hard_pair_needs_a_mostly_hard_diary():
    good = [build_entry("He cooked", 60, 5) for _ in range(5)]
    assert run_observer(pairs.observe_hard_pair, build_diary()).slots["rated_count"] == 4
    assert run_observer(pairs.observe_hard_pair, good + build_diary()) is None


def test_crisis_record_pairs_crisis_entries():
    entries = [build_entry("He hit me", days, 1, is_crisis=True) for days in (9, 1)]
    assert run_observer(recurrence.observe_crisis_record, entries).slots["count"] == 2


def test_repeated_phrase_ignores_case_and_apostrophes():
    entries = [build_entry("Late. It’s fine", 5, 2), build_entry("cancelled, its fine", 1, 2)]
    assert run_observer(recurrence.observe_repeated_phrase, entries).phrase == "its fine"


def test_promise_is_paired_with_a_later_entry_on_the_same_matter():
    entries = [build_entry("He promised to do the dishes", 9, 3), build_entry("Dishes again", 1, 2)]
    assert run_observer(sequence.observe_promise, entries).other.source == entries[0]


def test_promise_is_not_paired_with_an_unrelated_entry():
    entries = [build_entry("He promised to do the dishes", 9, 3), build_entry("He shouted", 1, 2)]
    assert run_observer(sequence.observe_promise, entries) is None


@pytest.mark.parametrize(
    ("apology", "is_found"), [("He apologised", True), ("I apologised", False)]
)
def test_apology_and_repeat_needs_the_other_person_to_apologise(apology, is_found):
    entries = [build_entry("He yelled", 9, 1), build_entry(apology, 8), build_entry("Yelled", 1, 1)]
    assert (run_observer(sequence.observe_apology, entries) is not None) == is_found


def test_swing_pairs_neighbouring_extremes():
    entries = [build_entry("Picnic", 3, 5), build_entry("Slept apart", 1, 1)]
    assert run_observer(sequence.observe_swing, entries).slots["first_rating"] == "5"


def test_lead_up_dates_the_entry_behind_good_news():
    entries = [build_entry("He helped with my cover letter", 30, 5)]
    observation = run_observer(sequence.observe_lead_up, entries, "I got the job!!", match=3)
    assert observation.slots["days"] == "30"


@pytest.mark.parametrize(
    ("feelings", "variant"),
    [((1, 2, 4, 5), "trend_better"), ((5, 4, 2, 1), "trend_worse"), ((2, 2, 2, 2), "trend_level")],
)
def test_trend_compares_earlier_and_later_ratings(feelings, variant):
    entries = [build_entry("A day", 40 - 10 * i, feeling) for i, feeling in enumerate(feelings)]
    assert run_observer(trend.observe_trend, entries, "Is it getting better?").variant == variant


def test_trend_is_never_better_after_a_crisis_entry():
    entries = [build_entry("He hit me", 40, 1, is_crisis=True), build_entry("Cold", 30, 2)]
    entries += [build_entry("Lovely day", days, 5) for days in (20, 10)]
    observation = run_observer(trend.observe_trend, entries, "Is it getting better?")
    assert observation.variant == "trend_danger"


@pytest.mark.parametrize(
    ("observe", "text", "phrase"),
    [
        (wording.observe_excuse, "Snapped at me. He's just tired", "He's just tired"),
        (wording.observe_self_blame, "She left. I shouldn't have asked", "I shouldn't have asked"),
        (wording.observe_unsaid, "Late again. I didn't say anything", "I didn't say anything"),
        (wording.observe_shrinking, "I've stopped seeing Jo", "I've stopped seeing Jo"),
        (wording.observe_bid, "I asked about the trip and he shrugged", "I asked about the trip"),
        (wording.observe_own_question, "I laughed. Why did I laugh?", "Why did I laugh"),
        (wording.observe_calm_words, "He forgot. It's fine", "It's fine"),
        (
            wording.observe_reported_words,
            "She said my cooking is bland",
            "She said my cooking is bland",
        ),
        (wording.observe_ending, "He went out. I ate it cold", "I ate it cold"),
    ],
)
def test_wording_observation_returns_its_phrase(observe, text, phrase):
    assert run_observer(observe, [build_entry(text, feeling=2)]).phrase == phrase


def test_blame_in_reported_speech_is_not_self_blame():
    entries = [build_entry("He said it was my fault", feeling=2)]
    assert run_observer(wording.observe_self_blame, entries) is None


@pytest.mark.parametrize(
    ("observe", "text", "word"),
    [
        (wording.observe_carrying_word, "He was late again", "“again”"),
        (wording.observe_feeling_word, "At the party I felt invisible", "“invisible”"),
    ],
)
def test_first_entry_has_a_word_that_carries_it(observe, text, word):
    assert run_observer(observe, [build_entry(text, feeling=2)]).slots["word"].text == word


@pytest.mark.parametrize(
    ("text", "is_found"), [("He left early", True), ("He left, I cried", False)]
)
def test_missing_reaction_needs_an_entry_without_the_writer(text, is_found):
    observation = run_observer(wording.observe_missing_reaction, [build_entry(text, feeling=2)])
    assert (observation is not None) == is_found


def test_own_entry_stands_out_among_entries_about_the_other_person():
    entries = [*build_diary(), build_entry("I can't sleep", 0, 2, "other other")]
    assert run_observer(wording.observe_own_entry, entries).kind == "own_entry"


def test_exception_is_the_one_good_entry_of_a_hard_dimension():
    entries = [*build_diary(), build_entry("He asked me first", 0, 5, "respect social did")]
    assert run_observer(contrast.observe_exception, entries).slots["count"] == 3


def test_good_moments_counts_entries_rated_good():
    entries = [*build_diary(), build_entry("He cooked", 0, 4, "treatment household did")]
    assert run_observer(contrast.observe_good_moments, entries).slots["count"] == 2


def test_balance_counts_both_ends_of_the_scale():
    observation = run_observer(contrast.observe_balance, build_diary())
    assert observation.slots == {"good_count": 1, "hard_count": 4}


def test_unfounded_worry_needs_good_events_and_hard_forecasts():
    events = [build_entry("He cooked", days, 5, "support household did") for days in (9, 7, 5)]
    worries = [build_entry("Waiting for the end", days, 2, "other other") for days in (3, 1)]
    assert run_observer(contrast.observe_unfounded_worry, events + worries).other.tone == "good"
    assert run_observer(contrast.observe_unfounded_worry, build_diary() + worries) is None


@pytest.mark.parametrize(
    ("message", "variant"),
    [("it was only one time", "gap_frequency"), ("honestly it's fine", "gap_feeling")],
)
def test_stated_gap_sets_the_message_against_the_diary(message, variant):
    assert run_observer(contrast.observe_stated_gap, build_diary(), message).variant == variant


def test_shared_words_quotes_the_clause_that_the_message_returns_to():
    entries = [build_entry("Quiet night. I miss my painting class", 12, 2)]
    observation = run_observer(contrast.observe_shared_words, entries, "I miss painting", match=3)
    assert observation.phrase == "I miss my painting class"


@pytest.mark.parametrize(("text", "is_found"), [("He went out", True), ("So lonely", False)])
def test_new_feeling_needs_a_word_that_no_entry_has(text, is_found):
    observation = run_observer(contrast.observe_new_feeling, [build_entry(text)], "I feel lonely")
    assert (observation is not None) == is_found


def test_rating_finds_the_single_lowest_entry():
    assert run_observer(ratings.observe_rating, build_diary()).variant == "rating_hard_only"


def test_streak_counts_entries_since_the_last_good_one():
    slots = run_observer(ratings.observe_streak, build_diary()).slots
    assert (slots["count"], slots["rated_count"], slots["good_date"]) == (5, 4, "21 November")


def test_life_area_counts_the_area_and_its_hard_ratings():
    slots = run_observer(ratings.observe_life_area, build_diary()).slots
    assert (slots["count"], slots["rated_count"]) == (4, 3)
