"""Analysis of the user's message: intent, subject, and the words that a reply can take up."""

import re
from dataclasses import dataclass

from tuckleaf.companion.intent import classify_intent, find_question, is_question
from tuckleaf.companion.lexicon import (
    CUES,
    FEELING_WORD,
    MARKERS,
    SEARCH_WORDS,
    STOP_WORDS,
    THEMES,
    extract_terms,
    find_cue,
    find_message_themes,
    is_negated,
)
from tuckleaf.companion.text import (
    Span,
    count_words,
    find_clause_spans,
    find_sentence_spans,
    fold_text,
    split_words,
    trim_span,
)
from tuckleaf.companion.tone import Tone, predict_tone

_MAX_ECHO_WORDS = 20
_MAX_SHORT_ECHO_WORDS = 14
_MAX_OBJECT_WORDS = 12
_SECOND_PERSON = {
    "i": "you",
    "me": "you",
    "my": "your",
    "mine": "yours",
    "myself": "yourself",
    "im": "you're",
    "ive": "you've",
    "id": "you'd",
    "i'll": "you'll",
    "our": "your",
}
_RESTORED_APOSTROPHES = {
    word.replace("'", ""): word
    for word in ("don't", "didn't", "can't", "won't", "doesn't", "isn't", "he's", "she's", "wasn't")
}
_UNCONVERTIBLE = re.compile(r"\b(you|your|youre|u|we|us|ill|am)\b|[^\w\s'£$-]")
# A subordinate clause or a truncated phrase is ungrammatical in a template's slot.
_INCOMPLETE_OBJECT = re.compile(
    r"^(if|when|whenever|whether|unless|because|once|even if|that if)\b"
    r"|\b(the|a|an|my|if|when|because|than|both|either|between)$"
)
# An echo of these would read as the companion's own instruction.
_UNSAFE_ECHO = re.compile(
    r"\b(you|your|you'?re|u|should)\b|\b(leave|dump) (him|her|them)\b|[?“”]|(?<!\w)'|'(?!\w)"
)
_DANGLING = re.compile(
    r"^(if|when)( \S+){0,6}$|^(that|which|to|the one)\b"
    r"|\b((?<!like )that|the|a|to|of|is|was|said|says)$"
    r"|\b(thinking|think|thought|that) (if|when)( \S+){0,4}$"
)
_PREAMBLE = re.compile(
    r"(?:(?:i guess|i think|i suppose|i mean|maybe|probably|good news|great news|guess what"
    r"|(?:hi+|hello|hey+|good (?:morning|evening|afternoon))(?: wren)?|actually"
    r"|update|that'?s not fair|no|nah|idk|i don'?t know(?=[,.]))\b[\s,.:!]*)+"
)


@dataclass(frozen=True, slots=True)
class Message:
    """`echo` and `short_echo` are verbatim. `frame_object` is converted to the second person.

    `subject_text` is `folded_text` with a pronoun for the diary's name.
    """

    text: str
    folded_text: str
    subject_text: str
    intent: str
    tone: Tone
    themes: dict[str, Span]
    terms: dict[str, str]
    feeling_word: str | None
    echo: str | None
    short_echo: str | None
    frame: str | None
    frame_object: str | None

    @property
    def is_news(self) -> bool:
        return bool(CUES["intent"]["news"].search(self.folded_text))

    @property
    def is_report(self) -> bool:
        """Whether the message reads as something that happened, rather than a state of mind."""
        return self.frame is None and self.has_cue("report")

    def has_cue(self, key: str) -> bool:
        return bool(CUES["request"][key].search(self.folded_text))


def convert_to_second_person(text: str) -> str | None:
    """Turn "ask my sister" into "ask your sister". Return None where that is not reliable."""
    text = re.sub(r"\bi am\b", "im", text.replace("’", "'").strip(), flags=re.IGNORECASE)
    text = re.sub(r"\bi was(n'?t)?\b", r"i were\1", text, flags=re.IGNORECASE)
    text = re.split(r" (?:but|because|or|and|so i|tbh|though|tho|lol)\b", text)[0]
    if text.lower() in ("it", "this", "that", "all this", "it all"):
        return None
    if _INCOMPLETE_OBJECT.search(text.lower()):
        return None
    if not 0 < count_words(text) <= _MAX_OBJECT_WORDS or _UNCONVERTIBLE.search(text.lower()):
        return None

    def convert_word(word: str) -> str:
        key = word.lower() if word.lower() == "i'll" else word.lower().replace("'", "")
        return _SECOND_PERSON.get(key) or _RESTORED_APOSTROPHES.get(word, word)

    return " ".join(convert_word(word) for word in text.split()).replace("'", "’")


def extract_object(text: str, pattern: re.Pattern[str]) -> str | None:
    """Return the named group that `pattern` matched in `text`, in the second person."""
    match = pattern.search(fold_text(text))
    if match is None or match.lastgroup is None:
        return None
    return convert_to_second_person(text[slice(*match.span(match.lastgroup))])


def find_feeling_word(folded_text: str) -> Span | None:
    """Return the first feeling word that is neither negated nor said of another person."""
    for match in FEELING_WORD.finditer(folded_text):
        subjects = re.findall(
            r"\b(i|i'?m|i'?ve|me|he|he'?s|she|she'?s|they|his|her|feel|felt)\b",
            folded_text[max(0, match.start() - 40) : match.start()],
        )
        is_own = subjects[-1][0] in "imf" if subjects else count_words(folded_text) <= 6
        is_other_sense = re.match(
            r" (of (me|you)|birthday|down|up for|to|for (him|her|me)|him|her|my)\b",
            folded_text[match.end() :],
        )
        if is_own and not is_other_sense and not is_negated(folded_text, match.start()):
            return match.span()
    return None


def _score_clause(folded_clause: str) -> float:
    return (
        2 * (find_cue("frames", folded_clause) is not None)
        + 1.5 * bool(FEELING_WORD.search(folded_clause))
        + 1.5 * bool(CUES["intent"]["defence"].search(folded_clause))
        + 2 * bool(CUES["intent"]["news"].search(folded_clause))
        + bool(MARKERS["excuse"].search(folded_clause))
        + 2 * bool(THEMES["violence"].pattern.search(folded_clause))
        + bool(find_message_themes(folded_clause))
        + 0.4 * min(len(extract_terms(folded_clause)), 4)
    )


def _select_echo(text: str, spans: list[Span], max_words: int) -> str | None:
    folded_text = fold_text(text)
    candidates = []
    for span in spans[:40]:
        start, end = trim_span(text, span)
        if preamble := _PREAMBLE.match(folded_text, start, end):
            start, end = trim_span(text, (preamble.end(), end))
        clause = folded_text[start:end]
        if (
            count_words(clause) <= max_words
            and len(split_words(clause)) >= min(3, len(split_words(folded_text)))
            and not _DANGLING.search(clause)
            and len(clause) <= 10 * max_words
            and not (_UNSAFE_ECHO.search(clause) or is_question(clause) or find_question(clause))
            and not folded_text.startswith("?", end)
            and clause.count('"') % 2 == 0
        ):
            candidates.append(
                (_score_clause(clause) + folded_text.endswith("but ", 0, start), text[start:end])
            )
    if not candidates:
        return None
    return max(candidates, key=lambda item: item[0])[1].replace("‘", "’").replace("'", "’")


def _replace_name(folded_text: str, name: str) -> str:
    """Replace the diary's name with a pronoun, which is what the classifier was trained on."""
    name = fold_text(name.strip())
    if len(name) < 3 or name in STOP_WORDS:
        return folded_text
    return re.sub(rf"\b(?:my )?{re.escape(name)}\b", "he", folded_text)


def analyze_message(text: str, name: str = "") -> Message:
    text = text.strip()
    folded_text = fold_text(text)
    subject_text = _replace_name(folded_text, name)
    sentences = find_sentence_spans(text)
    if count_words(text) <= _MAX_SHORT_ECHO_WORDS and "\n" not in text:
        sentences.insert(0, (0, len(text)))
    feeling_span = find_feeling_word(folded_text)
    frame = find_cue("frames", folded_text)
    terms = extract_terms(folded_text)
    return Message(
        text=text,
        folded_text=folded_text,
        subject_text=subject_text,
        intent=classify_intent(subject_text),
        tone=predict_tone(folded_text),
        themes=find_message_themes(folded_text),
        terms={stem: word for stem, word in terms.items() if word not in SEARCH_WORDS},
        feeling_word=folded_text[slice(*feeling_span)] if feeling_span else None,
        echo=_select_echo(
            text, sentences + find_clause_spans(text, _MAX_ECHO_WORDS), _MAX_ECHO_WORDS
        ),
        short_echo=_select_echo(
            text, find_clause_spans(text, _MAX_ECHO_WORDS), _MAX_SHORT_ECHO_WORDS
        ),
        frame=frame,
        frame_object=extract_object(text, CUES["frames"][frame]) if frame else None,
    )
