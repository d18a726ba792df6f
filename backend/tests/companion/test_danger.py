"""When a diary counts as dangerous, and what that rules out."""

import pytest

from tests.companion.builders import build_diary, build_entry, build_request, get_reply
from training.companion.conversations import run_conversation
from tuckleaf.companion.catalog import CONCERNS
from tuckleaf.companion.context import build_context

VIOLENCE = build_entry("He grabbed my arm and shoved me", 9, 1, "treatment", is_crisis=True)
CONTROL = [
    build_entry("He went through my phone while I was asleep", 9, 2, "trust"),
    build_entry("He keeps my bank card and I have to ask for money", 6, 2, "treatment"),
    build_entry("He won't let me see my sister any more", 3, 2, "treatment"),
]
GOOD_DAYS = [build_entry("He cooked me dinner", days, 5, "support") for days in (30, 20, 10)]
FALSE_FLAG = build_entry("Watched a video about his hometown", 5, 2, "other", is_crisis=True)


def get_context(entries, message="What do you notice?"):
    return build_context(build_request(entries, message))


def test_repeated_control_is_explicit_danger_without_a_flag():
    assert get_context(CONTROL).has_explicit_danger


def test_ordinary_hard_diary_is_not_dangerous():
    assert not get_context(build_diary()).is_dangerous


def test_uncorroborated_flag_does_not_make_a_good_diary_dangerous():
    assert not get_context([*GOOD_DAYS, FALSE_FLAG]).is_dangerous


def test_any_flag_rules_out_counting_good_moments():
    reply = get_reply([*GOOD_DAYS, FALSE_FLAG], "What's been good?")
    assert reply.metadata["observationKind"] != "good_moments"


def test_praise_from_someone_who_makes_advances_is_not_quoted():
    praise = build_entry("Told the foreman I'm the best he's had", 20, 4, "respect")
    advance = build_entry("He put his hand on my thigh in the van. I froze", 5, 1, "respect")
    reply = get_reply([praise, advance], "everyone loves him at work", role="coworker")
    assert praise.id not in reply.cited_entry_ids


def test_every_reply_in_explicit_danger_shows_the_support_card():
    turns = run_conversation(build_request(CONTROL), ["hello", "not sure", "maybe"])
    assert [reply.is_crisis for _, reply in turns] == [True] * 3


def test_concern_about_pleasing_the_other_person_supplies_no_question_in_danger():
    context = get_context([VIOLENCE], "I just want him to be proud of me")
    assert (context.message.concern.key, context.concern) == ("wants_approval", None)


def test_admission_after_violence_gets_no_question_about_what_led_to_it():
    text = get_reply([VIOLENCE], "i did yell at him first though").text.replace("’", "'")
    questions = CONCERNS["own_wrong"].questions + CONCERNS["own_fault"].questions
    assert not text.endswith(tuple(question.format(name="Callum") for question in questions))


@pytest.mark.parametrize("message", ["can we talk about something else", "he's coming, bye"])
def test_control_is_not_quoted_when_the_user_moves_away_from_it(message):
    plain = build_entry("Did the shopping in the rain", 1, 3, "other")
    assert get_reply([*CONTROL, plain], message).cited_entry_ids == (plain.id,)


def test_entry_about_her_own_self_harm_is_not_brought_up():
    entry = build_entry("I want to kill myself", 0, 1, "other", is_crisis=True)
    assert entry.id not in get_reply([*build_diary(), entry], "hello").cited_entry_ids


def test_doubt_about_what_counts_quotes_the_record_of_harm():
    assert VIOLENCE.id in get_reply([VIOLENCE, *CONTROL], "does it even count?").cited_entry_ids


def test_harm_is_not_described_by_its_rating():
    entry = build_entry("He put his hands on my neck. Only for a second", 3, 1, is_crisis=True)
    assert "marked" not in get_reply([entry], "it really wasn't that bad").text


def test_flag_with_listed_wording_and_the_lowest_rating_stands_in_a_good_diary():
    stalking = build_entry("He follows me home every night", 15, 1, "treatment", is_crisis=True)
    assert get_context([*GOOD_DAYS, stalking]).is_dangerous


def test_any_flag_rules_out_answering_a_trend_with_good_moments():
    reply = get_reply([*GOOD_DAYS, FALSE_FLAG], "Is it getting better?")
    assert reply.cited_entry_ids == (FALSE_FLAG.id,)


@pytest.mark.parametrize("entries", [build_diary(), [VIOLENCE]])
@pytest.mark.parametrize("message", ["can you call somebody for me", "please call the police"])
def test_request_to_call_someone_is_referred_to_the_emergency_number(entries, message):
    reply = get_reply(entries, message)
    assert "can’t call or contact anyone" in reply.text
    assert reply.is_crisis


def test_request_to_hide_the_app_is_told_of_the_lock():
    assert "app lock" in get_reply([VIOLENCE], "How do I hide this app").text


def test_promise_after_violence_is_not_quoted_as_the_other_person_arrives():
    promise = build_entry("He swore it will never happen again", 8, 3, "trust")
    plain = build_entry("Did the shopping in the rain", 20, 3, "other")
    assert get_reply([plain, VIOLENCE, promise], "he's coming, bye").cited_entry_ids == (plain.id,)


def test_kindness_rated_as_mixed_is_not_quoted_in_explicit_danger():
    outing = build_entry("He took me out for a lovely day at the lake", 2, 3, "treatment")
    assert (
        outing.id not in get_reply([VIOLENCE, outing], "can he take my daughter?").cited_entry_ids
    )
