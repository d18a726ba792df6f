"""The steps from a request to a validated reply."""

import logging
from collections.abc import Iterable
from dataclasses import replace
from itertools import islice

from tuckleaf.companion.context import Context, build_context
from tuckleaf.companion.crisis import detect_entry_crisis, has_crisis_wording, is_own_self_harm
from tuckleaf.companion.draft import Draft
from tuckleaf.companion.lexicon import CUES
from tuckleaf.companion.llm_generator import LlmGenerator, ModelUnavailableError
from tuckleaf.companion.observations import get_observation_key, rank_observations
from tuckleaf.companion.observations.support import SELF_HARM_KIND, SUPPORT_KINDS
from tuckleaf.companion.rendering import get_template_id, join_parts, render_template
from tuckleaf.companion.template_generator import TemplateGenerator, compose_neutral_draft
from tuckleaf.companion.text import count_words, fold_text, load_data
from tuckleaf.companion.types import (
    CrisisKind,
    DiaryEntry,
    EmptyDiaryError,
    QuoteSegment,
    ReflectionRequest,
    Reply,
    ResponseSegment,
    TextSegment,
)
from tuckleaf.companion.validation import validate_reply

logger = logging.getLogger(__name__)

METADATA_VERSION = 1
_DATA = load_data("openings")
_ATTEMPT_COUNT = 2
_SUGGESTION_COUNT = 3
_MIN_ENTRIES_FOR_TRENDS = 4
# After a self-harm reply, only these intents skip the fixed follow-ups.
_DIARY_INTENTS = frozenset({"topic", "trend", "positives", "overview", "friends"})
_MAX_FOLLOW_UPS = 2
_MAX_SHORT_ANSWER_WORDS = 8


def _find_source_entry(context: Context) -> DiaryEntry | None:
    source_id = context.request.source_entry_id
    return next((entry.source for entry in context.entries if entry.source.id == source_id), None)


def _is_false_alarm(context: Context) -> bool:
    """Return whether only the model detected self-harm, and the user has moved on or denied it."""
    message, turns = context.message, context.request.turns
    if message.has_cue("misread"):
        return True
    detections = [turn.message for turn in turns if turn.metadata.get("selfHarm") == "first"]
    if len(detections) > 1 or context.detected_crisis or message.has_cue("unsafe"):
        return False
    is_entry_detection = context.get_previous("sourceEntryId") is not None
    if is_entry_detection or any(has_crisis_wording(text) for text in detections):
        return False
    has_followed_up = context.get_previous("selfHarm") == "follow_up"
    return has_followed_up or count_words(message.text) > _MAX_SHORT_ANSWER_WORDS


def _is_after_self_harm(context: Context) -> bool:
    """Return whether an earlier turn disclosed self-harm that was not a false alarm."""
    kinds = [kind for kind in context.list_used("observationKind") if kind]
    if kinds[-1:] == [SELF_HARM_KIND]:
        return True
    if not context.get_previous("selfHarm") or context.message.has_cue("misread"):
        return False
    has_own_wording = any(
        CUES["request"]["own_self_harm"].search(fold_text(turn.message))
        for turn in context.request.turns
        if turn.metadata.get("selfHarm") == "first"
    )
    return has_own_wording or context.intent == "safe_now" or not _is_false_alarm(context)


def _select_self_harm_group(context: Context) -> str | None:
    """Return the group of fixed replies that the message calls for, if any."""
    if is_own_self_harm(context.message.text, context.message_crisis):
        return "first"
    source = _find_source_entry(context)
    is_new_source = source and source.id not in context.list_used("sourceEntryId")
    if source and is_new_source and is_own_self_harm(source.text, detect_entry_crisis(source)):
        return "first"
    if context.is_after_self_harm and context.message.has_cue("unsafe"):
        return "follow_up"
    previous_group = context.get_previous("selfHarm")
    if previous_group is None or context.intent in _DIARY_INTENTS:
        return None
    if _is_false_alarm(context):
        return None
    says_safe = context.message.has_cue("safe") and not context.message.has_cue("unsafe")
    is_exhausted = context.list_used("selfHarm")[-_MAX_FOLLOW_UPS:] == ["follow_up"] * 2
    if context.message.has_cue("unsafe") or not (says_safe or is_exhausted):
        return "follow_up"
    return None


def _build_self_harm_reply(context: Context, group: str) -> Reply:
    used_ids = context.list_used("question")
    texts = [*_DATA["self_harm"][group], *_DATA["self_harm"]["follow_up"]]
    text = min(texts, key=lambda text: used_ids.count(get_template_id(text)))
    metadata = {
        "version": METADATA_VERSION,
        "generator": "fixed",
        "question": get_template_id(text),
        "selfHarm": group,
        "sourceEntryId": context.request.source_entry_id,
        "isCrisis": True,
    }
    suggestions = tuple(_DATA["suggestions"]["self_harm"])
    return Reply(join_parts([render_template(text, {})]), "self_harm", suggestions, metadata)


def _find_valid_draft(drafts: Iterable[Draft], request: ReflectionRequest) -> Draft | None:
    attempts = islice(drafts, _ATTEMPT_COUNT)
    return next((draft for draft in attempts if not validate_reply(draft.segments, request)), None)


def _generate_draft(context: Context, model_url: str | None) -> Draft:
    ranked = rank_observations(context)
    request = context.request
    # Friends' quotes, crisis acknowledgements and support must be exact, so templates write them.
    is_support = ranked[0][0].kind in SUPPORT_KINDS
    if model_url and context.intent != "friends" and not (context.message_crisis or is_support):
        try:
            drafts = LlmGenerator(context, model_url).generate_drafts(ranked)
            return _find_valid_draft(drafts, request) or compose_neutral_draft(
                context, ranked[0][0]
            )
        except ModelUnavailableError as error:
            logger.warning("Companion model unavailable (%s); using templates", error)
    drafts = TemplateGenerator(context).generate_drafts(ranked)
    return _find_valid_draft(drafts, request) or compose_neutral_draft(context, ranked[0][0])


def _get_crisis_kind(
    context: Context, entry_ids: list[str], mentions_card: bool
) -> CrisisKind | None:
    relevant_ids = {*entry_ids, context.request.source_entry_id}
    kinds = (
        detect_entry_crisis(entry.source)
        for entry in context.entries
        if entry.source.id in relevant_ids
    )
    was_self_harm: CrisisKind | None = "self_harm" if context.get_previous("selfHarm") else None
    if context.is_after_self_harm:
        return context.detected_crisis or "self_harm"
    # A reply that refers to the support card must come with it.
    referred: CrisisKind | None = "abuse" if mentions_card else None
    return context.detected_crisis or next(filter(None, kinds), was_self_harm or referred)


def _list_suggestions(context: Context) -> tuple[str, ...]:
    is_new = len(context.diary) < _MIN_ENTRIES_FOR_TRENDS
    group = "danger" if context.is_dangerous else "new_diary" if is_new else "default"
    if context.is_after_self_harm:
        group = "self_harm"
    sent = {context.request.message, *(turn.message for turn in context.request.turns)}
    suggestions = sorted(_DATA["suggestions"][group], key=sent.__contains__)
    return tuple(suggestions[:_SUGGESTION_COUNT])


def generate_reply(request: ReflectionRequest, model_url: str | None = None) -> Reply:
    """Return the reply to `request.message`. Raises EmptyDiaryError for a diary with no entries.

    Blocks, for up to 10 s when `model_url` is set: call it from a worker thread, not an event loop.
    """
    if not request.entries:
        raise EmptyDiaryError("request.entries is empty")
    context = build_context(request)
    context = replace(context, is_after_self_harm=_is_after_self_harm(context))
    if group := _select_self_harm_group(context):
        return _build_self_harm_reply(context, group)
    draft = _generate_draft(context, model_url)
    observation = draft.observation
    quoted_ids = [s.entry_id for s in draft.segments if isinstance(s, QuoteSegment)]
    entry_ids = list(dict.fromkeys([observation.entry.source.id, *quoted_ids]))
    own_texts = (s.text for s in draft.segments if isinstance(s, TextSegment))
    mentions_card = context.is_dangerous and any("support card" in text for text in own_texts)
    crisis_kind = _get_crisis_kind(context, entry_ids, mentions_card)
    metadata = {
        "version": METADATA_VERSION,
        "generator": draft.generator,
        "intent": context.intent,
        "opening": draft.opening_id,
        "question": draft.question_id,
        "observation": get_observation_key(observation),
        "observationKind": observation.kind,
        "theme": observation.theme,
        "entryIds": entry_ids,
        "responseIds": [s.response_id for s in draft.segments if isinstance(s, ResponseSegment)],
        "sourceEntryId": request.source_entry_id,
        "isCrisis": crisis_kind is not None,
        "isCrisisMessage": context.message_crisis is not None,
    }
    return Reply(draft.segments, crisis_kind, _list_suggestions(context), metadata)
