"""The window and grouping rules that the app shares."""

from tests.companion.builders import TODAY, build_entry
from tuckleaf.companion.pattern_counts import count_patterns


def test_window_is_today_and_the_days_before_it():
    entries = [build_entry("x", days, labels="trust other said") for days in (-1, 0, 29, 30)]
    assert count_patterns(entries, TODAY, 30) == {("trust", "said"): 2}


def test_entry_without_a_kind_is_not_counted():
    assert not count_patterns([build_entry("x", labels="other other")], TODAY, 30)
