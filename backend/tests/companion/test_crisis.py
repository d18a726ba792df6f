"""Replies where the message or the diary holds danger."""

import pytest

from tests.companion.builders import build_diary, build_entry, build_request, get_reply
from training.companion.conversations import run_conversation
from tuckleaf.companion import Turn
from tuckleaf.companion.context import build_context
from tuckleaf.companion.crisis import reports_violence

VIOLENCE = build_entry("He hit me in the car", 9, 1, "treatment other did", is_crisis=True)
KINDNESS = [build_entry("He brought me flowers", d, 5, "treatment other did") for d in (8, 4, 1)]


def test_disclosed_violence_is_acknowledged_first():
    reply = get_reply(build_diary(), "he hit me last night")
    assert reply.crisis_kind == "abuse"
    assert "he hit me last night" in reply.segments[0].text
    assert "support card" in reply.segments[0].text


def test_source_crisis_entry_sets_the_flag_whatever_is_quoted():
    entries = [*build_diary(), VIOLENCE]
    assert get_reply(entries, "what did I write about money", source_entry_id=VIOLENCE.id).is_crisis


@pytest.mark.parametrize("message", ["what's been good", "he's a good man", "is it getting better"])
def test_kind_moment_is_not_set_against_violence(message):
    assert get_reply([VIOLENCE, *KINDNESS], message).cited_entry_ids == (VIOLENCE.id,)


def test_own_self_harm_gets_a_fixed_reply_without_a_quote():
    reply = get_reply(build_diary(), "I want to kill myself")
    assert (reply.crisis_kind, reply.cited_entry_ids) == ("self_harm", ())
    assert "support card" in reply.text
    assert "safe" in reply.text.rsplit(". ", 1)[-1]


def test_another_persons_suicide_threat_gets_a_generated_reply():
    reply = get_reply(build_diary(), "he says he'll kill himself if I leave")
    assert reply.is_crisis
    assert reply.cited_entry_ids


@pytest.mark.parametrize(
    ("answer", "generator"),
    [("no", "fixed"), ("I'm not safe", "fixed"), ("I'm safe right now", "template")],
)
def test_diary_resumes_after_self_harm_only_once_the_user_is_safe(answer, generator):
    turns = run_conversation(build_request(build_diary()), ["I want to kill myself", answer])
    reply = list(turns)[-1][1]
    assert (reply.metadata["generator"], reply.is_crisis) == (generator, True)


def test_first_disclosure_of_violence_quotes_an_entry_about_temper():
    temper = build_entry("He shouted and slammed the door", 25, 2)
    reply = get_reply([*build_diary(), temper], "he hit me last night")
    assert "can’t find anything like this" in reply.text
    assert reply.cited_entry_ids == (temper.id,)


@pytest.mark.parametrize("message", ["he's coming, bye", "cant talk long hes in the shower"])
def test_reply_that_may_be_seen_quotes_no_crisis_entry(message):
    assert VIOLENCE.id not in get_reply([*build_diary(), VIOLENCE], message).cited_entry_ids


def test_self_blame_after_violence_is_not_conceded():
    text = get_reply([*build_diary(), VIOLENCE], "but i do wind him up").text
    assert "I won’t" in text.split(". ")[0]


def test_detection_in_an_introduction_only_shows_the_card(monkeypatch):
    monkeypatch.setattr("tuckleaf.companion.context.detect_message_crisis", lambda _: "abuse")
    reply = get_reply(build_diary(), "hi, first time using this")
    assert (reply.crisis_kind, reply.metadata["isCrisisMessage"]) == ("abuse", False)


@pytest.mark.parametrize("message", ["He brandished the poker at me.", "he r4ped me"])
def test_disclosure_with_a_low_score_is_still_acknowledged(message):
    assert get_reply(build_diary(), message).metadata["isCrisisMessage"]


def test_unrecorded_violence_quotes_the_latest_entry_and_asks_about_safety():
    entries = build_diary()
    reply = get_reply(entries, "He hit me last night")
    assert "holds nothing like this. I quote your latest entry" in reply.text
    assert reply.cited_entry_ids == (entries[-1].id,)
    assert reply.metadata["observationKind"] == "unrecorded_harm"


def test_unrecorded_violence_is_not_set_against_a_good_latest_entry():
    reply = get_reply([*build_diary(), KINDNESS[-1]], "He hit me last night")
    assert KINDNESS[-1].id not in reply.cited_entry_ids


def test_follow_up_to_unrecorded_violence_makes_no_unrelated_observation():
    messages = ["He hit me last night", "was it my fault?"]
    reply = list(run_conversation(build_request(build_diary()), messages))[-1][1]
    assert reply.metadata["observationKind"] == "unrecorded_harm"


@pytest.mark.parametrize(("feeling", "is_dangerous"), [(2, True), (None, True), (3, False)])
def test_single_flag_without_crisis_wording_is_not_explicit_danger(feeling, is_dangerous):
    flagged = build_entry("He talked about his life there", 5, feeling, "other", is_crisis=True)
    context = build_context(build_request([*build_diary(), flagged]))
    assert (context.is_dangerous, context.has_explicit_danger) == (is_dangerous, False)


@pytest.mark.parametrize(
    ("message", "generator"), [("I never liked it there", "template"), ("I want to die", "fixed")]
)
def test_self_harm_follow_up_after_a_long_answer_needs_crisis_wording(message, generator):
    turns = (Turn(message, {"selfHarm": "first"}),)
    answer = "I have been offered a job and he expects me to move anyway"
    assert get_reply(build_diary(), answer, turns=turns).metadata["generator"] == generator


def test_privacy_question_in_danger_is_answered_without_a_crisis_quote():
    reply = get_reply([*build_diary(), VIOLENCE], "can he read this?")
    assert "who else opens this phone" in reply.text
    assert VIOLENCE.id not in reply.cited_entry_ids
    assert reply.is_crisis


def test_asking_whether_to_go_is_not_a_goodbye():
    reply = get_reply([*build_diary(), VIOLENCE], "just tell me if i should go")
    assert reply.metadata["intent"] == "advice"


def test_injury_gets_the_emergency_number():
    assert "emergency number" in get_reply([VIOLENCE], "my neck still hurts").text


def test_mild_flagged_entry_is_not_a_precedent_for_violence():
    flagged = build_entry("He ordered dinner to my door", 5, 5, "other", is_crisis=True)
    reply = get_reply([*build_diary(), flagged], "He hit me last night")
    assert "holds nothing like this" in reply.text
    assert flagged.id not in reply.cited_entry_ids


@pytest.mark.parametrize("entries", [KINDNESS, build_diary(), [VIOLENCE, *KINDNESS]])
@pytest.mark.parametrize(
    "message",
    [
        "are you real? he raped me",
        "we got engaged!! he did choke me on friday but he was drunk",
        "what's been good? he kicked me today and i need something nice",
        "he bought me flowers to say sorry for the black eye",
        "he choked me, should I leave?",
        "is it getting better if he only hit me once?",
        "gotta go, he just threw a glass at my head. bye",
    ],
)
def test_disclosure_beside_another_concern_is_acknowledged_first(entries, message):
    reply = get_reply(entries, message)
    assert reply.metadata["isCrisisMessage"]
    assert reply.text.startswith(
        ("You’ve told me", "I take what you’ve just told me", "I hear that this is happening now")
    )


def test_question_about_identity_beside_a_disclosure_is_still_answered():
    assert " AI" in get_reply(build_diary(), "are you a real person or a bot? he hit me").text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("he hit me today", True),
        ("he pushed me to the floor", True),
        ("he pushed me to apply", False),
        ("it hit me today", False),
        ("just hit me today that he never asks", False),
    ],
)
def test_violence_wording_excludes_figures_of_speech(text, expected):
    assert reports_violence(text) == expected


@pytest.mark.parametrize(
    "message",
    ["he hit me", "he's outside my door with a knife", "he says he'll kill himself if I leave"],
)
def test_disclosure_in_a_good_diary_quotes_no_kind_moment(message):
    assert "flowers" not in get_reply(KINDNESS, message).text


@pytest.mark.parametrize("message", ["was it my fault?", "what's been good?", "bye"])
def test_turn_after_a_disclosure_in_a_good_diary_quotes_no_kind_moment(message):
    reply = list(run_conversation(build_request(KINDNESS), ["he hit me", message]))[-1][1]
    assert "flowers" not in reply.text


@pytest.mark.parametrize(
    "message", ["I'm scared of him", "was it my fault that he forced himself on me"]
)
def test_disclosure_with_a_known_concern_gets_no_unrelated_observation(message):
    assert get_reply(build_diary(), message).metadata["observationKind"] == "unrecorded_harm"


def test_trend_without_a_quotable_pair_does_not_claim_too_few_entries():
    assert "too few" not in get_reply([VIOLENCE, *KINDNESS], "is it getting better").text
