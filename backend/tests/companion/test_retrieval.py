"""Which entry a reply quotes."""

from tests.companion.builders import build_diary, build_entry, build_request, get_reply
from training.companion.conversations import run_conversation

DIARY = build_diary()


def test_topic_is_found_through_a_synonym():
    assert DIARY[2].id in get_reply(DIARY, "what have I written about finances").cited_entry_ids


def test_topic_is_found_among_thousands_of_newer_entries():
    old = build_entry("He sold my piano", 3000, 1)
    entries = [old, *(build_entry("A quiet day", day, 3, "other other") for day in range(2000))]
    assert old.id in get_reply(entries, "what did I write about the piano").cited_entry_ids


def test_missing_topic_is_reported():
    text = get_reply(DIARY, "have I written anything about drinking?").text
    assert text.startswith("I can’t find any entry about ‘drinking’")


def test_first_reply_quotes_the_source_entry():
    reply = get_reply(DIARY, "Can we talk about this?", source_entry_id=DIARY[4].id)
    assert DIARY[4].id in reply.cited_entry_ids


def test_entry_is_found_by_meaning_without_a_shared_word():
    respite = build_entry("He was away all weekend and I slept like a baby, so much lighter", 45, 4)
    reply = get_reply([*DIARY, respite], "honestly I feel relief when he goes out")
    assert respite.id in reply.cited_entry_ids


def test_idiom_does_not_match_its_literal_use():
    entries = [*DIARY, build_entry("Lost at cards and laughed", 1, 5)]
    assert "‘lost’" not in get_reply(entries, "has he ever lost his temper?").text


def test_latest_occurrence_is_quoted_when_asked_for():
    assert DIARY[5].id in get_reply(DIARY, "when did he last cancel?").cited_entry_ids


def test_consecutive_replies_quote_different_entries():
    turns = run_conversation(build_request(DIARY), ["What do you notice?", "not sure"])
    first, second = (set(reply.cited_entry_ids) for _, reply in turns)
    assert first.isdisjoint(second)


def test_good_moment_is_found_among_older_entries():
    old = build_entry("He drove us to the coast", 300, 5)
    entries = [old, *(build_entry("He cancelled", day, 2, "respect") for day in range(100))]
    assert old.id in get_reply(entries, "What's been good?").cited_entry_ids


def test_earlier_occurrence_of_the_source_entry_is_quoted_when_asked_for():
    reply = get_reply(DIARY, "Has this happened before?", source_entry_id=DIARY[5].id)
    assert set(reply.cited_entry_ids) <= {DIARY[1].id, DIARY[3].id, DIARY[5].id}
    assert len(reply.cited_entry_ids) == 2


def test_source_entry_without_a_repeat_is_not_called_a_pattern():
    reply = get_reply(DIARY, "Has this happened before?", source_entry_id=DIARY[2].id)
    assert reply.text.startswith("I can’t find a clear repeat")


def test_question_about_leaving_a_mixed_diary_is_not_answered_with_a_kind_moment():
    good = [build_entry("Brought soup when I was ill", days, 5) for days in (3, 1, 0)]
    assert get_reply([*DIARY, *good], "Should I leave?").metadata["entryIds"][0] in {
        entry.id for entry in DIARY[1:]
    }
