"""The values that templates can use, from the message and from an observation."""

import re

from tuckleaf.companion.context import Context
from tuckleaf.companion.directives import find_directive
from tuckleaf.companion.entries import AnalyzedEntry
from tuckleaf.companion.lexicon import CUES, THEMES
from tuckleaf.companion.message import extract_object
from tuckleaf.companion.observations import Observation
from tuckleaf.companion.observations.base import quote_inline
from tuckleaf.companion.rendering import Value, format_date, format_gap
from tuckleaf.companion.retrieval import Anchor, find_subject
from tuckleaf.companion.text import extract_excerpt, fold_text
from tuckleaf.companion.types import QuoteSegment

_PLAIN_NAME = re.compile(r"[^\W_][\w .'’&-]*")
_ENDING_DECISION = re.compile(
    r"^(leave|dump|divorce|break up) (with )?(him|her|them)\b.*", re.IGNORECASE
)
_PERSON_OBJECT = re.compile(r"^(block|confront|forgive|ditch) (him|her|them)\b", re.IGNORECASE)


def get_safe_name(name: str, default: str) -> str:
    """Return `name` for use in a sentence, or `default` if it would change the sentence's sense."""
    name = " ".join(re.sub(r"[^\w .'’&-]", "", name).replace(". ", " ").split()).rstrip(".")
    if not _PLAIN_NAME.fullmatch(name) or find_directive(f"You wrote about {name}."):
        return default
    return re.sub(r"^my\b", "your", name, flags=re.IGNORECASE)


def _quote_message(words: str | None) -> str | None:
    return f"‘{words}’" if words else None


def _get_subject_label(context: Context) -> str | None:
    subject = find_subject(context)
    message = context.message
    if subject.theme:
        word = message.text[slice(*message.themes[subject.theme])].replace("'", "’")
        label = THEMES[subject.theme].label
        is_exact = label != word and all(fold_text(word) in e.folded_text for e in subject.entries)
        is_absent_kindness = THEMES[subject.theme].tone == "good" and not subject.entries
        return _quote_message(word) if is_exact and not is_absent_kindness else label
    offset = message.folded_text.find(subject.word or "")
    if subject.word is None or offset < 0:
        return None
    return _quote_message(message.text[offset : offset + len(subject.word)])


def build_message_values(context: Context) -> dict[str, Value]:
    message = context.message
    name = get_safe_name(context.request.name, "this person")
    judgement = CUES["request"]["judgement"].search(message.folded_text)
    decision = extract_object(message.text, CUES["request"]["decision"])
    if decision:
        decision = _ENDING_DECISION.sub(r"\1", decision.removeprefix("just "))
        decision = _PERSON_OBJECT.sub(lambda match: f"{match[1]} {name}", decision)
    values = {
        "name": name,
        "echo": _quote_message(message.echo),
        "short_echo": _quote_message(message.short_echo),
        "feeling": _quote_message(message.feeling_word),
        "judgement": _quote_message(judgement[0] if judgement else None),
        "object": message.frame_object,
        "decision": decision,
        "method": extract_object(message.text, CUES["request"]["method"]),
        "subject": _get_subject_label(context) if context.intent == "topic" else None,
    }
    return {key: value for key, value in values.items() if value}


def quote_card(entry: AnalyzedEntry, focus: int, max_words: int) -> QuoteSegment:
    excerpt = extract_excerpt(entry.source.text, focus, max_words)
    return QuoteSegment(f"“{excerpt}”", entry.source.id, "card")


def build_observation_values(
    context: Context, observation: Observation, anchor: Anchor, max_card_words: int
) -> dict[str, Value]:
    today = context.request.today
    entry, other = observation.entry, observation.other
    themes = [observation.theme] if observation.theme else [*anchor.themes, "violence"]
    phrase = observation.phrase or entry.find_key_phrase(themes)
    word = observation.slots.get("word")
    focus_text = word.text[1:-1] if isinstance(word, QuoteSegment) else phrase or ""
    card = quote_card(entry, entry.source.text.find(focus_text), max_card_words)
    values: dict[str, Value] = {"card": card, "date": format_date(entry.date, today)}
    if phrase and phrase in card.text:
        values["phrase"] = quote_inline(entry, phrase)
    if entry.feeling is not None:
        values["rating"] = str(entry.feeling)
    if observation.kind == "subject_history" and (label := _get_subject_label(context)):
        values["topic"] = label
    elif observation.theme:
        values["topic"] = THEMES[observation.theme].label
    if observation.counted and observation.counted[0].date < observation.counted[-1].date:
        values["start_date"] = format_date(observation.counted[0].date, today)
        values["end_date"] = format_date(observation.counted[-1].date, today)
    if other:
        other_phrase = fold_text(observation.phrase or other.find_key_phrase(themes) or "")
        other_card = quote_card(other, other.folded_text.find(other_phrase), max_card_words)
        values |= {"other_card": other_card, "other_date": format_date(other.date, today)}
        pair = sorted([(entry, card), (other, other_card)], key=lambda p: (p[0].date, p[0].index))
        for position, (item, item_card) in zip(("first", "last"), pair, strict=True):
            values[f"{position}_card"] = item_card
            values[f"{position}_date"] = format_date(item.date, today)
        values["gap"] = format_gap(pair[0][0].date, pair[1][0].date)
    slots = observation.slots.items()
    return values | {k: v.replace("'", "’") if isinstance(v, str) else v for k, v in slots}
