"""Tokenising, pattern compilation and verbatim excerpts."""

import re
import threading
import tomllib
from functools import lru_cache
from pathlib import Path
from typing import Any

import snowballstemmer

Span = tuple[int, int]

DATA_DIRECTORY = Path(__file__).parent / "data"
_FOLD_TABLE = str.maketrans({"’": "'", "‘": "'", "“": '"', "”": '"', "İ": "i", "\n": "."})
_MACROS = {
    "<they>": "(he|she|they)",
    "<their>": "(his|her|their)",
    "<not>": "(didn't|doesn't|never|won't|wouldn't|hasn't|hadn't|isn't|not|refuse[ds] to)"
    "( even| once| ever| really)?",
}
_WORD = re.compile(r"[^\W_]+(?:'[^\W_]+)*")
_SENTENCE_BREAK = re.compile(r"(?<=[.!?…])(?<!\b[DM]r\.)(?<!\bMrs\.)\s+|\n+")
_CLAUSE_BREAK = re.compile(
    r"[.!?…;:,]+(?:\s+|$)|[.!?,][\"”]\s+|[()\n?]|\s[-–—]+\s"
    r"|\s(?:(?:and |but )?then|but|because|bc|cos)\s"
    r"|\s(?:and|so)\s(?=(?:i|im|ive|he|hes|she|shes|they|it|its|we|now)\b)",
    re.IGNORECASE,
)
_WEAK_BREAK = re.compile(
    r"\s(?:and|so|which)\s|\s(?=(?:when|while|if|after|until|since)\s)", re.IGNORECASE
)
_LEADING_FILLER = re.compile(
    r"(?:(?:and|but|so|ok|okay|oh|well|also|yeah|yes|honestly|then|because|tbh|um|hmm)\b[\s,.!]*)+",
    re.IGNORECASE,
)
_stemmer = snowballstemmer.stemmer("english")
_stemmer_lock = threading.Lock()


def load_data(name: str) -> dict[str, Any]:
    """Parse `data/<name>.toml`."""
    return tomllib.loads((DATA_DIRECTORY / f"{name}.toml").read_text(encoding="utf-8"))


def compile_pattern(source: str) -> re.Pattern[str]:
    """Compile a data-file regex that matches whole words of folded text.

    Each line is an alternative, apostrophes are optional, and the `_MACROS` keys are expanded.
    """
    pattern = "|".join(source.strip().splitlines())
    for macro, expansion in _MACROS.items():
        pattern = pattern.replace(macro, expansion)
    pattern = pattern.replace("'re", r"(?<!\bhe)'re")  # "here" is not a contraction.
    pattern = re.sub(r"'(?!\?)", "'?", pattern)
    pattern = re.sub(r"(?<!\\)\((?!\?)", "(?:", pattern)
    return re.compile(rf"(?<!\w)(?<!\w')(?:{pattern})(?!\w)")


def fold_text(text: str) -> str:
    """Lower-case and straighten quotes. Offsets in the result are valid in `text`."""
    return text.translate(_FOLD_TABLE).lower()


def split_words(folded_text: str) -> list[str]:
    """Return the words without apostrophes, so that "didn't" equals "didnt"."""
    return [word.replace("'", "") for word in _WORD.findall(folded_text)]


@lru_cache(maxsize=20_000)
def stem_word(word: str) -> str:
    with _stemmer_lock:  # The Snowball stemmer keeps its cursor on the instance.
        return str(_stemmer.stemWord(word))


def count_words(text: str) -> int:
    return len(text.split())


def split_sentences(text: str) -> list[str]:
    return [sentence.strip() for sentence in _SENTENCE_BREAK.split(text) if sentence.strip()]


def _split_span(text: str, span: Span, separator: re.Pattern[str]) -> list[Span]:
    start, end = span
    spans = []
    for match in separator.finditer(text, start, end):
        spans.append((start, match.start()))
        start = match.end()
    spans.append((start, end))
    return [(left, right) for left, right in spans if text[left:right].strip()]


def trim_span(text: str, span: Span) -> Span:
    """Drop surrounding whitespace and punctuation, and leading filler words."""
    start, end = span
    while start < end and text[start] in " \t\r\n,.;:-":
        start += 1
    filler = _LEADING_FILLER.match(text, start, end)
    if filler and filler.end() < end:
        start = filler.end()
    while end > start and text[end - 1] in " \t\r\n,.;:!?-":
        end -= 1
    inner = text[start + 1 : max(start, end - 1)]
    if end - start > 2 and not re.search('["“”]', inner):
        start += text[start] in '"“'
        end -= text[end - 1] in '"”'
    return start, end


def find_sentence_spans(text: str) -> list[Span]:
    return _split_span(text, (0, len(text)), _SENTENCE_BREAK)


def find_clause_spans(text: str, max_words: int) -> list[Span]:
    """Split into clauses, and split those over `max_words` again at subordinating words."""
    spans = []
    for start, end in _split_span(text, (0, len(text)), _CLAUSE_BREAK):
        is_long = count_words(text[start:end]) > max_words
        spans += _split_span(text, (start, end), _WEAK_BREAK) if is_long else [(start, end)]
    trimmed = (trim_span(text, span) for span in spans)
    return [(start, end) for start, end in trimmed if start < end]


def extract_excerpt(text: str, focus: int, max_words: int) -> str:
    """Return at most `max_words` of `text` around offset `focus`, cut at natural boundaries."""
    max_characters = max_words * 12
    if count_words(text) <= max_words and len(text) <= max_characters:
        return text.strip()
    for spans in (find_sentence_spans(text), find_clause_spans(text, max_words)):
        if not spans:
            continue
        first = last = next((i for i, span in enumerate(spans) if span[1] > focus), len(spans) - 1)

        def is_short(start: int, end: int) -> bool:
            return count_words(text[start:end]) <= max_words and end - start <= max_characters

        if not is_short(*spans[first]):
            continue
        while first > 0 and is_short(spans[first - 1][0], spans[last][1]):
            first -= 1
        while last + 1 < len(spans) and is_short(spans[first][0], spans[last + 1][1]):
            last += 1
        return text[spans[first][0] : spans[last][1]].strip()
    words = [match.span() for match in re.finditer(r"\S+", text)]
    focus_index = next((i for i, span in enumerate(words) if span[1] > focus), 0)
    window = words[max(0, focus_index - max_words // 2) :][:max_words]
    return text[window[0][0] : window[-1][1]][:max_characters].strip()
