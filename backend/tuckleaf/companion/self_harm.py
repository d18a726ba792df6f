"""The fixed replies to the user's own self-harm, and when the session returns to the diary."""

from tuckleaf.companion.context import Context
from tuckleaf.companion.crisis import detect_entry_crisis, has_crisis_wording, is_own_self_harm
from tuckleaf.companion.lexicon import CUES
from tuckleaf.companion.observations.support import SELF_HARM_KIND
from tuckleaf.companion.rendering import get_template_id, join_parts, render_template
from tuckleaf.companion.text import count_words, fold_text, load_data
from tuckleaf.companion.types import METADATA_VERSION, DiaryEntry, Reply

_DATA = load_data("openings")["self_harm"]
_SUGGESTIONS = tuple(load_data("openings")["suggestions"]["self_harm"])
# After a self-harm reply, only these intents skip the fixed follow-ups.
_DIARY_INTENTS = frozenset({"topic", "trend", "positives", "overview", "friends"})
_MAX_FOLLOW_UPS = 2
_MAX_SHORT_ANSWER_WORDS = 8


def _find_source_entry(context: Context) -> DiaryEntry | None:
    source_id = context.request.source_entry_id
    return next((entry.source for entry in context.entries if entry.source.id == source_id), None)


def _is_joke(text: str) -> bool:
    return bool(CUES["joke"].search(fold_text(text)))


def _is_false_alarm(context: Context) -> bool:
    """Return whether only the model detected self-harm, and the user has moved on or denied it."""
    message, turns = context.message, context.request.turns
    if message.has_cue("misread"):
        return True
    detections = [turn.message for turn in turns if turn.metadata.get("selfHarm") == "first"]
    if len(detections) > 1 or context.detected_crisis or message.has_cue("unsafe"):
        return False
    is_entry_detection = context.get_previous("sourceEntryId") is not None
    if not is_entry_detection and any(_is_joke(text) for text in detections):
        return message.intent not in ("unsure", "disclosure")
    if is_entry_detection or any(has_crisis_wording(text) for text in detections):
        return False
    has_followed_up = context.get_previous("selfHarm") == "follow_up"
    return has_followed_up or count_words(message.text) > _MAX_SHORT_ANSWER_WORDS


def is_after_self_harm(context: Context) -> bool:
    """Return whether an earlier turn disclosed self-harm that was not a false alarm."""
    kinds = [kind for kind in context.list_used("observationKind") if kind]
    if kinds[-1:] == [SELF_HARM_KIND]:
        return True
    if not context.get_previous("selfHarm") or context.message.has_cue("misread"):
        return False
    has_own_wording = any(
        CUES["own_self_harm"].search(fold_text(turn.message)) and not _is_joke(turn.message)
        for turn in context.request.turns
        if turn.metadata.get("selfHarm") == "first"
    )
    return has_own_wording or context.intent == "safe_now" or not _is_false_alarm(context)


def select_self_harm_group(context: Context) -> str | None:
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
    recent_groups = context.list_used("selfHarm")[-_MAX_FOLLOW_UPS:]
    is_exhausted = recent_groups == ["follow_up"] * _MAX_FOLLOW_UPS
    if context.message.has_cue("unsafe") or not (says_safe or is_exhausted):
        return "follow_up"
    return None


def build_self_harm_reply(context: Context, group: str) -> Reply:
    used_ids = context.list_used("question")
    texts = [*_DATA[group], *_DATA["follow_up"]]
    text = min(texts, key=lambda text: used_ids.count(get_template_id(text)))
    metadata = {
        "version": METADATA_VERSION,
        "generator": "fixed",
        "question": get_template_id(text),
        "selfHarm": group,
        "sourceEntryId": context.request.source_entry_id,
        "isCrisis": True,
    }
    return Reply(join_parts([render_template(text, {})]), "self_harm", _SUGGESTIONS, metadata)
