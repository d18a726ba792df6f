"""Whether an entry is a good or a hard moment."""

from typing import Literal

from tuckleaf.companion.model import Prediction

Tone = Literal["good", "hard", "neutral"]

MIN_GOOD_FEELING = 4
MAX_HARD_FEELING = 2
_MIN_HARD_PROBABILITY = 0.6
_MIN_GOOD_PROBABILITY = 0.8


def get_predicted_tone(prediction: Prediction) -> Tone:
    """Return the model's tone, or "neutral" when it is not confident."""
    if prediction.sum_probabilities("tone", {"good"}) >= _MIN_GOOD_PROBABILITY:
        return "good"
    is_hard = prediction.sum_probabilities("tone", {"hard"}) >= _MIN_HARD_PROBABILITY
    return "hard" if is_hard else "neutral"


def get_feeling_tone(feeling: int | None) -> Tone:
    if feeling is None or MAX_HARD_FEELING < feeling < MIN_GOOD_FEELING:
        return "neutral"
    return "good" if feeling >= MIN_GOOD_FEELING else "hard"
