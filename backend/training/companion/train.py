"""Train the companion's network and ranker: `python -m training.companion.train`."""

from collections.abc import Sequence
from concurrent.futures import ProcessPoolExecutor

import numpy as np

from training.companion.datasets import (
    Diary,
    list_diary_examples,
    load_entry_examples,
    load_message_examples,
    load_training_diaries,
)
from training.companion.train_network import train_network
from training.companion.train_ranker import RankingExample, build_ranking_examples, train_ranker
from tuckleaf.companion.catalog import CONCERNS
from tuckleaf.companion.entries import MIN_DETAIL_PROBABILITY
from tuckleaf.companion.message import analyze_message
from tuckleaf.companion.model import MODEL_PATH, Network, extract_features
from tuckleaf.companion.relevance import RANKER_PATH

FOLD_COUNT = 3


def train_without(held_out: Sequence[Diary]) -> Network:
    diaries = [diary for diary in load_training_diaries() if diary not in held_out]
    examples = [example for diary in diaries for example in list_diary_examples(diary)]
    return train_network([*load_message_examples(), *load_entry_examples(), *examples])


def mark_predictions(diaries: Sequence[Diary], network: Network) -> dict[str, list[bool]]:
    """Return whether each prediction for `diaries` is right, by measure."""
    marks: dict[str, list[bool]] = {"intent": [], "concern": [], "moment": [], "reaction": []}
    for example in (example for diary in diaries for example in list_diary_examples(diary)):
        if example.is_message:
            message = analyze_message(example.text, example.name, network)
            concerns = [CONCERNS[str(key)] for key in example.labels["concern"]]
            marks["intent"].append(any(message.intent == concern.intent for concern in concerns))
            marks["concern"].append(message.concern in concerns)
            continue
        prediction = network.predict(
            extract_features(example.text, example.name, example.feeling, is_message=False)
        )
        for head in ("moment", "reaction"):
            label, probability = prediction.get_best(head)
            if label and probability >= MIN_DETAIL_PROBABILITY:
                marks[head].append(label in example.labels[head])
    return marks


def mark_rankings(folds: Sequence[list[RankingExample]]) -> list[bool]:
    """Return whether the top entry is a right one, for the first fold, trained on the others."""
    ranker = train_ranker([example for fold in folds[1:] for example in fold])
    return [
        bool(example.targets[ranker.compute_scores(example.features).argmax()])
        for example in folds[0]
        if example.targets.any()
    ]


def main() -> None:
    diaries = load_training_diaries()
    folds = [diaries[index::FOLD_COUNT] for index in range(FOLD_COUNT)]
    with ProcessPoolExecutor(len(folds) + 1) as executor:
        network, *fold_networks = executor.map(train_without, [[], *folds])
    network.save(MODEL_PATH)
    # The ranker learns from predictions for diaries that the network has not seen.
    examples = [
        [example for diary in fold for example in build_ranking_examples(diary, fold_network)]
        for fold, fold_network in zip(folds, fold_networks, strict=True)
    ]
    train_ranker([example for fold in examples for example in fold]).save(RANKER_PATH)
    marks = mark_predictions(folds[0], fold_networks[0]) | {"top entry": mark_rankings(examples)}
    for measure, values in marks.items():
        print(f"{measure}: {np.mean(values):.3f} of {len(values)} held-out predictions")


if __name__ == "__main__":
    main()
