"""Loading the labelled rows in `training/data`."""

import json
from pathlib import Path
from typing import Any

DATA_DIRECTORY = Path(__file__).parent / "data"
FIELD_BY_AXIS = {"dimension": "dimension", "life_area": "lifeArea", "kind": "kind"}

Row = dict[str, Any]


def load_rows(pattern: str) -> list[Row]:
    """Return the rows of the files that match `pattern`, with the file's stem as "batch"."""
    return [
        json.loads(line) | {"batch": path.stem}
        for path in sorted(DATA_DIRECTORY.glob(pattern))
        for line in path.read_text(encoding="utf-8").splitlines()
    ]
