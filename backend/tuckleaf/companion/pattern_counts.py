"""Counts over a window of days, by the same rules as the app's Patterns screen."""

from collections import Counter
from collections.abc import Iterable
from datetime import date, timedelta

from tuckleaf.companion.types import DiaryEntry

WINDOW_DAYS = (30, 60, 90)
MIN_PATTERN_COUNT = 3


def select_window(entries: Iterable[DiaryEntry], today: date, window_days: int) -> list[DiaryEntry]:
    """Return the entries dated `today` or in the `window_days - 1` days before it."""
    first_day = today - timedelta(days=window_days - 1)
    return [entry for entry in entries if first_day <= entry.local_date <= today]


def count_patterns(
    entries: Iterable[DiaryEntry], today: date, window_days: int
) -> Counter[tuple[str, str]]:
    """Count the window's entries by (dimension, kind), skipping those that lack either label."""
    return Counter(
        (entry.dimension, entry.kind)
        for entry in select_window(entries, today, window_days)
        if entry.dimension and entry.kind
    )
