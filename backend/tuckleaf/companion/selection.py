"""Which groups of openings and questions suit a message and an observation, best first."""

import re

from tuckleaf.companion.context import Context
from tuckleaf.companion.lexicon import THEMES, find_cue
from tuckleaf.companion.observations import Observation
from tuckleaf.companion.retrieval import MIN_MATCH, Anchor, find_subject, list_message_themes

_ABOUT_OTHER_PERSON = re.compile(r"\b(he|she|they|he'?s|she'?s|we|we'?re|we'?ve)\b")
# Their own question follows from the observation more closely than the intent's would.
_POINTED_KINDS = frozenset(
    {"excuse", "self_blame", "unsaid", "shrinking", "calm_words", "repeated_phrase", "promise"}
    | {
        "apology",
        "unfounded_worry",
        "stated_gap",
        "trend",
        "balance",
        "bid",
        "own_question",
    }
)
# (cue in the message, opening key), tried before the intent's own openings.
_CUED_OPENINGS = {
    "motive": [("prediction", "prediction")],
    "doubt": [("blame", "doubt_blame")],
    "overview": [("why", "overview_why")],
    "unsure": [("refusal", "unsure_refusal"), ("negative", "unsure_negative")],
    "greeting": [("about_companion", "greeting_asked")],
    "identity": [("privacy", "identity_privacy")],
    "goodbye": [("thanks", "goodbye_thanks")],
}
_SLOT_OPENINGS = {
    "advice": ["advice_decision", "advice_method"],
    "verdict": ["verdict_term"],
    "doubt": ["doubt_term"],
    "disclosure": ["disclosure_echo", "disclosure_feeling"],
    "event": ["event_echo"],
    "good_news": ["good_news_echo"],
    "pushback": ["pushback_echo"],
}


def _find_search_outcome(context: Context, observation: Observation) -> str | None:
    """Return the key that says how little a request for a topic, trend or good moment found."""
    if context.intent == "topic":
        return {0: "topic_none", 1: "topic_single"}.get(len(find_subject(context).entries))
    if context.intent == "trend":
        return None if observation.kind == "trend" else "trend_short"
    if context.intent == "positives":
        if context.is_dangerous:
            return "positives_danger"
        good_count = len(context.select_by_tone("good"))
        return {0: "positives_none", 1: "positives_single"}.get(good_count)
    return None


def _mentions_leaving(context: Context) -> bool:
    return context.intent == "disclosure" and "leaving" in context.message.themes


def _is_own_news(context: Context) -> bool:
    is_about_other = _ABOUT_OTHER_PERSON.search(context.message.folded_text)
    return context.intent == "good_news" and not is_about_other


def _list_danger_openings(context: Context) -> list[str]:
    intent = context.intent
    if context.message_crisis:
        if intent == "pushback":
            return ["crisis_pushback"]
        is_answered = intent in ("advice", "verdict", "doubt") and context.message.echo is None
        return (
            ["leaving_danger"] * _mentions_leaving(context)
            + [f"{intent}_danger"] * is_answered
            + ["crisis_echo", "crisis"]
        )
    if _is_own_news(context):
        return []
    return ["leaving_danger"] * _mentions_leaving(context) + [f"{intent}_danger"]


def list_opening_keys(context: Context, observation: Observation, anchor: Anchor) -> list[str]:
    """An empty list means that the observation itself answers the message."""
    intent, message = context.intent, context.message
    if intent in ("topic", "trend", "positives") and not (context.message_crisis and message.echo):
        outcome = _find_search_outcome(context, observation)
        if outcome == "topic_none":
            theme = find_subject(context).theme
            is_nearby = anchor.match >= MIN_MATCH / 2
            if theme and THEMES[theme].tone == "hard":
                return ["topic_nearest" if is_nearby else outcome, "topic_unknown"]
            return ["topic_unnamed" if is_nearby else "topic_unnamed_other", "topic_unknown"]
        return [outcome] if outcome else []
    keys = _list_danger_openings(context) if context.is_dangerous else []
    if context.message_crisis:
        return keys
    keys += [key for cue, key in _CUED_OPENINGS.get(intent, []) if message.has_cue(cue)]
    if not context.request.turns:
        keys += ["unsure_first"] * (intent == "unsure")
        is_source = observation.entry.source.id == context.request.source_entry_id
        keys += ["overview_source"] * (intent == "overview" and is_source)
    if intent == "overview" and len(context.diary) == 1:
        keys.append("overview_before" if message.has_cue("before") else "overview_single")
    if intent == "pushback" and find_cue("claims", message.folded_text) == "skewed":
        keys.append("pushback_skewed")
    if intent == "event" and anchor.match < MIN_MATCH / 2 and len(context.diary) > 1:
        keys.append("event_unmatched")
    return [*keys, *_SLOT_OPENINGS.get(intent, []), intent]


def _list_danger_questions(context: Context, observation: Observation) -> list[str]:
    intent, frame = context.intent, context.message.frame
    keys = ["danger_leaving"] * _mentions_leaving(context)
    keys += ["danger_own_news"] * _is_own_news(context)
    keys += ["frame.fear_of_other"] * (frame == "fear_of_other")
    if context.message_crisis and context.message.echo and intent != "pushback":
        return ["danger_disclosed", *keys, "danger"]
    if intent == "disclosure":
        is_safe_frame = frame not in ("fear", "would_say", "not_want", "avoidance", "obligation")
        keys += [f"frame.{frame}"] * is_safe_frame + ["disclosure_feeling", "danger_disclosure"]
    if intent == "topic" and not find_subject(context).entries:
        keys.append("topic_none")
    keys += ["danger_decision"] * (intent == "advice")
    return [*keys, f"danger_{observation.kind}", f"danger_{intent}", "danger"]


def _list_intent_questions(context: Context, observation: Observation) -> list[str]:
    intent = context.intent
    if intent == "motive" and context.message.has_cue("prediction"):
        return ["prediction"]
    if observation.entry.tone == "good" and intent in ("verdict", "doubt", "motive", "pushback"):
        return ["verdict_good"]
    return [intent]


def list_question_keys(context: Context, observation: Observation, anchor: Anchor) -> list[str]:
    if context.is_dangerous:
        return _list_danger_questions(context, observation)
    intent, tone = context.intent, observation.entry.tone
    variant = observation.variant.replace("_unrated", "").removesuffix("_only")
    own_keys = [variant, observation.kind]
    themes = [observation.theme] if observation.theme else list(anchor.themes)
    theme_keys = [f"theme.{key}" for key in themes if tone != "good" or THEMES[key].tone == "good"]
    intent_keys = _list_intent_questions(context, observation)
    if intent == "disclosure":
        keys = [f"frame.{context.message.frame}", "disclosure_feeling", *intent_keys]
    elif intent == "event":
        behaviours = [key for key in list_message_themes(context) if THEMES[key].tone == "hard"]
        pointed_keys = own_keys * (observation.kind in ("promise", "apology", "unfounded_worry"))
        keys = [*pointed_keys, *(f"theme.{key}" for key in behaviours), *intent_keys]
    elif intent in ("good_news", "unsure", "greeting", "goodbye", "friends", "safe_now"):
        keys = intent_keys
    elif (outcome := _find_search_outcome(context, observation)) and "single" not in outcome:
        keys = [outcome]
    elif intent == "advice" and observation.kind not in ("calm_words", "repeated_phrase"):
        keys = ["advice_decision", *own_keys * (observation.kind in _POINTED_KINDS), "advice"]
    elif observation.kind in _POINTED_KINDS:
        keys = own_keys + intent_keys
    else:
        keys = intent_keys
    return [*keys, *own_keys, *theme_keys, f"entry_{tone}", "entry_neutral"]
