"""Train the tone and intent models: `python -m training.companion.train`."""

import json
import random
from pathlib import Path

import numpy as np
from sklearn.feature_extraction.text import TfidfVectorizer
from sklearn.linear_model import LogisticRegression
from sklearn.model_selection import StratifiedKFold, cross_val_score

from tuckleaf.companion.intent import extract_intent_features, find_question
from tuckleaf.companion.text import DATA_DIRECTORY, fold_text
from tuckleaf.companion.tone import extract_tone_features

INTENT_DIRECTORY = Path(__file__).parent / "intents"
ENTRY_DIRECTORY = Path(__file__).parent.parent / "data" / "entries"
ENTRIES_PER_INTENT = 120


def load_labelled_entries() -> list[dict[str, object]]:
    paths = sorted(ENTRY_DIRECTORY.glob("*.jsonl"))
    return [json.loads(line) for path in paths for line in path.read_text("utf-8").splitlines()]


def train_model(
    name: str, examples: list[tuple[set[str], str]], min_count: int, regularization: float
) -> None:
    """Print the 5-fold accuracy, then fit on all `examples` and write `data/<name>.npz`."""
    vectorizer = TfidfVectorizer(analyzer=sorted, use_idf=False, binary=True, min_df=min_count)
    matrix = vectorizer.fit_transform([features for features, _ in examples])
    labels = [label for _, label in examples]
    class_weight = "balanced" if name == "intent" else None
    model = LogisticRegression(C=regularization, max_iter=1000, class_weight=class_weight)
    folds = StratifiedKFold(5, shuffle=True, random_state=0)
    accuracy = cross_val_score(model, matrix, labels, cv=folds).mean()
    print(f"{name}: {len(labels)} examples, 5-fold accuracy {accuracy:.3f}")
    model.fit(matrix, labels)
    np.savez_compressed(
        DATA_DIRECTORY / f"{name}.npz",
        labels=model.classes_.astype(str),
        features=vectorizer.get_feature_names_out().astype(str),
        weights=model.coef_.T.astype(np.float16),
        bias=model.intercept_,
    )


def load_intent_examples(entries: list[dict[str, object]]) -> list[tuple[str, str]]:
    """Return the written messages, plus diary entries as further reports of an event."""
    examples = [
        (line, path.stem)
        for path in sorted(INTENT_DIRECTORY.glob("*.txt"))
        for line in path.read_text("utf-8").splitlines()
    ]
    for tone, intent in (("hard", "event"), ("good", "good_news")):
        texts = [
            str(entry["text"])
            for entry in entries
            if entry["tone"] == tone
            and entry["kind"] != [None]
            and not find_question(fold_text(str(entry["text"])))
        ]
        examples += [(text, intent) for text in random.Random(0).sample(texts, ENTRIES_PER_INTENT)]
    return examples


def main() -> None:
    entries = load_labelled_entries()
    tone_examples = [
        (extract_tone_features(fold_text(str(entry["text"]))), str(entry["tone"]))
        for entry in entries
    ]
    train_model("tone", tone_examples, min_count=2, regularization=8)
    intent_examples = [
        (extract_intent_features(fold_text(text)), intent)
        for text, intent in load_intent_examples(entries)
    ]
    train_model("intent", intent_examples, min_count=1, regularization=30)


if __name__ == "__main__":
    main()
