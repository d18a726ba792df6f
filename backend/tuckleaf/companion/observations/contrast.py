"""Observations that set entries against each other, or against the message."""

from tuckleaf.companion.context import Context
from tuckleaf.companion.entries import AnalyzedEntry
from tuckleaf.companion.lexicon import MARKERS, THEMES, extract_terms, find_cue
from tuckleaf.companion.observations.base import (
    Observation,
    SlotValue,
    list_behaviours,
    quote_inline,
    select_other,
)
from tuckleaf.companion.pattern_counts import MIN_PATTERN_COUNT
from tuckleaf.companion.retrieval import MIN_MATCH, Anchor
from tuckleaf.companion.text import find_word_spans, load_data, stem_word
from tuckleaf.companion.tone import get_feeling_tone

_DIMENSIONS = load_data("observations")["dimensions"]
_WORRIED_INTENTS = ("verdict", "doubt", "motive", "disclosure")
_GOOD_DIMENSIONS = load_data("observations")["good_dimensions"]


def _select_rated(context: Context, tone: str) -> list[AnalyzedEntry]:
    return [entry for entry in context.entries if get_feeling_tone(entry.feeling) == tone]


def _is_complete(context: Context) -> bool:
    """Return whether the working set is the whole diary, so that totals can be stated."""
    return len(context.entries) == len(context.diary)


def observe_exception(context: Context, anchor: Anchor) -> Observation | None:
    """The anchor goes against the other entries of its dimension."""
    entry = anchor.entry
    dimension = entry.source.dimension
    if context.is_dangerous or dimension not in _DIMENSIONS or entry.tone == "neutral":
        return None
    if get_feeling_tone(entry.feeling) != entry.tone:
        return None
    usual_tone = "hard" if entry.tone == "good" else "good"
    usual = [e for e in _select_rated(context, usual_tone) if e.source.dimension == dimension]
    alike = [e for e in context.select_by_tone(entry.tone) if e.source.dimension == dimension]
    if len(usual) < MIN_PATTERN_COUNT or len(alike) > 1:
        return None
    slots: dict[str, SlotValue] = {"count": len(usual), "description": _DIMENSIONS[dimension]}
    return Observation(
        "exception", f"exception_{entry.tone}", entry, 1.3, slots=slots, counted=usual
    )


def observe_good_moments(context: Context, anchor: Anchor) -> Observation | None:
    """The anchor is one of several good entries, with what they have in common."""
    entry = anchor.entry
    good = context.select_by_tone("good")
    if context.is_dangerous or entry.tone != "good" or len(good) < 2:
        return None
    dimension = entry.source.dimension
    alike = [item for item in good if item.source.dimension == dimension]
    rated_count = len(_select_rated(context, "good"))
    slots: dict[str, SlotValue] = {"count": rated_count}
    variant = (
        "good_moments" if rated_count > 1 and _is_complete(context) else "good_moments_unrated"
    )
    has_common_dimension = dimension in _GOOD_DIMENSIONS and len(alike) > 1
    if has_common_dimension:
        slots["description"] = _GOOD_DIMENSIONS[dimension]
    if _is_complete(context):
        slots["total"] = len(context.diary)
    return Observation(
        "good_moments",
        variant,
        entry,
        strength=1.3 if context.is_mostly_good else 0.4,
        other=select_other(
            entry, alike if has_common_dimension else good, context.list_used("entryIds")
        ),
        slots=slots,
        note="common_dimension" if has_common_dimension else None,
    )


def observe_balance(context: Context, anchor: Anchor) -> Observation | None:
    """The diary holds both good and hard entries: their counts, and one of each."""
    good, hard = _select_rated(context, "good"), _select_rated(context, "hard")
    warm = [entry for entry in good if entry.tone == "good" and not entry.is_about_writer]
    if context.is_dangerous or context.is_mostly_good or anchor.entry not in hard:
        return None
    if not warm or not _is_complete(context) or len(good) + len(hard) < MIN_PATTERN_COUNT:
        return None
    other = select_other(anchor.entry, warm, context.list_used("entryIds"))
    slots = {"good_count": len(good), "hard_count": len(hard)}
    return Observation("balance", "balance", anchor.entry, -0.6, other=other, slots=slots)


def observe_unfounded_worry(context: Context, anchor: Anchor) -> Observation | None:
    """The hard entries are mostly the user's own forecasts, while the events are mostly good."""
    hard = context.select_by_tone("hard")
    worries = [
        entry
        for entry in hard
        if (entry.source.dimension is not None and entry.source.kind is None)
        or "anxiety" in entry.themes
    ]
    events = [
        entry for entry in context.select_by_tone("good") if entry.source.dimension != "other"
    ]
    if context.is_dangerous or not worries or len(events) < max(2, len(hard)):
        return None
    is_typical = len(worries) >= max(2, 0.6 * len(hard))
    is_worried = "anxiety" in anchor.entry.themes or context.intent in _WORRIED_INTENTS
    is_single = context.is_mostly_good and anchor.entry.is_about_writer and is_worried
    if not is_typical and not is_single:
        return None
    if anchor.entry in worries:
        worry = anchor.entry
        event = min(events, key=lambda e: (e.index < worry.index, abs(e.index - worry.index)))
    elif anchor.entry in events:
        event, worry = anchor.entry, worries[-1]
    else:
        return None
    variant = "unfounded_worry" if is_typical else "unfounded_worry_single"
    strength = 1.8 if worry is anchor.entry else 0.4
    return Observation("unfounded_worry", variant, worry, strength, other=event)


def observe_stated_gap(context: Context, anchor: Anchor) -> Observation | None:
    """What the user says now differs from what she wrote, or repeats a reason that she gave."""
    entry = anchor.entry
    claim = find_cue("claims", context.message.folded_text)
    if claim == "rare" and context.intent in ("pushback", "doubt", "verdict"):
        groups = [context.select_by_theme(key) for key in list_behaviours(anchor)]
        groups += [[item for item in context.entries if item.is_crisis]] * entry.is_crisis
        matches = max(groups, key=len, default=[])
        if len(matches) > 1 and entry.tone != "good":
            other = select_other(entry, matches)
            return Observation("stated_gap", "gap_frequency", entry, 2.0, other, counted=matches)
    if claim == "fine" and get_feeling_tone(entry.feeling) == "hard":
        return Observation("stated_gap", "gap_feeling", entry, 1.5)
    if MARKERS["excuse"].search(context.message.folded_text) and "excuse" in entry.markers:
        phrase = entry.extract_clause(entry.markers["excuse"])
        note = "rated" if get_feeling_tone(entry.feeling) == "hard" else None
        return Observation("stated_gap", "gap_excuse", entry, 1.4, phrase=phrase, note=note)
    return None


def observe_shared_words(context: Context, anchor: Anchor) -> Observation | None:
    """The message returns to something that the user has already written."""
    entry = anchor.entry
    days = (context.request.today - entry.date).days
    if anchor.match < MIN_MATCH + 0.3 or days < 3 or context.intent not in ("disclosure", "event"):
        return None
    name_terms = extract_terms(context.request.name.lower())
    stems = (context.message.terms.keys() & entry.terms.keys()) - name_terms.keys()
    stems = {
        s for s in stems if sum(s in item.terms for item in context.entries) < MIN_PATTERN_COUNT
    }
    behaviours = [key for key in anchor.themes if THEMES[key].tone == "hard"]
    spans = [entry.themes[key] for key in behaviours] or [
        span
        for span in find_word_spans(entry.folded_text)
        if stem_word(entry.folded_text[slice(*span)]) in stems
    ]
    if not spans or (not behaviours and len(stems) < 2):
        return None
    phrase = entry.extract_clause(spans[0])
    slots: dict[str, SlotValue] = {"days": str(days), "word": quote_inline(entry, phrase)}
    theme = behaviours[0] if behaviours else None
    variant = "shared_theme" if theme else "shared_words"
    return Observation("shared_words", variant, entry, 0.6, phrase=phrase, theme=theme, slots=slots)


def observe_new_feeling(context: Context, anchor: Anchor) -> Observation | None:
    """The message names a feeling that no entry names."""
    word = context.message.feeling_word
    if context.is_dangerous:
        return None
    if word is None or not _is_complete(context) or context.intent not in ("disclosure", "event"):
        return None
    if any(stem_word(word) in entry.terms for entry in context.entries):
        return None
    return Observation("new_feeling", "new_feeling", anchor.entry, 0.5)


def observe_entry(context: Context, anchor: Anchor) -> Observation:
    """What the message adds to the entry, or else the entry's position. Holds for any entry."""
    entry = anchor.entry
    is_new = context.message.terms and context.message.terms.keys().isdisjoint(entry.terms)
    if context.intent == "disclosure" and context.message.echo and is_new:
        return Observation("addition", "addition", entry, strength=0.0)
    if context.intent in ("verdict", "doubt", "motive") and "?" not in entry.folded_text:
        return Observation("addition", f"addition_{context.intent}", entry, strength=0.1)
    if len(context.diary) == 1:
        return Observation("entry", "entry_only", entry, strength=-0.3)
    variant = "entry_latest" if entry.index == len(context.diary) - 1 else "entry"
    return Observation("entry", variant, entry, strength=-1.5)
