"""Which questions suit a reply, in order of preference."""

from tuckleaf.companion.catalog import DETAILS, MOMENTS, REACTIONS
from tuckleaf.companion.context import Context
from tuckleaf.companion.observations import Observation
from tuckleaf.companion.observations.details import find_detail
from tuckleaf.companion.observations.support import SUPPORT_KINDS, mentions_contact
from tuckleaf.companion.openings import find_search_outcome
from tuckleaf.companion.text import load_data

_DATA = load_data("questions")
QUESTIONS: dict[str, list[str]] = _DATA["observations"] | _DATA["intents"] | _DATA["safety"]
# These ask nothing about the user's own part, or about a good moment.
_DANGER_SAFE_KINDS = ("trend", "promise", "apology", "calm_words", "repeated_phrase", "adjustment")
_MIN_DETAIL_PROBABILITY = 0.4


def _prefix_questions(key: str) -> list[str]:
    """Return enough distinct questions, with no slot to fill, for the longest session."""
    texts = QUESTIONS[key]
    leads = _DATA["leads"][key]
    return texts + [f"{lead}, {text[0].lower()}{text[1:]}" for lead in leads for text in texts]


NEUTRAL_QUESTIONS = _prefix_questions("neutral")
_SUPPORT_QUESTIONS = _prefix_questions("support")


def _list_concern_questions(context: Context) -> list[str]:
    concern = context.concern
    if concern is None:
        return []
    is_guarded = context.has_explicit_danger and concern.danger_questions
    return list(concern.danger_questions if is_guarded else concern.questions)


def _list_observation_questions(context: Context, observation: Observation) -> list[str]:
    """Return the questions of the finding, and then of the last entry that it quotes."""
    questions: list[str] = []
    if observation.topic in DETAILS:
        questions += DETAILS[observation.topic].questions
    if observation.kind in _DANGER_SAFE_KINDS or not context.has_explicit_danger:
        questions += QUESTIONS.get(observation.template_key, [])
    entry = observation.quoted_entries[-1]
    for group in (REACTIONS, MOMENTS):
        key = find_detail(context, entry, group)
        if key and entry.details[key] >= _MIN_DETAIL_PROBABILITY:
            questions += DETAILS[key].questions
    return questions


def _list_danger_questions(context: Context, observation: Observation) -> list[str]:
    if observation.is_withheld:
        key = "danger_discreet" if observation.variant == "support_withheld" else "danger_disclosed"
        return QUESTIONS[key] + _SUPPORT_QUESTIONS
    if observation.kind == "unrecorded_harm" or (context.message_crisis and not context.concern):
        return [*QUESTIONS["danger_disclosed"], *QUESTIONS["danger"]]
    questions = _list_concern_questions(context)
    if context.is_discreet:
        questions += QUESTIONS["danger_discreet"]
    questions += QUESTIONS.get(f"{context.intent}_danger", [])
    if context.intent in ("event", "disclosure", "pushback"):
        questions += QUESTIONS["danger_safety"]
    questions += _list_observation_questions(context, observation)
    return questions + QUESTIONS["danger_safety"] + QUESTIONS["danger"]


def _list_reply_questions(context: Context, observation: Observation) -> list[str]:
    if observation.kind in SUPPORT_KINDS:
        questions = QUESTIONS["danger_disclosed"] * bool(context.message_crisis)
        questions += QUESTIONS["support_contact"] * mentions_contact(context)
        return questions + _SUPPORT_QUESTIONS
    if context.has_explicit_danger:
        return _list_danger_questions(context, observation)
    questions = _list_concern_questions(context)
    if find_search_outcome(context, observation) == "topic_none":
        questions += QUESTIONS["topic_none"]
    questions += QUESTIONS["friends"] * (context.intent == "friends")
    questions += _list_observation_questions(context, observation)
    return questions + QUESTIONS.get(context.intent, []) + QUESTIONS["entry"]


def list_questions(context: Context, observation: Observation) -> list[str]:
    request = context.message.practical_request
    return (QUESTIONS[request] if request else []) + _list_reply_questions(context, observation)
