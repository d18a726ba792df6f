"""Finding the corrected entry whose labels a new entry should follow."""

import heapq
import math
from collections.abc import Sequence

from tuckleaf.classifier.labels import Correction
from tuckleaf.classifier.syntax import NEGATIONS
from tuckleaf.classifier.text import stem_word, tokenize_text
from tuckleaf.classifier.vectorizer import Vectorizer

MIN_SIMILARITY = 0.6
CANDIDATE_COUNT = 5
UNKNOWN_WORD_IDF = 9.0


def find_similar_correction(
    text: str, corrections: Sequence[Correction], vectorizer: Vectorizer
) -> Correction | None:
    """Return the correction most similar to `text` (the first, in a tie), or None.

    Similarity is the cosine of IDF-weighted stems. Tokenising every correction would cost more
    than classifying, so only the candidates with the highest raw word overlap are compared.
    """
    if not corrections:
        return None
    raw_words = set(text.casefold().split())

    def compute_overlap(correction: Correction) -> float:
        other_words = set(correction.text.casefold().split())
        return len(raw_words & other_words) / max(len(raw_words | other_words), 1)

    candidates = heapq.nlargest(CANDIDATE_COUNT, corrections, key=compute_overlap)
    if compute_overlap(candidates[0]) == 1:
        return candidates[0]
    weights = _compute_stem_weights(text, vectorizer)
    similarities = [
        _compute_similarity(weights, _compute_stem_weights(candidate.text, vectorizer))
        for candidate in candidates
    ]
    max_similarity = max(similarities)
    if max_similarity < MIN_SIMILARITY:
        return None
    return candidates[similarities.index(max_similarity)]


def _compute_stem_weights(text: str, vectorizer: Vectorizer) -> dict[str, float]:
    """Return an L2-normalised vector, in which every negation is the stem "not"."""
    stems = {
        "not" if word in NEGATIONS else stem_word(word)
        for word in tokenize_text(text)
        if word.isalpha()
    }
    weights = {stem: vectorizer.get_idf("word", stem, UNKNOWN_WORD_IDF) for stem in stems}
    norm = math.hypot(*weights.values())
    return {stem: weight / norm for stem, weight in weights.items()}


def _compute_similarity(first: dict[str, float], second: dict[str, float]) -> float:
    """Return the cosine, or 0 if only one text is negated ("he called", "he never called")."""
    if ("not" in first) != ("not" in second):
        return 0
    return math.fsum(weight * second.get(stem, 0) for stem, weight in first.items())
