"""Replaces a person's name, and words that the user chose, in the texts of a snapshot."""

import re
import unicodedata
from collections.abc import Iterable, Iterator
from functools import lru_cache
from importlib.resources import files

HIDDEN_WORD_PLACEHOLDER = "[hidden]"

# Names that are also everyday English words.
_COMMON_WORDS = frozenset(files(__package__).joinpath("common_words.txt").read_text().split())
# In a name such as "Tom from work" or "My boss", these identify nobody.
_FUNCTION_WORDS = frozenset({"and", "at", "from", "in", "my", "of", "our", "the", "with"})
_MIN_STEM_LENGTH = 3

# Letters that have no Unicode decomposition, and the variants of the apostrophe.
_FOLDED_CHARACTERS = str.maketrans(
    {"ø": "o", "ł": "l", "đ": "d", "ð": "d", "ħ": "h", "ı": "i", "æ": "ae", "œ": "oe", "þ": "th"}
    | dict.fromkeys("’‘ʼʻ`´", "'")
    | dict.fromkeys("\u00ad\ufe0e\ufe0f", "")
)
# Thai, Lao, Hangul, kana and Han, in which no space marks the end of a name.
_UNSPACED_SCRIPTS = r"\u0e00-\u0eff\u1100-\u11ff\u3040-\u30ff\u3400-\u9fff"
# `\w` omits the vowel signs of Indic scripts.
_INDIC_SCRIPTS = r"\u0900-\u0963\u0970-\u0dff"
_LETTER = rf"(?:[^\W\d_{_UNSPACED_SCRIPTS}]|[{_INDIC_SCRIPTS}])"
_WORD = re.compile(rf"{_LETTER}+(?:'{_LETTER}+)*|[{_UNSPACED_SCRIPTS}]+")
# The endings of "don't" and "he'd" belong to those words, so "Don" and "D" do not match them.
_WORD_START = rf"(?<!{_LETTER})(?!(?<={_LETTER}')(?:s|d|m|t|ll|re|ve)(?!{_LETTER}))"
_WORD_END = rf"(?!{_LETTER}|(?<=n)'t(?!{_LETTER}))"


@lru_cache(maxsize=4096)
def _fold_character(character: str) -> str:
    # A symbol keeps its form: decomposing ™ would join "tm" to the word before it.
    decomposed = unicodedata.normalize("NFKD", character) if character.isalnum() else character
    folded = "".join(part for part in decomposed.casefold() if not unicodedata.combining(part))
    return folded.translate(_FOLDED_CHARACTERS)


def _fold_text(text: str) -> str:
    return "".join(map(_fold_character, text))


def _list_source_indexes(text: str) -> list[int]:
    """Map each index of `_fold_text(text)`, and its end, to an index of `text`."""
    indexes = [index for index, character in enumerate(text) for _ in _fold_character(character)]
    return [*indexes, len(text)]


def _build_term_pattern(term: str) -> str:
    """Match `term` as a whole word, also before a possessive "s" that has no apostrophe."""
    pattern = r"\s+".join(map(re.escape, term.split()))
    if re.match(_LETTER, term[-1]):
        has_possessive = len(term) >= _MIN_STEM_LENGTH
        pattern += f"(?=s?{_WORD_END})" if has_possessive else _WORD_END
    elif term[-1].isdigit():
        pattern += r"(?!\d)"
    if re.match(_LETTER, term[0]):
        return _WORD_START + pattern
    return rf"(?<!\d){pattern}" if term[0].isdigit() else pattern


def _find_matches(term: str, pattern: re.Pattern[str], text: str) -> Iterator[re.Match[str]]:
    """Try `pattern` only where `term` starts: a leading lookbehind makes `finditer` slow."""
    first_word = term.split()[0]
    index = -1
    while (index := text.find(first_word, index + 1)) >= 0:
        if match := pattern.match(text, index):
            yield match


def _list_name_terms(name: str) -> set[str]:
    """Return the folded name, each of its words, and the ways in which those are run together."""
    folded_name = " ".join(_fold_text(name).split())
    words = [word.removesuffix("'s") for word in _WORD.findall(folded_name)]
    terms = {folded_name, "".join(words), *words}
    for word in words:
        terms.add(word.replace("'", ""))
        terms.update(part for part in word.split("'") if len(part) >= _MIN_STEM_LENGTH)
    return terms - _FUNCTION_WORDS - {""} or set(words)


class Redactor:
    """Replaces `name` with `[Role]` and each of `hidden_words` with `[hidden]`."""

    def __init__(self, name: str | None, role: str, hidden_words: Iterable[str]) -> None:
        self.hidden_name_count = 0
        self._role_placeholder = f"[{role.capitalize()}]"
        self._name_terms = _list_name_terms(name) if name else set()
        folded_words = (_fold_text(word).strip().removesuffix("'s") for word in hidden_words)
        self._hidden_terms = {word.strip() for word in folded_words} - {""}
        self._patterns = {
            term: re.compile(_build_term_pattern(term))
            for term in self._name_terms | self._hidden_terms
        }

    def redact_text(self, text: str) -> str:
        parts: list[str] = []
        position = 0
        for start, end, placeholder in sorted(self._find_spans(text), key=_get_span_order):
            is_name = placeholder == self._role_placeholder
            continues_name = is_name and parts[-1:] == [placeholder]
            if start < position or (continues_name and text[position:start] in {" ", "-"}):
                position = max(position, end)
                continue
            parts += [text[position:start], placeholder]
            position = end
            self.hidden_name_count += is_name
        return "".join(parts) + text[position:]

    def _find_spans(self, text: str) -> list[tuple[int, int, str]]:
        """Return the start, end and placeholder of every match in `text`. They can overlap."""
        folded_text = _fold_text(text)
        matches = [
            (term, match)
            for term, pattern in self._patterns.items()
            for match in _find_matches(term, pattern, folded_text)
        ]
        indexes = _list_source_indexes(text) if matches else []
        spans = []
        for term, match in matches:
            start = indexes[match.start()]
            end = max(indexes[match.end()], indexes[match.end() - 1] + 1)
            word = f"{term}s" if folded_text.startswith("s", match.end()) else term
            is_common = len(term) == 1 or not _COMMON_WORDS.isdisjoint({term, word})
            if term in self._name_terms and not (is_common and text[start].islower()):
                spans.append((start, end, self._role_placeholder))
            elif term in self._hidden_terms:
                spans.append((start, end, HIDDEN_WORD_PLACEHOLDER))
        return spans


def _get_span_order(span: tuple[int, int, str]) -> tuple[int, int, str]:
    """Order by position, and the longest first, so that equal input gives an equal digest."""
    start, end, placeholder = span
    return start, -end, placeholder
