"""Builders of diaries and requests for the companion's tests."""

from datetime import timedelta
from itertools import count

from training.companion.conversations import TODAY
from tuckleaf.companion import DiaryEntry, ReflectionRequest, generate_reply
from tuckleaf.companion.context import build_context

_ids = count()


def build_entry(text, days_ago=0, feeling=None, labels="", is_crisis=False):
    """`labels` is "dimension area kind", of which any trailing part may be left out."""
    dimension, life_area, kind = [*labels.split(), None, None, None][:3]
    day = TODAY - timedelta(days=days_ago)
    return DiaryEntry(f"e{next(_ids)}", text, day, feeling, dimension, life_area, kind, is_crisis)


def build_request(entries, message="What do you notice?", **fields):
    fields = {"name": "Callum", "role": "partner", **fields}
    return ReflectionRequest(entries=entries, today=TODAY, message=message, **fields)


def get_reply(entries, message, **fields):
    return generate_reply(build_request(entries, message, **fields))


def run_observer(observe, entries, message="What do you notice?", index=-1):
    """Run one observation on the entry at chronological `index`."""
    context = build_context(build_request(entries, message))
    return observe(context, context.entries[index])


def build_diary():
    return [
        build_entry("He drove us to the coast", 50, 5, "treatment social did"),
        build_entry("He cancelled dinner. It's fine", 40, 2, "respect social did"),
        build_entry("Lent him 200 for rent", 30, 3, "support money did"),
        build_entry("Cancelled the cinema, it's fine", 20, 2, "respect social did"),
        build_entry("No reply for three days", 10, 2, "communication other withheld"),
        build_entry("He cancelled on my birthday", 2, 1, "respect social did"),
    ]
