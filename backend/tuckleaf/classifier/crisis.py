"""Crisis detection: the phrase list, and a model with weights from `training.train`."""

from collections.abc import Sequence
from functools import cache
from itertools import groupby

from tuckleaf.classifier.crisis_phrases import match_crisis_phrase, normalize_text
from tuckleaf.classifier.features import extract_crisis_terms
from tuckleaf.classifier.model import Model
from tuckleaf.classifier.syntax import SENTENCE_ENDS
from tuckleaf.classifier.text import DATA_DIRECTORY, WINDOW_LENGTH, split_windows, tokenize_text
from tuckleaf.enums import CrisisKind

MODEL_PATH = DATA_DIRECTORY / "crisis_model.npz"
# Chosen on the validation sets. A lower value raises both recall and false alarms.
SCORE_THRESHOLD = 0.2


@cache
def load_crisis_model() -> Model:
    return Model.load(MODEL_PATH)


def split_text(text: str) -> list[Sequence[str]]:
    """Return a short text whole and a long one by sentence, so no disclosure is diluted.

    The figures of speech that the phrase list ignores are removed first.
    """
    words = tokenize_text(normalize_text(text).rstrip(" ."))
    if len(words) <= WINDOW_LENGTH:
        return split_windows(words)
    return [
        window
        for is_sentence_end, sentence in groupby(words, SENTENCE_ENDS.__contains__)
        if not is_sentence_end
        for window in split_windows(list(sentence))
    ]


def detect_crisis(text: str) -> CrisisKind | None:
    """Return "self_harm" for the writer's own, "abuse" for any other crisis, or None.

    Another person's self-harm or suicide threat is "abuse".
    """
    phrase_kind = match_crisis_phrase(text)
    if phrase_kind == "self_harm":
        return phrase_kind
    model = load_crisis_model()
    scores = [model.compute_scores(extract_crisis_terms(window)) for window in split_text(text)]
    self_harm_scores = [own_score for score, own_score in scores if score > SCORE_THRESHOLD]
    if not self_harm_scores:
        return phrase_kind
    return "self_harm" if max(self_harm_scores) > 0 else "abuse"
