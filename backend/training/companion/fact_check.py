"""Recount the numbers and dates in a reply's text from the diary, without the observations."""

import re
from collections.abc import Iterator, Sequence
from itertools import pairwise

from tuckleaf.companion import DiaryEntry, QuoteSegment, ReflectionRequest, Reply, TextSegment
from tuckleaf.companion.entries import analyze_entry
from tuckleaf.companion.model import load_network
from tuckleaf.companion.validation import ECHO

_WORDS = ("none", "one", "two", "three", "four", "five", "six", "seven", "eight", "nine")
_DATE = re.compile(r"(\d+) ([A-Z][a-z]+)(?: (\d{4}))?(?: you wrote)?:\s*$")
_FEELINGS = {"good": (4, 5), "hard": (1, 2)}


def _count_rated(entries: Sequence[DiaryEntry], tone: str) -> int:
    return sum(entry.feeling in _FEELINGS[tone] for entry in entries)


def _select_days(request: ReflectionRequest, days: int) -> list[DiaryEntry]:
    entries = sorted(request.entries, key=lambda entry: entry.local_date)
    return [entry for entry in entries if 0 <= (request.today - entry.local_date).days < days]


def _compare_counts(request: ReflectionRequest, text: str, focus: DiaryEntry) -> Iterator[bool]:
    entries = request.entries
    window = re.search(r"(?P<count>\d+) entries in (?P<days>\d+) days", text) or re.search(
        r"in (?P<days>\d+) days you’ve written (?P<count>\d+)", text
    )
    if window:
        matches = [
            entry
            for entry in _select_days(request, int(window["days"]))
            if (entry.dimension, entry.kind) == (focus.dimension, focus.kind)
        ]
        yield len(matches) == int(window["count"])
        if rated := re.search(r"you marked (every|\d+) (?:1|of them) as (good|hard)", text):
            expected = len(matches) if rated[1] == "every" else int(rated[1])
            yield _count_rated(matches, rated[2]) == expected
    for count, total, tone in re.findall(r"marked (\d+) of your (\d+) entries as (\w+)", text):
        yield (int(count), int(total)) == (_count_rated(entries, tone), len(entries))
    for good, hard in re.findall(r"you marked (\d+) as good and (\d+) as hard", text):
        yield (int(good), int(hard)) == (
            _count_rated(entries, "good"),
            _count_rated(entries, "hard"),
        )
    if exception := re.search(r"you marked (\d+) entries about .*? as (good|hard), but", text):
        alike = [entry for entry in entries if entry.dimension == focus.dimension]
        yield int(exception[1]) == _count_rated(alike, exception[2])
    if trend := re.search(r"of the first \d+ that you rated.*?hard\.", text):
        rated_entries = [entry for entry in _select_days(request, 90) if entry.feeling]
        middle = len(rated_entries) // 2
        yield [int(number) for number in re.findall(r"\d+", trend[0])] == [
            number
            for half in (rated_entries[:middle], rated_entries[middle:])
            for number in (len(half), _count_rated(half, "good"), _count_rated(half, "hard"))
        ]


def _compare_lower_bound(request: ReflectionRequest, reply: Reply, text: str) -> Iterator[bool]:
    """An "at least" count of a detail may not exceed its predictions in the whole diary."""
    bound = re.search(r"at least (\d+) entries", text)
    kind, _, key = reply.metadata["observation"].partition(":")
    if bound and kind == "recurrence":
        network = load_network()
        entries = [analyze_entry(e, 0, False, request.name, network) for e in request.entries]
        yield int(bound[1]) <= sum(key in entry.details for entry in entries)


def find_false_statements(request: ReflectionRequest, reply: Reply) -> Iterator[str]:
    """Yield a code for each count or date of `reply` that the diary does not support."""
    entries = {entry.id: entry for entry in request.entries}
    for before, quote in pairwise(reply.segments):
        if isinstance(quote, QuoteSegment) and (stated := _DATE.search(before.text)):
            day = entries[quote.entry_id].local_date
            if stated.groups(str(day.year)) != (str(day.day), f"{day:%B}", str(day.year)):
                yield "wrong_date"
    text = " ".join(part.text for part in reply.segments if isinstance(part, TextSegment)).lower()
    text = ECHO.sub("", text)
    text = re.sub(rf"\b({'|'.join(_WORDS)})\b", lambda match: str(_WORDS.index(match[0])), text)
    cards = [
        entries[part.entry_id].local_date
        for part in reply.segments
        if isinstance(part, QuoteSegment) and part.display == "card"
    ]
    if (gap := re.search(r"(\d+) days later", text)) and int(gap[1]) != (cards[1] - cards[0]).days:
        yield "wrong_gap"
    focus = entries[reply.metadata["entryIds"][0]]
    if not all(
        [*_compare_counts(request, text, focus), *_compare_lower_bound(request, reply, text)]
    ):
        yield "wrong_count"
