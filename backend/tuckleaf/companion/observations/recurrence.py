"""Observations of something that comes back across entries."""

from tuckleaf.companion.context import Context
from tuckleaf.companion.entries import AnalyzedEntry
from tuckleaf.companion.lexicon import STOP_WORDS, THEMES, extract_terms
from tuckleaf.companion.observations.base import (
    Observation,
    list_behaviours,
    quote_inline,
    select_other,
    summarize_ratings,
)
from tuckleaf.companion.pattern_counts import MIN_PATTERN_COUNT, WINDOW_DAYS, select_window
from tuckleaf.companion.retrieval import Anchor, find_subject
from tuckleaf.companion.text import (
    count_words,
    find_clause_spans,
    find_sentence_spans,
    find_word_spans,
    load_data,
    split_words,
    trim_span,
)
from tuckleaf.companion.tone import get_feeling_tone

_LABEL_DESCRIPTIONS = load_data("observations")["labels"]
_PHRASE_LENGTHS = (5, 4, 3)
_MAX_REFRAIN_WORDS = 8
_MIN_REFRAIN_LENGTH = 10
# Themes other than behaviours whose recurrence says more than that the subject exists.
_INFORMATIVE_TOPICS = frozenset(
    {"credit", "favours", "arguing", "money", "chores", "future", "drinking", "appearance"}
    | {"leaving", "crying", "fear", "anxiety", "loneliness", "exhaustion", "guilt", "shame"}
)


def observe_label_recurrence(context: Context, anchor: Anchor) -> Observation | None:
    """The anchor's dimension and kind make a pattern card in one of the windows."""
    entry = anchor.entry
    labels = (entry.source.dimension, entry.source.kind)
    description = _LABEL_DESCRIPTIONS.get(f"{labels[0]}_{labels[1]}")
    if description is None or entry.is_crisis:
        return None
    matches = [item for item in context.window if (item.dimension, item.kind) == labels]
    if entry.source not in matches or len(matches) < MIN_PATTERN_COUNT:
        return None
    today = context.request.today
    window_days = next(d for d in WINDOW_DAYS if select_window(matches, today, d) == matches)
    rated_count = sum(get_feeling_tone(item.feeling) == entry.tone for item in matches)
    if entry.tone == "neutral" or rated_count <= len(matches) / 2:
        return None
    return Observation(
        "label_recurrence",
        "label_recurrence",
        entry,
        strength=1.1 + 0.1 * min(len(matches), 6),
        slots={
            "count": len(matches),
            "window": str(window_days),
            "description": description,
            "rated_count": rated_count,
        },
        note=f"{'all' if rated_count == len(matches) else 'most'}_{entry.tone}",
    )


def _describe_history(
    context: Context,
    kind: str,
    entry: AnalyzedEntry,
    matches: list[AnalyzedEntry],
    theme: str | None,
) -> Observation:
    note, slots = summarize_ratings(matches)
    is_pair = len(matches) == 2
    return Observation(
        kind,
        f"{kind}_pair" if is_pair else kind,
        entry,
        strength=1.2 if is_pair else 1.5 + 0.1 * min(len(matches), 6),
        other=select_other(entry, matches, context.list_used("entryIds")),
        theme=theme,
        slots={"count": len(matches), **slots},
        counted=matches,
        note=note,
    )


def observe_theme_recurrence(context: Context, anchor: Anchor) -> Observation | None:
    """A behaviour in the anchor, or a theme that it shares with the message, recurs."""
    for key in list_behaviours(anchor):
        matches = context.select_by_theme(key)
        if context.is_dangerous:
            matches = [entry for entry in matches if entry.tone != "good"]
        is_ubiquitous = not THEMES[key].is_behaviour and len(matches) > max(
            4, len(context.entries) / 2
        )
        is_informative = THEMES[key].is_behaviour or key in _INFORMATIVE_TOPICS
        if len(matches) > 1 and anchor.entry in matches and is_informative and not is_ubiquitous:
            return _describe_history(context, "theme_recurrence", anchor.entry, matches, key)
    return None


def observe_subject_history(context: Context, anchor: Anchor) -> Observation | None:
    """The subject that the user searched for is in several entries."""
    if context.intent != "topic":
        return None
    subject = find_subject(context)
    if len(subject.entries) < 2 or anchor.entry not in subject.entries:
        return None
    return _describe_history(
        context, "subject_history", anchor.entry, subject.entries, subject.theme
    )


def observe_crisis_record(context: Context, anchor: Anchor) -> Observation | None:
    """The anchor is one of several crisis entries."""
    matches = [entry for entry in context.entries if entry.is_crisis]
    if not anchor.entry.is_crisis or len(matches) < 2 or not context.has_explicit_danger:
        return None
    return Observation(
        "crisis_record",
        "crisis_record",
        anchor.entry,
        strength=1.6,
        other=select_other(anchor.entry, matches, context.list_used("entryIds")),
        slots={"count": len(matches)},
        counted=matches,
    )


def observe_repeated_phrase(context: Context, anchor: Anchor) -> Observation | None:
    """A stock phrase of the anchor, or a run of its words, is in other entries too."""
    entry = anchor.entry
    texts = [(item, f" {' '.join(split_words(item.folded_text))} ") for item in context.entries]
    name_terms = extract_terms(context.request.name.lower())
    sentences = [
        span
        for span in (
            trim_span(entry.source.text, s) for s in find_sentence_spans(entry.source.text)
        )
        if 2 <= count_words(entry.folded_text[slice(*span)]) <= _MAX_REFRAIN_WORDS
        and (
            extract_terms(entry.folded_text[slice(*span)])
            or span[1] - span[0] > _MIN_REFRAIN_LENGTH
        )
    ][:8]
    markers = [span for key, span in entry.markers.items() if key not in ("shrinking", "bid")]
    spans = [*sentences, *markers]
    for start, end in find_clause_spans(entry.source.text, max_words=30)[:8]:
        words = [span for span in find_word_spans(entry.folded_text) if start <= span[0] < end][:30]
        for length in _PHRASE_LENGTHS:
            for index in range(len(words) - length + 1):
                span = (words[index][0], words[index + length - 1][1])
                text = entry.folded_text[slice(*span)]
                is_complete = span[1] == end or split_words(text)[-1] not in STOP_WORDS
                if is_complete and extract_terms(text).keys() - name_terms.keys():
                    spans.append(span)
    for span in spans:
        needle = f" {' '.join(split_words(entry.folded_text[slice(*span)]))} "
        matches = [item for item, text in texts if needle in text]
        is_refrain = span in sentences or span in markers
        if needle.strip() and len(matches) >= (2 if is_refrain or needle.count(" ") > 4 else 3):
            phrase = entry.source.text[slice(*span)]
            calm_span = entry.markers.get("calm")
            is_calm = calm_span is not None and span[0] <= calm_span[0] < span[1]
            return Observation(
                "repeated_phrase",
                "repeated_calm" if is_calm else "repeated_phrase",
                entry,
                strength=(2.3 if is_refrain else 0.8) + 0.1 * min(len(matches), 5),
                other=select_other(entry, matches, context.list_used("entryIds")),
                phrase=phrase,
                slots={"count": len(matches), "words": quote_inline(entry, phrase)},
                counted=matches,
            )
    return None
