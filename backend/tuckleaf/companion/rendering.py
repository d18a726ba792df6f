"""Templates and slot values to segments."""

import hashlib
import re
from collections.abc import Iterable, Mapping, Sequence
from datetime import date

from tuckleaf.companion.types import QuoteSegment, Segment, TextSegment

Value = str | int | Segment | list[Segment]

_SLOT = re.compile(r"\{(\w+)\}")
_NUMBER_WORDS = ("none", "one", "two", "three", "four", "five", "six", "seven", "eight", "nine")
_MONTHS = (
    *("January", "February", "March", "April", "May", "June", "July"),
    *("August", "September", "October", "November", "December"),
)
_MAX_DAYS_WITHOUT_YEAR = 300


def format_number(number: int) -> str:
    return _NUMBER_WORDS[number] if number < len(_NUMBER_WORDS) else str(number)


def format_date(day: date, today: date) -> str:
    """Return "8 January". Replies are stored, so relative words such as "yesterday" would age."""
    text = f"{day.day} {_MONTHS[day.month - 1]}"
    return text if abs((today - day).days) <= _MAX_DAYS_WITHOUT_YEAR else f"{text} {day.year}"


def format_gap(first: date, last: date) -> str:
    days = (last - first).days
    return {0: "the same day", 1: "the next day"}.get(days) or f"{format_number(days)} days later"


def get_template_id(template: str) -> str:
    """Return an identifier that survives reordering of the data files."""
    return hashlib.sha256(template.encode()).hexdigest()[:8]


def list_slots(template: str) -> list[str]:
    return _SLOT.findall(template)


def render_template(template: str, values: Mapping[str, Value]) -> list[Segment]:
    """Fill the slots of `template`. A value that starts a sentence is capitalised."""
    segments: list[Segment] = []
    parts = _SLOT.split(template)
    for index, part in enumerate(parts):
        if index % 2 == 0:
            segments.append(TextSegment(part.replace("'", "’")))
            continue
        value = values[part]
        if isinstance(value, str | int):
            value = format_number(value) if isinstance(value, int) else value
            before = parts[index - 1]
            if before.endswith(". ") or (index == 1 and not before):
                value = value[:1].upper() + value[1:]
            segments.append(TextSegment(value))
        elif isinstance(value, list):
            segments += value
        else:
            segments.append(value)
    return segments


def _is_card(segment: Segment) -> bool:
    return isinstance(segment, QuoteSegment) and segment.display == "card"


def join_parts(parts: Iterable[Sequence[Segment]]) -> tuple[Segment, ...]:
    """Join `parts` with spaces, merge adjacent text, and put each card on its own line."""
    merged: list[Segment] = []
    for part in parts:
        for segment in (TextSegment(" "), *part):
            if merged and isinstance(segment, TextSegment) and isinstance(merged[-1], TextSegment):
                merged[-1] = TextSegment(merged[-1].text + segment.text)
            else:
                merged.append(segment)
    result: list[Segment] = []
    for index, segment in enumerate(merged):
        if not isinstance(segment, TextSegment):
            result.append(segment)
            continue
        text = re.sub(r" {2,}", " ", segment.text)
        is_last = index == len(merged) - 1
        if index == 0 or _is_card(merged[index - 1]):
            text = ("\n" if index else "") + text.lstrip()
        if is_last or _is_card(merged[index + 1]):
            text = text.rstrip() + ("" if is_last or not (index or text) else "\n")
        if text:
            result.append(TextSegment(text))
    return tuple(result)
