from dataclasses import replace
from uuid import uuid4

from tests.support.devices import read_error
from tests.support.live_server import run_concurrently
from tests.support.reflections import get_reply, get_session_count, send_message
from tests.support.rows import build_deletion, build_edit, push_entry


def test_ten_concurrent_sessions_stop_at_the_free_limit(live_server, device, relationship):
    sender = replace(device, client=live_server.client)

    responses = run_concurrently(lambda _: send_message(sender, relationship), range(10))

    assert sorted(response.status_code for response in responses) == [200] * 5 + [402] * 5
    assert len(device.pull_rows("sessions")) == get_session_count(device) == 5


def test_ten_concurrent_repeats_store_one_reply(live_server, device, relationship):
    sender = replace(device, client=live_server.client)
    session_id, message_id = uuid4(), str(uuid4())

    replies = run_concurrently(
        lambda _: get_reply(sender, relationship, session_id, messageId=message_id), range(10)
    )

    assert len({reply["id"] for reply in replies}) == 1
    assert len(device.pull_rows("messages")) == 2
    assert get_session_count(device) == 1


def test_generation_holds_no_connection(device, relationship, database, companion):
    pool = database.kw["bind"].pool
    connection_counts = []
    companion.after_generation = lambda _reply: connection_counts.append(pool.checkedout())

    get_reply(device, relationship)

    assert connection_counts == [0]


def test_an_entry_deleted_during_generation_is_not_quoted(device, relationship, entry, companion):
    other_entry = push_entry(device, relationship, text="He brought soup when I was ill")
    companion.after_generation = lambda _reply: device.push(entries=[build_deletion(entry)])

    reply = get_reply(device, relationship, entryId=entry["id"])

    assert len(companion.requests) == 2
    assert reply["citedEntryIds"] == [other_entry["id"]]
    assert entry["text"] not in reply["text"]


def test_an_entry_edited_during_generation_is_quoted_as_edited(
    device, relationship, entry, companion
):
    edit = build_edit(entry, text="He forgot my interview")
    companion.after_generation = lambda _reply: device.push(entries=[edit])

    assert edit["text"] in get_reply(device, relationship)["text"]


def test_a_diary_deleted_during_generation_gets_no_session(device, relationship, companion):
    deletion = build_deletion(relationship)
    companion.after_generation = lambda _reply: device.push(relationships=[deletion])

    assert read_error(send_message(device, relationship)) == (404, "not_found")
    assert device.pull_rows("sessions") == {}


def test_a_session_deleted_during_generation_gets_no_message(device, relationship, companion):
    session_id = get_reply(device, relationship)["sessionId"]
    companion.after_generation = lambda _reply: device.delete(f"/reflections/{session_id}")

    assert read_error(send_message(device, relationship, session_id)) == (409, "session_closed")
    assert all(row["deleted"] for row in device.pull_rows("messages").values())
