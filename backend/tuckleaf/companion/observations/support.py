"""The observation for turns in which a painful quote could harm or deter the user."""

from tuckleaf.companion.context import Context
from tuckleaf.companion.crisis import has_crisis_wording
from tuckleaf.companion.entries import AnalyzedEntry
from tuckleaf.companion.lexicon import CUES, STOP_WORDS, THEMES
from tuckleaf.companion.observations.base import Observation, quote_inline

SELF_HARM_KIND = "self_harm_support"
CONTACT_KIND = "contact_support"
SUPPORT_KINDS = (SELF_HARM_KIND, CONTACT_KIND)
# Quotes only the first word of the entry, because every reply must cite one.
WITHHELD_VARIANT = "support_withheld"
_MAX_WORD_LENGTH = 30
_THREAT_DETAILS = frozenset({"ultimatum", "life_threat", "intimidation", "dependence"})


def is_deterrent(entry: AnalyzedEntry) -> bool:
    """Return whether `entry` records a threat, or a claim that seeking help is futile."""
    has_wording = CUES["request"]["deterrent"].search(entry.folded_text)
    return bool(has_wording or entry.details.keys() & _THREAT_DETAILS)


def mentions_contact(context: Context) -> bool:
    """Return whether the user says that she may contact a third party."""
    return bool(CUES["request"]["contact_plan"].search(context.message.subject_text))


def _is_safe_to_quote(context: Context, entry: AnalyzedEntry) -> bool:
    has_hard_theme = any(THEMES[key].tone == "hard" for key in entry.themes)
    if entry.tone == "hard" or has_hard_theme or entry.markers or is_deterrent(entry):
        return False
    if has_crisis_wording(entry.source.text):
        return False
    if "lifeline" in entry.details:
        return not context.is_discreet
    if context.is_dangerous:
        return entry.is_about_writer and entry.feeling is not None
    return entry.tone == "good"


def _rank_withheld_entry(entry: AnalyzedEntry) -> tuple[bool, bool, bool, int]:
    """Prefer an entry without a threat or crisis flag, whose first word is a stop word."""
    has_neutral_start = entry.folded_text.split()[0] in STOP_WORDS
    return not is_deterrent(entry), not entry.is_crisis, has_neutral_start, entry.index


def observe_support(context: Context, kind: str) -> Observation:
    """Return an observation of `kind` that quotes no painful text and infers nothing."""
    entries = [entry for entry in context.entries if _is_safe_to_quote(context, entry)]
    if not entries:
        entry = max(context.entries, key=_rank_withheld_entry)
        word = quote_inline(entry, entry.source.text.split()[0][:_MAX_WORD_LENGTH])
        return Observation(kind, WITHHELD_VARIANT, entry, 0.0, slots={"word": word})
    used_ids = context.list_used("entryIds")
    entry = max(entries, key=lambda e: (-used_ids.count(e.source.id), "lifeline" in e.details))
    return Observation(kind, "support", entry, 0.0)
