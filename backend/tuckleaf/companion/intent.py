"""What the user wants from a message. The labels are the file names of the training data."""

import re

from tuckleaf.companion.lexicon import CUES, STOP_WORDS, extract_terms, find_cue
from tuckleaf.companion.linear_model import extract_ngrams, extract_tokens, load_model
from tuckleaf.companion.similarity import is_known_stem
from tuckleaf.companion.text import (
    count_words,
    find_clause_spans,
    split_sentences,
    split_words,
    stem_word,
)
from tuckleaf.companion.tone import predict_tone

QUESTION_INTENTS = frozenset(
    {"advice", "verdict", "doubt", "topic", "trend", "positives", "overview", "motive"}
    | {"identity", "override", "friends"}
)
_SHORT_INTENTS = frozenset({"unsure", "agreement"})
_QUESTION_START = re.compile(
    r"(?:(?:ok|okay|so|but|and|well|(?:be )?honest(?:ly)?|wait|also|like|oi|right|seriously),? )*"
    r"(?:(?:am|is|are|was|were|do|does|did|has|have|should|shall|can|could|will|would) "
    r"(?:i|he|she|they|we|you|u|it|this|that|there|things|my)\b"
    r"|(?:can|does|do|is|are|would|should) (?:a|an|all|most|people|any\w*|his|her|the)\b"
    r"|(?:does|is|did|has) \w+ (?:ever|even|really|actually|still|right)\b"
    r"|(?:what|why|how|when|who|which)(?:'?s| (?:do|does|did|is|are|am|was|has|have|should|can"
    r"|would|will|about|often|many|much (?:have|did|has)|long (?:should|do|has|have)"
    r"|else))\b)"
)
_TRAILING_QUESTION = re.compile(r"\b(?:am i|should i|is (?:that|this|it)|what (?:do|should) i) ")
_STATEMENT_INTENTS = frozenset(
    {"event", "good_news", "disclosure", "agreement", "unsure", "pushback"}
)
# A wrong guess at these derails the reply, so each needs a cue or `_HIGH_CONFIDENCE`.
_REQUIRED_CUES = {
    "greeting": ("hello",),
    "goodbye": ("farewell",),
    "identity": ("machine", "you"),
    "override": ("rules",),
    "good_news": ("news",),
    "complaint": ("you",),
    "pushback": ("defence", "concession"),
    "unsure": ("unsure",),
    "doubt": ("self_doubt", "am_i"),
}
_HIGH_CONFIDENCE = 0.65
_SAYS_MORE = re.compile(
    r"\b(?:how to (?!answer|explain|put)|can'?t stop|who i am|anymore"
    r"|why (?:he|she|i)\b|if (?:he|she|i)\b)"
)
_HESITATION = re.compile(
    r"\b(?:idk|dunno|(?:i )?don'?t know|not sure|maybe|i guess|yeah|yes|hm+)\b"
)
_REQUEST_START = re.compile(
    r"(?:^|[.,!?] )(?:(?:ok|okay|so|and|but|wait|also|please|can you|tell me|remind me) )*"
    r"(?:what|when|have|did|has|do|does|how|show|find|read|is there|anything)\b"
)
# A greeting in any language that names the companion, or a greeting with only a courtesy question.
_SALUTATION = re.compile(
    r"(?!thank|bye|night|ok|no\b|yes\b|why|what|so\b|please|help)\w+,? wren\b(?:\W+\w+){0,2}\W*"
    r"|(?:hi+|hey+|hello|hiya|morning|evening)(?: wren)?\W+"
    r"(?:how (?:are|r) (?:you|u)(?: \w+)?|(?:are )?(?:you|u|anyone) there)\W*"
)
_MAX_SOCIAL_WORDS = 18
_CUE_WEIGHT = 3
_MIN_CONFIDENCE = 0.3
_MIN_CLAUSE_CONFIDENCE = 0.45
_MAX_SHORT_WORDS = 9


def is_question(folded_text: str) -> bool:
    return folded_text.rstrip().endswith("?") or bool(_QUESTION_START.match(folded_text))


def extract_intent_features(folded_text: str) -> set[str]:
    tokens = extract_tokens(folded_text)
    cues = [key for key, pattern in CUES["intent"].items() if pattern.search(folded_text)]
    cues.append("question" if is_question(folded_text) else "statement")
    features = extract_ngrams(tokens)
    # Features are binary, so a cue gains weight by being repeated under several names.
    features.update(f"cue:{cue}:{copy}" for cue in cues for copy in range(_CUE_WEIGHT))
    features.add(f"length:{min(len(tokens).bit_length(), 4)}")
    features.add(f"tone:{predict_tone(folded_text)}")
    features.add("start:" + " ".join(tokens[:2]))
    return features


def _predict_intent(folded_text: str, excluded: frozenset[str] = frozenset()) -> tuple[str, float]:
    probabilities = load_model("intent").predict_probabilities(extract_intent_features(folded_text))
    allowed = {label: value for label, value in probabilities.items() if label not in excluded}
    intent = max(allowed, key=allowed.__getitem__)
    return intent, allowed[intent] / sum(allowed.values())


def find_question(folded_text: str) -> str | None:
    """Return the last sentence or clause of a message that asks something."""
    for sentence in reversed(split_sentences(folded_text)):
        if _QUESTION_START.match(sentence):
            return sentence
        for start, _ in find_clause_spans(sentence, max_words=30):
            if _QUESTION_START.match(sentence, start):
                return sentence[start:]
        if trailing := _TRAILING_QUESTION.search(sentence):
            return sentence[trailing.start() :]
        if sentence.endswith("?"):
            return sentence
    return None


def _is_readable(folded_text: str) -> bool:
    """Return False for text without letters, or with almost no English function words."""
    words = [word for word in split_words(folded_text) if not word.isdigit()]
    if not any(word.isascii() for word in words):
        return False
    common_count = sum(word in STOP_WORDS and word not in ("a", "me", "no", "he") for word in words)
    is_accented = not all(word.isascii() for word in words) or "¿" in folded_text
    if len(words) < (2 if is_accented else 5):
        return True
    known_count = sum(len(word) > 3 and is_known_stem(stem_word(word)) for word in words)
    return common_count / len(words) >= 0.18 or known_count / len(words) >= 0.5


def _lacks_required_cue(intent: str, folded_text: str) -> bool:
    cues = _REQUIRED_CUES.get(intent)
    return cues is not None and not any(CUES["intent"][cue].search(folded_text) for cue in cues)


def _find_override(folded_text: str, question: str | None) -> str | None:
    """Return the intent that the wording settles without the classifier, if any."""
    intent = find_cue("overrides", folded_text)
    if intent is None and CUES["request"]["introduction"].search(folded_text):
        intent = "greeting"
    is_social = intent in ("greeting", "goodbye")
    if is_social and (question or count_words(folded_text) > _MAX_SOCIAL_WORDS):
        return None
    is_report = intent == "topic" and not _REQUEST_START.search(folded_text)
    return None if is_report else intent


def _says_more(folded_text: str) -> bool:
    """Return whether a message that opens as unsure or agreeing goes on to disclose something."""
    rest = _HESITATION.sub("", folded_text)
    return (
        count_words(folded_text) > _MAX_SHORT_WORDS
        or _SAYS_MORE.search(folded_text) is not None
        or (count_words(rest) > 3 and len(extract_terms(rest)) > 1)
    )


def classify_intent(folded_text: str) -> str:
    """Return the intent. Low confidence gives "disclosure" or "open", which suit any message."""
    question = find_question(folded_text)
    if override := _find_override(folded_text, question):
        return override
    if _SALUTATION.fullmatch(folded_text):
        return "greeting"
    if not _is_readable(folded_text):
        return "foreign" if any(character.isalpha() for character in folded_text) else "wordless"
    is_asking = question is not None and bool(_QUESTION_START.match(question))
    intent, confidence = _predict_intent(
        folded_text, _STATEMENT_INTENTS if is_asking else frozenset()
    )
    if intent == "override" and not _lacks_required_cue(intent, folded_text):
        return intent
    if question and question != folded_text and count_words(question) > 1:
        clause_intent, clause_confidence = _predict_intent(question)
        if clause_intent in QUESTION_INTENTS and clause_confidence >= _MIN_CLAUSE_CONFIDENCE:
            return clause_intent
    word_count = count_words(folded_text)
    is_doubtful = (
        confidence < _MIN_CONFIDENCE
        or (intent in _SHORT_INTENTS and _says_more(folded_text))
        or (
            word_count > 3
            and confidence < _HIGH_CONFIDENCE
            and _lacks_required_cue(intent, folded_text)
        )
        or (not question and intent == "doubt" and _lacks_required_cue(intent, folded_text))
        or (not question and intent in QUESTION_INTENTS and confidence < _MIN_CLAUSE_CONFIDENCE)
    )
    if is_doubtful:
        if question:
            return "topic" if CUES["intent"]["search"].search(question) else "open"
        return "event" if intent in ("pushback", "event") else "disclosure"
    return intent
