"""What the companion reads in one entry."""

from dataclasses import dataclass
from datetime import date

from tuckleaf.companion.catalog import DETAILS, GOOD_MOMENTS, UNSAFE_MOMENTS
from tuckleaf.companion.lexicon import THEMES, extract_terms, find_entry_themes, replace_name
from tuckleaf.companion.model import Network, Prediction, extract_features
from tuckleaf.companion.text import Span, fold_text, split_words
from tuckleaf.companion.tone import Tone, get_feeling_tone, get_predicted_tone
from tuckleaf.companion.types import DiaryEntry

# Below this, an entry is not described or counted as an instance of a detail.
MIN_DETAIL_PROBABILITY = 0.35
# A good rating of one of these is relief, so the entry is not offered as a good moment.
_RELIEF_DETAILS = frozenset({"hot_and_cold", "poor_apology", "she_apologised", "relief"})
_WORRY_DETAILS = frozenset({"wary", "checks", "self_doubt"})


@dataclass(frozen=True, slots=True, eq=False)
class AnalyzedEntry:
    """`index` is the entry's chronological position in the diary.

    `word_text` is its folded words, with a space on each side of each.
    `details` maps its moment and its reaction, where the model is confident, to their probability.
    """

    source: DiaryEntry
    index: int
    folded_text: str
    word_text: str
    terms: dict[str, str]
    themes: dict[str, Span]
    prediction: Prediction
    details: dict[str, float]
    tone: Tone
    is_crisis: bool

    @property
    def date(self) -> date:
        return self.source.local_date

    @property
    def feeling(self) -> int | None:
        return self.source.feeling

    @property
    def is_unsafe(self) -> bool:
        """Whether the entry records temper, control or harm."""
        return self.is_crisis or not self.details.keys().isdisjoint(UNSAFE_MOMENTS)

    @property
    def is_good_moment(self) -> bool:
        """Whether the entry reads as good or is rated good."""
        return "good" in (self.tone, get_feeling_tone(self.feeling))

    @property
    def is_worry(self) -> bool:
        """Whether the entry is the user's own fear, with no hard act by the other person."""
        has_hard_moment = any(DETAILS[key].tone == "hard" for key in self.details)
        return not has_hard_moment and not self.details.keys().isdisjoint(_WORRY_DETAILS)

    @property
    def is_kindness(self) -> bool:
        """Whether the other person does something good in the entry, however it was rated."""
        return self.prediction.sum_probabilities("moment", set(GOOD_MOMENTS)) > 0.5


def _select_details(prediction: Prediction, feeling: int | None) -> dict[str, float]:
    opposite_tone = {"good": "hard", "hard": "good"}.get(get_feeling_tone(feeling))
    return {
        key: probability
        for key, probability in map(prediction.get_best, ("moment", "reaction"))
        if key
        and probability >= MIN_DETAIL_PROBABILITY
        and (DETAILS[key].tone != opposite_tone or key in _RELIEF_DETAILS)
    }


def _select_tone(entry: DiaryEntry, prediction: Prediction, details: dict[str, float]) -> Tone:
    tone = get_feeling_tone(entry.feeling)
    if tone == "good" and details.keys() & _RELIEF_DETAILS:
        return "neutral"
    if tone != "neutral":
        return tone
    predicted_tone = get_predicted_tone(prediction)
    return "neutral" if predicted_tone == "good" and entry.feeling else predicted_tone


def analyze_entry(
    entry: DiaryEntry, index: int, is_crisis: bool, name: str, network: Network
) -> AnalyzedEntry:
    folded_text = fold_text(entry.text)
    prediction = network.predict(extract_features(entry.text, name, entry.feeling, False))
    details = _select_details(prediction, entry.feeling)
    tone = "hard" if is_crisis else _select_tone(entry, prediction, details)
    excluded_tone = "hard" if tone == "good" else "good"
    themes = find_entry_themes(folded_text).items()
    return AnalyzedEntry(
        source=entry,
        index=index,
        folded_text=folded_text,
        word_text=f" {' '.join(split_words(folded_text))} ",
        terms=extract_terms(replace_name(folded_text, name)),
        themes={key: span for key, span in themes if THEMES[key].tone != excluded_tone},
        prediction=prediction,
        details=details,
        tone=tone,
        is_crisis=is_crisis,
    )
