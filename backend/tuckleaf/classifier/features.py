"""Feature extraction, shared by training and inference."""

from collections.abc import Sequence
from functools import cache, lru_cache
from itertools import combinations, pairwise

from tuckleaf.classifier.crisis_phrases import extract_pattern_phrases
from tuckleaf.classifier.lexicon import Lexicon
from tuckleaf.classifier.syntax import NEGATIONS, Token, parse_tokens
from tuckleaf.classifier.text import stem_word, tokenize_text

# Each group is weighted and normalised separately.
TermsByGroup = dict[str, list[str]]

_MAX_CONCEPT_DISTANCE = 11
_MAX_WORD_DISTANCE = 4
_WORDS_BY_SYMBOL = {
    "HE": "he she hes shes hed shed hell they husband boyfriend girlfriend wife partner ex dad",
    "HIS": "his her him",
    "I": "i im ive id",
    "ME": "me us",
    "MY": "my",
    "IT": "it this that",
    "SAY": "say says said told tells saying",
    "IF": "if unless until or",
    "WILL": "will would could going",
    "NOT": " ".join(NEGATIONS),
}
_SYMBOL_BY_WORD = {
    word: symbol for symbol, words in _WORDS_BY_SYMBOL.items() for word in words.split()
}


@cache
def load_entry_lexicon() -> Lexicon:
    return Lexicon("behaviour_lexicon.toml", "area_lexicon.toml")


@cache
def load_crisis_lexicon() -> Lexicon:
    return Lexicon("crisis_lexicon.toml")


def extract_crisis_terms(window: Sequence[str]) -> TermsByGroup:
    """Return the terms of the crisis model, which depend on word order more than an entry's do."""
    words = tokenize_text(" ".join(window))
    stems = [stem_word(word) for word in words]
    concepts = load_crisis_lexicon().find_concepts(stems)
    symbols = [_SYMBOL_BY_WORD.get(word) for word in words]
    markers = [
        [*names, symbol] if symbol else names
        for symbol, names in zip(symbols, concepts, strict=True)
    ]
    symbols_or_stems = [[symbol or stem] for symbol, stem in zip(symbols, stems, strict=True)]
    classes = [names[-1] if names else stem for names, stem in zip(markers, stems, strict=True)]
    return _extract_common_terms(words, stems, concepts) | {
        "concept_order": _extract_ordered_pairs(markers, _MAX_CONCEPT_DISTANCE),
        "word_order": _extract_ordered_pairs(symbols_or_stems, _MAX_WORD_DISTANCE),
        "class_ngram": [
            " ".join(classes[index : index + length])
            for length in (2, 3)
            for index in range(len(classes) - length + 1)
        ],
        "pattern": extract_pattern_phrases(window),
    }


def extract_entry_terms(text: str, role: str | None) -> TermsByGroup:
    """Return the terms of the entry classifier. `role` is None for rows that have none."""
    words = tokenize_text(text)
    stems = [stem_word(word) for word in words]
    tokens = parse_tokens(words)
    concepts = load_entry_lexicon().find_concepts(stems)
    concept_groups = sorted({name for names in concepts for name in names if name.isupper()})
    scopes = [f"{token.subject[0]}{token.is_negated:d}{token.is_main_clause:d}" for token in tokens]
    markers = [
        [*names, "NOT"] if word in NEGATIONS else names
        for word, names in zip(words, concepts, strict=True)
    ]
    return _extract_common_terms(words, stems, concepts) | {
        "concept_pair": [f"{first} {second}" for first, second in combinations(concept_groups, 2)],
        "scoped_word": [scope + stem for scope, stem in zip(scopes, stems, strict=True)],
        "scoped_concept": [
            scope + name
            for scope, names in zip(scopes, markers, strict=True)
            for name in ["", *names]
        ],
        "main_clause": _extract_main_clause_terms(words, tokens, markers),
        "role": [f"{role} {name}" for name in ["", *concept_groups]] if role else [],
    }


def _extract_common_terms(
    words: Sequence[str], stems: Sequence[str], concepts: Sequence[list[str]]
) -> TermsByGroup:
    return {
        "word": [*stems, *(f"={word}" for word in words)],
        "bigram": [f"{first} {second}" for first, second in pairwise(["^", *stems, "$"])],
        "character": [ngram for word in words for ngram in _extract_character_ngrams(word)],
        "concept": [name for names in concepts for name in names],
        "concept_context": _extract_concept_contexts(stems, concepts),
    }


def _extract_ordered_pairs(names_by_index: Sequence[list[str]], max_distance: int) -> list[str]:
    return [
        f"{first} {second}"
        for index, first_names in enumerate(names_by_index, 1)
        for first in first_names
        for second_names in names_by_index[index : index + max_distance]
        for second in second_names
    ]


@lru_cache(maxsize=5_000)
def _extract_character_ngrams(word: str) -> list[str]:
    if len(word) < 3:
        return []
    padded_word = f"<{word}>"
    return [
        padded_word[index : index + length]
        for length in (3, 4, 5)
        for index in range(len(padded_word) - length + 1)
    ]


def _extract_concept_contexts(stems: Sequence[str], concepts: Sequence[list[str]]) -> list[str]:
    """Pair each concept group with the stem before it and the stem after it."""
    padded_stems = ["^", *stems, "$"]
    return [
        term
        for index, names in enumerate(concepts)
        for name in names
        if name.isupper()
        for term in (f"{padded_stems[index]} {name}", f"{name} {padded_stems[index + 2]}")
    ]


def _extract_main_clause_terms(
    words: Sequence[str], tokens: Sequence[Token], markers: Sequence[list[str]]
) -> list[str]:
    """Return the concepts of the first and last main clause whose subject is the other person."""
    clause_indexes = [
        token.clause_index
        for word, token in zip(words, tokens, strict=True)
        if token.subject == "other" and token.is_main_clause and word.isalpha()
    ]
    if not clause_indexes:
        return ["none"]
    return [
        f"{position} {name}"
        for position, clause_index in (("first", clause_indexes[0]), ("last", clause_indexes[-1]))
        for token, names in zip(tokens, markers, strict=True)
        if token.clause_index == clause_index
        for name in names
    ]
