from datetime import date, timedelta
from uuid import uuid4

from tests.support.devices import read_error
from tests.support.records import insert_record, update_user
from tests.support.reflections import get_reply, get_session_count, send_message
from tuckleaf.clock import get_current_time
from tuckleaf.models import Message, ReflectionSession


def insert_session(database, device, relationship, age):
    values = {"relationship_id": relationship["id"], "started_at": get_current_time() - age}
    return insert_record(database, device, ReflectionSession, **values).id


def test_a_session_counts_once_for_all_its_messages(device, relationship):
    session_id = get_reply(device, relationship)["sessionId"]
    get_reply(device, relationship, session_id)

    assert get_session_count(device) == 1


def test_the_sixth_free_session_gives_402_and_stores_nothing(device, relationship):
    for _ in range(5):
        get_reply(device, relationship)

    assert read_error(send_message(device, relationship)) == (402, "session_limit_reached")
    assert len(device.pull_rows("sessions")) == get_session_count(device) == 5
    assert len(device.pull_rows("messages")) == 10


def test_the_fifth_session_still_accepts_messages(device, relationship, database):
    update_user(database, device, sessions_this_month=4)
    session_id = get_reply(device, relationship)["sessionId"]

    assert send_message(device, relationship, session_id).status_code == 200


def test_a_paid_user_has_no_limit(device, relationship, database):
    update_user(database, device, sessions_this_month=5, tier="paid")

    assert send_message(device, relationship).status_code == 200


def test_a_lapsed_subscription_has_the_free_limit(device, relationship, database):
    expiry = get_current_time() - timedelta(minutes=1)
    update_user(database, device, sessions_this_month=5, tier="paid", tier_expires_at=expiry)

    assert send_message(device, relationship).status_code == 402


def test_a_new_month_restarts_the_count(device, relationship, database):
    update_user(database, device, sessions_this_month=5, month_start=date(2020, 1, 1))

    get_reply(device, relationship)

    assert get_session_count(device) == 1


def test_a_failed_generation_counts_nothing(device, relationship, companion):
    def raise_error(_reply):
        raise RuntimeError

    companion.after_generation = raise_error

    assert send_message(device, relationship).status_code == 500
    assert get_session_count(device) == 0
    assert device.pull_rows("sessions") == {}


def test_a_repeated_message_returns_the_stored_reply(device, relationship, database, companion):
    update_user(database, device, sessions_this_month=4)
    reply = get_reply(device, relationship)

    repeat = get_reply(device, relationship, messageId=reply["replyToMessageId"])

    assert repeat == reply
    assert len(companion.requests) == 1


def test_a_session_closes_after_24_hours(device, relationship, database):
    open_id = insert_session(database, device, relationship, timedelta(hours=23, minutes=59))
    expired_id = insert_session(database, device, relationship, timedelta(hours=24))

    assert send_message(device, relationship, open_id).status_code == 200
    assert read_error(send_message(device, relationship, expired_id)) == (409, "session_closed")


def test_a_session_closes_after_60_messages(device, relationship, database):
    session_id = insert_session(database, device, relationship, timedelta())
    for _ in range(59):
        insert_record(database, device, Message, session_id=session_id, role="user", text="Hi")

    assert send_message(device, relationship, session_id).status_code == 200
    assert read_error(send_message(device, relationship, session_id)) == (409, "session_closed")


def test_deleting_a_session_erases_it_without_a_refund(device, relationship):
    session_id = get_reply(device, relationship)["sessionId"]
    cursor = device.pull()["cursor"]

    assert device.delete(f"/reflections/{session_id}").status_code == 204

    page = device.pull(cursor)
    assert [row["deleted"] for row in page["sessions"]] == [True]
    assert [(row["deleted"], row["text"]) for row in page["messages"]] == [(True, "")] * 2
    assert get_session_count(device) == 1


def test_a_repeated_deletion_succeeds(device, relationship):
    path = f"/reflections/{get_reply(device, relationship)['sessionId']}"

    assert [device.delete(path).status_code for _ in range(2)] == [204, 204]


def test_a_deleted_session_accepts_no_new_or_repeated_message(device, relationship):
    reply = get_reply(device, relationship)
    device.delete(f"/reflections/{reply['sessionId']}")

    for message_id in (str(uuid4()), reply["replyToMessageId"]):
        response = send_message(device, relationship, reply["sessionId"], messageId=message_id)
        assert read_error(response) == (409, "session_closed")


def test_deleting_the_session_of_another_user_gives_404(device, relationship, other_user_device):
    session_id = get_reply(device, relationship)["sessionId"]

    assert other_user_device.delete(f"/reflections/{session_id}").status_code == 404
    assert device.pull_rows("sessions")[session_id]["deleted"] is False
