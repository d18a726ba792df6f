"""The values that templates can use, from the message and from an observation."""

import re

from tuckleaf.companion.context import Context
from tuckleaf.companion.directives import find_directive
from tuckleaf.companion.echo import extract_object
from tuckleaf.companion.entries import AnalyzedEntry
from tuckleaf.companion.lexicon import CUES
from tuckleaf.companion.observations import Observation
from tuckleaf.companion.observations.base import quote_inline
from tuckleaf.companion.phrases import find_key_phrase
from tuckleaf.companion.rendering import Value, format_date, format_gap
from tuckleaf.companion.text import extract_excerpt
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


def _get_name(context: Context) -> str:
    return get_safe_name(context.request.name, "this person")


def _fill_name(context: Context, text: str) -> str:
    return text.replace("{name}", _get_name(context)).replace("'", "’")


def build_message_values(context: Context) -> dict[str, Value]:
    message, subject, name = context.message, context.retrieval.subject_label, _get_name(context)
    judgement = CUES["judgement"].search(message.folded_text)
    decision = extract_object(message.text, CUES["decision"])
    if decision:
        decision = _ENDING_DECISION.sub(r"\1", decision.removeprefix("just "))
        decision = _PERSON_OBJECT.sub(lambda match: f"{match[1]} {name}", decision)
    values = {
        "name": name,
        "echo": message.echo and f"‘{message.echo}’",
        "judgement": judgement and f"‘{judgement[0]}’",
        "decision": decision,
        "subject": subject,
    }
    return {key: value for key, value in values.items() if value}


def quote_card(entry: AnalyzedEntry, focus: int, max_words: int) -> QuoteSegment:
    excerpt = extract_excerpt(entry.source.text, focus, max_words)
    return QuoteSegment(f"“{excerpt}”", entry.source.id, "card")


def _find_focus(context: Context, entry: AnalyzedEntry, observation: Observation) -> int:
    """Return the offset in `entry` that an excerpt must include."""
    word = observation.slots.get("word")
    texts = [observation.phrase, word.text[1:-1] if isinstance(word, QuoteSegment) else None]
    offsets = [entry.source.text.find(text) for text in texts if text]
    offsets += [start for key, (start, _) in entry.themes.items() if key == "violence"]
    shared_words = (word for stem, word in entry.terms.items() if stem in context.message.terms)
    offsets += map(entry.folded_text.find, shared_words)
    return next((offset for offset in offsets if offset >= 0), 0)


def build_observation_values(
    context: Context, observation: Observation, max_card_words: int
) -> dict[str, Value]:
    today, entry = context.request.today, observation.entry
    cards = {
        item: quote_card(item, _find_focus(context, item, observation), max_card_words)
        for item in observation.quoted_entries
    }
    first, last = observation.quoted_entries[0], observation.quoted_entries[-1]
    positions = {"": entry}
    if observation.other:
        positions |= {"other_": observation.other, "first_": first, "last_": last}
    values: dict[str, Value] = {"gap": format_gap(first.date, last.date)}
    for prefix, item in positions.items():
        values |= {f"{prefix}card": cards[item], f"{prefix}date": format_date(item.date, today)}
    if observation.phrase and observation.phrase in cards[entry].text:
        values["phrase"] = quote_inline(entry, observation.phrase)
    if (key_phrase := find_key_phrase(last)) and key_phrase in cards[last].text:
        values["key_phrase"] = quote_inline(last, key_phrase)
    if observation.counted and observation.counted[0].date < observation.counted[-1].date:
        values["start_date"] = format_date(observation.counted[0].date, today)
    for key, value in observation.slots.items():
        values[key] = _fill_name(context, value) if isinstance(value, str) else value
    return values
