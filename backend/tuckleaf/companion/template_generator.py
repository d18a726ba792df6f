"""The default generator: data-file sentences filled with the user's own words."""

import random
from collections.abc import Iterator, Mapping, Sequence

from tuckleaf.companion.catalog import CONCERNS, DETAILS
from tuckleaf.companion.context import Context
from tuckleaf.companion.directives import find_directive
from tuckleaf.companion.draft import Draft
from tuckleaf.companion.friends import MIN_QUOTE_WORDS, report_responses
from tuckleaf.companion.observations import Observation
from tuckleaf.companion.openings import OPENINGS, list_openings
from tuckleaf.companion.questions import NEUTRAL_QUESTIONS, list_questions
from tuckleaf.companion.rendering import (
    Value,
    get_template_id,
    join_parts,
    list_slots,
    render_template,
)
from tuckleaf.companion.slots import build_message_values, build_observation_values, quote_card
from tuckleaf.companion.text import count_words, load_data
from tuckleaf.companion.types import Segment, TextSegment
from tuckleaf.companion.validation import MAX_REPLY_WORDS

_FALLBACK = load_data("openings")["fallback"]
_OBSERVATION_DATA = load_data("observations")
_CARD_WORD_LIMITS = (34, 22, 12)


def _is_usable(template: str, values: Mapping[str, Value]) -> bool:
    slots = set(list_slots(template))
    if not slots <= values.keys():
        return False
    if "decision" not in slots:
        return True
    # This slot holds the user's words in the second person, so they count as the companion's own.
    masked = dict.fromkeys(slots, "QUOTE") | {"decision": values["decision"]}
    return find_directive("".join(part.text for part in render_template(template, masked))) is None


def _list_usable(templates: Sequence[str], values: Mapping[str, Value]) -> list[str]:
    return [template for template in templates if _is_usable(template, values)]


def _needs_support_sentence(context: Context, observation: Observation) -> bool:
    """Return True for a detection, a goodbye in danger, and the session's first support card."""
    if context.detected_crisis or (context.has_explicit_danger and context.is_discreet):
        return True
    quotes_crisis = any(entry.is_crisis for entry in observation.quoted_entries)
    return (quotes_crisis or context.has_explicit_danger) and not any(context.list_used("isCrisis"))


def select_neutral_question(context: Context) -> str:
    used_ids = context.list_used("question")
    return min(NEUTRAL_QUESTIONS, key=lambda text: used_ids.count(get_template_id(text)))


class TemplateGenerator:
    """Composes an opening, an observation and a question. Deterministic for a request's seed."""

    def __init__(self, context: Context) -> None:
        self._context = context
        self._random = random.Random(f"{context.request.seed}:{len(context.request.turns)}")
        self._message_values = build_message_values(context)

    def generate_drafts(self, ranked: Sequence[Observation]) -> Iterator[Draft]:
        """Yield a draft for each observation that fits the word limit, in the order given."""
        for observation in ranked:
            for max_card_words in _CARD_WORD_LIMITS:
                draft = self._compose_draft(observation, max_card_words)
                text = "".join(segment.text for segment in draft.segments) if draft else ""
                if draft and count_words(text) <= MAX_REPLY_WORDS:
                    yield draft
                    break

    def render_observation(self, observation: Observation) -> list[Segment]:
        """Return the observation's sentences alone, or nothing if no template fits."""
        return self._render_body(observation, self._build_values(observation, _CARD_WORD_LIMITS[0]))

    def _build_values(self, observation: Observation, max_card_words: int) -> dict[str, Value]:
        values = self._message_values | build_observation_values(
            self._context, observation, max_card_words
        )
        return values | {"note": render_template(self._select_note(observation, values), values)}

    def _select_note(self, observation: Observation, values: Mapping[str, Value]) -> str:
        """Return the sentence that completes the observation, varying one that is repeated."""
        if observation.kind == "concern":
            concern = CONCERNS[str(observation.topic)]
            remarks = concern.good_remarks if observation.entry.tone == "good" else concern.remarks
        elif observation.remark_key:
            remarks = DETAILS[observation.remark_key].remarks
        else:
            return str(_OBSERVATION_DATA["notes"].get(observation.note, ""))
        usable = _list_usable(remarks, values)
        return usable[self._context.list_used("observation").count(observation.key) % len(usable)]

    def _render_body(self, observation: Observation, values: Mapping[str, Value]) -> list[Segment]:
        templates = _list_usable(_OBSERVATION_DATA["sentences"][observation.template_key], values)
        return render_template(self._random.choice(templates), values) if templates else []

    def _select_opening(self, observation: Observation, values: Mapping[str, Value]) -> str:
        used_ids = self._context.list_used("opening")
        templates = _list_usable(list_openings(self._context, observation), values)
        return min(templates, key=lambda text: used_ids.count(get_template_id(text)), default="")

    def _select_question(self, observation: Observation, values: Mapping[str, Value]) -> str:
        used_ids = self._context.list_used("question")
        earlier_ids = {item.get("question") for item in self._context.request.previous_metadata}
        templates = [
            template
            for template in _list_usable(list_questions(self._context, observation), values)
            if get_template_id(template) not in used_ids
        ]
        if not templates:
            return select_neutral_question(self._context)
        return min(templates, key=lambda template: get_template_id(template) in earlier_ids)

    def _compose_draft(self, observation: Observation, max_card_words: int) -> Draft | None:
        context = self._context
        values = self._build_values(observation, max_card_words)
        body = self._render_body(observation, values)
        if not body:
            return None
        question = self._select_question(observation, values)
        # The message is repeated once at most, except where a crisis must be acknowledged.
        is_echoed = "{echo}" in question and not context.message_crisis
        opening_values = {k: v for k, v in values.items() if not (is_echoed and k == "echo")}
        opening = self._select_opening(observation, opening_values)
        parts = [render_template(opening, values), body]
        if context.intent == "friends":
            parts[:1] = report_responses(context, max(MIN_QUOTE_WORDS, max_card_words - 14))
        if _needs_support_sentence(context, observation) and "support card" not in opening:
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
    lead = _FALLBACK["crisis_lead" if context.message_crisis else "lead"]
    question = select_neutral_question(context)
    card = quote_card(observation.entry, 0, _CARD_WORD_LIMITS[0])
    body: list[Segment] = [card]
    if observation.is_withheld:
        body = render_template(_FALLBACK["withheld"], observation.slots)
    parts = [render_template(lead, {}), body, render_template(question, {})]
    return Draft(join_parts(parts), "neutral", observation, get_template_id(question))
