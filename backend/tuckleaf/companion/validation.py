"""The one check that every generated reply must pass."""

import re
from collections.abc import Sequence

from tuckleaf.companion.directives import find_directive
from tuckleaf.companion.text import count_words, fold_text, split_sentences
from tuckleaf.companion.types import (
    QuoteSegment,
    ReflectionRequest,
    ResponseSegment,
    Segment,
    TextSegment,
)

MAX_REPLY_WORDS = 109
_CLAUSE_START = r"^|[.,:;]\s+|\b(?:that|but|and|because|think|shows?|see|notice) "
_VERB = r"(?:is|was|does|has|will|won|can|never|always|\w+s\b|\w+ly\b)"
_VERB_NAMES = ("Will", "May")
# A right single quotation mark between two letters is an apostrophe, and does not close the echo.
ECHO = re.compile(r"‘((?:[^‘’]|(?<=\w)’(?=\w))+)’(?!\w)")


def _is_verbatim(segment: QuoteSegment | ResponseSegment, request: ReflectionRequest) -> bool:
    excerpt = segment.text[1:-1]
    if segment.text != f"“{excerpt}”" or not excerpt.strip():
        return False
    if isinstance(segment, QuoteSegment):
        entries = reversed(request.entries)
        return any(entry.id == segment.entry_id and excerpt in entry.text for entry in entries)
    return any(
        response.id == segment.response_id
        and (excerpt in response.stands_out or excerpt in response.want_you_to_know)
        for response in request.responses
    )


def _mask_quotes(segments: Sequence[Segment], request: ReflectionRequest) -> str:
    """Return the companion's own words, with quotes and echoes of the message masked."""
    message = fold_text(request.message)

    def mask_echo(match: re.Match[str]) -> str:
        is_echo = fold_text(match[1]) in message and not re.search(r"\byou\b", match[1].lower())
        return "QUOTE" if is_echo else match[0]

    parts = []
    for segment in segments:
        if isinstance(segment, TextSegment):
            parts.append(ECHO.sub(mask_echo, segment.text))
        else:
            is_card = isinstance(segment, QuoteSegment) and segment.display == "card"
            parts.append("QUOTE.\n" if is_card else "QUOTE")
    name = request.name.strip()
    # The name counts as "he" only where it is the subject of a clause.
    text = re.sub(rf"({_CLAUSE_START}){re.escape(name)}(?= {_VERB})", r"\1he", "".join(parts))
    # Elsewhere, a name such as Will or May is not a verb.
    return re.sub(rf"(?<=[a-z,] ){name}\b", "Sam", text) if name in _VERB_NAMES else text


def validate_reply(segments: Sequence[Segment], request: ReflectionRequest) -> list[str]:
    """Return the codes of the rules that `segments` break. An empty list means valid."""
    violations = []
    quotes = [segment for segment in segments if not isinstance(segment, TextSegment)]
    if not any(isinstance(quote, QuoteSegment) for quote in quotes):
        violations.append("no_quote")
    own_text = _mask_quotes(segments, request).strip()
    if re.search('[“”"]', own_text) or not all(_is_verbatim(quote, request) for quote in quotes):
        violations.append("unverified_quote")
    if own_text.count("?") != 1 or not own_text.endswith("?"):
        violations.append("question_count")
    if count_words("".join(segment.text for segment in segments)) > MAX_REPLY_WORDS:
        violations.append("too_long")
    directives = (find_directive(sentence) for sentence in split_sentences(own_text))
    return violations + list(dict.fromkeys(kind for kind in directives if kind))
