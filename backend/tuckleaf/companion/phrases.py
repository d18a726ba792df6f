"""The part of an entry that a reply can point to."""

from tuckleaf.companion.entries import AnalyzedEntry
from tuckleaf.companion.lexicon import FEELING_WORD, extract_terms
from tuckleaf.companion.text import count_words, find_clause_spans, find_sentence_spans, trim_span

_PHRASE_WORD_COUNTS = range(3, 14)
_MAX_PHRASE_CHARACTERS = 120


def find_key_phrase(entry: AnalyzedEntry) -> str | None:
    """Return one of the entry's several sentences or clauses: one with a feeling, or the last."""
    text = entry.source.text
    spans = find_sentence_spans(text)
    if len(spans) < 2:
        spans = find_clause_spans(text, _PHRASE_WORD_COUNTS[-1])
    parts = [slice(*trim_span(text, span)) for span in spans] if len(spans) > 1 else []

    def is_quotable(part: slice) -> bool:
        phrase = entry.folded_text[part]
        is_short = count_words(phrase) in _PHRASE_WORD_COUNTS
        return is_short and len(phrase) <= _MAX_PHRASE_CHARACTERS and phrase.count('"') % 2 == 0

    def score_part(part: slice) -> tuple[bool, bool, int]:
        phrase = entry.folded_text[part]
        return bool(FEELING_WORD.search(phrase)), bool(extract_terms(phrase)), part.start

    best = max(filter(is_quotable, parts), key=score_part, default=None)
    return text[best] if best else None
