"""The words of the user's message that a reply can take up."""

import re

from tuckleaf.companion.lexicon import FEELING_WORD, THEMES, extract_terms
from tuckleaf.companion.text import (
    count_words,
    find_clause_spans,
    find_sentence_spans,
    fold_text,
    split_words,
    trim_span,
)

_MAX_ECHO_WORDS = 18
_MIN_ECHO_WORDS = 3
_MAX_CANDIDATES = 40
_MAX_OBJECT_WORDS = 12
_SECOND_PERSON = {
    "i": "you",
    "me": "you",
    "my": "your",
    "mine": "yours",
    "myself": "yourself",
    "im": "you're",
    "ive": "you've",
    "id": "you'd",
    "i'll": "you'll",
    "our": "your",
}
_RESTORED_APOSTROPHES = {
    word.replace("'", ""): word
    for word in ("don't", "didn't", "can't", "won't", "doesn't", "isn't", "he's", "she's", "wasn't")
}
_UNCONVERTIBLE = re.compile(r"\b(you|your|youre|u|we|us|ill|am)\b|[^\w\s'£$-]")
# A subordinate clause or a truncated phrase is ungrammatical in a template's slot.
_INCOMPLETE_OBJECT = re.compile(
    r"^(if|when|whenever|whether|unless|because|once|even if|that if)\b"
    r"|\b(the|a|an|my|if|when|because|than|both|either|between)$"
)
# An echo of these would read as the companion's own instruction.
_UNSAFE_ECHO = re.compile(
    r"\b(you|your|you'?re|u|should)\b|\b(leave|dump) (him|her|them)\b|[?“”]|(?<!\w)'|'(?!\w)"
)
_DANGLING = re.compile(
    r"^(if|when)( \S+){0,6}$|^(that|which|to|of|the one)\b"
    r"|\b((?<!like )that|the|a|to|of|is|was|said|says)$"
    r"|\b(thinking|think|thought|that) (if|when)( \S+){0,4}$"
)
_PREAMBLE = re.compile(
    r"(?:(?:i guess|i think|i suppose|i mean|maybe|probably|good news|great news|guess what"
    r"|(?:hi+|hello|hey+|good (?:morning|evening|afternoon))(?: wren)?|actually"
    r"|update|that'?s not fair|(?:no|nah|idk|i don'?t know)(?=[,.]))\b[\s,.:!]*)+"
)
_QUESTION_START = re.compile(
    r"(?:(?:am|is|are|was|were|do|does|did|has|have|should|can|could|will|would) "
    r"(?:i|he|she|they|we|it|this|that|there)|(?:what|why|how|when|who)"
    r"(?:'?s| do| does| did| is| am| should| would| if))\b"
)


def convert_to_second_person(text: str) -> str | None:
    """Turn "ask my sister" into "ask your sister". Return None where that is not reliable."""
    text = re.sub(r"\bi am\b", "im", text.replace("’", "'").strip(), flags=re.IGNORECASE)
    text = re.sub(r"\bi was(n'?t)?\b", r"i were\1", text, flags=re.IGNORECASE)
    text = re.split(r" (?:but|because|or|and|so i|tbh|though|tho|lol)\b", text)[0]
    if text.lower() in ("it", "this", "that", "all this", "it all"):
        return None
    if _INCOMPLETE_OBJECT.search(text.lower()):
        return None
    if not 0 < count_words(text) <= _MAX_OBJECT_WORDS or _UNCONVERTIBLE.search(text.lower()):
        return None

    def convert_word(word: str) -> str:
        key = word.lower() if word.lower() == "i'll" else word.lower().replace("'", "")
        return _SECOND_PERSON.get(key) or _RESTORED_APOSTROPHES.get(word, word)

    return " ".join(convert_word(word) for word in text.split()).replace("'", "’")


def extract_object(text: str, pattern: re.Pattern[str]) -> str | None:
    """Return the named group that `pattern` matched in `text`, in the second person."""
    match = pattern.search(fold_text(text))
    if match is None or match.lastgroup is None:
        return None
    return convert_to_second_person(text[slice(*match.span(match.lastgroup))])


def _is_echoable(folded_text: str, start: int, end: int) -> bool:
    clause = folded_text[start:end]
    return (
        len(split_words(clause)) >= _MIN_ECHO_WORDS
        and count_words(clause) <= _MAX_ECHO_WORDS
        and len(clause) <= 10 * _MAX_ECHO_WORDS
        and not (_DANGLING.search(clause) or _UNSAFE_ECHO.search(clause))
        and not (_QUESTION_START.match(clause) or folded_text.startswith("?", end))
        and '"' not in clause
    )


def _score_echo(folded_clause: str) -> float:
    return (
        1.5 * bool(FEELING_WORD.search(folded_clause))
        + 3 * bool(THEMES["violence"].pattern.search(folded_clause))
        + 0.5 * len(extract_terms(folded_clause))
        + 0.05 * count_words(folded_clause)
    )


def select_echo(text: str) -> str | None:
    """Return the statement of `text` that says most, verbatim, or None if none can be repeated."""
    folded_text = fold_text(text)
    spans = find_sentence_spans(text) + find_clause_spans(text, _MAX_ECHO_WORDS)
    if "\n" not in text:
        spans.insert(0, (0, len(text)))
    candidates = []
    for span in spans[:_MAX_CANDIDATES]:
        start, end = trim_span(text, span)
        if preamble := _PREAMBLE.match(folded_text, start, end):
            start, end = trim_span(text, (preamble.end(), end))
        if _is_echoable(folded_text, start, end):
            candidates.append(slice(start, end))
    if not candidates:
        return None
    best = max(candidates, key=lambda candidate: _score_echo(folded_text[candidate]))
    return text[best].replace("‘", "’").replace("'", "’")
