"""Which groups of openings and questions suit a message and an observation, best first."""

import re

from tuckleaf.companion.concerns import CONCERNS
from tuckleaf.companion.context import Context
from tuckleaf.companion.intent import QUESTION_INTENTS
from tuckleaf.companion.lexicon import THEMES, find_cue
from tuckleaf.companion.observations import Observation
from tuckleaf.companion.observations.support import SUPPORT_KINDS, mentions_contact
from tuckleaf.companion.retrieval import MIN_MATCH, Anchor, find_subject

_ABOUT_OTHER_PERSON = re.compile(r"\b(he|she|they|he'?s|she'?s|we|we'?re|we'?ve)\b")
# Their own question follows from the observation more closely than the intent's would.
_POINTED_KINDS = frozenset(
    {"excuse", "self_blame", "unsaid", "shrinking", "calm_words", "repeated_phrase", "promise"}
    | {"apology", "unfounded_worry", "stated_gap", "trend", "balance", "bid", "own_question"}
    | {"detail", "borrowed_word", "repair", "own_entry", "added_feeling", "sequel"}
    | {
        "last_line",
        "duration",
        "linked_word",
        "distance",
        "recovery",
        "entry_kind",
        "reported_words",
    }
)
# Their questions concern only the entry, so they leave a question in the message unanswered.
_FORM_KINDS = ("last_line", "duration", "own_entry", "entry_kind", "reported_words")
_WORDING_KINDS = ("calm_words", "repeated_phrase", "self_blame", "excuse", "unsaid")
# Their own question already answers the message, so it precedes the concern's.
_DECISIVE_KINDS = ("borrowed_word", "stated_gap")
# These messages bring no subject, so the question comes from the entry.
_SUBJECTLESS_INTENTS = frozenset(
    {"greeting", "goodbye", "agreement", "identity", "complaint", "overview", "topic", "positives"}
    | {"override", "foreign", "wordless", "open"}
)
_DANGER_SAFE_THEMES = (
    *("violence", "control", "fear", "temper", "criticism", "silence", "drinking", "money"),
    *("appearance", "guilt_trip", "dismissal", "inattention", "lying", "exclusion"),
)
_SUBJECT_THEMES = ("credit", "favours", "arguing", "money", "chores", "drinking", "appearance")
# Their questions make sense only after their own remark.
_REMARK_DEPENDENT_DETAILS = ("exact_words", "respite", "unasked", "mixed", "outside_view")
_MAX_SHORT_DIARY_ENTRIES = 3
_DANGER_SAFE_KINDS = (
    "repeated_phrase",
    "own_entry",
    "own_question",
    "apology",
    "promise",
    "last_line",
    "duration",
    "linked_word",
    "entry_kind",
    "missing_reaction",
    "carrying_word",
    "rating",
    "trend",
)
_UNSAFE_FRAMES = ("want", "fear", "fear_of", "would_say", "not_want", "avoidance", "obligation")
_FORMULAIC_INTENTS = ("identity", "goodbye", "foreign")
_ADVANCES = CONCERNS["wrong_signal"]
# (cue in the message, opening key), tried before the intent's own openings.
_CUED_OPENINGS = {
    "motive": [("prediction", "prediction")],
    "doubt": [("blame", "doubt_blame")],
    "overview": [("why", "overview_why")],
    "unsure": [("refusal", "unsure_refusal"), ("negative", "unsure_negative")],
    "greeting": [("about_companion", "greeting_asked")],
    "identity": [("privacy", "identity_privacy")],
    "goodbye": [("night", "goodbye_night"), ("thanks", "goodbye_thanks")],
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


def _list_safety_concern_keys(context: Context) -> list[str]:
    concern = context.concern
    return [f"concern.{concern.key}"] if concern and concern.danger == "only" else []


def _list_danger_openings(context: Context) -> list[str]:
    return [*_list_safety_concern_keys(context), *_list_danger_intent_openings(context)]


def _list_danger_intent_openings(context: Context) -> list[str]:
    intent = context.intent
    if context.message_crisis:
        if intent == "pushback":
            return ["crisis_pushback"]
        is_answered = (
            intent in ("advice", "verdict", "doubt", "motive") and not context.message.echo
        )
        return (
            ["leaving_danger"] * _mentions_leaving(context)
            + [f"{intent}_danger"] * is_answered
            + ["crisis_echo", "crisis"]
        )
    if _is_own_news(context):
        return []
    return ["leaving_danger"] * _mentions_leaving(context) + [f"{intent}_danger"]


def _list_search_openings(context: Context, observation: Observation, anchor: Anchor) -> list[str]:
    outcome = _find_search_outcome(context, observation)
    if outcome != "topic_none":
        return [outcome] if outcome else []
    theme = find_subject(context).theme
    is_nearby = anchor.match >= MIN_MATCH / 2
    if theme and THEMES[theme].tone:
        return ["topic_nearest" if is_nearby else outcome, "topic_unknown"]
    return ["topic_unnamed" if is_nearby else "topic_unnamed_other", "topic_unknown"]


def _list_safety_openings(context: Context, observation: Observation) -> list[str]:
    is_support = observation.kind in SUPPORT_KINDS
    if observation.kind == "unrecorded_harm" or (is_support and context.message_crisis):
        return [*_list_danger_openings(context), "crisis"]
    if not is_support or context.is_discreet or context.intent in _FORMULAIC_INTENTS:
        return []
    keys = _list_safety_concern_keys(context) + ["support_contact"] * mentions_contact(context)
    return [*keys, *["safe_now"] * (context.intent == "safe_now"), observation.kind]


def list_opening_keys(context: Context, observation: Observation, anchor: Anchor) -> list[str]:
    """An empty list means that the observation itself answers the message."""
    intent, message = context.intent, context.message
    if safety_keys := _list_safety_openings(context, observation):
        return safety_keys
    if intent in ("topic", "trend", "positives") and not (context.message_crisis and message.echo):
        return _list_search_openings(context, observation, anchor)
    keys = _list_danger_openings(context) if context.is_dangerous else []
    concern = context.concern
    if context.message_crisis:
        return keys
    if context.is_dangerous and not context.has_explicit_danger and intent != "doubt":
        keys = [key for key in keys if key.startswith("concern.") or key == "good_news_danger"]
    if concern and (intent not in QUESTION_INTENTS or concern.answers_question):
        keys.append(f"concern.{concern.key}")
    keys += [key for cue, key in _CUED_OPENINGS.get(intent, []) if message.has_cue(cue)]
    if not context.request.turns:
        keys += ["unsure_first"] * (intent == "unsure")
        keys += ["disclosure_greeted"] * (intent == "disclosure" and message.has_cue("salutation"))
        is_source = observation.entry.source.id == context.request.source_entry_id
        keys += ["overview_source"] * (intent == "overview" and is_source)
    if intent == "overview" and len(context.diary) == 1:
        keys.append("overview_before" if message.has_cue("before") else "overview_single")
    if intent == "pushback" and find_cue("claims", message.folded_text) == "skewed":
        keys.append("pushback_skewed")
    return [*keys, *_SLOT_OPENINGS.get(intent, []), intent]


def _list_concern_questions(context: Context) -> list[str]:
    return [f"concern.{context.concern.key}"] if context.concern else []


def _list_danger_questions(context: Context, observation: Observation) -> list[str]:
    intent, frame, concern = context.intent, context.message.frame, context.concern
    keys = ["danger_leaving"] * _mentions_leaving(context)
    if concern and concern.danger == "only":
        keys += _list_concern_questions(context)
    keys += ["frame.fear_of_other"] * (frame == "fear_of_other")
    keys += ["concern.interrupted"] * (context.is_discreet and intent == "goodbye")
    if observation.kind == "unrecorded_harm":
        return [*keys, "danger_disclosed", "danger_told", "danger_after", "danger_unsure"]
    if context.message_crisis and intent in ("event", "disclosure"):
        is_violent = "violence" in context.message.themes
        keys += ["danger_disclosed"] if is_violent else _list_concern_questions(context)
        return [*keys, "danger_told", "danger_disclosed", "danger_safety", "danger"]
    keys += ["danger_own_news"] * _is_own_news(context) + _list_concern_questions(context)
    if intent == "disclosure":
        keys += [f"frame.{frame}"] * (frame not in _UNSAFE_FRAMES) + ["disclosure_feeling"]
    if intent == "topic" and not find_subject(context).entries:
        keys.append("topic_none")
    safety_keys = [f"danger_{intent}", "danger_safety"] * context.has_explicit_danger
    keys += ["danger_decision"] * (intent == "advice" and context.has_explicit_danger)
    keys += [f"detail.{observation.note}"] * (observation.kind == "detail")
    keys += [observation.variant, observation.kind] * (observation.kind in _DANGER_SAFE_KINDS)
    entry = observation.entry
    themes = [f"theme.{key}" for key in _DANGER_SAFE_THEMES if key in entry.themes]
    keys += [f"danger_{observation.kind}", *safety_keys[:1], *safety_keys * entry.is_crisis]
    keys += [intent] * (intent in ("disclosure", "event"))
    return [*keys, *themes, *safety_keys, "danger"]


def _list_intent_questions(context: Context, observation: Observation) -> list[str]:
    intent = context.intent
    if intent == "motive" and context.message.has_cue("prediction"):
        return ["prediction"]
    if observation.entry.tone == "good" and intent in ("verdict", "doubt", "motive", "pushback"):
        return ["verdict_good"]
    return [intent]


def _list_entry_questions(observation: Observation, anchor: Anchor) -> list[str]:
    """Return the keys for the quoted entry's details and themes, the observation's own first."""
    entry = observation.entry
    behaviours = [key for key in entry.themes if THEMES[key].is_behaviour]
    themes = [observation.theme, *anchor.themes, *behaviours]
    themes += [key for key in _SUBJECT_THEMES if entry.themes.get(key, (0, 0))[1]]
    keys = [
        f"theme.{key}"
        for key in themes
        if key in entry.themes and (entry.tone != "good" or THEMES[key].tone == "good")
    ]
    details = [f"detail.{key}" for key in entry.details if key not in _REMARK_DEPENDENT_DETAILS]
    # With two cards, a question about "that moment" would be ambiguous.
    return [*details * (observation.other is None), *keys]


def _is_self_blame_for_advances(context: Context, observation: Observation) -> bool:
    is_advance = _ADVANCES.evidence and _ADVANCES.evidence.search(observation.entry.folded_text)
    is_self_blame = context.message.has_cue("blame") or context.intent == "doubt"
    return bool(_ADVANCES.pattern.search(context.message.subject_text)) or bool(
        is_advance and is_self_blame
    )


def list_question_keys(context: Context, observation: Observation, anchor: Anchor) -> list[str]:
    if observation.kind in SUPPORT_KINDS:
        keys = ["danger_told"] if context.message_crisis else []
        keys += ["support_contact"] * mentions_contact(context)
        return [*_list_safety_concern_keys(context), *keys, "support", "support_extended"]
    if _is_self_blame_for_advances(context, observation) and not context.message_crisis:
        return [*_list_safety_concern_keys(context), f"concern.{_ADVANCES.key}", "support"]
    if context.is_dangerous:
        return _list_danger_questions(context, observation)
    intent, kind = context.intent, observation.kind
    variant = observation.variant.replace("_unrated", "").removesuffix("_only")
    own_keys = [f"detail.{observation.note}"] if kind == "detail" else [variant, kind]
    pointed_keys = own_keys * (kind in _POINTED_KINDS)
    entry_keys = _list_entry_questions(observation, anchor)
    intent_keys = _list_intent_questions(context, observation)
    keys = own_keys * (kind in _DECISIVE_KINDS) + _list_concern_questions(context)
    outcome = _find_search_outcome(context, observation)
    if outcome and "single" not in outcome:
        theme = find_subject(context).theme if outcome == "topic_none" else None
        keys += ["topic_none_good"] * bool(theme and THEMES[theme].tone == "good")
        keys.append(outcome)
    elif intent == "disclosure":
        keys += [f"frame.{context.message.frame}", "disclosure_feeling"]
        is_on_subject = kind == "detail" and anchor.match >= MIN_MATCH
        keys += [*pointed_keys * (is_on_subject or kind in _WORDING_KINDS), *intent_keys]
    elif intent == "event":
        behaviours = [key for key in anchor.themes if THEMES[key].tone == "hard"]
        keys += own_keys * (kind in ("promise", "apology", "unfounded_worry"))
        keys += [*(f"theme.{key}" for key in behaviours), *intent_keys]
    elif intent in ("good_news", "friends", "safe_now"):
        keys += intent_keys
    elif intent in ("advice", "unsure"):
        keys += [
            *["advice_decision", "advice_method"] * (intent == "advice"),
            *pointed_keys,
            *own_keys,
            *intent_keys,
        ]
    elif intent in _SUBJECTLESS_INTENTS:
        keys += [*pointed_keys, *own_keys, *entry_keys]
        keys += ["short_diary"] * (len(context.diary) <= _MAX_SHORT_DIARY_ENTRIES)
    else:
        keys += [*pointed_keys * (kind not in _FORM_KINDS), *intent_keys]
    return [*keys, *own_keys, *entry_keys, f"entry_{observation.entry.tone}", "entry_neutral"]
