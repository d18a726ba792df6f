"""Each observation, with the evidence that produces it and the nearest case that does not."""

import pytest

from tests.companion.builders import build_diary, build_entry, build_request, run_observer
from tuckleaf.companion.catalog import DETAILS
from tuckleaf.companion.context import build_context
from tuckleaf.companion.observations import (
    contrast,
    details,
    pairs,
    position,
    recurrence,
    safety,
    sequence,
)
from tuckleaf.companion.observations.trend import observe_trend

SILENCE = "communication other withheld"
VIOLENCE = build_entry("He hit me", 40, 1, is_crisis=True)


def get_trend(entries, message="Is it getting better?"):
    return observe_trend(build_context(build_request(entries, message)))


def test_moment_names_what_the_other_person_did():
    entries = [build_entry("He booked the holiday without asking me", feeling=2)]
    assert run_observer(details.observe_moment, entries).topic == "decided_alone"


def test_hard_moment_does_not_apply_to_an_entry_rated_good():
    entries = [build_entry("He booked the holiday without asking me", feeling=5)]
    assert run_observer(details.observe_moment, entries) is None


def test_good_moment_gets_no_remark_in_danger():
    entries = [VIOLENCE, build_entry("He brought me soup when I was ill", 1, 5)]
    assert run_observer(details.observe_moment, entries) is None


@pytest.mark.parametrize(
    ("text", "topic", "phrase"),
    [
        ("Snapped at me. He's just tired", "excuses", "He's just tired"),
        ("She left early. My fault for asking", "self_blame", "My fault for asking"),
        ("Late again. I didn't say anything", "kept_quiet", "I didn't say anything"),
    ],
)
def test_reaction_comes_with_the_clause_that_shows_it(text, topic, phrase):
    observation = run_observer(details.observe_reaction, [build_entry(text, feeling=2)])
    assert (observation.topic, observation.phrase) == (topic, phrase)


def test_blame_in_reported_speech_is_not_self_blame():
    entries = [build_entry("He said it was my fault", feeling=2)]
    assert run_observer(details.observe_reaction, entries) is None


@pytest.mark.parametrize(("feeling", "is_found"), [(2, True), (4, False)])
def test_calm_words_need_a_low_feeling(feeling, is_found):
    entries = [build_entry("He forgot. It's fine", feeling=feeling)]
    assert (run_observer(details.observe_calm_words, entries) is not None) == is_found


def test_first_entry_has_a_word_that_carries_it():
    entries = [build_entry("He was late again", feeling=2)]
    assert run_observer(details.observe_carrying_word, entries).slots["word"].text == "“again”"


def test_label_recurrence_counts_the_smallest_window_that_holds_every_match():
    entries = [build_entry("No reply", days, 2, SILENCE) for days in (90, 59, 30, 10, 0)]
    slots = run_observer(recurrence.observe_label_recurrence, entries).slots
    assert (slots["count"], slots["window"]) == (4, "60")


def test_two_entries_are_not_a_label_pattern():
    entries = [build_entry("No reply", days, 2, SILENCE) for days in (10, 0)]
    assert run_observer(recurrence.observe_label_recurrence, entries) is None


def test_recurrence_groups_different_wordings_of_unclassified_entries():
    texts = ("She bailed on lunch", "Pulled out of the trip", "They cancelled tonight")
    entries = [build_entry(text, 9 - index, 2) for index, text in enumerate(texts)]
    observation = run_observer(recurrence.observe_moment_recurrence, entries)
    assert (observation.topic, observation.slots["count"]) == ("cancelled", 3)


def test_recurrence_ignores_the_users_own_act():
    entries = [build_entry("I cancelled my gym class", 5, 2), build_entry("He cancelled", 1, 2)]
    assert run_observer(recurrence.observe_moment_recurrence, entries) is None


def test_reaction_recurrence_groups_different_excuses():
    texts = ("Snapped at me. He's just tired", "Forgot dinner, to be fair work is mad for him")
    entries = [build_entry(text, 9 - index, 2) for index, text in enumerate(texts)]
    assert run_observer(recurrence.observe_reaction_recurrence, entries).topic == "excuses"


def test_subject_history_collects_the_entries_about_a_named_person():
    entries = [build_entry("Lunch with Mina", 9), build_entry("Rain", 5), build_entry("Mina rang")]
    message = "what have I written about Mina"
    assert len(run_observer(recurrence.observe_subject_history, entries, message).counted) == 2


def test_repeated_phrase_ignores_case_and_apostrophes():
    entries = [build_entry("Late. It’s fine", 5, 2), build_entry("cancelled, its fine", 1, 2)]
    assert run_observer(recurrence.observe_repeated_phrase, entries).phrase == "its fine"


@pytest.mark.parametrize(
    ("later_text", "is_found"), [("Left the dishes for me again", True), ("He shouted", False)]
)
def test_promise_is_paired_only_with_an_entry_on_the_same_matter(later_text, is_found):
    entries = [build_entry("He promised he'll do the dishes from now on", 9, 3)]
    entries.append(build_entry(later_text, 1, 2))
    assert (run_observer(sequence.observe_promise, entries) is not None) == is_found


@pytest.mark.parametrize(
    ("apology", "is_found"), [("He apologised", True), ("I apologised", False)]
)
def test_apology_and_repeat_needs_the_other_person_to_apologise(apology, is_found):
    entries = [build_entry("He yelled at me", 9, 1), build_entry(apology, 8)]
    entries.append(build_entry("Shouted and swore at me", 1, 1))
    assert (run_observer(sequence.observe_apology, entries) is not None) == is_found


def test_hard_entry_followed_by_an_apology_is_a_repair():
    entries = [build_entry("We argued", 2, 2), build_entry("He said sorry and meant it", 1, 5)]
    assert run_observer(sequence.observe_repair, entries).other.source == entries[0]


@pytest.mark.parametrize(("days_ago", "is_found"), [(3, True), (30, False)])
def test_adjustment_follows_soon_after_a_hard_moment(days_ago, is_found):
    entries = [build_entry("He said that dress makes me look fat", days_ago, 2)]
    entries.append(build_entry("I've stopped wearing dresses, it's easier", 1, 2))
    assert (run_observer(sequence.observe_adjustment, entries) is not None) == is_found


def test_order_quotes_the_next_entry_when_asked_what_followed():
    entries = build_diary()
    message = "what usually happens after he cancels"
    assert run_observer(sequence.observe_order, entries, message, 1).other.source == entries[2]


def test_crisis_record_pairs_crisis_entries():
    entries = [VIOLENCE, build_entry("He shoved me", 1, 1, is_crisis=True)]
    assert run_observer(safety.observe_crisis_record, entries).other.source == VIOLENCE


@pytest.mark.parametrize(
    ("feelings", "variant"),
    [((1, 2, 4, 5), "trend_better"), ((5, 4, 2, 1), "trend_worse"), ((2, 2, 2, 2), "trend_level")],
)
def test_trend_compares_earlier_and_later_ratings(feelings, variant):
    entries = [build_entry("A day", 40 - 10 * i, feeling) for i, feeling in enumerate(feelings)]
    assert get_trend(entries).variant == variant


def test_trend_is_never_better_after_a_crisis_entry():
    entries = [VIOLENCE, build_entry("Cold", 30, 2)]
    entries += [build_entry("Lovely day", days, 5) for days in (20, 10)]
    assert get_trend(entries).variant == "trend_danger"


def test_trend_about_a_subject_uses_only_its_entries():
    assert get_trend(build_diary(), "is the cancelling getting worse?").slots["count"] == 3


def test_exception_is_the_one_good_entry_of_a_hard_dimension():
    entries = [*build_diary(), build_entry("He asked me first", 0, 5, "respect social did")]
    assert run_observer(contrast.observe_exception, entries).slots["count"] == 3


def test_good_moments_counts_entries_rated_good():
    entries = [*build_diary(), build_entry("He cooked", 0, 4, "treatment household did")]
    observation = run_observer(contrast.observe_good_moments, entries, "What's been good?")
    assert observation.slots["count"] == 2


def test_balance_counts_both_ends_of_the_scale():
    observation = run_observer(contrast.observe_balance, build_diary())
    assert observation.slots == {"good_count": 1, "hard_count": 4}


@pytest.mark.parametrize(("hard_entries", "is_found"), [([], True), (build_diary(), False)])
def test_unfounded_worry_needs_a_mostly_good_diary(hard_entries, is_found):
    events = [build_entry("He cooked me dinner", days, 5) for days in (9, 7, 5)]
    worry = build_entry("It's all too good, I keep waiting for the catch", 0, 2)
    observation = run_observer(contrast.observe_unfounded_worry, [*hard_entries, *events, worry])
    assert (observation is not None) == is_found


@pytest.mark.parametrize(
    ("message", "is_found"), [("it's really not that bad", True), ("I'm so angry", False)]
)
def test_stated_gap_needs_a_message_that_softens_a_hard_entry(message, is_found):
    assert (
        run_observer(contrast.observe_stated_gap, build_diary(), message) is not None
    ) == is_found


@pytest.mark.parametrize(("index", "is_found"), [(-1, True), (-2, False)])
def test_extreme_is_the_single_lowest_entry(index, is_found):
    observation = run_observer(position.observe_extreme, build_diary(), index=index)
    assert (observation is not None) == is_found


def test_concern_sets_the_message_against_the_entry():
    observation = run_observer(details.observe_concern, build_diary(), "am I overreacting?")
    assert observation.topic == "overreacting"


def test_concern_is_not_set_against_an_entry_that_already_softens():
    entries = [build_entry("He forgot. It's fine", feeling=2)]
    assert run_observer(details.observe_concern, entries, "am I overreacting?") is None


def test_swing_says_which_of_two_opposite_ratings_came_last():
    entries = [build_entry("He cooked", 5, 5), build_entry("He left", 1, 1)]
    assert run_observer(pairs.observe_swing, entries).variant == "swing_to_hard"


def test_two_details_are_named_in_date_order():
    entries = [build_entry("He cancelled dinner", 5, 2), build_entry("Left me on read", 1, 2)]
    slots = run_observer(pairs.observe_two_details, entries).slots
    assert list(slots.values()) == [DETAILS["cancelled"].label, DETAILS["no_reply"].label]


def test_remark_on_a_pair_is_about_the_later_entry():
    entries = [build_entry("He cancelled dinner", 5, 2), build_entry("Left me on read", 1, 2)]
    assert run_observer(pairs.observe_pair_with_remark, entries, index=0).remark_key == "no_reply"


@pytest.mark.parametrize(
    ("text", "phrase"),
    [("Rain. I felt so lonely. Then bed at ten", "I felt so lonely"), ("Rain", None)],
)
def test_entry_points_to_the_words_that_carry_it(text, phrase):
    assert run_observer(position.observe_entry, [build_entry(text)]).phrase == phrase


@pytest.mark.parametrize(("index", "is_found"), [(0, True), (1, False)])
def test_crisis_entry_is_one_that_records_harm(index, is_found):
    entries = [VIOLENCE, build_entry("He cancelled dinner", 1, 2)]
    assert (run_observer(safety.observe_crisis_entry, entries, index=index) is not None) == is_found


@pytest.mark.parametrize(("message", "is_found"), [("he hit me last night", True), ("hi", False)])
def test_crisis_precedent_needs_a_disclosure(message, is_found):
    observation = run_observer(safety.observe_crisis_precedent, [VIOLENCE], message)
    assert (observation is not None) == is_found


@pytest.mark.parametrize(("crisis_entries", "is_found"), [([], True), ([VIOLENCE], False)])
def test_subject_history_ends_on_a_good_entry_only_without_a_crisis(crisis_entries, is_found):
    entries = [build_entry("Row about Mina", 9, 1), build_entry("Lovely lunch with Mina", 1, 5)]
    message = "what have I written about Mina"
    observation = run_observer(
        recurrence.observe_subject_history, crisis_entries + entries, message
    )
    assert (observation is not None) == is_found


def test_trend_does_not_quote_the_users_own_self_harm():
    self_harm = build_entry("I want to kill myself", 60, 1, is_crisis=True)
    trend = get_trend([self_harm, *build_diary()])
    assert self_harm not in [entry.source for entry in trend.quoted_entries]


def test_exception_is_not_counted_over_part_of_a_diary():
    entries = [build_entry("He cancelled", days, 2, "respect") for days in range(1, 100)]
    entries.append(build_entry("He asked me first", 0, 5, "respect"))
    assert run_observer(contrast.observe_exception, entries) is None
