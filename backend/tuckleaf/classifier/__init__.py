"""Entry classification and crisis detection, on plain values."""

from tuckleaf.classifier.crisis import detect_crisis, load_crisis_model
from tuckleaf.classifier.entries import classify_entry, load_entry_model
from tuckleaf.classifier.features import load_crisis_lexicon, load_entry_lexicon
from tuckleaf.classifier.labels import Classification, Correction, RunnerUpLabels

__all__ = [
    "Classification",
    "Correction",
    "RunnerUpLabels",
    "classify_entry",
    "detect_crisis",
    "load_models",
]


def load_models() -> None:
    """Cache the weights and lexicons, which the first request would otherwise load."""
    load_entry_model()
    load_entry_lexicon()
    load_crisis_model()
    load_crisis_lexicon()
