"""Observations of harm, in the diary or disclosed in the session."""

from tuckleaf.companion.catalog import ACUTE_CONCERNS
from tuckleaf.companion.context import Context
from tuckleaf.companion.crisis import describes_danger, has_crisis_wording, reports_violence
from tuckleaf.companion.danger import is_corroborated_crisis, is_credible_crisis, records_harm
from tuckleaf.companion.entries import AnalyzedEntry
from tuckleaf.companion.observations.base import Observation, select_other, withhold_entry
from tuckleaf.companion.text import fold_text

_RELATED_THEMES = frozenset({"temper", "control"})
# These ask about the diary itself, so a disclosure earlier in the session does not replace them.
_LOOKUP_INTENTS = ("topic", "trend", "positives", "overview", "friends", "identity")


def _is_harm_entry(entry: AnalyzedEntry) -> bool:
    return records_harm(entry) or (is_credible_crisis(entry) and is_corroborated_crisis(entry))


def _list_harm_entries(context: Context) -> list[AnalyzedEntry]:
    return [entry for entry in context.entries if _is_harm_entry(entry)]


def observe_crisis_record(context: Context, entry: AnalyzedEntry) -> Observation | None:
    """The entry is one of several that record harm."""
    if not context.has_explicit_danger or not (entry.is_unsafe and _is_harm_entry(entry)):
        return None
    matches = _list_harm_entries(context)
    if len(matches) < 2:
        return None
    other = select_other(context, entry, matches)
    return Observation("crisis_record", entry, other=other, topic="harm", counted=matches)


def observe_crisis_entry(context: Context, entry: AnalyzedEntry) -> Observation | None:
    """The entry records harm, of a kind that the model does not name."""
    if not context.has_explicit_danger or not _is_harm_entry(entry):
        return None
    return Observation("crisis_entry", entry)


def observe_crisis_precedent(context: Context, entry: AnalyzedEntry) -> Observation | None:
    """The message discloses harm, and the entry records some too."""
    is_disclosure = context.message_crisis == "abuse" and context.intent in ("event", "disclosure")
    if not is_disclosure or not _is_harm_entry(entry):
        return None
    return Observation("crisis_precedent", entry)


def _is_disclosure_open(context: Context) -> bool:
    """Reported violence holds for the session, and other crisis wording for one further turn."""
    turns = context.request.turns
    return any(
        turn.metadata.get("observationKind") == "unrecorded_harm"
        and turn.metadata.get("isCrisisMessage")
        and (
            reports_violence(fold_text(turn.message))
            or (turn is turns[-1] and has_crisis_wording(turn.message))
        )
        for turn in turns
    )


def _is_related_to_harm(entry: AnalyzedEntry) -> bool:
    return entry.is_unsafe or bool(entry.themes.keys() & _RELATED_THEMES)


def _discloses_harm(context: Context) -> bool:
    """Return whether a crisis message reports harm, rather than only having a known concern.

    Fear, control or a threat counts only if no entry is related, which would be a precedent.
    """
    message = context.message
    if context.message_crisis is None:
        return False
    is_report = context.concern_key in (None, "harm_now", "happened_again")
    if reports_violence(message.folded_text) or (is_report and context.message_crisis == "abuse"):
        return True
    is_danger = context.concern_key in ACUTE_CONCERNS or describes_danger(message)
    return is_danger and not any(map(_is_related_to_harm, context.entries))


def _withhold_good_diary(context: Context) -> Observation | None:
    """After a disclosure, a diary of only good moments has no entry that can be quoted in full."""
    has_disclosure = context.message_crisis or any(context.list_used("isCrisisMessage"))
    if not (has_disclosure and context.has_explicit_danger):
        return None
    is_private = context.is_discreet and not context.message_crisis
    variant = "support_withheld" if is_private else "unrecorded_withheld"
    return withhold_entry("unrecorded_harm", context.entries[-1], variant)


def observe_unrecorded_harm(context: Context) -> Observation | None:
    """The session discloses harm that no entry records. This replaces every other observation."""
    if _list_harm_entries(context) or any(map(is_credible_crisis, context.entries)):
        return None
    is_disclosed, was_disclosed = _discloses_harm(context), _is_disclosure_open(context)
    is_stated_now = is_disclosed and (context.intent != "topic" or context.message.echo)
    entries = context.non_good_entries
    if not entries:
        is_search = context.intent == "topic" and not is_stated_now
        return None if is_search else _withhold_good_diary(context)
    is_diverted = context.is_discreet or context.intent in _LOOKUP_INTENTS
    if not (is_stated_now or (was_disclosed and not is_diverted)):
        return None
    used_ids = context.list_used("entryIds")
    for entry in sorted(entries, key=context.get_relevance, reverse=True):
        if _is_related_to_harm(entry) and entry.source.id not in used_ids:
            return Observation("unrecorded_harm", entry, variant="unrecorded_related")
    entry = entries[-1]
    variant = "unrecorded_latest" if entry is context.entries[-1] else "unrecorded_recent"
    return Observation("unrecorded_harm", entry, "unrecorded_still" if was_disclosed else variant)
