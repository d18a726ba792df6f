"""Per-entry analysis, and the bounded working set that receives it."""

import re
from bisect import bisect_right
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from itertools import accumulate

from tuckleaf.classifier import classify_entry
from tuckleaf.companion.concerns import DETAILS, find_details
from tuckleaf.companion.lexicon import (
    FEELING_WORD,
    PIVOTS,
    THEMES,
    extract_terms,
    find_entry_themes,
    find_markers,
)
from tuckleaf.companion.message import Message
from tuckleaf.companion.text import (
    Span,
    count_words,
    find_clause_spans,
    find_sentence_spans,
    fold_text,
    trim_span,
)
from tuckleaf.companion.tone import Tone, get_feeling_tone, predict_tone
from tuckleaf.companion.types import DiaryEntry
from tuckleaf.enums import Role

MAX_RECENT_ENTRIES = 80
_MAX_RECENT_CHARACTERS = 12_000
_MAX_ARCHIVE_MATCHES = 12
_MAX_KEYWORDS = 30
# Life areas that mean the same as the theme of that name.
_AREA_THEMES = ("money", "work", "family")
_MAX_HITS_PER_KEYWORD = 15
MAX_PHRASE_WORDS = 12
_MIN_SUBSTANTIAL_WORDS = 8
_FRAGMENT = re.compile(r"^(if|when|while|after|until|since)\b|\b(said|says|the|a|his|my|that)$")
_HAS_PREDICATE = re.compile(
    r"\b(?:(?:i|he|she|they|we)(?:'?[msd]|'?ve)? \w+|\w{3,}ed|said|told|went|took|left|came|got"
    r"|gave|made|sent|did|didn'?t|forgot|drove|rang|was|is)\b"
)


@dataclass(frozen=True, slots=True, eq=False)
class AnalyzedEntry:
    """`index` is the entry's chronological position in the diary.

    `dimension` and `kind` may be predicted for an unclassified entry. Counts use `source` instead.
    """

    source: DiaryEntry
    index: int
    folded_text: str
    terms: dict[str, str]
    themes: dict[str, Span]
    markers: dict[str, Span]
    details: dict[str, Span]
    tone: Tone
    is_crisis: bool
    dimension: str | None
    kind: str | None

    @property
    def date(self) -> date:
        return self.source.local_date

    @property
    def feeling(self) -> int | None:
        return self.source.feeling

    @property
    def is_about_writer(self) -> bool:
        """Whether the labels say that the other person does not act in the entry."""
        return self.dimension == "other" and self.kind is None

    @property
    def tags(self) -> set[str]:
        return {*self.themes, *self.markers, *self.details}

    @property
    def salience(self) -> float:
        """How much the entry reveals, from 0 to about 3: own voice, tension and strong feeling."""
        detail_count = sum(not DETAILS[key].is_minor for key in self.details)
        return (
            0.6 * min(len(self.markers) + detail_count, 2)
            + 0.4 * any(THEMES[key].is_behaviour for key in self.themes)
            + 0.9 * self.is_about_writer
            + 0.5 * (self.feeling in (1, 5))
            + 0.3 * (count_words(self.folded_text) >= _MIN_SUBSTANTIAL_WORDS)
        )

    def extract_clause(self, span: Span) -> str:
        """Return the short clause that contains `span`, or else the span itself."""
        text = self.source.text
        clauses = find_clause_spans(text, MAX_PHRASE_WORDS)
        overlaps = [clause for clause in clauses if clause[0] < span[1] and clause[1] > span[0]]
        start = min(span[0], overlaps[0][0]) if overlaps else span[0]
        end = max(span[1], overlaps[-1][1]) if overlaps else span[1]
        for candidate in ((start, end), (span[0], end), (start, span[1])):
            phrase = text[slice(*trim_span(text, candidate))]
            if count_words(phrase) <= MAX_PHRASE_WORDS and len(phrase) < 120:
                return phrase
        return text[slice(*span)]

    def find_key_phrase(self, themes: Iterable[str] = ()) -> str | None:
        """Return the clause that says most, preferring one about any of `themes`."""
        theme_spans = [self.themes[key] for key in themes if self.themes.get(key, (0, 0))[1]]
        behaviour_spans = [span for key, span in self.themes.items() if THEMES[key].is_behaviour]

        def score_clause(clause: Span) -> float:
            text = self.folded_text[slice(*clause)]

            def contains(spans: Iterable[Span]) -> bool:
                return any(clause[0] <= start < clause[1] for start, _ in spans)

            return (
                2 * contains(theme_spans)
                + 1.2 * contains(behaviour_spans)
                + contains([*self.markers.values(), *self.details.values()])
                + 1.2 * bool(FEELING_WORD.search(text))
                + 0.5 * any(pattern.search(text) for pattern in PIVOTS.values())
                + 0.5 * min(len(extract_terms(text)), 4)
                + 1.5 * bool(_HAS_PREDICATE.search(text))
                + 0.4 * (clause[0] == 0)
                - 2 * (count_words(text) < 3)
                - 0.6 * (count_words(text) < 4)
                - 0.08 * count_words(text)
                - 3 * (text.count('"') % 2 or bool(_FRAGMENT.search(text)))
            )

        text = self.source.text
        sentences = [trim_span(text, span) for span in find_sentence_spans(text)]
        clauses = [
            (start, end)
            for start, end in find_clause_spans(text, MAX_PHRASE_WORDS)[:30] + sentences[:10]
            if 0 < count_words(text[start:end]) <= MAX_PHRASE_WORDS + 2 and end - start < 120
        ]
        return self.source.text[slice(*max(clauses, key=score_clause))] if clauses else None


def analyze_entry(
    entry: DiaryEntry, index: int, is_crisis: bool, role: Role | None = None
) -> AnalyzedEntry:
    """With a `role`, an unclassified entry also gets predicted labels."""
    labels = classify_entry(entry.text, role) if role and entry.dimension is None else entry
    folded_text = fold_text(entry.text)
    markers = find_markers(folded_text)
    themes = find_entry_themes(folded_text)
    tone = get_feeling_tone(entry.feeling)
    if tone == "neutral":
        tone = predict_tone(folded_text)
        has_hard_theme = any(THEMES[key].tone == "hard" for key in themes)
        is_doubtful = has_hard_theme or "apology" in themes or labels.dimension == "other"
        if tone == "good" and (entry.feeling is not None or is_doubtful):
            tone = "neutral"
        elif has_hard_theme and entry.feeling is None:
            tone = "hard"
    if tone == "good" and labels.dimension == "support":
        themes.setdefault("help", (0, 0))
    if entry.life_area in _AREA_THEMES:
        themes.setdefault(entry.life_area, (0, 0))
    if is_crisis:
        tone = "hard"
    elif tone == "good" and markers.keys() - {"calm", "shrinking", "bid"}:
        tone = "neutral"  # Relief after an apology or a silence is not offered as a good moment.
    if tone == "good":
        markers = {}
    if tone != "hard" or is_crisis:
        markers.pop("bid", None)
    excluded_tone = "hard" if tone == "good" else "good"
    themes = {key: span for key, span in themes.items() if THEMES[key].tone != excluded_tone}
    # A remark on a good moment needs more than a predicted tone.
    has_good_theme = any(THEMES[key].tone == "good" and span[1] for key, span in themes.items())
    is_unsupported = tone == "good" and entry.feeling is None and not has_good_theme
    return AnalyzedEntry(
        entry,
        index,
        folded_text,
        extract_terms(folded_text),
        themes,
        markers,
        {} if is_unsupported else find_details(folded_text, tone),
        tone,
        is_crisis,
        labels.dimension,
        labels.kind,
    )


def select_recent_indexes(entries: Sequence[DiaryEntry]) -> range:
    """Return the indexes of the newest entries that fit the entry and character limits."""
    lengths = accumulate(len(entry.text) for entry in reversed(entries[-MAX_RECENT_ENTRIES:]))
    count = max(1, sum(total <= _MAX_RECENT_CHARACTERS for total in lengths))
    return range(len(entries) - count, len(entries))


def search_archive(entries: Sequence[DiaryEntry], message: Message) -> set[int]:
    """Return indexes of entries that share a word or theme with `message`, newest first.

    Substring search over one joined string keeps this linear and cheap on 20,000 entries.
    """
    searches = [
        (stem.removesuffix("i"), re.compile(rf"\b{re.escape(stem.removesuffix('i'))}"))
        for stem in list(message.terms)[:6]
    ]
    for key in list(message.themes)[:2]:
        for theme in (THEMES[key], *(THEMES[included] for included in THEMES[key].includes)):
            searches += [(keyword, theme.pattern) for keyword in theme.keywords]
    if not searches or not entries:
        return set()
    texts = [entry.text.lower() for entry in entries]
    corpus = "".join(texts)
    end_offsets = list(accumulate(map(len, texts)))
    indexes: set[int] = set()
    for keyword, pattern in searches[:_MAX_KEYWORDS]:
        end, match_limit = len(corpus), min(len(indexes) + 4, _MAX_ARCHIVE_MATCHES)
        for _ in range(_MAX_HITS_PER_KEYWORD):
            if len(indexes) >= match_limit or (offset := corpus.rfind(keyword, 0, end)) < 0:
                break
            index = bisect_right(end_offsets, offset)
            end = end_offsets[index] - len(texts[index])
            if pattern.search(fold_text(texts[index])):
                indexes.add(index)
    return indexes
