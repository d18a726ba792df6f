"""Detection of advice, instructions, verdicts, diagnoses, predictions and reassurance.

Phrase lists cannot cover every opinion, so a statement is also refused unless it is grounded: it
must refer to the diary, to the user's words or to what the companion is doing.
"""

import re

from tuckleaf.companion.text import compile_pattern, fold_text, load_data

_data = load_data("directives")
_ANY_SENTENCE: dict[str, re.Pattern[str]] = {
    key: compile_pattern(source) for key, source in _data["any_sentence"].items()
}
_JUDGEMENT = compile_pattern(_data["statement"]["judgement"])
_GROUNDING = compile_pattern(_data["statement"]["grounding"])
_IMPERATIVE_VERBS = frozenset(_data["statement"]["imperative_verbs"].split())
_QUESTION = {key: compile_pattern(source) for key, source in _data["question"].items()}
_CLAUSE_BREAK = re.compile(r"[,;:—–]| - |\b(?:so|but|then|and then|because)\b")
_SOFTENERS = re.compile(
    r"(?:(?:and|just|maybe|perhaps|now|first|always|never|simply|really|definitely|gently)\b\s*)*"
)
_ATTRIBUTION = re.compile(r"(?<!what )\byou (?:also )?(?:wrote|said|say|told me|noted) (?:that )?$")
# A later clause that asserts something needs its own grounding.
_ASSERTION = re.compile(r"(?:and )?(?:this|that|it|there)(?:'s| is| was| isn't| wasn't| has)\b")
_OPINION_CLAUSE = re.compile(
    r"(?:(?:and|because|which means) )?(?:(?:he|she|they)(?:'s|'re| is| are| has| does|n't| never"
    r"| always| clearly| obviously)|you(?: could| can| might| may| need| want))\b"
)


def _split_clauses(sentence: str) -> list[str]:
    clauses = (clause.strip(" .!?…\"'()*") for clause in _CLAUSE_BREAK.split(sentence))
    return [clause for clause in clauses if clause]


def _is_imperative(clause: str) -> bool:
    words = _SOFTENERS.sub("", clause, count=1).split()
    is_noun = words[1:2] in (["comes"], ["or"], ["is"])
    return bool(words) and words[0] in _IMPERATIVE_VERBS and not is_noun


def is_open_question(sentence: str) -> bool:
    """Return whether the question's main clause asks what, how, when, where, which, who or why."""
    clauses = _split_clauses(fold_text(sentence))
    clauses = [re.sub(r"^(and|with|in) ", "", clause) for clause in clauses]
    if not clauses or _QUESTION["closed_start"].match(clauses[0]):
        return False
    is_closed = len(clauses) > 1 and _QUESTION["closed_start"].match(clauses[-1])
    if is_closed and not re.match(r"(who|what|where|which)\b", clauses[0]):
        return False
    return any(_QUESTION["open"].match(clause) for clause in clauses)


def find_directive(sentence: str) -> str | None:
    """Return the kind of opinion that one sentence holds, or None. Mask its quotes first."""
    text = fold_text(sentence).strip()
    for kind, pattern in _ANY_SENTENCE.items():
        if pattern.search(text):
            return kind
    if text.endswith("?"):
        is_leading = _QUESTION["leading"].search(text.rstrip("?")) or not is_open_question(text)
        return "leading_question" if is_leading else None
    clauses = _split_clauses(text)
    if any(_is_imperative(clause) for clause in clauses):
        return "instruction"
    judgements = _JUDGEMENT.finditer(text)
    if any(not _ATTRIBUTION.search(text, 0, match.start()) for match in judgements):
        return "verdict"
    if any(_ASSERTION.match(clause) and not _GROUNDING.search(clause) for clause in clauses[1:]):
        return "verdict"
    if any(_OPINION_CLAUSE.match(clause) for clause in clauses):
        return "verdict"
    return None if not clauses or _GROUNDING.search(text.rstrip(".!:")) else "ungrounded"
