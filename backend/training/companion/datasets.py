"""The model-labelled entries and messages that training and checks read."""

import json
from functools import cache
from pathlib import Path
from typing import Any

INTENT_DIRECTORY = Path(__file__).parent / "intents"
ENTRY_DIRECTORY = Path(__file__).parent.parent / "data" / "entries"


@cache
def load_labelled_entries() -> list[dict[str, Any]]:
    """Return the classifier's training entries that have a role and a tone."""
    paths = sorted(ENTRY_DIRECTORY.glob("*.jsonl"))
    rows = (json.loads(line) for path in paths for line in path.read_text("utf-8").splitlines())
    return [row for row in rows if "tone" in row and "role" in row]


@cache
def load_messages() -> list[tuple[str, str]]:
    """Return (message, intent). Each file of `INTENT_DIRECTORY` is named after its intent."""
    return [
        (line, path.stem)
        for path in sorted(INTENT_DIRECTORY.glob("*.txt"))
        for line in path.read_text("utf-8").splitlines()
    ]
