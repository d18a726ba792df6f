"""Observations of something that comes back across entries."""

from tuckleaf.companion.catalog import DETAILS, MOMENTS, REACTIONS, Detail
from tuckleaf.companion.context import Context
from tuckleaf.companion.entries import AnalyzedEntry
from tuckleaf.companion.lexicon import extract_terms
from tuckleaf.companion.observations.base import (
    Observation,
    quote_inline,
    select_other,
    sort_oldest_first,
    summarize_ratings,
)
from tuckleaf.companion.observations.details import find_detail
from tuckleaf.companion.pattern_counts import MIN_PATTERN_COUNT, WINDOW_DAYS, select_window
from tuckleaf.companion.text import find_clause_spans, load_data, split_words
from tuckleaf.companion.tone import get_feeling_tone

_LABEL_DESCRIPTIONS = load_data("observations")["labels"]
_PHRASE_WORD_COUNTS = range(2, 9)
_MAX_CLAUSES = 10
_MIN_COUNTED_PROBABILITY = 0.5


def observe_label_recurrence(context: Context, entry: AnalyzedEntry) -> Observation | None:
    """The entry's dimension and kind make a pattern card in one of the windows."""
    labels = (entry.source.dimension, entry.source.kind)
    label_key = f"{labels[0]}_{labels[1]}"
    if label_key not in _LABEL_DESCRIPTIONS or entry.is_crisis:
        return None
    matches = [item for item in context.window if (item.dimension, item.kind) == labels]
    if entry.source not in matches or len(matches) < MIN_PATTERN_COUNT:
        return None
    today = context.request.today
    window_days = next(d for d in WINDOW_DAYS if select_window(matches[:1], today, d))
    rated_count = sum(get_feeling_tone(item.feeling) == entry.tone for item in matches)
    if entry.tone == "neutral" or rated_count <= len(matches) / 2:
        return None
    return Observation(
        "label_recurrence",
        entry,
        topic=label_key,
        slots={
            "count": len(matches),
            "window": str(window_days),
            "description": _LABEL_DESCRIPTIONS[label_key],
            "rated_count": rated_count,
        },
        note=f"{'all' if rated_count == len(matches) else 'most'}_{entry.tone}",
    )


def _observe_recurrence(
    context: Context, entry: AnalyzedEntry, group: dict[str, Detail]
) -> Observation | None:
    key = find_detail(context, entry, group)
    if key is None:
        return None
    matches = [e for e in context.entries if e.details.get(key, 0) >= _MIN_COUNTED_PROBABILITY]
    if not context.may_weigh_good:
        matches = [match for match in matches if match.tone != "good"]
    if len(matches) < 2 or entry not in matches:
        return None
    other = select_other(context, entry, matches)
    note, slots = summarize_ratings(matches)
    return Observation(
        "recurrence",
        entry,
        variant="recurrence_pair" if len(matches) == 2 else None,
        other=other,
        topic=key,
        slots={"count": len(matches), "label": DETAILS[key].label, **slots},
        counted=matches,
        note=note,
        confidence=min(entry.details[key], other.details[key]),
    )


def observe_moment_recurrence(context: Context, entry: AnalyzedEntry) -> Observation | None:
    """The other person does the same thing in another entry."""
    return _observe_recurrence(context, entry, MOMENTS)


def observe_reaction_recurrence(context: Context, entry: AnalyzedEntry) -> Observation | None:
    """The user reacts in the same way in another entry."""
    return _observe_recurrence(context, entry, REACTIONS)


def observe_subject_history(context: Context, entry: AnalyzedEntry) -> Observation | None:
    """The subject that the message names is in several entries."""
    subject = context.retrieval.subject
    if subject is None or len(subject.entries) < 2 or entry not in subject.entries:
        return None
    if context.intent != "topic":
        return None
    note, slots = summarize_ratings(subject.entries)
    others = subject.entries[-2:] if context.concern_key == "lookup_last" else subject.entries
    other = select_other(context, entry, others)
    first, last = sort_oldest_first(entry, other)
    remark_key = find_detail(context, last, DETAILS)
    if {first.tone, last.tone} == {"good", "hard"}:
        if last.tone == "good" and not context.may_weigh_good:
            return None
        note, remark_key = f"to_{last.tone}", None
    return Observation(
        "subject_history",
        entry,
        variant="subject_history_pair" if len(subject.entries) == 2 else None,
        other=other,
        slots={"count": len(subject.entries), "label": subject.label, **slots},
        counted=subject.entries,
        remark_key=remark_key,
        note=note,
    )


def observe_repeated_phrase(context: Context, entry: AnalyzedEntry) -> Observation | None:
    """A whole clause of the entry is in other entries too."""
    for start, end in find_clause_spans(entry.source.text, max_words=30)[:_MAX_CLAUSES]:
        clause = entry.folded_text[start:end]
        words = split_words(clause)
        is_distinctive = extract_terms(clause) and (len(words) > 2 or "minimises" in entry.details)
        if len(words) not in _PHRASE_WORD_COUNTS or not is_distinctive:
            continue
        matches = [item for item in context.entries if f" {' '.join(words)} " in item.word_text]
        if len(matches) > 1:
            phrase = entry.source.text[start:end]
            return Observation(
                "repeated_phrase",
                entry,
                other=select_other(context, entry, matches),
                phrase=phrase,
                topic=matches[0].source.id,
                slots={"count": len(matches), "words": quote_inline(entry, phrase)},
                counted=matches,
            )
    return None
