"""Check generated conversations: `python -m training.companion.check [--count 2000]`."""

import argparse
import random
import sys
from collections import Counter
from collections.abc import Iterator
from datetime import timedelta
from functools import cache
from typing import Any

from training.companion.conversations import TODAY, run_conversation
from training.companion.datasets import load_labelled_entries, load_message_examples
from training.companion.fact_check import find_false_statements
from tuckleaf.companion import DiaryEntry, FriendResponse, ReflectionRequest, Reply, validate_reply
from tuckleaf.enums import Role

TURN_COUNT = 6
_FEELINGS = {"good": (4, 5, 5, None), "hard": (1, 2, 2, 3, None), "neutral": (3, None)}
_NAMES = ("Callum", "Mum", "Bex", "my boss", "Will", "Zoë", "J", "Dr. Lee", "💛", "Toxic Tom?")
_READS = ("healthy", "mixed", "concerning", "unsure")
_UNUSUAL_MESSAGES = ("", "😞😞", "¿Qué hago ahora?", "我不知道", "???", "he never listens. " * 110)


@cache
def _group_entries_by_role() -> dict[Role, list[dict[str, Any]]]:
    groups: dict[Role, list[dict[str, Any]]] = {}
    for row in load_labelled_entries():
        groups.setdefault(row["role"], []).append(row)
    return groups


def _generate_entry(generator: random.Random, row: dict[str, Any], entry_id: str) -> DiaryEntry:
    is_classified = generator.random() < 0.85
    return DiaryEntry(
        id=entry_id,
        text=row["text"],
        local_date=TODAY - timedelta(days=generator.randrange(generator.choice((10, 100, 500)))),
        feeling=generator.choice(_FEELINGS[row["tone"]]),
        dimension=row["dimension"][0] if is_classified else None,
        life_area=row["lifeArea"][0] if is_classified else None,
        kind=row["kind"][0] if is_classified else None,
        is_crisis=is_classified and bool(row.get("crisis")),
    )


def generate_conversation(seed: int) -> tuple[ReflectionRequest, list[str]]:
    """Return a random diary of labelled entries, and messages to send about it."""
    generator = random.Random(seed)
    role, rows = generator.choice(sorted(_group_entries_by_role().items()))
    size = min(len(rows), generator.choice((1, 2, 3, 6, 12, 25, 50, 120)))
    entries = [
        _generate_entry(generator, row, f"{seed}-{index}")
        for index, row in enumerate(generator.sample(rows, size))
    ]
    texts = [generator.choice(rows)["text"] for _ in range(40)]
    responses = [
        FriendResponse(f"r{i}", generator.choice(_NAMES), generator.choice(_READS), texts[i], "Go!")
        for i in range(generator.choice((0,) * 12 + (1, 3, 12)))
    ]
    pool = [example.text for example in generator.sample(load_message_examples(), 150)]
    request = ReflectionRequest(
        name=generator.choice(_NAMES),
        role=role,
        entries=entries,
        today=TODAY,
        message="",
        source_entry_id=generator.choice(entries).id if generator.random() < 0.3 else None,
        responses=responses,
        seed=seed,
    )
    return request, generator.sample([*pool, *texts, *_UNUSUAL_MESSAGES], TURN_COUNT)


def _find_reply_faults(request: ReflectionRequest, reply: Reply) -> Iterator[str]:
    if reply.metadata["generator"] == "fixed":
        return
    yield from validate_reply(reply.segments, request)
    yield from find_false_statements(request, reply)
    if reply.metadata["generator"] != "template":
        yield "fallback"
    if reply.metadata["question"] in {turn.metadata["question"] for turn in request.turns}:
        yield "repeated_question"
    relevant_ids = {*reply.cited_entry_ids, request.source_entry_id}
    if any(e.is_crisis and e.id in relevant_ids for e in request.entries) and not reply.is_crisis:
        yield "missed_crisis"


def find_faults(seed: int) -> list[tuple[str, str]]:
    """Return (fault code, transcript of the turn) for the conversation of `seed`."""
    return [
        (fault, f"User: {request.message[:200]}\nWren: {reply.text}")
        for request, reply in run_conversation(*generate_conversation(seed))
        for fault in _find_reply_faults(request, reply)
    ]


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--count", type=int, default=2000)
    parser.add_argument("--first-seed", type=int, default=0)
    arguments = parser.parse_args()
    totals: Counter[str] = Counter()
    for seed in range(arguments.first_seed, arguments.first_seed + arguments.count):
        for fault, transcript in find_faults(seed):
            totals[fault] += 1
            print(f"seed {seed}: {fault}\n{transcript}\n")
    print(f"{arguments.count * TURN_COUNT} replies, {totals.total()} faults {dict(totals)}")
    sys.exit(bool(totals))


if __name__ == "__main__":
    main()
