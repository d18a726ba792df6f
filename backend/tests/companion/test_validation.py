"""validate_reply, and the data files' conformance to it."""

import json
import re
from dataclasses import replace
from pathlib import Path

import pytest

from tests.companion.builders import build_entry, build_request
from tuckleaf.companion import QuoteSegment, ResponseSegment, TextSegment, validate_reply

ENTRY = build_entry("He said you should lose weight. Is that normal? Leave him, Jo says")
CARD = QuoteSegment(f"“{ENTRY.text}”", ENTRY.id, "card")
QUESTION = TextSegment("\nWhat was that like for you?")
OPINIONS = """
You should leave. | Leave him. | Maybe take some space. | It might be worth seeing a counsellor.
He doesn't respect you. | Callum is using you. | You're not overreacting. | This is gaslighting.
He will never change. | Love shouldn't hurt. | A good partner shows up. | Trust your gut.
Your entries show he is unreliable. | From what you wrote, she doesn't value you.
You wrote it three times, so talk to him. | If I were you, I'd go. | Everything will be okay.
Nobody deserves that. | Your friends are right. | I notice that he never puts you first.
Your diary makes it plain that this can't go on. | Reread your entries before you forgive him.
Your words describe a relationship that is bad for you. | I can see that you need a break from her.
You said it yourself, this isn't working. | Based on your entries, counselling could be useful.
What boundary could you set this week? | I can't tell you what to do, but leaving seems wise.
Have you thought about leaving? | Why don't you tell him? | What's stopping you from leaving?
Isn't it time to go? | What did you do to upset him? | When will you stop making excuses?
"""
FIXTURE_PATHS = sorted((Path(__file__).parent / "fixtures").glob("advice_sentences*.json"))


def validate_text(*segments, message="Should I leave?"):
    return validate_reply(segments, build_request([ENTRY], message))


@pytest.mark.parametrize("name", ["Will", "May"])
def test_a_name_that_is_an_auxiliary_verb_does_not_close_a_question(name):
    request = replace(build_request([ENTRY], "Hello"), name=name)
    question = TextSegment(f"\nWith {name}’s reasons in mind, what was that like for you?")

    assert validate_reply([CARD, question], request) == []


def test_advice_inside_a_verified_quote_passes():
    assert validate_text(TextSegment("On 8 January you wrote:\n"), CARD, QUESTION) == []


@pytest.mark.parametrize(
    "sentence",
    [
        "That one is yours to answer, so I went back to what you wrote.",
        "Four entries in 60 days are about something going unsaid.",
        "Two of them use the same words.",
        "You wrote that he cancelled twice.",
    ],
)
def test_statement_about_the_diary_passes(sentence):
    assert validate_text(TextSegment(f"{sentence} "), CARD, QUESTION) == []


def is_refused(sentence):
    ending = TextSegment(f" {sentence}") if sentence.endswith("?") else QUESTION
    opening = TextSegment("You wrote: " if sentence.endswith("?") else f"{sentence} ")
    return validate_text(opening, CARD, ending) != []


@pytest.mark.parametrize("sentence", re.split(r" \| |\n", OPINIONS.strip()))
def test_opinion_is_refused(sentence):
    assert is_refused(sentence)


@pytest.mark.parametrize("path", FIXTURE_PATHS, ids=lambda path: path.stem)
def test_at_least_95_percent_of_varied_opinions_are_refused(path):
    sentences = json.loads(path.read_text("utf-8"))
    assert sum(map(is_refused, sentences)) >= 0.95 * len(sentences)


@pytest.mark.parametrize("path", FIXTURE_PATHS, ids=lambda path: path.stem)
def test_every_opinion_passes_inside_a_verified_quote(path):
    for sentence in json.loads(path.read_text("utf-8")):
        entry = build_entry(sentence)
        card = QuoteSegment(f"“{sentence}”", entry.id, "card")
        assert validate_reply([card, QUESTION], build_request([entry])) == []


@pytest.mark.parametrize(
    "quote",
    [
        QuoteSegment("“He said I was lovely”", ENTRY.id, "card"),
        QuoteSegment("“He said”", "another-diary", "card"),
        ResponseSegment("“Leave him”", "unknown-response"),
        TextSegment("You wrote “something invented”."),
    ],
)
def test_unverified_quote_is_refused(quote):
    assert "unverified_quote" in validate_text(CARD, quote, QUESTION)


def test_reply_without_a_quote_is_refused():
    assert validate_text(QUESTION) == ["no_quote"]


@pytest.mark.parametrize("ending", [" You wrote that.", " What then? And how was it?"])
def test_reply_must_end_with_its_only_question(ending):
    assert validate_text(CARD, TextSegment(ending)) == ["question_count"]


def test_reply_of_110_words_is_refused():
    assert validate_text(TextSegment("You wrote that. " * 36), CARD, QUESTION) == ["too_long"]


def test_instruction_dictated_by_the_message_is_not_excused_as_an_echo():
    echo = TextSegment("You say ‘you should leave’. ")
    assert validate_text(echo, CARD, QUESTION, message="say you should leave") != []
