"""Observations of what came after what."""

import re
from itertools import pairwise

from tuckleaf.companion.context import Context
from tuckleaf.companion.entries import AnalyzedEntry
from tuckleaf.companion.lexicon import THEMES, extract_terms
from tuckleaf.companion.observations.base import Observation
from tuckleaf.companion.retrieval import MIN_MATCH, Anchor
from tuckleaf.companion.tone import get_feeling_tone

_MAX_SEQUEL_DAYS = 5
_MIN_MEAN_GAP_DAYS = 4
_MAX_PROMISES = 5
_PROMISE_SUBJECTS = ("chores", "money", "drinking", "counselling", "screens")
_PAST_PROMISE = re.compile(r"like (he|she|they) (said|promised)|as promised|had promised")


def _is_follow_up(context: Context, promise: AnalyzedEntry, later: AnalyzedEntry) -> bool:
    """Return whether `later` shares a subject or a rare word with `promise`, or postpones it."""
    if later.date <= promise.date or later.is_about_writer or later.tone == "neutral":
        return False
    is_next = later.index == promise.index + 1
    if is_next and (later.dimension, later.kind) == ("trust", "withheld"):
        return True
    themes = promise.themes.keys() & later.themes.keys()
    if any(THEMES[key].tone == "hard" or key in _PROMISE_SUBJECTS for key in themes):
        return True
    stems = promise.terms.keys() & later.terms.keys()
    stems -= extract_terms(f"{context.request.name.lower()} promised night week morning").keys()
    rare = {s for s in stems if sum(s in entry.terms for entry in context.entries) <= 3}
    return any(len(rare) > 1 or len(stem) > 3 or stem.isdigit() for stem in rare)


def observe_promise(context: Context, anchor: Anchor) -> Observation | None:
    """A promise, and the first later entry on the same matter. The anchor is either of them."""
    for promise in context.select_by_theme("promise")[-_MAX_PROMISES:]:
        if _PAST_PROMISE.search(promise.folded_text) or promise.index > anchor.entry.index:
            continue
        later = next((e for e in context.entries if _is_follow_up(context, promise, e)), None)
        if later is None or anchor.entry not in (promise, later):
            continue
        if later.tone == "hard":
            return Observation("promise", "promise", later, 2.1, other=promise)
        if not context.is_dangerous:
            return Observation("promise", "promise_kept", later, 1.2, other=promise)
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
    """The next or previous entry, days away, has the opposite tone, or repairs a hard one."""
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
            if last.tone == "good" and "repair" in last.details and not first.is_about_writer:
                return Observation("repair", "repair", entry, 2.0, other=other)
            return Observation("swing", variant, entry, 0.6, other=other, slots=slots)
    return None


def observe_sequel(context: Context, anchor: Anchor) -> Observation | None:
    """In a diary of occasional entries, a hard entry is followed by another within two days."""
    entry, diary = anchor.entry, context.diary
    if (diary[-1].local_date - diary[0].local_date).days < _MIN_MEAN_GAP_DAYS * len(diary):
        return None
    for first, last in pairwise(context.entries):
        is_close = last.index == first.index + 1 and 0 < (last.date - first.date).days <= 2
        if entry in (first, last) and is_close and first.tone == last.tone == "hard":
            other = last if entry is first else first
            return Observation("sequel", "sequel", entry, 1.3, other=other)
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
