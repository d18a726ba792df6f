"""Observations of a telling detail, and of how an entry bears on the message."""

import re

from tuckleaf.companion.concerns import DETAILS
from tuckleaf.companion.context import Context
from tuckleaf.companion.lexicon import FEELING_WORD
from tuckleaf.companion.observations.base import Observation, quote_inline
from tuckleaf.companion.retrieval import Anchor

_SELF_DESCRIPTION = re.compile(
    r"\b(?:i'?m|i am|am i|i was)(?: (?:just|being|too|so|a|an|really|actually|bit))* (\w{4,})"
)
_REPORTED_LABEL = r"\b(?:call(?:ed|s) me|(?:said|says|told me|tells me) (?:i|you))[^.!?]{0,30}?\b"
_ABSENCE = re.compile(r"\b(?:no|not|nothing|never|(?:did|has|does|was|would)n'?t)\b")
_MIN_ENTRIES_FOR_OWN_STEP = 4


def observe_detail(context: Context, anchor: Anchor) -> Observation | None:
    """The entry has a detail of `data/details/` that the session has not remarked on."""
    entry = anchor.entry
    used_keys = context.list_used("observation")
    tags = context.concern.tags if context.concern else ()
    for key in sorted(entry.details, key=lambda key: (DETAILS[key].is_minor, key not in tags)):
        detail = DETAILS[key]
        is_unsafe = (context.is_dangerous or entry.is_crisis) and not detail.is_danger_safe
        lacks_contrast = key == "own_step" and len(context.diary) < _MIN_ENTRIES_FOR_OWN_STEP
        if is_unsafe or lacks_contrast or f"detail:{key}" in used_keys:
            continue
        word = quote_inline(entry, entry.source.text[slice(*entry.details[key])])
        strength = 0.8 if detail.is_minor else 1.6 + 0.4 * (key in tags)
        return Observation("detail", "detail", entry, strength, slots={"word": word}, note=key)
    return None


def observe_entry_kind(_context: Context, anchor: Anchor) -> Observation | None:
    """The entry is labelled as an omission, and its wording says so too."""
    entry = anchor.entry
    if entry.source.kind != "withheld" or entry.tone != "hard" or entry.is_crisis:
        return None
    if not _ABSENCE.search(entry.folded_text):
        return None
    return Observation("entry_kind", "absence", entry, 0.6)


def observe_borrowed_word(context: Context, anchor: Anchor) -> Observation | None:
    """The user describes herself with a word that the entry reports being said of her."""
    entry = anchor.entry
    description = _SELF_DESCRIPTION.search(context.message.folded_text)
    if description is None or description[1] not in context.message.terms.values():
        return None
    match = re.search(rf"{_REPORTED_LABEL}({re.escape(description[1])}\w*)", entry.folded_text)
    if match is None or entry.tone == "good":
        return None
    word = quote_inline(entry, entry.source.text[slice(*match.span(1))])
    return Observation("borrowed_word", "borrowed_word", entry, 6.0, slots={"word": word})


def observe_added_feeling(context: Context, anchor: Anchor) -> Observation | None:
    """In a very short diary, the message gives a reaction that the entry leaves out."""
    message = context.message
    has_reaction = message.feeling_word or (
        context.concern and context.concern.key == "body_signal"
    )
    if len(context.diary) >= _MIN_ENTRIES_FOR_OWN_STEP or context.intent != "disclosure":
        return None
    entry = anchor.entry
    if not has_reaction or "body" in entry.details or FEELING_WORD.search(entry.folded_text):
        return None
    return Observation("added_feeling", "added_feeling", entry, 2.0)
