"""Observations of what the other person, or the user, does in one entry."""

from itertools import pairwise

from tuckleaf.companion.catalog import DETAILS, MOMENTS, REACTIONS, Detail
from tuckleaf.companion.context import Context
from tuckleaf.companion.entries import AnalyzedEntry
from tuckleaf.companion.lexicon import PIVOTS, is_reported_speech
from tuckleaf.companion.model import extract_features, load_network
from tuckleaf.companion.observations.base import Observation, quote_inline
from tuckleaf.companion.text import count_words, find_clause_spans
from tuckleaf.companion.tone import get_feeling_tone

_MAX_PHRASE_WORDS = 12
_MAX_CLAUSES = 6
_MIN_PHRASE_GAIN = 0.35
_GOOD_PIVOTS = ("for_once",)
# A concern's remark may say that the doubt or the excuse came later than the entry.
_SOFTENING_REACTIONS = frozenset({"excuses", "minimises", "self_blame", "self_doubt"})


def find_detail(context: Context, entry: AnalyzedEntry, group: dict[str, Detail]) -> str | None:
    """Return the key of the entry's detail in `group`, if a reply may remark on it."""
    key = next((key for key in entry.details if key in group), None)
    if key is None or (context.is_dangerous and DETAILS[key].tone == "good"):
        return None
    return key if DETAILS[key].is_danger_safe or not context.has_explicit_danger else None


def find_reaction_phrase(context: Context, entry: AnalyzedEntry, key: str) -> str | None:
    """Return the one clause, of several, that most raises the probability of the reaction `key`."""
    text = entry.source.text
    spans = find_clause_spans(text, _MAX_PHRASE_WORDS)[:_MAX_CLAUSES]
    if len(spans) < 2:
        return None

    def predict_prefix(end: int) -> float:
        features = extract_features(text[:end], context.request.name, entry.feeling, False)
        return load_network().predict(features).sum_probabilities("reaction", {key})

    probabilities = [0.0, *(predict_prefix(end) for _, end in spans)]
    gains = (after - before for before, after in pairwise(probabilities))
    gain, (start, end) = max(zip(gains, spans, strict=True))
    phrase = text[start:end]
    is_quotable = 2 <= count_words(phrase) <= _MAX_PHRASE_WORDS and phrase.count('"') % 2 == 0
    return phrase if is_quotable and gain >= _MIN_PHRASE_GAIN else None


def observe_moment(context: Context, entry: AnalyzedEntry) -> Observation | None:
    """The entry is an instance of something that the other person does."""
    key = find_detail(context, entry, MOMENTS)
    if key is None:
        return None
    return Observation("detail", entry, topic=key, remark_key=key, confidence=entry.details[key])


def observe_reaction(context: Context, entry: AnalyzedEntry) -> Observation | None:
    """The user excuses, minimises, blames herself, leaves her needs unsaid, and so on."""
    key = find_detail(context, entry, REACTIONS)
    if key is None:
        return None
    phrase = find_reaction_phrase(context, entry, key)
    return Observation(
        "detail", entry, phrase=phrase, topic=key, remark_key=key, confidence=entry.details[key]
    )


def observe_calm_words(context: Context, entry: AnalyzedEntry) -> Observation | None:
    """The entry's words make it small, and its feeling is low."""
    if "minimises" not in entry.details or get_feeling_tone(entry.feeling) != "hard":
        return None
    phrase = find_reaction_phrase(context, entry, "minimises")
    if phrase is None:
        return None
    return Observation("calm_words", entry, phrase=phrase, confidence=entry.details["minimises"])


def observe_carrying_word(context: Context, entry: AnalyzedEntry) -> Observation | None:
    """One small word of the entry implies more than the event."""
    if context.has_explicit_danger:
        return None
    for key, pattern in PIVOTS.items():
        match = pattern.search(entry.folded_text)
        fits_tone = entry.tone == ("good" if key in _GOOD_PIVOTS else "hard")
        is_event = entry.source.kind is not None or entry.source.dimension is None
        if (
            match
            and fits_tone
            and is_event
            and not is_reported_speech(entry.folded_text, match.span())
        ):
            word = quote_inline(entry, entry.source.text[slice(*match.span())])
            return Observation("carrying_word", entry, variant=f"word_{key}", slots={"word": word})
    return None


def observe_concern(context: Context, entry: AnalyzedEntry) -> Observation | None:
    """What the message says now, set against what the entry recorded."""
    concern = context.concern
    if concern is None or entry.details.keys() & _SOFTENING_REACTIONS:
        return None
    is_good = entry.tone == "good"
    if not (concern.good_remarks if is_good else concern.remarks):
        return None
    if (is_good and not context.may_weigh_good) or (entry.is_unsafe and context.is_dangerous):
        return None
    return Observation("concern", entry, topic=concern.key, confidence=context.message.confidence)
