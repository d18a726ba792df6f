"""The observation for turns in which a painful quote could harm or deter the user."""

from tuckleaf.companion.context import Context
from tuckleaf.companion.crisis import has_crisis_wording
from tuckleaf.companion.entries import AnalyzedEntry
from tuckleaf.companion.lexicon import CUES, STOP_WORDS, THEMES
from tuckleaf.companion.observations.base import Observation, withhold_entry

SELF_HARM_KIND = "self_harm_support"
CONTACT_KIND = "contact_support"
SUPPORT_KINDS = (SELF_HARM_KIND, CONTACT_KIND)
_THREAT_DETAILS = frozenset({"threat", "life_threat", "intimidation"})


def is_deterrent(entry: AnalyzedEntry) -> bool:
    """Return whether `entry` records a threat, or a claim that seeking help is futile."""
    has_wording = CUES["deterrent"].search(entry.folded_text)
    return bool(has_wording or entry.details.keys() & _THREAT_DETAILS)


def mentions_contact(context: Context) -> bool:
    """Return whether the user says that she may contact a third party."""
    return context.message.has_cue("contact_plan")


def _is_safe_to_quote(context: Context, entry: AnalyzedEntry) -> bool:
    has_hard_theme = any(THEMES[key].tone == "hard" for key in entry.themes)
    if entry.is_unsafe or has_hard_theme or is_deterrent(entry):
        return False
    if has_crisis_wording(entry.source.text):
        return False
    if context.is_dangerous and _is_about_help(entry):
        return not context.is_discreet
    return entry.tone == "good" and not context.is_dangerous


def _is_about_help(entry: AnalyzedEntry) -> bool:
    """Return whether `entry` records another person's concern, or a step of the user's own."""
    return entry.feeling != 1 and bool(entry.details.keys() & {"outside_view", "own_step"})


def _rank_withheld_entry(entry: AnalyzedEntry) -> tuple[bool, bool, bool, int]:
    """Prefer an entry without a threat or crisis flag, whose first word is a stop word."""
    has_neutral_start = entry.folded_text.split()[0] in STOP_WORDS
    return not is_deterrent(entry), not entry.is_crisis, has_neutral_start, entry.index


def observe_support(context: Context, kind: str) -> Observation:
    """Return an observation of `kind` that quotes no painful text and infers nothing."""
    entries = [entry for entry in context.entries if _is_safe_to_quote(context, entry)]
    records = [entry for entry in context.select_by_tone("hard") if not is_deterrent(entry)]
    if context.message_crisis:
        records = [entry for entry in records if entry.is_unsafe]
    if kind == CONTACT_KIND and records and not context.is_discreet:
        return Observation(kind, max(records, key=context.get_relevance), variant="support_record")
    if not entries:
        entry = max(context.entries, key=_rank_withheld_entry)
        return withhold_entry(kind, entry, "support_withheld")
    used_ids = context.list_used("entryIds")
    entry = max(entries, key=lambda e: (-used_ids.count(e.source.id), context.get_relevance(e)))
    return Observation(kind, entry, variant="support")
