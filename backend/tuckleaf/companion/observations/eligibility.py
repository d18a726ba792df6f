"""Which entries a reply may be built on, and which observations it may make."""

from collections.abc import Callable

from tuckleaf.companion.catalog import UNSAFE_MOMENTS
from tuckleaf.companion.context import Context
from tuckleaf.companion.crisis import detect_entry_crisis, is_own_self_harm
from tuckleaf.companion.danger import is_credible_crisis, records_harm
from tuckleaf.companion.entries import AnalyzedEntry
from tuckleaf.companion.intent import SEARCH_INTENTS
from tuckleaf.companion.observations.base import Observation

_CANDIDATE_COUNT = 8
# An entry with one of these could put the user at risk if another person read it.
_PRIVATE_DETAILS = frozenset({"own_step", "hides_from_them", "outside_view", "covers"})
_LEAVING_CONCERNS = ("leave_or_stay", "quit_or_move", "wants_out")
_AMENDS = frozenset({"promised", "apologised", "poor_apology"})
# These would describe a record of harm by its rating or its category.
_UNDERSTATING_KINDS = ("calm_words", "stated_gap", "two_details", "label_recurrence", "extreme")


def _is_sensitive(entry: AnalyzedEntry) -> bool:
    return entry.is_unsafe or entry.feeling == 1 or bool(entry.details.keys() & _PRIVATE_DETAILS)


def is_unprompted_self_harm(context: Context, entry: AnalyzedEntry) -> bool:
    """Return whether `entry` is about the user's self-harm, and she did not come from it."""
    if not entry.is_crisis or entry.source.id == context.request.source_entry_id:
        return False
    return is_own_self_harm(entry.source.text, detect_entry_crisis(entry.source))


def _is_pending_source(context: Context, entry: AnalyzedEntry) -> bool:
    """Return whether the user came from `entry`, and this reply is the one to take it up."""
    return (
        entry.source.id == context.request.source_entry_id
        and entry.source.id not in context.list_used("entryIds")
        and context.intent not in SEARCH_INTENTS
    )


def _prefer_entries(
    entries: list[AnalyzedEntry], is_preferred: Callable[[AnalyzedEntry], bool]
) -> list[AnalyzedEntry]:
    """Return the preferred entries, or all of them if there is none, since a reply needs one."""
    return [entry for entry in entries if is_preferred(entry)] or entries


def select_candidates(context: Context) -> list[AnalyzedEntry]:
    """Return the most relevant entries that the reply may be built on."""
    entries = list(context.entries)
    subject = context.retrieval.subject
    if context.intent == "topic" and subject:
        entries = subject.entries[-1:] if context.concern_key == "lookup_last" else subject.entries
    elif context.is_dangerous or (context.intent == "trend" and not context.may_weigh_good):
        entries = _prefer_entries(entries, lambda entry: entry.tone != "good")
    elif context.concern_key in _LEAVING_CONCERNS and not context.is_mostly_good:
        # One kind moment would read as an argument for staying.
        entries = _prefer_entries(entries, lambda entry: not entry.is_good_moment)
    elif context.intent == "positives":
        entries = _prefer_entries(entries, lambda entry: entry.tone == "good")
    if context.avoids_painful_quotes:
        entries = _prefer_entries(entries, lambda entry: _AMENDS.isdisjoint(entry.details))
        entries = _prefer_entries(entries, lambda entry: not entry.is_crisis)
        entries = _prefer_entries(entries, lambda entry: not _is_sensitive(entry))
    elif context.intent != "topic":
        if context.has_explicit_danger:
            entries = _prefer_entries(entries, lambda entry: not entry.is_kindness)
        entries = _prefer_entries(entries, lambda e: not is_unprompted_self_harm(context, e))
    entries = _prefer_entries(entries, lambda entry: _is_pending_source(context, entry))
    return sorted(entries, key=context.get_relevance, reverse=True)[:_CANDIDATE_COUNT]


def _understates_harm(observation: Observation) -> bool:
    is_other_detail = observation.kind == "recurrence" and observation.topic not in UNSAFE_MOMENTS
    return is_other_detail or observation.kind in _UNDERSTATING_KINDS


def is_allowed(context: Context, observation: Observation) -> bool:
    """Return False for a finding that makes harm small, or a second quote that could hurt."""
    entries = observation.quoted_entries
    is_harm = any(records_harm(entry) or is_credible_crisis(entry) for entry in entries)
    if is_harm and _understates_harm(observation):
        return False
    if observation.other is None:
        return True
    sets_kindness_against_crisis = (
        observation.kind not in ("apology", "promise")
        and any(entry.is_crisis for entry in entries)
        and any(entry.is_good_moment for entry in entries)
    )
    is_painful = is_unprompted_self_harm(context, observation.other)
    return not (context.avoids_painful_quotes or is_painful or sets_kindness_against_crisis)
