"""The bounded part of a diary that is analysed for one reply."""

import re
from bisect import bisect_right
from collections.abc import Sequence
from itertools import accumulate

from tuckleaf.companion.lexicon import THEMES
from tuckleaf.companion.message import Message
from tuckleaf.companion.text import fold_text
from tuckleaf.companion.tone import get_feeling_tone
from tuckleaf.companion.types import DiaryEntry, ReflectionRequest

MAX_RECENT_ENTRIES = 50
_MAX_RECENT_CHARACTERS = 8_000
_MAX_ARCHIVE_MATCHES = 12
_MAX_OLDER_CRISIS_ENTRIES = 3
_MAX_OLDER_GOOD_ENTRIES = 3
_MAX_KEYWORDS = 30
_MAX_HITS_PER_KEYWORD = 15


def _select_recent_indexes(entries: Sequence[DiaryEntry]) -> range:
    """Return the indexes of the newest entries that fit the entry and character limits."""
    lengths = accumulate(len(entry.text) for entry in reversed(entries[-MAX_RECENT_ENTRIES:]))
    count = max(1, sum(total <= _MAX_RECENT_CHARACTERS for total in lengths))
    return range(len(entries) - count, len(entries))


def _search_archive(entries: Sequence[DiaryEntry], message: Message) -> set[int]:
    """Return indexes of entries that share a word or theme with `message`, preferring newer ones.

    Substring search over one joined string keeps this linear and cheap on 20,000 entries.
    """
    searches = [
        (stem.removesuffix("i"), re.compile(rf"\b{re.escape(stem.removesuffix('i'))}"))
        for stem in list(message.terms)[:6]
    ]
    for key in list(message.themes)[:2]:
        for theme in (THEMES[key], *(THEMES[included] for included in THEMES[key].includes)):
            searches += [(keyword, theme.pattern) for keyword in theme.keywords]
    if not searches or not entries:
        return set()
    texts = [entry.text.lower() for entry in entries]
    corpus = "".join(texts)
    end_offsets = list(accumulate(map(len, texts)))
    indexes: set[int] = set()
    for keyword, pattern in searches[:_MAX_KEYWORDS]:
        end, match_limit = len(corpus), min(len(indexes) + 4, _MAX_ARCHIVE_MATCHES)
        for _ in range(_MAX_HITS_PER_KEYWORD):
            if len(indexes) >= match_limit or (offset := corpus.rfind(keyword, 0, end)) < 0:
                break
            index = bisect_right(end_offsets, offset)
            end = end_offsets[index] - len(texts[index])
            if pattern.search(fold_text(texts[index])):
                indexes.add(index)
    return indexes


def select_working_set(
    request: ReflectionRequest, diary: Sequence[DiaryEntry], message: Message
) -> list[int]:
    """Return indexes in `diary`, which is oldest first, in ascending order."""
    recent = _select_recent_indexes(diary)
    archive = diary[: recent.start]
    previous_ids = request.turns[-1].metadata.get("entryIds", []) if request.turns else []
    required_ids = {request.source_entry_id, *previous_ids}
    indexes = {*recent, *_search_archive(archive, message)}
    indexes.update(index for index, entry in enumerate(archive) if entry.id in required_ids)
    crisis_indexes = [index for index, entry in enumerate(archive) if entry.is_crisis]
    indexes.update(crisis_indexes[-_MAX_OLDER_CRISIS_ENTRIES:])
    if message.intent == "positives":
        good_indexes = [i for i, e in enumerate(archive) if get_feeling_tone(e.feeling) == "good"]
        indexes.update(good_indexes[-_MAX_OLDER_GOOD_ENTRIES:])
    if message.concern.key == "lookup_first":
        indexes.add(0)
    return sorted(indexes)
