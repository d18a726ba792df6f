"""Whether the diary or the session holds danger, from several sources that each can be wrong."""

from collections.abc import Sequence
from typing import Literal

from tuckleaf.companion.crisis import has_crisis_wording, names_danger
from tuckleaf.companion.entries import AnalyzedEntry
from tuckleaf.companion.tone import get_feeling_tone
from tuckleaf.companion.types import Turn

DangerLevel = Literal["possible", "explicit"] | None

_HARM_DETAILS = {"violence", "intimidation", "sexual_pressure", "life_threat", "threat"}
_CONTROL_DETAILS = {"monitoring", "isolation", "rules", "money_control", "jealousy"}
_MIN_HARM_PROBABILITY = 0.8
# A lower probability is noise, which a long diary would otherwise add up.
_MIN_EVIDENCE_PROBABILITY = 0.1
_CONTROL_WEIGHT = 0.5
_FLAG_WEIGHT = 0.4
_MIN_CONFIRMING_EVIDENCE = 0.25
_MIN_POSSIBLE_EVIDENCE = 0.8
_MIN_EXPLICIT_EVIDENCE = 1.25


def _compute_evidence(entry: AnalyzedEntry) -> float:
    """Return about 1 for a sure record of harm, and half of that for one of control."""
    if entry.tone == "good":
        return 0.0
    harm = entry.prediction.sum_probabilities("moment", _HARM_DETAILS)
    control = entry.prediction.sum_probabilities("moment", _CONTROL_DETAILS)
    control = max(control, entry.tone == "hard" and "control" in entry.themes)
    if harm + control < _MIN_EVIDENCE_PROBABILITY:
        return 0.0
    return harm + _CONTROL_WEIGHT * control


def is_credible_crisis(entry: AnalyzedEntry) -> bool:
    """Return whether `entry` is flagged, and has crisis wording or nothing against the flag."""
    if not entry.is_crisis:
        return False
    is_mild = entry.feeling is not None and get_feeling_tone(entry.feeling) != "hard"
    is_doubtful = is_mild or entry.is_kindness
    return not is_doubtful or has_crisis_wording(entry.source.text)


def is_corroborated_crisis(entry: AnalyzedEntry) -> bool:
    """Return whether `entry` is flagged, and its wording or the companion's model agrees."""
    return entry.is_crisis and (names_danger(entry.folded_text) or _compute_evidence(entry) > 0)


def _is_confirmed_crisis(entry: AnalyzedEntry) -> bool:
    """Return whether the flag, the listed wording and the companion's model all agree."""
    is_predicted = _compute_evidence(entry) >= _MIN_CONFIRMING_EVIDENCE
    return entry.is_crisis and is_predicted and has_crisis_wording(entry.source.text)


def records_harm(entry: AnalyzedEntry) -> bool:
    """Return whether the wording or the companion's model finds force in `entry`."""
    probability = entry.prediction.sum_probabilities("moment", _HARM_DETAILS)
    is_predicted = entry.tone == "hard" and probability >= _MIN_HARM_PROBABILITY
    return is_predicted or "violence" in entry.themes


def _is_supported_flag(entry: AnalyzedEntry) -> bool:
    """Return whether a flag is corroborated, or has listed wording and the lowest rating."""
    is_lowest_rated = entry.feeling == 1 and has_crisis_wording(entry.source.text)
    return is_lowest_rated or is_corroborated_crisis(entry)


def _has_standing_flag(entries: Sequence[AnalyzedEntry]) -> bool:
    """Return whether a flag holds. In a mostly good diary, it needs further support."""
    tones = [entry.tone for entry in entries]
    is_mostly_good = tones.count("good") > tones.count("hard")
    return any(
        is_credible_crisis(entry) and (not is_mostly_good or _is_supported_flag(entry))
        for entry in entries
    )


def assess_danger(
    entries: Sequence[AnalyzedEntry], turns: Sequence[Turn], is_crisis_message: bool
) -> DangerLevel:
    """Return "explicit" for corroborated danger, and at most "possible" for a single detection."""
    disclosures = [turn.message for turn in turns if turn.metadata.get("isCrisisMessage")]
    flag_count = sum(entry.is_crisis for entry in entries) + len(disclosures)
    evidence = sum(map(_compute_evidence, entries)) + _FLAG_WEIGHT * flag_count
    if (
        is_crisis_message
        or evidence >= _MIN_EXPLICIT_EVIDENCE
        or any(records_harm(entry) or _is_confirmed_crisis(entry) for entry in entries)
        or any(map(has_crisis_wording, disclosures))
    ):
        return "explicit"
    has_advances = any(entry.tone == "hard" and "advance" in entry.details for entry in entries)
    has_signs = evidence >= _MIN_POSSIBLE_EVIDENCE or has_advances or bool(disclosures)
    return "possible" if has_signs or _has_standing_flag(entries) else None
