"""Replaces a person's name, and words that the user chose, in the texts of a snapshot."""

import re
import unicodedata
from collections.abc import Iterable, Iterator
from functools import lru_cache
from importlib.resources import files

from tuckleaf.services.shares.sequence_matcher import build_matcher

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
    | dict.fromkeys("\u00ad\u200b\u2060\ufe0e\ufe0f", "")
)
# Thai, Lao, Hangul, kana and Han, in which no space marks the end of a name.
_UNSPACED_SCRIPTS = r"\u0e00-\u0eff\u1100-\u11ff\u3040-\u30ff\u3400-\u9fff"
# `\w` omits the vowel signs of Indic scripts.
_INDIC_SCRIPTS = r"\u0900-\u0963\u0970-\u0dff"
_LETTER = rf"(?:[^\W\d_{_UNSPACED_SCRIPTS}]|[{_INDIC_SCRIPTS}])"
_WORD = re.compile(rf"{_LETTER}+(?:'{_LETTER}+)*|[{_UNSPACED_SCRIPTS}]+")
# A name typed with its surname's initial attached, such as "DanielK".
_WORD_WITH_INITIAL = re.compile(rf"({_LETTER}{{2,}}[a-z])[A-Z]\.?")
# A run of letters, a run of digits, or any other character. A term matches only whole tokens.
_TOKEN = re.compile(rf"{_LETTER}+|(?:(?!{_LETTER})\d)+|.")
# The endings of "don't" and "he'd" belong to those words, so "Don" and "D" do not match them.
_CONTRACTION_ENDING = re.compile(rf"(?<={_LETTER}')(?:s|d|m|t|ll|re|ve)(?!{_LETTER})")
_NEGATION_ENDING = re.compile(rf"(?<=n)'t(?!{_LETTER})")


@lru_cache(maxsize=4096)
def _fold_character(character: str) -> str:
    # A symbol keeps its form: decomposing ™ would join "tm" to the word before it.
    decomposed = unicodedata.normalize("NFKD", character) if character.isalnum() else character
    folded = "".join(part for part in decomposed.casefold() if not unicodedata.combining(part))
    return folded.translate(_FOLDED_CHARACTERS)


def _fold_text(text: str) -> str:
    """Also reduce each run of whitespace to one space, and remove it from both ends."""
    return " ".join("".join(map(_fold_character, text)).split())


def _list_source_indexes(text: str) -> list[int]:
    """Map each index of `_fold_text(text)`, and its end, to an index of `text`."""
    indexes = []
    is_after_space = True
    for index, character in enumerate(text):
        for folded in _fold_character(character):
            is_space = folded.isspace()
            if not (is_space and is_after_space):
                indexes.append(index)
            is_after_space = is_space
    return [*indexes, len(text)]


def _list_name_terms(name: str) -> set[str]:
    """Return the folded name, each of its words, and the ways in which those are run together."""
    folded_name = _fold_text(name)
    words = [word.removesuffix("'s") for word in _WORD.findall(folded_name)]
    terms = {folded_name, "".join(words), *words}
    if with_initial := _WORD_WITH_INITIAL.fullmatch(name):
        terms.add(_fold_text(with_initial[1]))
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
        folded_words = (_fold_text(word).removesuffix("'s") for word in hidden_words)
        self._hidden_terms = {word.strip() for word in folded_words} - {""}
        self._matcher = build_matcher(map(_TOKEN.findall, self._name_terms | self._hidden_terms))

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

    def _find_terms(self, folded_text: str) -> Iterator[tuple[int, Iterator[str]]]:
        """Yield each index at which terms end, with those terms, longest first."""
        state, end = self._matcher, 0
        for token in _TOKEN.findall(folded_text):
            end += len(token)
            previous_state, state = state, state.read_token(token)
            if state is not self._matcher and not _NEGATION_ENDING.match(folded_text, end):
                yield end, state.list_terms()
            # A possessive "s" without its apostrophe. "less" is no possessive of "Les".
            if len(token) > 1 and token.endswith("s") and not token.endswith("ss"):
                terms = previous_state.read_token(token[:-1]).list_terms()
                yield end - 1, (term for term in terms if len(term) >= _MIN_STEM_LENGTH)

    def _choose_placeholder(self, term: str, is_lowercase: bool, has_suffix_s: bool) -> str | None:
        word = f"{term}s" if has_suffix_s else term
        is_common = len(term) == 1 or not _COMMON_WORDS.isdisjoint({term, word})
        if term in self._name_terms and not (is_common and is_lowercase):
            return self._role_placeholder
        return HIDDEN_WORD_PLACEHOLDER if term in self._hidden_terms else None

    def _find_spans(self, text: str) -> Iterator[tuple[int, int, str]]:
        """Yield the start, end and placeholder of the matches in `text`. They can overlap."""
        folded_text = _fold_text(text)
        indexes = _list_source_indexes(text)
        for folded_end, terms in self._find_terms(folded_text):
            has_suffix_s = folded_text.startswith("s", folded_end)
            for term in terms:
                folded_start = folded_end - len(term)
                start = indexes[folded_start]
                placeholder = self._choose_placeholder(term, text[start].islower(), has_suffix_s)
                if placeholder and not _CONTRACTION_ENDING.match(folded_text, folded_start):
                    yield start, max(indexes[folded_end], indexes[folded_end - 1] + 1), placeholder
                    # The shorter terms lie within this span.
                    break


def _get_span_order(span: tuple[int, int, str]) -> tuple[int, int, str]:
    """Order by position, and the longest first, so that equal input gives an equal digest."""
    start, end, placeholder = span
    return start, -end, placeholder
