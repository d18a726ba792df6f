"""Feature extraction, shared by training and inference."""

from collections.abc import Sequence
from functools import cache
from itertools import combinations, pairwise

from tuckleaf.classifier.lexicon import Lexicon
from tuckleaf.classifier.syntax import NEGATIONS, Token, parse_tokens
from tuckleaf.classifier.text import stem_word, tokenize_text

TermsByGroup = dict[str, list[str]]

_MAX_PAIR_DISTANCE = 11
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


def extract_crisis_terms(words: Sequence[str]) -> TermsByGroup:
    """Return the terms of the crisis model, which add word order between concepts."""
    stems = [stem_word(word) for word in words]
    symbols = [
        [*names, _SYMBOL_BY_WORD[word]] if word in _SYMBOL_BY_WORD else names
        for word, names in zip(words, load_crisis_lexicon().find_concepts(stems), strict=True)
    ]
    return extract_terms(words, load_crisis_lexicon()) | {
        "concept_order": [
            f"{first} {second}"
            for index, first_symbols in enumerate(symbols)
            for first in first_symbols
            for second_symbols in symbols[index + 1 : index + 1 + _MAX_PAIR_DISTANCE]
            for second in second_symbols
        ],
        "entry_concept": [
            name for names in load_entry_lexicon().find_concepts(stems) for name in names
        ],
    }


def extract_entry_terms(text: str, role: str | None) -> TermsByGroup:
    """Return the terms of the entry classifier. `role` is None for rows that have none."""
    return extract_terms(tokenize_text(text), load_entry_lexicon(), role)


def extract_terms(words: Sequence[str], lexicon: Lexicon, role: str | None = None) -> TermsByGroup:
    """Return the terms of `words`, in groups that are weighted and normalised separately."""
    stems = [stem_word(word) for word in words]
    tokens = parse_tokens(words)
    concepts = lexicon.find_concepts(stems)
    concept_groups = sorted({name for names in concepts for name in names if name.isupper()})
    scopes = [f"{token.subject[0]}{token.is_negated:d}{token.is_main_clause:d}" for token in tokens]
    markers = [
        [*names, "NOT"] if word in NEGATIONS else names
        for word, names in zip(words, concepts, strict=True)
    ]
    return {
        "word": stems + [f"={word}" for word in words],
        "bigram": [f"{first} {second}" for first, second in pairwise(["^", *stems, "$"])],
        "character": [ngram for word in words for ngram in _extract_character_ngrams(word)],
        "concept": [name for names in concepts for name in names],
        "concept_pair": [f"{first} {second}" for first, second in combinations(concept_groups, 2)],
        "concept_context": _extract_concept_contexts(stems, concepts),
        "scoped_word": [scope + stem for scope, stem in zip(scopes, stems, strict=True)],
        "scoped_concept": [
            scope + name
            for scope, names in zip(scopes, markers, strict=True)
            for name in ["", *names]
        ],
        "main_clause": _extract_main_clause_terms(words, tokens, markers),
        "role": [f"{role} {name}" for name in ["", *concept_groups]] if role else [],
    }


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
