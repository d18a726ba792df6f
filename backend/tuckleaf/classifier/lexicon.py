"""Concept classes, which let a word that is rare in training share weights with its synonyms."""

import tomllib
from collections import defaultdict
from collections.abc import Iterable, Sequence

from tuckleaf.classifier.text import DATA_DIRECTORY, stem_word, tokenize_text

PRONOUN_PLACEHOLDER = "@"
_PRONOUNS = frozenset(
    {"me", "my", "him", "his", "her", "them", "their", "us", "our", "you", "your"}
)


def _stem_term(term: str) -> tuple[str, ...]:
    return tuple(
        stem
        for part in term.split("_")
        for stem in ([part] if part == PRONOUN_PLACEHOLDER else map(stem_word, tokenize_text(part)))
    )


class Lexicon:
    """Maps stemmed words and phrases to their concepts and concept groups."""

    def __init__(self, *file_names: str) -> None:
        self._concepts_by_phrase: dict[tuple[str, ...], set[str]] = defaultdict(set)
        for file_name in file_names:
            groups = tomllib.loads((DATA_DIRECTORY / file_name).read_text(encoding="utf-8"))
            for group, concepts in groups.items():
                for concept, terms in concepts.items():
                    self._add_terms(terms.split(), {group.upper(), f"{group}.{concept}"})

    def _add_terms(self, terms: Iterable[str], concepts: set[str]) -> None:
        for term in terms:
            phrase = tuple(_mask_pronouns(_stem_term(term)))
            self._concepts_by_phrase[phrase] |= concepts
            # Registering every prefix lets `find_concepts` stop at the first unknown one.
            for length in range(1, len(phrase)):
                self._concepts_by_phrase.setdefault(phrase[:length], set())

    def find_concepts(self, stems: Sequence[str]) -> list[list[str]]:
        """Return, for each index of `stems`, the concepts of the terms that start there."""
        masked_stems = tuple(_mask_pronouns(stems))
        concepts_by_index = []
        for start in range(len(masked_stems)):
            concepts: set[str] = set()
            for end in range(start + 1, len(masked_stems) + 1):
                matches = self._concepts_by_phrase.get(masked_stems[start:end])
                if matches is None:
                    break
                concepts |= matches
            concepts_by_index.append(sorted(concepts))
        return concepts_by_index


def _mask_pronouns(stems: Iterable[str]) -> list[str]:
    return [PRONOUN_PLACEHOLDER if stem in _PRONOUNS else stem for stem in stems]
