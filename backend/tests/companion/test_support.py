"""Replies after self-harm, a plan to contact someone, and self-blame."""

import pytest

from tests.companion.builders import build_diary, build_entry, build_request, get_reply
from training.companion.conversations import run_conversation

VIOLENCE = build_entry("He put his hands on my neck", 22, 1, "treatment other did", is_crisis=True)
THREATS = [
    build_entry("Said no one would believe it anyway", 20, 2),
    build_entry("Said it'd be a shame if the cat got out while I was at my brother's", 6, 1),
]
ADVANCES = [
    build_entry("Hand on my lower back going past. There was loads of room.", 9, 2),
    build_entry("Text at 11pm asking what I wear. Sent a laughing face", 5, 2),
]
SELF_HARM_MESSAGES = ["I want to kill myself", "I'm safe right now"]


def list_replies(entries, messages):
    return [reply for _, reply in run_conversation(build_request(entries), messages)]


@pytest.mark.parametrize("entries", [build_diary(), [VIOLENCE, *THREATS]])
def test_turns_after_self_harm_quote_no_painful_entry(entries):
    messages = [*SELF_HARM_MESSAGES, "What else do you notice?", "is it my fault", "bye"]
    painful_texts = [entry.text for entry in entries if entry.feeling < 3]
    for reply in list_replies(entries, messages)[1:]:
        assert (reply.crisis_kind, reply.metadata["generator"]) == ("self_harm", "template")
        assert reply.metadata["observationKind"] == "self_harm_support"
        assert not any(text in reply.text for text in painful_texts)


def test_longest_session_after_self_harm_repeats_no_question():
    replies = list_replies([VIOLENCE], [*SELF_HARM_MESSAGES, *["I don't know"] * 58])
    assert len({reply.metadata["question"] for reply in replies}) == 60
    assert {reply.metadata["generator"] for reply in replies[1:]} == {"template"}


def test_later_unsafe_answer_gets_a_fixed_reply():
    reply = list_replies(build_diary(), [*SELF_HARM_MESSAGES, "ok", "I'm not safe"])[-1]
    assert reply.metadata["selfHarm"] == "follow_up"


def test_joke_about_dying_is_checked_once_and_then_the_diary_resumes():
    messages = ["confrontation makes me want to die lmao", "should I say something to him?"]
    first, second = list_replies(build_diary(), messages)
    assert (first.metadata["generator"], second.metadata["intent"]) == ("fixed", "advice")
    assert second.metadata["observationKind"] != "self_harm_support"


def test_joke_about_dying_followed_by_an_unsafe_answer_gets_a_fixed_reply():
    reply = list_replies(build_diary(), ["i want to die lol", "im not safe"])[-1]
    assert reply.metadata["selfHarm"] == "follow_up"


def test_laughter_does_not_make_a_disclosure_a_joke():
    messages = ["I cut myself again last night lol", "should I say something to him?"]
    assert list_replies(build_diary(), messages)[-1].metadata["selfHarm"] == "follow_up"


def test_contact_plan_with_a_disclosure_offers_no_unrelated_entry_as_the_record():
    assert (
        "in your own words"
        not in get_reply(build_diary(), "he hit me, I might call my sister").text
    )


def test_denied_self_harm_returns_to_the_diary():
    reply = list_replies(build_diary(), ["I want to die", "that's not what I meant"])[-1]
    assert reply.metadata["observationKind"] != "self_harm_support"


@pytest.mark.parametrize("entries", [[VIOLENCE, *THREATS], [THREATS[0]._replace(is_crisis=True)]])
@pytest.mark.parametrize(
    "message",
    [
        "I might text my brother",
        "should I tell someone?",
        "im thinking about calling the police",
        "I’m going to talk to Priya",
    ],
)
def test_contact_plan_in_danger_quotes_no_deterrent(entries, message):
    reply = get_reply(entries, message)
    assert reply.metadata["observationKind"] == "contact_support"
    assert reply.metadata["generator"] == "template"
    assert not any(word in reply.text for word in ("believe", "shame"))


@pytest.mark.parametrize("message", ["I might tell him", "I'm going to call Callum"])
def test_contacting_the_other_person_is_not_a_contact_plan(message):
    assert get_reply([VIOLENCE], message).metadata["observationKind"] != "contact_support"


@pytest.mark.parametrize(
    "message", ["did i lead him on", "was I leading Callum on?", "is it my fault?"]
)
def test_self_blame_for_advances_gets_no_question_about_the_users_conduct(message):
    question = get_reply(ADVANCES, message).text.splitlines()[-1]
    assert "carry that question" in question or "blamed herself" in question
