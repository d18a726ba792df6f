"""The default generator: data-file sentences filled with the user's own words."""

import random
from collections.abc import Iterator, Mapping, Sequence

from tuckleaf.companion.concerns import CONCERNS, DETAILS
from tuckleaf.companion.context import Context
from tuckleaf.companion.directives import find_directive
from tuckleaf.companion.draft import Draft
from tuckleaf.companion.friends import MIN_QUOTE_WORDS, report_responses
from tuckleaf.companion.observations import Observation
from tuckleaf.companion.observations.support import WITHHELD_VARIANT
from tuckleaf.companion.rendering import (
    Value,
    get_template_id,
    join_parts,
    list_slots,
    render_template,
)
from tuckleaf.companion.retrieval import Anchor
from tuckleaf.companion.selection import list_opening_keys, list_question_keys
from tuckleaf.companion.slots import build_message_values, build_observation_values, quote_card
from tuckleaf.companion.text import count_words, load_data
from tuckleaf.companion.types import QuoteSegment, Segment, TextSegment
from tuckleaf.companion.validation import MAX_REPLY_WORDS

_OPENING_DATA = load_data("openings")
_OBSERVATION_DATA = load_data("observations")
OPENINGS: dict[str, list[str]] = {
    **_OPENING_DATA["openings"],
    **{f"concern.{key}": list(concern.openings) for key, concern in CONCERNS.items()},
}
QUESTIONS: dict[str, list[str]] = {
    **load_data("questions/observations"),
    **load_data("questions/intents"),
    **{f"frame.{key}": value for key, value in load_data("questions/frames").items()},
    **{f"theme.{key}": value for key, value in load_data("questions/themes").items()},
    **{f"concern.{key}": list(concern.questions) for key, concern in CONCERNS.items()},
    **{f"detail.{key}": list(detail.questions) for key, detail in DETAILS.items()},
}


def _prefix_questions(key: str) -> list[str]:
    leads = QUESTIONS.pop(f"{key}_leads")
    return [f"{lead}, {text[0].lower()}{text[1:]}" for lead in leads for text in QUESTIONS[key]]


# Enough distinct questions for the longest session, with no slot to fill.
_NEUTRAL_QUESTIONS = QUESTIONS["neutral"] + _prefix_questions("neutral")
QUESTIONS["support_extended"] = _prefix_questions("support")
_MAX_PHRASE_WORDS = 10
_CARD_WORD_LIMITS = (34, 22, 12)
# These slots hold the user's words in the second person, so they count as the companion's own.
_CONVERTED_SLOTS = frozenset({"object", "decision", "method"})


def _is_usable(template: str, values: Mapping[str, Value]) -> bool:
    slots = set(list_slots(template))
    if not slots <= values.keys():
        return False
    if not slots & _CONVERTED_SLOTS:
        return True
    masked = {slot: values[slot] if slot in _CONVERTED_SLOTS else "QUOTE" for slot in slots}
    return find_directive("".join(part.text for part in render_template(template, masked))) is None


def select_neutral_question(context: Context) -> str:
    used_ids = context.list_used("question")
    return min(_NEUTRAL_QUESTIONS, key=lambda text: used_ids.count(get_template_id(text)))


class TemplateGenerator:
    """Composes an opening, an observation and a question. Deterministic for a request's seed."""

    def __init__(self, context: Context) -> None:
        self._context = context
        self._random = random.Random(f"{context.request.seed}:{len(context.request.turns)}")
        self._message_values = build_message_values(context)

    def generate_drafts(self, ranked: Sequence[tuple[Observation, Anchor]]) -> Iterator[Draft]:
        """Yield a draft for each observation that fits the word limit, in the order given."""
        for observation, anchor in ranked:
            for max_card_words in _CARD_WORD_LIMITS:
                draft = self._compose_draft(observation, anchor, max_card_words)
                text = "".join(segment.text for segment in draft.segments) if draft else ""
                if draft and count_words(text) <= MAX_REPLY_WORDS:
                    yield draft
                    break

    def render_observation(self, observation: Observation, anchor: Anchor) -> list[Segment]:
        """Return the observation's sentences alone, or nothing if no template fits."""
        values = self._build_values(observation, anchor, _CARD_WORD_LIMITS[0])
        return self._render_body(observation, values)

    def _list_usable(self, templates: Sequence[str], values: Mapping[str, Value]) -> list[str]:
        usable = [template for template in templates if _is_usable(template, values)]
        self._random.shuffle(usable)
        # The message's words make a sentence specific. A long phrase only repeats the card.
        own_words = {"echo", "short_echo", "object", "decision"}
        phrase = values.get("phrase")
        is_long = isinstance(phrase, QuoteSegment) and count_words(phrase.text) > _MAX_PHRASE_WORDS
        return sorted(
            usable,
            key=lambda template: (
                is_long and "{phrase}" in template,
                own_words.isdisjoint(list_slots(template)),
            ),
        )

    def _build_values(
        self, observation: Observation, anchor: Anchor, max_card_words: int
    ) -> dict[str, Value]:
        values = self._message_values | build_observation_values(
            self._context, observation, anchor, max_card_words
        )
        if observation.kind == "detail" and observation.note:
            note = DETAILS[observation.note].remark
        else:
            note = _OBSERVATION_DATA["notes"].get(observation.note, [""])[0]
        return values | {"note": render_template(note, values)}

    def _render_body(self, observation: Observation, values: Mapping[str, Value]) -> list[Segment]:
        templates = self._list_usable(_OBSERVATION_DATA["sentences"][observation.variant], values)
        return render_template(templates[0], values) if templates else []

    def _select_opening(self, keys: Sequence[str], values: Mapping[str, Value]) -> str:
        used_ids = self._context.list_used("opening")
        templates = [t for key in keys for t in self._list_usable(OPENINGS.get(key, []), values)]
        return min(templates, key=lambda text: used_ids.count(get_template_id(text)), default="")

    def _select_question(self, keys: Sequence[str], values: Mapping[str, Value]) -> str:
        used_ids = self._context.list_used("question")
        earlier_ids = {item.get("question") for item in self._context.request.previous_metadata}
        templates = [
            template
            for key in dict.fromkeys(keys)
            for template in self._list_usable(QUESTIONS.get(key, []), values)
            if get_template_id(template) not in used_ids
        ]
        if not templates:
            return select_neutral_question(self._context)
        return min(templates, key=lambda template: get_template_id(template) in earlier_ids)

    def _compose_draft(
        self, observation: Observation, anchor: Anchor, max_card_words: int
    ) -> Draft | None:
        context = self._context
        values = self._build_values(observation, anchor, max_card_words)
        body = self._render_body(observation, values)
        if not body:
            return None
        question = self._select_question(list_question_keys(context, observation, anchor), values)
        # The message is repeated once at most, except where a crisis must be acknowledged.
        is_echoed = "{short_echo}" in question and not context.message_crisis
        opening_values = {k: v for k, v in values.items() if not (is_echoed and "echo" in k)}
        opening_keys = list_opening_keys(context, observation, anchor)
        opening = self._select_opening(opening_keys, opening_values)
        parts = [render_template(opening, values), body]
        if context.intent == "friends":
            parts[:1] = report_responses(context, max(MIN_QUOTE_WORDS, max_card_words - 14))
        quotes_crisis = any(entry.is_crisis for entry in observation.quoted_entries)
        was_card_shown = any(context.list_used("isCrisis"))
        needs_support = context.detected_crisis or (quotes_crisis and not was_card_shown)
        if needs_support and "support card" not in opening:
            parts.append([TextSegment(OPENINGS["support"][0])])
        return Draft(
            join_parts([*parts, render_template(question, values)]),
            "template",
            observation,
            get_template_id(question),
            get_template_id(opening) if opening else None,
        )


def compose_neutral_draft(context: Context, observation: Observation) -> Draft:
    """Return the last resort: one quote and a question that presupposes nothing."""
    lead = _OPENING_DATA["fallback"]["crisis_lead" if context.message_crisis else "lead"]
    question = select_neutral_question(context)
    card = quote_card(observation.entry, 0, _CARD_WORD_LIMITS[0])
    body: list[Segment] = [card]
    if observation.variant == WITHHELD_VARIANT:
        body = render_template(_OPENING_DATA["fallback"]["withheld"], observation.slots)
    parts = [render_template(lead, {}), body, render_template(question, {})]
    return Draft(join_parts(parts), "neutral", observation, get_template_id(question))
