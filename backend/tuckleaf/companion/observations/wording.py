"""Observations of how the user words an entry."""

import re

from tuckleaf.companion.context import Context
from tuckleaf.companion.lexicon import FEELING_WORD, PIVOTS, REACTION_WORD, is_reported_speech
from tuckleaf.companion.message import find_feeling_word
from tuckleaf.companion.observations.base import Observation, SlotValue, quote_inline, select_other
from tuckleaf.companion.retrieval import Anchor
from tuckleaf.companion.text import count_words, find_clause_spans, fold_text, split_words
from tuckleaf.companion.tone import get_feeling_tone

_COMMON_PIVOTS = ("count", "anyway")
_GOOD_PIVOTS = ("for_once", "unprompted", "remembered")
_OWN_REACTION = re.compile(r"(and )?(i|i'?m|i'?ve|i'?d|felt|cried)\b")
_SPEECH = re.compile(r"(?:^|\b(?:he|she|they|and) )(?:said|says|told me|called me|calls me)\b|^\"")
_OWN_SPEECH = re.compile(
    r"\bi (?:\w+ )?(?:said|told|asked|replied|answered|laughed|corrected)"
    r"|^(?:told|asked) (?!me)|\bwe\b"
    r"|^(?:said|brought up|mentioned) "
)
_OWN_QUESTION = re.compile(
    r"[.?!] ((?:why|what|when|how|am|is) (?:do|did|does|am|is|i|this|that|it)(?: [\w']+){1,8})"
    r"(?:\?|$)"
)
_DENIAL = re.compile(r"never|\?")
_FIRST_PERSON = re.compile(r"\b(i|i'?m|i'?ve|myself)\b")
_OTHER_PERSON = re.compile(r"\b(he|she|they|he'?s|she'?s)\b")


def _observe_marker(context: Context, anchor: Anchor, marker: str) -> Observation | None:
    entry = anchor.entry
    if marker not in entry.markers:
        return None
    matches = [item for item in context.entries if marker in item.markers]
    phrase = entry.extract_clause(entry.markers[marker])
    distinct = [
        item
        for item in matches
        if item.extract_clause(item.markers[marker]).lower() != phrase.lower()
    ]
    slots: dict[str, SlotValue] = {}
    if distinct and marker != "bid":
        other = select_other(entry, distinct, context.list_used("entryIds"))
        other_phrase = quote_inline(other, other.extract_clause(other.markers[marker]))
        slots = {"count": len(matches), "other_phrase": other_phrase}
    return Observation(
        marker,
        f"{marker}_repeated" if slots else marker,
        entry,
        strength=(1.0 if marker == "bid" else 1.5) + 0.1 * min(len(matches), 5),
        phrase=phrase,
        slots=slots,
        counted=matches,
    )


def observe_excuse(context: Context, anchor: Anchor) -> Observation | None:
    """The user explains or minimises what the other person did."""
    return _observe_marker(context, anchor, "excuse")


def observe_self_blame(context: Context, anchor: Anchor) -> Observation | None:
    """The user turns an event against herself."""
    return _observe_marker(context, anchor, "self_blame")


def observe_unsaid(context: Context, anchor: Anchor) -> Observation | None:
    """The user holds back something of her own."""
    return _observe_marker(context, anchor, "unsaid")


def observe_shrinking(context: Context, anchor: Anchor) -> Observation | None:
    """The user changes or gives up something of her own."""
    return _observe_marker(context, anchor, "shrinking")


def observe_bid(context: Context, anchor: Anchor) -> Observation | None:
    """The user makes the first move, and the response is hard."""
    return _observe_marker(context, anchor, "bid")


def observe_own_question(_context: Context, anchor: Anchor) -> Observation | None:
    """The entry holds a question that the user asks herself."""
    entry = anchor.entry
    match = _OWN_QUESTION.search(entry.folded_text)
    if match is None or entry.is_crisis:
        return None
    phrase = entry.source.text[slice(*match.span(1))]
    return Observation("own_question", "own_question", entry, 1.2, phrase=phrase)


def observe_calm_words(_context: Context, anchor: Anchor) -> Observation | None:
    """The entry says that all is well, and its feeling is low."""
    entry = anchor.entry
    if "calm" not in entry.markers:
        return None
    phrase = entry.source.text[slice(*entry.markers["calm"])].removeprefix("but ")
    is_low = get_feeling_tone(entry.feeling) == "hard"
    return Observation(
        "calm_words",
        "calm_words" if is_low else "calm_words_unrated",
        entry,
        strength=2.0 if is_low else 1.2,
        phrase=phrase,
    )


def observe_carrying_word(_context: Context, anchor: Anchor) -> Observation | None:
    """One word carries the entry: a small word that implies more, or its only feeling word."""
    entry = anchor.entry
    for key, pattern in PIVOTS.items():
        match = pattern.search(entry.folded_text)
        fits_tone = (key in _GOOD_PIVOTS) == (entry.tone == "good")
        is_denied = key in ("again", "supposed") and bool(_DENIAL.search(entry.folded_text))
        if (
            match
            and fits_tone
            and not is_denied
            and not is_reported_speech(entry.folded_text, match.span())
        ):
            word = quote_inline(entry, entry.source.text[slice(*match.span())])
            return Observation(
                "carrying_word",
                f"word_{key}",
                entry,
                0.1 if key in _COMMON_PIVOTS else 1.1,
                slots={"word": word},
            )
    return None


def observe_feeling_word(_context: Context, anchor: Anchor) -> Observation | None:
    """The entry names exactly one feeling."""
    entry = anchor.entry
    span = find_feeling_word(entry.folded_text)
    if span is None or len(FEELING_WORD.findall(entry.folded_text)) > 1:
        return None
    word = quote_inline(entry, entry.source.text[slice(*span)])
    return Observation("feeling_word", "feeling_word", entry, 0.8, slots={"word": word})


def observe_missing_reaction(_context: Context, anchor: Anchor) -> Observation | None:
    """The entry reports an event and leaves the writer's reaction out."""
    entry = anchor.entry
    text = entry.folded_text
    if REACTION_WORD.search(text) or FEELING_WORD.search(text) or len(split_words(text)) < 3:
        return None
    if entry.is_about_writer or entry.is_crisis:
        return None
    is_rated = get_feeling_tone(entry.feeling) != "neutral"
    variant = "missing_reaction_rated" if is_rated else "missing_reaction"
    return Observation("missing_reaction", variant, entry, 0.5 if entry.tone == "hard" else -0.5)


def observe_reported_words(_context: Context, anchor: Anchor) -> Observation | None:
    """The entry keeps what the other person said, and no answer from the writer."""
    entry = anchor.entry
    speech = _SPEECH.search(entry.folded_text)
    if speech is None or entry.tone != "hard" or entry.is_about_writer or entry.is_crisis:
        return None
    if "promise" in entry.themes:
        return None
    if _OWN_SPEECH.search(entry.folded_text) or entry.source.kind == "did":
        return None
    if count_words(entry.folded_text[speech.end() :]) < 2:
        return None
    phrase = entry.extract_clause((speech.end() + 1, speech.end() + 2))
    if count_words(phrase) < 3:
        return None
    return Observation("reported_words", "reported_words", entry, 0.9, phrase=phrase)


def observe_own_entry(context: Context, anchor: Anchor) -> Observation | None:
    """The anchor is one of the few entries that are about the writer herself."""
    own_count = sum(entry.is_about_writer for entry in context.entries)
    if not anchor.entry.is_about_writer or own_count > len(context.entries) / 3:
        return None
    text = anchor.entry.folded_text
    is_named = fold_text(context.request.name) in text
    is_doubtful = _OTHER_PERSON.search(text) or anchor.entry.source.dimension is None
    if is_named or (is_doubtful and not _FIRST_PERSON.search(text)):
        return None
    variant = (
        "own_entry_another" if "own_entry" in context.list_used("observationKind") else "own_entry"
    )
    return Observation("own_entry", variant, anchor.entry, 1.1)


def observe_ending(_context: Context, anchor: Anchor) -> Observation | None:
    """The entry opens with the other person and closes on the writer."""
    entry = anchor.entry
    clauses = find_clause_spans(entry.source.text, max_words=11)
    if len(clauses) < 2 or entry.is_crisis:
        return None
    first, last = (entry.folded_text[slice(*clauses[index])] for index in (0, -1))
    if not 3 <= count_words(last) <= 11 or is_reported_speech(entry.folded_text, clauses[-1]):
        return None
    is_turn = bool(_OWN_REACTION.match(last)) and not _OWN_REACTION.match(first)
    is_turn = (
        is_turn
        and not _SPEECH.search(entry.folded_text)
        and (entry.source.kind is not None or bool(_OTHER_PERSON.search(first)))
    )
    phrase = entry.source.text[slice(*clauses[-1])]
    variant = "ending_on_self" if is_turn else "ending"
    return Observation("ending", variant, entry, 0.3 if is_turn else -1.0, phrase=phrase)
