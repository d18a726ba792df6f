"""Which entries bear on the message, the source entry and the conversation so far."""

import math
import re
from collections import Counter
from dataclasses import dataclass

from tuckleaf.classifier import classify_entry
from tuckleaf.companion.context import Context
from tuckleaf.companion.entries import AnalyzedEntry
from tuckleaf.companion.lexicon import (
    CUES,
    MARKERS,
    SEARCH_WORDS,
    STOP_WORDS,
    THEMES,
    extract_terms,
    find_associations,
    find_cue,
    find_message_themes,
)
from tuckleaf.companion.priors import (
    INTENT_WEIGHTS,
    score_interest,
    score_tone,
    select_preferred_tone,
)
from tuckleaf.companion.similarity import embed_terms
from tuckleaf.companion.text import fold_text, split_words

# A `match` at or above this shares a theme or a distinctive word with the message.
MIN_MATCH = 2.0
_STRONG_MATCH = 2.6
_MAX_SHORT_TERMS = 2
_BACK_REFERRING_INTENTS = ("verdict", "doubt", "motive", "open", "pushback")
_CONTINUING_INTENTS = ("disclosure", "advice", "good_news", "event")
# These ask about what the other person did, which an entry about the writer cannot show.
_OUTWARD_INTENTS = ("verdict", "motive", "open", "pushback")
# These replies are read in passing, so they avoid the lowest-rated and private entries.
_SOCIAL_INTENTS = ("goodbye", "identity", "greeting")
_PRIVATE_TAGS = frozenset({"secret", "lifeline", "precaution", "concealment", "sex"})
_ANCHOR_COUNT = 7


@dataclass(frozen=True, slots=True)
class Subject:
    """What a search message asks about: a theme, or else a `word` of the message."""

    theme: str | None
    word: str | None
    entries: list[AnalyzedEntry]


@dataclass(frozen=True, slots=True)
class Anchor:
    """An entry to build a reply on. `match` is the part of `score` due to the message's words."""

    entry: AnalyzedEntry
    score: float
    match: float
    themes: tuple[str, ...]


def _select_message_terms(context: Context) -> dict[str, str]:
    name_terms = extract_terms(fold_text(context.request.name))
    message = context.message
    judgements = " ".join(CUES["request"]["judgement"].findall(message.folded_text))
    idiom_verbs = " ".join(CUES["request"]["idiom_verb"].findall(message.folded_text))
    excluded = name_terms.keys() | extract_terms(f"{judgements} {idiom_verbs}").keys()
    return {stem: word for stem, word in message.terms.items() if stem not in excluded}


def list_message_themes(context: Context) -> list[str]:
    """Return the message's themes, behaviours first, without the one that names the diary."""
    name_themes = find_message_themes(fold_text(context.request.name))
    keys = [key for key in context.message.themes if key not in name_themes]
    if context.request.role == "coworker" and (len(keys) > 1 or context.intent != "topic"):
        keys = [key for key in keys if key != "work"]
    if context.intent == "pushback":  # Its topics are the reasons given, not the subject.
        keys = [key for key in keys if THEMES[key].is_behaviour or key == "drinking"]
    if context.intent == "advice":
        keys = [key for key in keys if key != "leaving" or context.select_by_theme(key)]
    return sorted(keys, key=lambda key: not THEMES[key].is_behaviour)


def find_subject(context: Context) -> Subject:
    """Return the subject of a search, with the entries about it, which may be none."""
    keys = list_message_themes(context)
    terms = _select_message_terms(context)
    for key in keys:
        if theme_entries := context.select_by_theme(key):
            return Subject(key, None, theme_entries)
    if keys and THEMES[keys[0]].is_behaviour:
        return Subject(keys[0], None, [])
    if keys:  # Only the theme's own word may stand in for it, as "work" does for a job.
        own_terms = extract_terms(
            context.message.folded_text[slice(*context.message.themes[keys[0]])]
        )
        terms = {stem: word for stem, word in terms.items() if stem in own_terms}
    for stem, word in reversed(terms.items()):
        if matches := [entry for entry in context.entries if stem in entry.terms]:
            return Subject(None, word, matches)
    return Subject(keys[0] if keys else None, next(reversed(terms.values()), None), [])


def _list_word_runs(folded_text: str) -> set[tuple[str, ...]]:
    """Return runs of three words that hold a content word."""
    words = split_words(folded_text)
    runs = zip(words, words[1:], words[2:], strict=False)
    return {run for run in runs if not STOP_WORDS.issuperset(run)}


class _Scorer:
    """Scores the working set against one message."""

    def __init__(self, context: Context) -> None:
        self.context = context
        self.weights = INTENT_WEIGHTS[context.intent]
        self.tone = select_preferred_tone(context)
        self.frequencies = Counter(stem for entry in context.entries for stem in entry.terms)
        self.theme_counts = Counter(key for entry in context.entries for key in entry.themes)
        self.themes = list_message_themes(context)
        self.terms = _select_message_terms(context)
        self.cited_counts = Counter(context.list_used("entryIds"))
        folded_text = context.message.folded_text
        self.word_runs = _list_word_runs(folded_text)
        capitalized = re.findall(r"(?<=[a-z,] )[A-Z][a-z]+", context.message.text)
        self.proper_nouns = extract_terms(" ".join(capitalized).lower()).keys() & self.terms.keys()
        self.associations = find_associations(context.message.subject_text)
        has_exact_match = any(self.frequencies[stem] == 1 for stem in self.terms)
        self.association_weight = 0.9 if has_exact_match else 2.0
        self.previous_terms = self._select_previous_terms()
        self.period = find_cue("periods", folded_text)
        self.markers = {
            key
            for key, pattern in CUES["marker_queries"].items()
            if pattern.search(folded_text) or MARKERS[key].search(folded_text)
        }
        self.labels = None
        if context.intent in ("event", "good_news", "disclosure") or self.themes:
            self.labels = classify_entry(context.message.text, context.request.role)
        if context.intent == "friends":
            responses = context.request.responses
            text = fold_text(" ".join(f"{r.stands_out} {r.want_you_to_know}" for r in responses))
            self.themes += find_message_themes(text)
            self.terms |= extract_terms(text)
        self.vector = embed_terms(self.terms)
        has_subject = self.terms or self.themes or context.concern
        refers_back = not has_subject and context.intent in _BACK_REFERRING_INTENTS
        self.thread_weight = self.weights.get("thread", 0.5) + 1.8 * refers_back
        self.thread_weight += 3.0 * context.message.has_cue("reference")

    def _select_previous_terms(self) -> set[str]:
        """Return the rare stems of the previous message, when this one continues it."""
        context = self.context
        if not context.request.turns or context.intent not in _CONTINUING_INTENTS:
            return set()
        terms = extract_terms(fold_text(context.request.turns[-1].message))
        return {
            s for s, word in terms.items() if self.frequencies[s] == 1 and word not in SEARCH_WORDS
        }

    def score_match(self, entry: AnalyzedEntry) -> float:
        total = len(self.context.entries) + 4
        rarities = sorted(
            (
                math.log(total / self.frequencies[s]) / math.log(total)
                for s in self.terms.keys() & entry.terms
            ),
            reverse=True,
        )
        # Each word of a short message says more about its subject.
        score = (3.4 if len(self.terms) <= _MAX_SHORT_TERMS else 2.3) * sum(rarities[:3])
        score += 3.0 * max(0.0, float(self.vector @ embed_terms(entry.terms)) - 0.15)
        if rarities:
            score += 1.5 * bool(self.word_runs & _list_word_runs(entry.folded_text))
            score += 2.0 * bool(self.proper_nouns & entry.terms.keys())
        elif self.associations and self.associations & find_associations(entry.folded_text):
            score += self.association_weight
        score += 1.2 * bool(self.previous_terms & entry.terms.keys())
        for key in self.themes:
            theme = THEMES[key]
            if key in entry.themes:
                is_ubiquitous = not theme.is_behaviour and self.theme_counts[key] > total / 3
                score += 3.2 if theme.is_behaviour else 1.0 if is_ubiquitous else 2.2
            elif entry.themes.keys() & set(theme.related):
                score += 1.3
            elif theme.area and theme.area == entry.source.life_area:
                score += 1.0
        return score + max(
            1.8 * bool(self.markers & entry.markers.keys()), self.score_concern(entry)
        )

    def score_concern(self, entry: AnalyzedEntry) -> float:
        concern = self.context.concern
        if concern is None:
            return 0.0
        if concern.evidence and concern.evidence.search(entry.folded_text):
            return 3.0
        tags = entry.tags
        rank = next((index for index, tag in enumerate(concern.tags) if tag in tags), None)
        return 0.0 if rank is None else 2.6 - 0.2 * rank

    def score_thread(self, entry: AnalyzedEntry) -> float:
        context = self.context
        if (
            entry.source.id == context.request.source_entry_id
            and not self.cited_counts[entry.source.id]
        ):
            return 2.0 if context.intent in ("topic", "trend", "positives") else 9.0
        previous_ids = context.get_previous("entryIds") or []
        is_focus = entry.source.id in previous_ids[:1]
        closeness = 1.0 if is_focus else 0.8 * (context.get_previous("theme") in entry.themes)
        penalty = self.weights.get("repeat", 1.3) * min(self.cited_counts[entry.source.id], 3)
        return float(self.thread_weight * closeness - penalty)

    def score_prior(self, entry: AnalyzedEntry) -> float:
        score = score_interest(self.context, entry) + score_tone(self.context, entry, self.tone)
        if self.labels and entry.dimension not in (None, "other"):
            score += 0.7 * (entry.dimension == self.labels.dimension)
            score += 0.3 * (entry.kind == self.labels.kind)
            score += 0.4 * (entry.source.life_area == self.labels.life_area != "other")
        if self.tone == "hard":
            counts = [self.theme_counts[key] for key in entry.themes if THEMES[key].tone == "hard"]
            score += 0.2 * min(max(counts, default=0), 5)
        message = self.context.message
        if message.has_cue("inward") and self.context.intent in ("disclosure", "doubt"):
            score += 0.8 * entry.is_about_writer
        elif self.context.intent in _OUTWARD_INTENTS and self.tone == "hard":
            score -= 1.5 * entry.is_about_writer
        if self.context.is_discreet or self.context.intent in _SOCIAL_INTENTS:
            score -= 1.5 * (entry.feeling == 1) + 3.0 * bool(entry.tags & _PRIVATE_TAGS)
        is_in_period = {
            "first": entry.index == 0,
            "latest": entry.index == len(self.context.diary) - 1,
            "week": (self.context.request.today - entry.date).days <= 10,
        }
        return score + (5.0 if is_in_period.get(self.period or "") else 0.0)


def retrieve_anchors(context: Context) -> list[Anchor]:
    """Return the best entries to build a reply on, best first."""
    scorer = _Scorer(context)
    candidates = context.entries
    if context.intent == "topic":
        candidates = find_subject(context).entries or candidates
    elif context.intent == "positives" and not context.is_dangerous:
        candidates = context.select_by_tone("good") or candidates
    elif context.is_dangerous:
        candidates = [entry for entry in candidates if entry.tone != "good"] or candidates
    elif (concern := context.concern) and concern.answers_question and concern.tone:
        candidates = context.select_by_tone(concern.tone) or candidates
    if context.concern and (evidence := context.concern.evidence):
        candidates = [e for e in candidates if evidence.search(e.folded_text)] or candidates
    if context.is_discreet:
        candidates = [entry for entry in candidates if not entry.is_crisis] or candidates
    anchors = []
    for entry in candidates:
        match = scorer.score_match(entry) * scorer.weights.get("match", 1.0)
        score = match + scorer.score_thread(entry) + scorer.score_prior(entry)
        themes = tuple(key for key in scorer.themes if key in entry.themes)
        anchors.append(Anchor(entry, score, match, themes))
    best_match = max(anchor.match for anchor in anchors)
    if best_match >= _STRONG_MATCH:  # No observation makes up for quoting the wrong entry.
        anchors = [anchor for anchor in anchors if anchor.match >= best_match / 2]
    anchors.sort(key=lambda anchor: (anchor.score, anchor.entry.index), reverse=True)
    return anchors[:_ANCHOR_COUNT]
