from datetime import date
from uuid import uuid4

import pytest

from tests.support.devices import read_error
from tests.support.records import dump_database, insert_response, insert_share
from tests.support.reflections import get_reply, get_session_count, send_message
from tests.support.rows import build_deletion, build_relationship, push_entry


def push_diary(device):
    relationship = build_relationship(name="Priya", role="coworker")
    device.push(relationships=[relationship])
    return relationship


def test_a_reply_quotes_an_entry_and_ends_with_a_question(device, relationship, entry):
    reply = get_reply(device, relationship)

    assert reply["citedEntryIds"] == [entry["id"]]
    assert f"“{entry['text']}”" in reply["text"]
    assert reply["text"] == "".join(segment["text"] for segment in reply["segments"])
    assert reply["text"].endswith("?")
    assert reply["isCrisis"] is False
    assert reply["suggestedReplies"]


def test_the_response_holds_the_rows_that_a_pull_returns(device, relationship):
    reply = get_reply(device, relationship)

    page = device.pull()
    messages = sorted(page["messages"], key=lambda message: message["createdAt"])
    assert messages == [reply["userMessage"], {key: reply[key] for key in messages[1]}]
    assert page["sessions"] == [reply["session"]]
    assert page["user"] == reply["user"]


def test_messages_are_encrypted_at_rest(device, relationship, database):
    get_reply(device, relationship, text="Why does the marmalade matter?")

    assert "marmalade" not in dump_database(database)


@pytest.mark.parametrize(
    ("text", "expected_kind"), [("He hit me", "abuse"), ("I want to kill myself", "self_harm")]
)
def test_a_crisis_message_flags_its_reply(device, relationship, text, expected_kind):
    reply = get_reply(device, relationship, text=text)

    assert (reply["isCrisis"], reply["crisisKind"]) == (True, expected_kind)


@pytest.mark.parametrize("text", ["😭😭", "¿Debería dejarlo?", "😭" * 2000, "why " * 500], ids=len)
def test_an_unusual_message_gets_a_reply(device, relationship, text):
    assert get_reply(device, relationship, text=text)["text"].endswith("?")


@pytest.mark.parametrize("text", ["", " \n", "a\x00", "a" * 2001], ids=len)
def test_an_invalid_message_gives_422(device, relationship, text):
    assert read_error(send_message(device, relationship, text=text)) == (422, "invalid_request")


def test_an_empty_diary_gives_409_and_counts_nothing(device):
    assert read_error(send_message(device, push_diary(device))) == (409, "empty_diary")
    assert get_session_count(device) == 0


def test_the_companion_reads_only_live_entries_of_the_diary(device, relationship, entry, companion):
    push_entry(device, push_diary(device))
    device.push(entries=[build_deletion(push_entry(device, relationship))])

    get_reply(device, relationship)

    assert [row.id for row in companion.requests[0].entries] == [entry["id"]]


def test_an_entry_has_the_date_of_its_own_utc_offset(device, relationship, companion):
    push_entry(device, relationship, occurredAt="2026-03-05T23:30:00-08:00")

    get_reply(device, relationship)

    assert companion.requests[0].entries[-1].local_date == date(2026, 3, 5)


def test_the_companion_receives_the_earlier_turns_in_order(device, relationship, companion):
    session_id = uuid4()
    for text in ("First", "Second", "Third"):
        get_reply(device, relationship, session_id, text=text)

    assert [turn.message for turn in companion.requests[-1].turns] == ["First", "Second"]
    assert companion.requests[-1].previous_metadata == []


def test_the_companion_receives_the_metadata_of_other_sessions(device, relationship, companion):
    get_reply(device, relationship)
    get_reply(device, relationship)

    assert len(companion.requests[-1].previous_metadata) == 1


def test_a_message_cites_the_entry_that_it_is_about(device, relationship, entry, companion):
    reply = get_reply(device, relationship, entryId=entry["id"])

    assert companion.requests[0].source_entry_id == entry["id"]
    assert reply["userMessage"]["citedEntryIds"] == [entry["id"]]


@pytest.mark.parametrize("earlier_turn_count", [0, 1])
def test_a_share_seeds_every_later_turn(
    device, relationship, entry, database, companion, earlier_turn_count
):
    share = insert_share(database, device, entry)
    insert_response(database, device, share)
    insert_response(database, device, insert_share(database, device, entry), nickname="Jo")
    session_id = uuid4()
    for _ in range(earlier_turn_count):
        get_reply(device, relationship, session_id)

    text = "What did my friends say?"
    reply = get_reply(device, relationship, session_id, text=text, seededShareId=str(share.id))
    get_reply(device, relationship, session_id)

    assert "Priya" in reply["text"]
    assert device.pull_rows("sessions")[str(session_id)]["seededShareId"] == str(share.id)
    assert [response.nickname for response in companion.requests[-1].responses] == ["Priya"]


def test_a_share_of_another_diary_gives_404(device, relationship, database):
    share = insert_share(database, device, push_entry(device, push_diary(device)))

    assert send_message(device, relationship, seededShareId=str(share.id)).status_code == 404


def test_a_session_of_another_diary_gives_404(device, relationship):
    other_diary = push_diary(device)
    push_entry(device, other_diary)
    session_id = get_reply(device, other_diary)["sessionId"]

    assert send_message(device, relationship, session_id).status_code == 404


@pytest.mark.parametrize(
    "field", ["session_id", "messageId", "relationshipId", "entryId", "seededShareId"]
)
def test_an_id_of_another_user_gives_404(device, relationship, other_user_device, database, field):
    other_diary = push_diary(other_user_device)
    other_entry = push_entry(other_user_device, other_diary)
    other_reply = get_reply(other_user_device, other_diary)
    other_ids = {
        "session_id": other_reply["sessionId"],
        "messageId": other_reply["replyToMessageId"],
        "relationshipId": other_diary["id"],
        "entryId": other_entry["id"],
        "seededShareId": str(insert_share(database, other_user_device, other_entry).id),
    }

    response = send_message(device, relationship, **{field: other_ids[field]})

    assert read_error(response) == (404, "not_found")


def test_the_companion_receives_the_model_url(
    device, relationship, settings, companion, monkeypatch
):
    monkeypatch.setattr(settings, "companion_model_url", "http://model.invalid")

    get_reply(device, relationship)

    assert companion.model_urls == ["http://model.invalid"]
