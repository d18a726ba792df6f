"""The message's intent, corrected with what only the request shows."""

from tuckleaf.companion.catalog import INTENTS
from tuckleaf.companion.message import Message
from tuckleaf.companion.text import fold_text
from tuckleaf.companion.types import ReflectionRequest

QUESTION_INTENTS = frozenset(
    {"advice", "verdict", "doubt", "motive", "topic", "trend", "positives", "overview", "friends"}
)
# These ask the diary for something, which the observation itself answers.
SEARCH_INTENTS = frozenset({"topic", "trend", "positives"})
_STATEMENT_INTENTS = frozenset({"disclosure", "event", "pushback"})
_MIN_INTENT_PROBABILITY = 0.25
_MIN_NICKNAME_LENGTH = 3


def _asks_about_responses(request: ReflectionRequest, message: Message) -> bool:
    nicknames = (fold_text(response.nickname) for response in request.responses)
    is_named = any(
        len(nickname) >= _MIN_NICKNAME_LENGTH and nickname in message.folded_text
        for nickname in nicknames
    )
    is_asked = message.intent == "friends" or (is_named and message.intent in QUESTION_INTENTS)
    return not request.turns or is_asked


def _generalize_intent(message: Message) -> str:
    """Return the predicted intent or, when it is unlikely, one that suits any message."""
    probabilities = dict(zip(INTENTS, message.intent_probabilities.tolist(), strict=True))
    if probabilities.get(message.intent, 1) >= _MIN_INTENT_PROBABILITY:
        return message.intent
    is_question = sum(probabilities[intent] for intent in QUESTION_INTENTS) > 0.5
    return "open" if is_question or message.text.endswith("?") else "disclosure"


def resolve_intent(request: ReflectionRequest, message: Message, is_crisis: bool) -> str:
    """Return one of `INTENTS`, or "open", "safe_now", "foreign" or "wordless"."""
    if request.responses and not is_crisis and _asks_about_responses(request, message):
        return "friends"
    if request.turns and request.turns[-1].metadata.get("selfHarm") and message.has_cue("safe"):
        return "safe_now"
    intent = _generalize_intent(message)
    if intent == "friends":
        intent = "topic"
    if intent == "identity" and not message.has_cue("about_app"):
        intent = "open"
    if intent == "complaint" and message.has_cue("decision"):
        intent = "advice"
    if is_crisis and intent not in QUESTION_INTENTS | _STATEMENT_INTENTS:
        return "event"
    return "overview" if intent == "agreement" and not request.turns else intent
