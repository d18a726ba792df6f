"""Analysis of the user's message: its intent, its concern and its subject."""

from dataclasses import dataclass

import numpy as np

from tuckleaf.classifier.vectorizer import FloatArray
from tuckleaf.companion.catalog import CONCERNS, INTENTS, Concern
from tuckleaf.companion.echo import select_echo
from tuckleaf.companion.lexicon import (
    CUES,
    SEARCH_WORDS,
    STOP_WORDS,
    extract_terms,
    find_message_themes,
    replace_name,
)
from tuckleaf.companion.model import LABELS_BY_HEAD, Network, Prediction, extract_features
from tuckleaf.companion.text import Span, fold_text, load_data, split_words, stem_word

# Row i marks the intent of the model's concern i.
_INTENT_BY_CONCERN = np.array(
    [
        [CONCERNS[str(key)].intent == intent for intent in INTENTS]
        for key in LABELS_BY_HEAD["concern"]
    ],
    np.float32,
)
_CONCERN_BY_SUGGESTION: dict[str, str] = load_data("suggested_messages")
_MIN_FOREIGN_WORDS = 4
_MIN_ENGLISH_SHARE = 0.5


@dataclass(frozen=True, slots=True, eq=False)
class Message:
    """`concern` is the likeliest concern of `intent`, and `confidence` is its probability.

    `subject_text` is `folded_text` with a pronoun for the diary's name. `terms` and `themes` leave
    that name out. `echo` is a verbatim part of `text`.
    """

    text: str
    folded_text: str
    subject_text: str
    prediction: Prediction
    intent_probabilities: FloatArray
    intent: str
    concern: Concern
    confidence: float
    themes: dict[str, Span]
    terms: dict[str, str]
    echo: str | None

    @property
    def practical_request(self) -> str | None:
        """The cue of a request to call someone or to hide the app, if the message makes one."""
        return next(filter(self.has_cue, ("summon", "conceal")), None)

    def has_cue(self, key: str) -> bool:
        return bool(CUES[key].search(self.subject_text))


def _find_unreadable_intent(folded_text: str, network: Network) -> str | None:
    """Return "wordless" for text without letters, and "foreign" for text that is not English."""
    words = [word for word in split_words(folded_text) if not word.isdigit()]
    if not words:
        return "wordless"
    if len(words) < _MIN_FOREIGN_WORDS:
        return None if any(word.isascii() for word in words) else "foreign"
    known_count = sum(
        word in STOP_WORDS or network.vectorizer.get_idf("word", stem_word(word), 0) > 0
        for word in words
    )
    return "foreign" if known_count / len(words) < _MIN_ENGLISH_SHARE else None


def analyze_message(text: str, name: str, network: Network) -> Message:
    text = text.strip()
    folded_text = fold_text(text)
    subject_text = replace_name(folded_text, name)
    prediction = network.predict(extract_features(text, name, None, is_message=True))
    if key := _CONCERN_BY_SUGGESTION.get(folded_text):
        prediction = prediction.replace_concern(key)
    concern_probabilities = prediction.probabilities["concern"]
    intent_probabilities = concern_probabilities @ _INTENT_BY_CONCERN
    # The product favours a likely concern whose intent is also likely.
    index = (concern_probabilities * (_INTENT_BY_CONCERN @ intent_probabilities)).argmax()
    concern = CONCERNS[str(LABELS_BY_HEAD["concern"][index])]
    unreadable_intent = _find_unreadable_intent(folded_text, network)
    name_themes = find_message_themes(fold_text(name))
    themes = find_message_themes(folded_text).items()
    terms = extract_terms(subject_text).items()
    return Message(
        text=text,
        folded_text=folded_text,
        subject_text=subject_text,
        prediction=prediction,
        intent_probabilities=intent_probabilities,
        intent=unreadable_intent or concern.intent,
        concern=concern,
        confidence=0.0 if unreadable_intent else float(concern_probabilities[index]),
        themes={key: span for key, span in themes if key not in name_themes},
        terms={stem: word for stem, word in terms if word not in SEARCH_WORDS},
        echo=select_echo(text),
    )
