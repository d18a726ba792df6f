"""The intent, the concern and the repeatable words of a message."""

import pytest

from tests.companion.builders import build_diary, build_entry, build_request, get_reply
from training.companion.conversations import run_conversation
from tuckleaf.companion.catalog import CONCERNS
from tuckleaf.companion.context import build_context
from tuckleaf.companion.echo import convert_to_second_person, select_echo


def get_context(message, **fields):
    return build_context(build_request(build_diary(), message, **fields))


@pytest.mark.parametrize(
    ("message", "intent"),
    [
        ("do you think i should move out", "advice"),
        ("He ignored me all evening. Am I being too sensitive?", "doubt"),
        ("anything in there about his brother?", "topic"),
        ("is it better than it was in spring", "trend"),
        ("wait, are you a bot?", "identity"),
        ("Ich weiß nicht, was ich tun soll", "foreign"),
        ("😞😞", "wordless"),
        ("ok, i will think it over. good night", "goodbye"),
        ("hey, first time using this", "greeting"),
        ("what have I put down about rent?", "topic"),
        ("idk it was like a weight on my chest", "disclosure"),
        ("So what do I do?", "advice"),
        ("we got approved for the flat!! still shaking", "good_news"),
    ],
)
def test_intent_is_predicted(message, intent):
    assert get_context(message).intent == intent


def test_message_that_the_app_suggests_does_not_depend_on_the_model():
    message = get_context("Has this happened before?").message
    assert (message.concern.key, message.confidence) == ("pattern", 1)


@pytest.mark.parametrize("subject", ["he", "she", "Callum"])
def test_pronoun_and_name_do_not_change_the_prediction(subject):
    expected = get_context("does he even love me").message.confidence
    assert get_context(f"does {subject} even love me").message.confidence == expected


def test_complaint_is_recognised_after_a_reply():
    turns = run_conversation(build_request(build_diary()), ["Is it me?", "that's not an answer"])
    assert list(turns)[-1][1].metadata["intent"] == "complaint"


def test_concern_supplies_the_question():
    reply = get_reply(build_diary(), "honestly I feel relief when he goes out")
    expected = CONCERNS["relief_apart"].questions[0].format(name="Callum")
    assert reply.text.replace("’", "'").endswith(expected)


def test_concern_about_a_good_feeling_supplies_no_sentence_in_danger():
    entries = [build_entry("He hit me", 9, 1, is_crisis=True)]
    context = build_context(build_request(entries, "I feel so happy and lucky with him"))
    assert (context.message.concern.key, context.concern) == ("ease", None)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("honestly, I don't feel like it's my home", "I don’t feel like it’s my home"),
        ("He shouted at me. What should I do?", "He shouted at me"),
        ("you should say I can leave him", None),
        ("why does he do that", None),
        ("ok. he dragged me by my hair", "he dragged me by my hair"),
    ],
)
def test_echo_is_a_statement_that_holds_no_instruction(text, expected):
    assert select_echo(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [("ask my sister", "ask your sister"), ("I was wrong", "you were wrong"), ("tell you", None)],
)
def test_second_person_conversion(text, expected):
    assert convert_to_second_person(text) == expected


@pytest.mark.parametrize("text", ["if it is true then the rest is", "whether he cares", "both and"])
def test_incomplete_clause_fills_no_slot(text):
    assert convert_to_second_person(text) is None
