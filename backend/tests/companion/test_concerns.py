"""Concerns, details and the intents that wording settles."""

import pytest

from tests.companion.builders import (
    build_diary,
    build_entry,
    build_request,
    get_reply,
    run_observer,
)
from training.companion.conversations import run_conversation
from tuckleaf.companion.concerns import CONCERNS, DETAILS, find_concern, find_details
from tuckleaf.companion.context import build_context
from tuckleaf.companion.lexicon import MARKERS, THEMES
from tuckleaf.companion.observations import details, recurrence, sequence, trend


@pytest.mark.parametrize(
    ("message", "intent"),
    [
        ("ok, i will think it over. good night", "goodbye"),
        ("hey, first time using this", "greeting"),
        ("he has never done anything like that to me", "pushback"),
        ("what have I put down about rent?", "topic"),
        ("idk it was like a weight on my chest", "disclosure"),
        ("So what do I do?", "advice"),
        ("we got approved for the flat!! still shaking", "good_news"),
    ],
)
def test_wording_settles_the_intent(message, intent):
    assert build_context(build_request(build_diary(), message)).intent == intent


def test_every_concern_tag_is_a_theme_marker_or_detail():
    tags = {tag for concern in CONCERNS.values() for tag in concern.tags}
    assert tags - {*THEMES, *MARKERS, *DETAILS} == set()


@pytest.mark.parametrize(
    ("danger", "key"), [(None, "self_cause"), ("possible", "self_cause"), ("explicit", "provoked")]
)
def test_concern_depends_on_danger(danger, key):
    assert find_concern("it was my fault", "doubt", danger).key == key


def test_negated_good_feeling_is_not_a_concern():
    assert find_concern("it doesn't feel safe", "disclosure", None) is None


def test_concern_selects_the_entry_and_the_question():
    respite = build_entry("Sat in the car for an hour before going in", 45, 3)
    reply = get_reply([*build_diary(), respite], "honestly I feel relief when he goes out")
    questions = [text.format(name="Callum") for text in CONCERNS["relief_apart"].questions]
    assert respite.id in reply.cited_entry_ids
    assert reply.text.replace("’", "'").endswith(tuple(questions))


@pytest.mark.parametrize(("tone", "keys"), [("good", ["laughter"]), ("hard", ["joke"])])
def test_detail_depends_on_the_entry_tone(tone, keys):
    assert list(find_details("everyone laughed", tone)) == keys


def test_detail_is_observed_with_its_key():
    entries = [build_entry("He booked the holiday without asking me", feeling=2)]
    assert run_observer(details.observe_detail, entries).note == "decided_for"


def test_detail_that_asks_about_her_part_is_withheld_in_danger():
    entries = [build_entry("He hit me", 9, 1, is_crisis=True), build_entry("I gave in", 1, 2)]
    assert run_observer(details.observe_detail, entries) is None


@pytest.mark.parametrize(
    ("text", "is_found"), [("She called me needy", True), ("Felt needy all day", False)]
)
def test_borrowed_word_needs_another_speaker(text, is_found):
    entries = [build_entry(text, feeling=2)]
    observation = run_observer(details.observe_borrowed_word, entries, "maybe I'm just needy")
    assert (observation is not None) == is_found


@pytest.mark.parametrize(("text", "is_found"), [("He ordered", True), ("I felt uneasy", False)])
def test_added_feeling_needs_an_entry_without_one(text, is_found):
    entries = [build_entry(text)]
    observation = run_observer(details.observe_added_feeling, entries, "I felt so embarrassed")
    assert (observation is not None) == is_found


def test_repeated_sentence_is_reported_whole():
    texts = ("Dishes. Easier to just do it myself.", "Bins. Easier to just do it myself.")
    entries = [build_entry(text, feeling=2) for text in texts]
    observation = run_observer(recurrence.observe_repeated_phrase, entries)
    assert observation.phrase == "Easier to just do it myself"


def test_hard_entry_followed_by_an_apology_is_a_repair():
    entries = [build_entry("We argued", 2, 2), build_entry("We both said sorry and hugged", 1, 5)]
    assert run_observer(sequence.observe_swing, entries).kind == "repair"


def test_trend_about_a_topic_uses_only_its_entries():
    message = "is the cancelling getting worse?"
    observation = run_observer(trend.observe_trend, build_diary(), message)
    assert (observation.theme, observation.slots["count"]) == ("cancelling", 3)


def test_consecutive_replies_quote_different_entries():
    turns = run_conversation(build_request(build_diary()), ["What do you notice?", "not sure"])
    first, second = (set(reply.cited_entry_ids) for _, reply in turns)
    assert first.isdisjoint(second)


def test_echo_and_suggestions_have_curly_apostrophes():
    reply = get_reply(build_diary(), "I don't feel like it's my home")
    assert "‘I don’t feel like it’s my home’" in reply.text
    assert "'" not in "".join(reply.suggested_replies)


def test_complaint_is_recognised_after_a_reply():
    turns = run_conversation(build_request(build_diary()), ["Is it me?", "that's not an answer"])
    assert list(turns)[-1][1].metadata["intent"] == "complaint"


@pytest.mark.parametrize(("kind", "is_found"), [("withheld", True), ("did", False)])
def test_entry_kind_remarks_on_an_omission(kind, is_found):
    entries = [build_entry("He never came", feeling=2, labels=f"support other {kind}")]
    assert (run_observer(details.observe_entry_kind, entries) is not None) == is_found


@pytest.mark.parametrize(("first_days_ago", "is_found"), [(40, True), (3, False)])
def test_sequel_needs_a_diary_of_occasional_entries(first_days_ago, is_found):
    entries = [build_entry("A row", days, 2) for days in (first_days_ago, 2, 1)]
    assert (run_observer(sequence.observe_sequel, entries) is not None) == is_found
