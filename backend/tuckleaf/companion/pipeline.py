"""The steps from a request to a validated reply."""

import logging
from collections.abc import Iterable
from dataclasses import replace
from itertools import islice

from tuckleaf.companion.context import Context, build_context
from tuckleaf.companion.crisis import detect_entry_crisis
from tuckleaf.companion.draft import Draft
from tuckleaf.companion.llm_generator import LlmGenerator, ModelUnavailableError
from tuckleaf.companion.model import load_network
from tuckleaf.companion.observations import Observation, rank_observations
from tuckleaf.companion.observations.support import SUPPORT_KINDS
from tuckleaf.companion.relevance import load_ranker
from tuckleaf.companion.self_harm import (
    build_self_harm_reply,
    is_after_self_harm,
    select_self_harm_group,
)
from tuckleaf.companion.template_generator import TemplateGenerator, compose_neutral_draft
from tuckleaf.companion.text import load_data
from tuckleaf.companion.types import (
    METADATA_VERSION,
    CrisisKind,
    EmptyDiaryError,
    QuoteSegment,
    ReflectionRequest,
    Reply,
    ResponseSegment,
    TextSegment,
)
from tuckleaf.companion.validation import validate_reply

logger = logging.getLogger(__name__)

_DATA = load_data("openings")
_ATTEMPT_COUNT = 2
_SUGGESTION_COUNT = 3
_MIN_ENTRIES_FOR_TRENDS = 4


def _find_valid_draft(drafts: Iterable[Draft], request: ReflectionRequest) -> Draft | None:
    attempts = islice(drafts, _ATTEMPT_COUNT)
    return next((draft for draft in attempts if not validate_reply(draft.segments, request)), None)


def _needs_exact_wording(context: Context, observation: Observation) -> bool:
    """Return True for friends' quotes and for replies about safety, which templates must write."""
    return bool(
        context.intent == "friends"
        or context.message_crisis
        or context.message.practical_request
        or observation.kind in SUPPORT_KINDS
        or observation.is_withheld
    )


def _generate_draft(context: Context, model_url: str | None) -> Draft:
    ranked = rank_observations(context)
    request = context.request
    if model_url and not _needs_exact_wording(context, ranked[0]):
        try:
            drafts = LlmGenerator(context, model_url).generate_drafts(ranked)
            return _find_valid_draft(drafts, request) or compose_neutral_draft(context, ranked[0])
        except ModelUnavailableError as error:
            logger.warning("Companion model unavailable (%s); using templates", error)
    drafts = TemplateGenerator(context).generate_drafts(ranked)
    return _find_valid_draft(drafts, request) or compose_neutral_draft(context, ranked[0])


def _get_crisis_kind(context: Context, entry_ids: list[str], needs_card: bool) -> CrisisKind | None:
    relevant_ids = {*entry_ids, context.request.source_entry_id}
    kinds = (detect_entry_crisis(entry) for entry in context.diary if entry.id in relevant_ids)
    was_self_harm: CrisisKind | None = "self_harm" if context.get_previous("selfHarm") else None
    if context.is_after_self_harm:
        return context.detected_crisis or "self_harm"
    default: CrisisKind | None = "abuse" if needs_card else None
    return context.detected_crisis or next(filter(None, kinds), was_self_harm or default)


def _list_suggestions(context: Context) -> tuple[str, ...]:
    is_new = len(context.diary) < _MIN_ENTRIES_FOR_TRENDS
    group = "danger" if context.is_dangerous else "new_diary" if is_new else "default"
    if context.is_after_self_harm:
        group = "self_harm"
    sent = {context.request.message, *(turn.message for turn in context.request.turns)}
    suggestions = sorted(_DATA["suggestions"][group], key=sent.__contains__)
    return tuple(suggestions[:_SUGGESTION_COUNT])


def load_companion_models() -> None:
    """Cache the weights, which the first reply would otherwise load."""
    load_network()
    load_ranker()


def generate_reply(request: ReflectionRequest, model_url: str | None = None) -> Reply:
    """Return the reply to `request.message`. Raises EmptyDiaryError for a diary with no entries.

    Blocks, for up to 10 s when `model_url` is set: call it from a worker thread, not an event loop.
    """
    if not request.entries:
        raise EmptyDiaryError("request.entries is empty")
    context = build_context(request)
    context = replace(context, is_after_self_harm=is_after_self_harm(context))
    if group := select_self_harm_group(context):
        return build_self_harm_reply(context, group)
    draft = _generate_draft(context, model_url)
    observation = draft.observation
    quoted_ids = [s.entry_id for s in draft.segments if isinstance(s, QuoteSegment)]
    entry_ids = list(dict.fromkeys([observation.entry.source.id, *quoted_ids]))
    own_texts = (s.text for s in draft.segments if isinstance(s, TextSegment))
    mentions_card = any("support card" in text for text in own_texts)
    needs_card = (
        context.has_explicit_danger
        or context.concern_key == "harm_now"
        or context.message.has_cue("summon")
        or (mentions_card and context.is_dangerous)
    )
    crisis_kind = _get_crisis_kind(context, entry_ids, needs_card)
    metadata = {
        "version": METADATA_VERSION,
        "generator": draft.generator,
        "intent": context.intent,
        "concern": context.concern_key,
        "opening": draft.opening_id,
        "question": draft.question_id,
        "observation": observation.key,
        "observationKind": observation.kind,
        "entryIds": entry_ids,
        "responseIds": [s.response_id for s in draft.segments if isinstance(s, ResponseSegment)],
        "sourceEntryId": request.source_entry_id,
        "isCrisis": crisis_kind is not None,
        "isCrisisMessage": context.message_crisis is not None,
    }
    return Reply(draft.segments, crisis_kind, _list_suggestions(context), metadata)
