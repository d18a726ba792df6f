"""Whether a text reads as a good or a hard moment."""

from typing import Literal

from tuckleaf.companion.linear_model import extract_ngrams, extract_tokens, load_model

Tone = Literal["good", "hard", "neutral"]

MIN_GOOD_FEELING = 4
MAX_HARD_FEELING = 2
_MIN_HARD_CONFIDENCE = 0.55
_MIN_GOOD_CONFIDENCE = 0.7


def extract_tone_features(folded_text: str) -> set[str]:
    return extract_ngrams(extract_tokens(folded_text))


def predict_tone(folded_text: str) -> Tone:
    """Return the model's tone, or "neutral" when it is not confident."""
    probabilities = load_model("tone").predict_probabilities(extract_tone_features(folded_text))
    if probabilities["good"] >= _MIN_GOOD_CONFIDENCE:
        return "good"
    return "hard" if probabilities["hard"] >= _MIN_HARD_CONFIDENCE else "neutral"


def get_feeling_tone(feeling: int | None) -> Tone:
    if feeling is None or MAX_HARD_FEELING < feeling < MIN_GOOD_FEELING:
        return "neutral"
    return "good" if feeling >= MIN_GOOD_FEELING else "hard"
