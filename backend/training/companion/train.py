"""Train the word vectors and the tone and intent models: `python -m training.companion.train`."""

import random
from typing import Any

import numpy as np
from sklearn.decomposition import TruncatedSVD
from sklearn.feature_extraction.text import CountVectorizer, TfidfVectorizer
from sklearn.linear_model import LogisticRegression
from sklearn.model_selection import StratifiedKFold, cross_val_score
from sklearn.preprocessing import normalize

from training.companion.datasets import load_labelled_entries, load_messages
from tuckleaf.companion.intent import extract_intent_features, find_question
from tuckleaf.companion.lexicon import extract_terms, find_message_themes
from tuckleaf.companion.text import DATA_DIRECTORY, fold_text
from tuckleaf.companion.tone import extract_tone_features

ENTRIES_PER_INTENT = 50
VECTOR_SIZE = 64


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


def train_vectors(entries: list[dict[str, Any]]) -> None:
    """Write word vectors: the SVD of each stem's positive PMI with stems, themes and labels."""
    term_lists, context_lists = [], []
    for entry in entries:
        text = fold_text(entry["text"])
        terms = list(extract_terms(text))
        labels = [f"{axis}:{entry[axis][0]}" for axis in ("dimension", "lifeArea", "kind")]
        labels += [f"theme:{key}" for key in find_message_themes(text)]
        labels.append(f"group:{entry['dimension'][0]}:{entry['kind'][0]}:{entry['tone']}")
        term_lists.append(terms)
        context_lists.append(terms + labels)
    term_vectorizer = CountVectorizer(analyzer=list, min_df=4)
    terms_matrix = term_vectorizer.fit_transform(term_lists)
    contexts_matrix = CountVectorizer(analyzer=list, min_df=12).fit_transform(context_lists)
    counts = (terms_matrix.T @ contexts_matrix).toarray().astype(np.float32)
    context_shares = counts.sum(axis=0) / counts.sum()
    expected = np.outer(counts.sum(axis=1), context_shares)
    # Adding one to both counts damps pairs that were seen only once.
    association = np.maximum(np.log((counts + 1) / (expected + 1)), 0)
    vectors = TruncatedSVD(VECTOR_SIZE, random_state=0).fit_transform(normalize(association))
    frequencies = np.asarray(terms_matrix.sum(axis=0)).ravel()
    weights = np.log(len(entries) / np.maximum(frequencies, 20))
    vectors = normalize(vectors - vectors.mean(axis=0)) * weights[:, None]
    stems = term_vectorizer.get_feature_names_out().astype(str)
    np.savez_compressed(
        DATA_DIRECTORY / "vectors.npz", stems=stems, vectors=vectors.astype(np.float16)
    )


def load_intent_examples(entries: list[dict[str, Any]]) -> list[tuple[str, str]]:
    """Return the written messages, plus diary entries as further events, news and disclosures."""
    examples = list(load_messages())
    for tone, intent in (("hard", "event"), ("good", "good_news")):
        texts = [
            entry["text"]
            for entry in entries
            if entry["tone"] == tone
            and entry["kind"] != [None]
            and not find_question(fold_text(entry["text"]))
        ]
        examples += [(text, intent) for text in random.Random(0).sample(texts, ENTRIES_PER_INTENT)]
    own_texts = [
        entry["text"]
        for entry in entries
        if entry["kind"] == [None]
        and entry["text"].lower().startswith("i")
        and "?" not in entry["text"]
    ]
    own_texts = random.Random(0).sample(own_texts, min(len(own_texts), ENTRIES_PER_INTENT))
    return examples + [(text, "disclosure") for text in own_texts]


def main() -> None:
    entries = load_labelled_entries()
    train_vectors(entries)
    tone_examples = [
        (extract_tone_features(fold_text(entry["text"])), entry["tone"]) for entry in entries
    ]
    train_model("tone", tone_examples, min_count=3, regularization=8)
    intent_examples = [
        (extract_intent_features(fold_text(text)), intent)
        for text, intent in load_intent_examples(entries)
    ]
    train_model("intent", intent_examples, min_count=1, regularization=30)


if __name__ == "__main__":
    main()
