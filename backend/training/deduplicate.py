"""Delete duplicate and leaked training rows in place: `python -m training.deduplicate`."""

import json
from collections.abc import Sequence

import numpy as np
from sklearn.feature_extraction.text import TfidfVectorizer

from training.datasets import DATA_DIRECTORY, FIELD_BY_AXIS, Row, load_rows
from tuckleaf.classifier.text import tokenize_text

# Cosines of TF-IDF vectors over words and word pairs.
MAX_EVALUATION_SIMILARITY = 0.7
MAX_TRAINING_SIMILARITY = 0.85
CHUNK_ROW_COUNT = 1000


def _extract_terms(row: Row) -> list[str]:
    words = [word for word in tokenize_text(row["text"]) if word.isalnum()]
    return words + [" ".join(words[index : index + 2]) for index in range(len(words) - 1)]


def _get_labels(row: Row) -> list[object]:
    return [bool(row.get("crisis")), *(row.get(field) for field in FIELD_BY_AXIS.values())]


def find_redundant_indexes(rows: Sequence[Row], evaluation_rows: Sequence[Row]) -> set[int]:
    """Return the indexes of `rows` that resemble an evaluation row or an earlier row.

    Similar rows with different labels are a minimal pair, so both are kept.
    """
    vectorizer = TfidfVectorizer(analyzer=_extract_terms, dtype=np.float32)
    matrix = vectorizer.fit_transform([*rows, *evaluation_rows])
    indexes = set()
    for start in range(0, len(rows), CHUNK_ROW_COUNT):
        chunk = matrix[start : min(start + CHUNK_ROW_COUNT, len(rows))]
        similarities = chunk @ matrix.T
        for offset, other in zip(
            *(similarities > MAX_EVALUATION_SIMILARITY).nonzero(), strict=True
        ):
            index = start + int(offset)
            if other >= len(rows) or (
                other < index
                and similarities[offset, other] > MAX_TRAINING_SIMILARITY
                and _get_labels(rows[index]) == _get_labels(rows[other])
            ):
                indexes.add(index)
    return indexes


def delete_redundant_rows(directory_name: str) -> None:
    rows = load_rows(f"{directory_name}/*.jsonl")
    indexes = find_redundant_indexes(rows, load_rows("validation/*") + load_rows("test/*"))
    for batch in {rows[index]["batch"] for index in indexes}:
        lines = [
            json.dumps({key: row[key] for key in row if key != "batch"}, ensure_ascii=False) + "\n"
            for index, row in enumerate(rows)
            if row["batch"] == batch and index not in indexes
        ]
        (DATA_DIRECTORY / directory_name / f"{batch}.jsonl").write_text("".join(lines), "utf-8")
    print(f"{directory_name}: deleted {len(indexes)} of {len(rows)} rows")


if __name__ == "__main__":
    delete_redundant_rows("crisis")
    delete_redundant_rows("entries")
