"""The themes, word lists and message cues of the data files."""

import re
from dataclasses import dataclass

from tuckleaf.companion.text import (
    Span,
    compile_pattern,
    fold_text,
    load_data,
    split_words,
    stem_word,
)


@dataclass(frozen=True, slots=True)
class Theme:
    """One table of `data/themes/`. `behaviours.toml` describes the fields."""

    key: str
    label: str
    pattern: re.Pattern[str]
    query: re.Pattern[str] | None
    tone: str | None
    is_behaviour: bool
    includes: tuple[str, ...]
    keywords: tuple[str, ...]


def _compile_table(table: dict[str, str]) -> dict[str, re.Pattern[str]]:
    return {key: compile_pattern(source) for key, source in table.items()}


_words = load_data("words")
PIVOTS = _compile_table(_words["pivots"])
FEELING_WORD = compile_pattern(_words["lists"]["feeling"])
STOP_WORDS = frozenset(_words["lists"]["stop"].split())
SEARCH_WORDS = frozenset(_words["lists"]["search"].split())
CUES = _compile_table(load_data("cues"))


def _list_keywords(pattern: str) -> tuple[str, ...]:
    """Return the literal word prefixes of `pattern`, for a substring search of old entries."""
    literals = re.findall(r"(?<![\\<a-z])[a-z]{3,}", pattern)
    return tuple(dict.fromkeys(word for word in literals if word not in STOP_WORDS))


THEMES = {
    key: Theme(
        key=key,
        label=table["label"],
        pattern=compile_pattern(table["pattern"]),
        query=compile_pattern(table["query"]) if "query" in table else None,
        tone=table.get("tone"),
        is_behaviour=table.get("is_behaviour", "tone" in table),
        includes=tuple(table.get("includes", ())),
        keywords=_list_keywords(table["pattern"]),
    )
    for key, table in (load_data("themes/behaviours") | load_data("themes/topics")).items()
}

_NEGATED = re.compile(
    r"\b(no|not|never|without|instead of|didn'?t|doesn'?t|hasn'?t|wasn'?t|won'?t|for (the|an?))"
    r" (\w+ ){0,2}$"
)
_WRITER_IS_SUBJECT = re.compile(r"\b(i|i'?m|i'?ve|i'?d) ((?!he |she |they |and )\w+ ){0,2}$")
_REPORTED = re.compile(r"(?<!\bi )\b(said|says|told me|tells me|reckons|thinks|claims)\b[^.!?]*$")
_NEW_CLAUSE = re.compile(r"\b(but|and|so) i\b|, (but|to be fair|i)\b")


def is_reported_speech(folded_text: str, span: Span) -> bool:
    """Return whether `span` continues something that another person is reported as saying."""
    start = max(0, span[0] - 45)
    report = _REPORTED.search(folded_text[start : span[0]])
    is_in_quotes = folded_text.count('"', 0, span[0]) % 2 == 1
    if report is None or is_in_quotes:
        return is_in_quotes
    return not _NEW_CLAUSE.search(folded_text, start + report.start(), span[1])


def _is_by_other_person(folded_text: str, offset: int) -> bool:
    prefix = folded_text[max(0, offset - 30) : offset]
    return not (_NEGATED.search(prefix) or _WRITER_IS_SUBJECT.search(prefix))


def find_entry_themes(folded_text: str) -> dict[str, Span]:
    """Return the first span of each theme that an entry reports."""
    spans: dict[str, Span] = {}
    for theme in THEMES.values():
        match = theme.pattern.search(folded_text)
        while match and theme.is_behaviour and not _is_by_other_person(folded_text, match.start()):
            match = theme.pattern.search(folded_text, match.end())
        if match:
            spans[theme.key] = match.span()
        elif included := [spans[key] for key in theme.includes if key in spans]:
            spans[theme.key] = included[0]
    return spans


def find_message_themes(folded_text: str) -> dict[str, Span]:
    """Return the first span of each theme that a message reports or names."""
    spans = {}
    for theme in THEMES.values():
        match = theme.pattern.search(folded_text)
        if match is None and theme.query:
            match = theme.query.search(folded_text)
        if match:
            spans[theme.key] = match.span()
    return spans


def extract_terms(folded_text: str) -> dict[str, str]:
    """Map the stem of each content word to the word."""
    words = split_words(re.sub(r"'s\b", "", folded_text))
    return {
        stem_word(word): word for word in words if 2 < len(word) < 30 and word not in STOP_WORDS
    }


def replace_name(folded_text: str, name: str) -> str:
    """Replace the diary's `name` with a pronoun, unless it is also a common word."""
    name = fold_text(name.strip())
    if len(name) < 3 or name in STOP_WORDS:
        return folded_text
    return re.sub(rf"\b(?:my )?{re.escape(name)}\b", "he", folded_text)
