"""Observations of an entry's form and of its links to other entries, which need no word list."""

import re

from tuckleaf.companion.context import Context
from tuckleaf.companion.entries import AnalyzedEntry
from tuckleaf.companion.lexicon import FEELING_WORD, extract_terms, find_nouns
from tuckleaf.companion.observations.base import Observation, SlotValue, quote_inline
from tuckleaf.companion.retrieval import Anchor
from tuckleaf.companion.text import Span, count_words, find_sentence_spans, fold_text, trim_span
from tuckleaf.companion.tone import get_feeling_tone

_MAX_SENTENCE_WORDS = 11
_MAX_LINKED_ENTRIES = 3
_MIN_CONTRAST_DAYS = 14
_MAX_RECOVERY_DAYS = 12
_OVERALL_INTENTS = ("verdict", "advice", "overview", "motive", "open", "complaint", "unsure")
_REACTION = re.compile(
    r"\b(?:fe(?:el|lt)|hat(?:e|ed)|lov(?:e|ed)|cr(?:y|ied|ying)|sick|ugh|stung|why)\b"
)
_DURATION = re.compile(
    r"\b(?:\d+|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\w+teen"
    r"|(?:twen|thir|for|fif)ty(?:-\w+)?)"
    r" (?:minutes|mins|hours|hrs|days|nights|weeks|months|years)\b(?! old| ago)"
)


def _names_feeling(entry: AnalyzedEntry) -> bool:
    return bool(FEELING_WORD.search(entry.folded_text) or _REACTION.search(entry.folded_text))


def observe_last_line(_context: Context, anchor: Anchor) -> Observation | None:
    """The entry ends on a short sentence of its own, and names no feeling."""
    entry = anchor.entry
    text = entry.source.text
    sentences = [text[slice(*trim_span(text, span))] for span in find_sentence_spans(text)]
    if len(sentences) < 2 or entry.is_crisis or entry.tone == "good" or _names_feeling(entry):
        return None
    last = sentences[-1]
    if (
        not 2 <= count_words(last) <= _MAX_SENTENCE_WORDS
        or '"' in fold_text(last)
        or not extract_terms(fold_text(last))
    ):
        return None
    return Observation("last_line", "last_line", entry, 0.65, phrase=last)


def observe_duration(_context: Context, anchor: Anchor) -> Observation | None:
    """The entry measures a length of time, and names no feeling."""
    entry = anchor.entry
    match = _DURATION.search(entry.folded_text)
    if match is None or entry.tone == "good" or _names_feeling(entry):
        return None
    word = quote_inline(entry, entry.source.text[slice(*match.span())])
    return Observation("duration", "duration", entry, 1.0, slots={"word": word})


def _extend_word(entry: AnalyzedEntry, other: AnalyzedEntry, span: Span) -> str:
    """Return the word at `span`, with the next content word if `other` has the same pair."""
    following = re.match(r" (\w+)", entry.folded_text[span[1] :])
    end = span[1] + following.end() if following and extract_terms(following[1]) else span[1]
    is_shared = entry.folded_text[span[0] : end] in other.folded_text
    return entry.source.text[span[0] : end if is_shared else span[1]]


def observe_linked_word(context: Context, anchor: Anchor) -> Observation | None:
    """A concrete word of the anchor is in one or two other entries, and in no more."""
    entry = anchor.entry
    if len(context.entries) < len(context.diary) or entry.is_crisis:
        return None
    name_terms = extract_terms(fold_text(context.request.name))
    nouns = find_nouns(entry.source.text)
    for stem in sorted(
        nouns.keys() - name_terms.keys(), key=lambda s: (s not in context.message.terms, s)
    ):
        matches = [item for item in context.entries if stem in item.terms]
        others = [
            item
            for item in matches
            if item.date != entry.date
            and not item.is_crisis
            and stem in find_nouns(item.source.text)
        ]
        if not others or len(matches) > _MAX_LINKED_ENTRIES:
            continue
        other = min(others, key=lambda item: abs(item.index - entry.index))
        if context.is_dangerous and "good" in (entry.tone, other.tone):
            continue
        first, last = sorted((entry, other), key=lambda item: item.index)
        slots: dict[str, SlotValue] = {
            "word": quote_inline(entry, _extend_word(entry, other, nouns[stem]))
        }
        note = None
        if first.feeling and last.feeling and first.feeling != last.feeling:
            slots |= {"first_rating": str(first.feeling), "last_rating": str(last.feeling)}
            note = "rating_change"
        strength = 2.0 if stem in context.message.terms else 0.9
        return Observation(
            "linked_word", "linked_word", entry, strength, other, slots=slots, note=note
        )
    return None


def observe_distance(context: Context, anchor: Anchor) -> Observation | None:
    """The diary opens with a good entry, and the anchor is a hard one from weeks later."""
    entry, first = anchor.entry, context.entries[0]
    if context.is_dangerous or context.is_mostly_good or first.index or first.tone != "good":
        return None
    if entry.is_about_writer or context.intent not in _OVERALL_INTENTS:
        return None
    tones = [get_feeling_tone(item.feeling) for item in (first, entry)]
    if tones != ["good", "hard"] or (entry.date - first.date).days < _MIN_CONTRAST_DAYS:
        return None
    slots = {"first_rating": str(first.feeling), "last_rating": str(entry.feeling)}
    return Observation("distance", "distance", entry, 0.9, first, slots=slots)


def observe_recovery(context: Context, anchor: Anchor) -> Observation | None:
    """In a mostly good diary, the entry after a hard one about the other person is good."""
    entry = anchor.entry
    later = next((item for item in context.entries if item.index == entry.index + 1), None)
    if later is None or not context.is_mostly_good or entry.is_about_writer:
        return None
    tones = [get_feeling_tone(item.feeling) for item in (entry, later)]
    if tones != ["hard", "good"] or (later.date - entry.date).days > _MAX_RECOVERY_DAYS:
        return None
    return Observation("recovery", "recovery", entry, 1.5, later)
