"""Train the entry classifier and write its weights: `python -m training.train_entries`."""

import json
from pathlib import Path

import numpy as np
from sklearn.feature_extraction.text import TfidfVectorizer
from sklearn.linear_model import LogisticRegression

from tuckleaf.classifier.entries import AXES, MODEL_PATH
from tuckleaf.classifier.features import extract_terms

DATA_PATH = Path(__file__).parent / "data" / "entries" / "starter.jsonl"


def train_model() -> None:
    rows = [json.loads(line) for line in DATA_PATH.read_text(encoding="utf-8").splitlines()]
    vectorizer = TfidfVectorizer(analyzer=extract_terms, sublinear_tf=True, min_df=2)
    features = vectorizer.fit_transform([row["text"] for row in rows])
    arrays = {"terms": vectorizer.get_feature_names_out().astype(str), "idf": vectorizer.idf_}
    for axis, field in zip(AXES, ("dimension", "lifeArea", "kind"), strict=True):
        regression = LogisticRegression(C=10, class_weight="balanced", max_iter=1000)
        indexes = [index for index, row in enumerate(rows) if row[field][0] is not None]
        regression.fit(features[indexes], [rows[index][field][0] for index in indexes])
        arrays[f"{axis}_labels"] = regression.classes_
        arrays[f"{axis}_weights"] = regression.coef_.T.astype(np.float16)
        arrays[f"{axis}_bias"] = regression.intercept_
    np.savez_compressed(MODEL_PATH, **arrays)


if __name__ == "__main__":
    train_model()
