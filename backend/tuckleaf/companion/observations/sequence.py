"""Observations of what came after what."""

import re

from tuckleaf.companion.context import Context
from tuckleaf.companion.entries import AnalyzedEntry
from tuckleaf.companion.lexicon import THEMES, extract_terms
from tuckleaf.companion.observations.base import Observation
from tuckleaf.companion.retrieval import MIN_MATCH, Anchor
from tuckleaf.companion.tone import get_feeling_tone

_MAX_SEQUEL_DAYS = 5
_UNLINKING_THEMES = {"promise", "apology", "work", "family", "mother", "father", "friends"}
_PAST_PROMISE = re.compile(r"like (he|she|they) (said|promised)|as promised|had promised")


def _find_links(context: Context, left: AnalyzedEntry, right: AnalyzedEntry) -> set[str]:
    """Return the themes and rare words that two entries share."""
    themes = (left.themes.keys() & right.themes.keys()) - _UNLINKING_THEMES
    stems = left.terms.keys() & right.terms.keys()
    stems -= extract_terms(f"{context.request.name.lower()} promised night week morning").keys()
    rare = {s for s in stems if sum(s in entry.terms for entry in context.entries) <= 3}
    return themes | {stem for stem in rare if len(rare) > 1 or len(stem) > 3 or stem.isdigit()}


def observe_promise(context: Context, anchor: Anchor) -> Observation | None:
    """A promise, and a later entry on the same matter."""
    for promise in context.select_by_theme("promise"):
        if _PAST_PROMISE.search(promise.folded_text):
            continue
        candidates = context.entries if promise is anchor.entry else [anchor.entry]
        for later in candidates:
            if later.date > promise.date and _find_links(context, promise, later):
                if later.tone == "hard" and "promise" not in later.themes:
                    return Observation("promise", "promise", later, 2.1, other=promise)
                if later.tone == "good" and not context.is_dangerous:
                    return Observation("promise", "promise_kept", later, 1.6, other=promise)
    return None


def observe_apology(context: Context, anchor: Anchor) -> Observation | None:
    """The anchor's behaviour came before an apology, and again after it."""
    entry = anchor.entry
    keys = [key for key in entry.themes if THEMES[key].tone == "hard"]
    for apology in reversed(context.select_by_theme("apology")):
        if apology.date >= entry.date or "self_blame" in apology.markers:
            continue
        causes = [
            item
            for item in context.entries
            if apology.index - 1 <= item.index <= apology.index
            and (apology.date - item.date).days <= _MAX_SEQUEL_DAYS
        ]
        shared = next((key for key in keys for cause in causes if key in cause.themes), None)
        if shared or (entry.is_crisis and any(cause.is_crisis for cause in causes)):
            variant = "apology" if shared else "apology_crisis"
            return Observation("apology", variant, entry, 2.0, other=apology, theme=shared)
    return None


def observe_swing(context: Context, anchor: Anchor) -> Observation | None:
    """The next or previous entry, days away, has the opposite tone."""
    entry = anchor.entry
    for other in () if context.is_dangerous else context.entries:
        if (
            abs(other.index - entry.index) == 1
            and {entry.tone, other.tone} == {"good", "hard"}
            and 0 < abs((other.date - entry.date).days) <= _MAX_SEQUEL_DAYS + 1
        ):
            first, last = sorted((entry, other), key=lambda item: item.index)
            is_rated = all(get_feeling_tone(item.feeling) == item.tone for item in (first, last))
            slots = {"first_rating": str(first.feeling), "last_rating": str(last.feeling)}
            variant = "swing" if is_rated else "swing_unrated"
            return Observation("swing", variant, entry, 0.6, other=other, slots=slots)
    return None


def observe_lead_up(context: Context, anchor: Anchor) -> Observation | None:
    """Today's good news has an earlier entry behind it."""
    if context.intent != "good_news" or anchor.match < MIN_MATCH or anchor.entry.is_crisis:
        return None
    days = (context.request.today - anchor.entry.date).days
    if days < 2:
        return None
    variant = "lead_up" if anchor.entry.tone == "good" else "lead_up_hard"
    return Observation("lead_up", variant, anchor.entry, 1.2, slots={"days": str(days)})
