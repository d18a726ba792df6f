"""A shallow parse: clauses, their subjects and the scope of negation."""

from collections.abc import Sequence
from typing import Literal, NamedTuple

Subject = Literal["writer", "other", "both"]

SENTENCE_ENDS = frozenset(".!?\n")
NEGATIONS = frozenset(
    [
        "not",
        "no",
        "never",
        "didnt",
        "doesnt",
        "dont",
        "wont",
        "wouldnt",
        "hasnt",
        "havent",
        "hadnt",
        "isnt",
        "wasnt",
        "werent",
        "arent",
        "cant",
        "couldnt",
        "aint",
        "without",
        "nothing",
        "nobody",
        "barely",
        "hardly",
        "rarely",
    ]
)
_SUBJECTS: dict[str, Subject] = {
    **dict.fromkeys(("i", "im", "ive", "id"), "writer"),
    **dict.fromkeys(("we", "weve"), "both"),
    **dict.fromkeys(
        ("he", "hes", "hed", "she", "shes", "shed", "they", "theyre", "theyve"), "other"
    ),
}
_SUBORDINATORS = frozenset(
    [
        "when",
        "whenever",
        "while",
        "because",
        "after",
        "before",
        "since",
        "if",
        "although",
        "though",
        "until",
        "unless",
        "as",
    ]
)
_COORDINATORS = frozenset({"and", "but", "then", "so", "yet", ",", ";"})
_REPORTING_VERBS = frozenset(
    [
        "said",
        "says",
        "say",
        "told",
        "tells",
        "telling",
        "saying",
        "asked",
        "asks",
        "promised",
        "swore",
        "claims",
        "claimed",
    ]
)


class Token(NamedTuple):
    subject: Subject
    is_negated: bool
    is_main_clause: bool
    clause_index: int


def parse_tokens(words: Sequence[str]) -> list[Token]:
    """Annotate each word. A sentence with no subject pronoun is attributed to the other person."""
    tokens: list[Token] = []
    subject: Subject = "other"
    is_negated = is_subordinate = is_reported = False
    clause_index = 0
    for word in words:
        if word in SENTENCE_ENDS or word in _COORDINATORS:
            is_negated = is_subordinate = is_reported = False
            clause_index += 1
            subject = "other" if word in SENTENCE_ENDS else subject
        elif word in _SUBORDINATORS:
            is_negated, is_subordinate = False, True
            clause_index += 1
        elif word in _SUBJECTS:
            subject, is_negated = _SUBJECTS[word], False
            clause_index += 1
            is_subordinate = is_reported or (is_subordinate and not _has_subject(words, tokens))
        tokens.append(Token(subject, is_negated, not is_subordinate, clause_index))
        is_negated = is_negated or word in NEGATIONS
        is_reported = is_reported or word in _REPORTING_VERBS
    return tokens


def _has_subject(words: Sequence[str], tokens: Sequence[Token]) -> bool:
    """Return False directly after a subordinator, where the clause's own subject is expected."""
    return words[len(tokens) - 1] not in _SUBORDINATORS
