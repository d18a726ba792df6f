"""Entry classification and crisis detection, on plain values."""

from tuckleaf.classifier.crisis import detect_crisis
from tuckleaf.classifier.entries import classify_entry
from tuckleaf.classifier.labels import Classification, Correction, RunnerUpLabels

__all__ = ["Classification", "Correction", "RunnerUpLabels", "classify_entry", "detect_crisis"]
