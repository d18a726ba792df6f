import pytest

from tests.support.records import insert_reply, insert_share
from tests.support.rows import (
    build_deletion,
    build_edit,
    build_entry,
    build_relationship,
    push_entry,
)

BLANKED_REPLY = "You wrote:  What stayed with you?"


def test_deleted_entry_travels_without_any_text(device, second_device, entry):
    second_device.push(entries=[build_edit(entry, -1, text="Conflicting", baseUpdatedAt=None)])

    device.push(entries=[build_edit(entry, deleted=True)])

    row = device.pull_entry(entry)
    assert (row["deleted"], row["text"], row["conflictTexts"]) == (True, "", [])


@pytest.mark.parametrize("is_deletion_first", [True, False])
def test_entry_deletion_beats_a_later_edit(device, second_device, entry, is_deletion_first):
    pushes = [(device, build_deletion(entry, 1)), (second_device, build_edit(entry, 9, text="New"))]
    for sender, row in pushes if is_deletion_first else reversed(pushes):
        assert sender.push(entries=[row]) == {}

    row = device.pull_entry(entry)
    assert (row["deleted"], row["text"]) == (True, "")


@pytest.mark.parametrize("is_deletion_first", [True, False])
def test_relationship_deletion_beats_a_later_edit(device, relationship, is_deletion_first):
    rows = [build_deletion(relationship, 1), build_edit(relationship, 9, name="New")]
    for row in rows if is_deletion_first else reversed(rows):
        device.push([row])

    [row] = device.pull()["relationships"]
    assert (row["deleted"], row["name"]) == (True, "")


def test_deletion_that_arrives_before_the_creation_is_final(device, relationship):
    entry = build_entry(relationship)

    device.push(entries=[build_deletion(entry)])
    device.push(entries=[entry])

    assert device.pull_entry(entry)["deleted"]


def test_entry_deletion_blanks_only_its_own_quotes(database, device, relationship, entry):
    reply = insert_reply(database, device, entry)
    insert_reply(database, device, push_entry(device, relationship))
    cursor = device.pull()["cursor"]

    device.push(entries=[build_deletion(entry)])

    [message] = device.pull(cursor)["messages"]
    assert (message["id"], message["text"]) == (str(reply.id), BLANKED_REPLY)
    assert message["segments"][1]["text"] == ""


def test_relationship_deletion_deletes_only_its_entries_and_reflections(
    database, device, relationship, entry
):
    insert_reply(database, device, entry)
    other_relationship = build_relationship()
    device.push([other_relationship])
    insert_reply(database, device, push_entry(device, other_relationship))
    cursor = device.pull()["cursor"]

    device.push([build_deletion(relationship)])

    page = device.pull(cursor)
    assert [(row["deleted"], row["text"]) for row in page["entries"]] == [(True, "")]
    assert [row["deleted"] for row in page["sessions"]] == [True]
    [message] = page["messages"]
    assert (message["deleted"], message["text"], message["segments"]) == (True, "", [])


def test_relationship_deletion_blanks_quotes_of_an_entry_moved_into_it(database, device, entry):
    insert_reply(database, device, entry)
    destination = build_relationship()
    device.push([destination], [build_edit(entry, relationshipId=destination["id"])])

    device.push([build_deletion(destination)])

    assert device.pull()["messages"][0]["text"] == BLANKED_REPLY


def test_new_entry_of_a_deleted_relationship_is_rejected(device, relationship):
    device.push([build_deletion(relationship)])
    entry = build_entry(relationship)

    assert device.push(entries=[entry]) == {entry["id"]: "relationship_deleted"}


def test_entry_moved_out_in_the_same_push_survives(device, relationship, entry):
    destination = build_relationship()

    device.push(
        [build_deletion(relationship), destination],
        [build_edit(entry, relationshipId=destination["id"])],
    )

    assert device.pull_entry(entry)["text"] == entry["text"]


def test_deletions_leave_a_share_frozen(database, device, relationship, entry):
    share = insert_share(database, device, entry)

    device.push([build_deletion(relationship)], [build_deletion(entry)])

    [row] = device.pull()["shares"]
    assert (row["status"], row["snapshot"]) == ("active", share.snapshot)
