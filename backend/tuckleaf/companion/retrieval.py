"""Which entries bear on the message and the conversation so far."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass

import numpy as np

from tuckleaf.companion.catalog import DETAILS
from tuckleaf.companion.entries import AnalyzedEntry
from tuckleaf.companion.lexicon import CUES, THEMES
from tuckleaf.companion.message import Message, analyze_message
from tuckleaf.companion.model import apply_softmax, load_network
from tuckleaf.companion.relevance import Query, extract_relevance_features, load_ranker
from tuckleaf.companion.text import Span
from tuckleaf.companion.types import ReflectionRequest

_MIN_SUBJECT_PROBABILITY = 0.4
_MIN_MEMBER_PROBABILITY = 0.2
# Breaks ties between subjects in favour of the narrower one.
_SUBJECT_SIZE_PENALTY = 0.02
_MAX_SUBJECT_SHARE = 0.6
_MIN_SUBJECT_SIZE_LIMIT = 4
# The probability of "no entry" from which a search reports none.
_MIN_ABSENCE = 0.4
# The same, when the message names a subject and no entry has any of its words.
_MIN_UNMATCHED_ABSENCE = 0.15


@dataclass(frozen=True, slots=True)
class Subject:
    """Something that the message names, and its entries. `label` may hold {name}."""

    label: str
    entries: list[AnalyzedEntry]


@dataclass(frozen=True, slots=True)
class Retrieval:
    """`probabilities` sums to 1 over entry ids. `subject_label` quotes what was asked about.

    `is_absent` means that no entry is about it, and then there is no `subject`.
    """

    probabilities: dict[str, float]
    subject: Subject | None
    subject_label: str | None
    is_absent: bool


def _quote_message(message: Message, span: Span) -> str:
    return f"‘{message.text[slice(*span)]}’".replace("'", "’")


def _find_named_subject(message: Message) -> str | None:
    """Return the words after "about", as in "what did I write about his sister", quoted."""
    match = CUES["about"].search(message.folded_text)
    return _quote_message(message, match.span("object")) if match else None


def _list_subjects(message: Message, entries: Sequence[AnalyzedEntry]) -> Iterator[Subject]:
    """Yield the themes, details and words that the message names, in that order."""
    for key, span in message.themes.items():
        matches = [e for e in entries if key in e.themes or key == e.source.life_area]
        is_literal = all(message.folded_text[slice(*span)] in e.folded_text for e in matches)
        yield Subject(_quote_message(message, span) if is_literal else THEMES[key].label, matches)
    for head in ("moment", "reaction"):
        detail, probability = message.prediction.get_best(head)
        if detail and probability >= _MIN_SUBJECT_PROBABILITY:
            matches = [
                entry
                for entry in entries
                if entry.prediction.sum_probabilities(head, {detail}) >= _MIN_MEMBER_PROBABILITY
            ]
            yield Subject(DETAILS[detail].label, matches)
    for stem, word in message.terms.items():
        offset = message.folded_text.find(word)
        # A word of "lost his temper" is about that theme, and not about losing something.
        is_idiom = any(
            THEMES[key].is_behaviour and start <= offset < end
            for key, (start, end) in message.themes.items()
        )
        if offset >= 0 and not is_idiom:
            label = _quote_message(message, (offset, offset + len(word)))
            yield Subject(label, [e for e in entries if stem in e.terms])


def _select_subject(
    message: Message, entries: Sequence[AnalyzedEntry], probabilities: dict[str, float]
) -> Subject | None:
    """Return the subject that best covers the relevant entries, unless it covers most entries."""
    best_entry = max(entries, key=lambda entry: probabilities[entry.source.id])
    max_size = max(_MIN_SUBJECT_SIZE_LIMIT, len(entries) * _MAX_SUBJECT_SHARE)

    def score_subject(subject: Subject) -> float:
        return sum(probabilities[e.source.id] - _SUBJECT_SIZE_PENALTY for e in subject.entries)

    subjects = (s for s in _list_subjects(message, entries) if len(s.entries) <= max_size)
    return max((s for s in subjects if best_entry in s.entries), key=score_subject, default=None)


def retrieve_entries(
    request: ReflectionRequest, message: Message, intent: str, entries: Sequence[AnalyzedEntry]
) -> Retrieval:
    network = load_network()
    previous_message = None
    if request.turns:
        previous_message = analyze_message(request.turns[-1].message, request.name, network)
    if intent == "friends":
        texts = (f"{item.stands_out} {item.want_you_to_know}" for item in request.responses)
        message = analyze_message(" ".join(texts), request.name, network)
    quoted_ids = [turn.metadata.get("entryIds", []) for turn in request.turns]
    query = Query(message, previous_message, quoted_ids)
    features = extract_relevance_features(query, entries, network.vectorizer)
    scores = load_ranker().compute_scores(features)
    # Training gives "no entry" the score 0.
    absence = float(apply_softmax(np.append(scores, np.float32(0)))[-1])
    entry_ids = [entry.source.id for entry in entries]
    probabilities = dict(zip(entry_ids, apply_softmax(scores).tolist(), strict=True))
    subject = _select_subject(message, entries, probabilities)
    named_subject = _find_named_subject(message)
    has_word = any(message.terms.keys() & entry.terms.keys() for entry in entries)
    is_unmatched = (named_subject or message.themes) and not (subject or has_word)
    threshold = _MIN_UNMATCHED_ABSENCE if is_unmatched else _MIN_ABSENCE
    is_absent = absence >= threshold and not (subject and has_word)
    return Retrieval(probabilities, None if is_absent else subject, named_subject, is_absent)
