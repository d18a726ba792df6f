from datetime import timedelta

import pytest
from sqlalchemy import event

from tests.support.devices import COLLECTIONS, count_rows, read_error
from tests.support.records import insert_reply, insert_response, insert_share
from tests.support.rows import (
    build_deletion,
    build_edit,
    build_relationship,
    push_entries,
    push_entry,
)
from tuckleaf.clock import get_current_time


def list_entry_ids(pages):
    return [row["id"] for page in pages for row in page["entries"]]


def test_new_account_pulls_nothing(device):
    page = device.pull()

    assert (count_rows(page), page["hasMore"], page["remainingCount"]) == (0, False, 0)


def test_pull_with_nothing_new_reads_no_synced_table(database, device, entry):
    cursor, statements = device.pull()["cursor"], []

    def record_statement(statement, **_):
        statements.append(statement)

    event.listen(database.kw["bind"], "before_cursor_execute", record_statement, named=True)
    device.pull(cursor)
    event.remove(database.kw["bind"], "before_cursor_execute", record_statement)

    assert statements
    assert [statement for statement in statements if "change_number" in statement] == []


def test_pull_returns_all_six_collections(database, device, entry):
    insert_reply(database, device, entry)
    insert_response(database, device, insert_share(database, device, entry))

    page = device.pull()

    assert [len(page[collection]) for collection in COLLECTIONS] == [1] * 6
    assert page["messages"][0]["segments"][1]["entryId"] == entry["id"]
    assert page["responses"][0]["nickname"] == "Priya"


def test_share_row_has_its_url_entries_and_snapshot(database, device, entry):
    share = insert_share(database, device, entry)

    [row] = device.pull()["shares"]

    assert row["url"] == f"https://tuckleaf.example/s/{share.token}"
    assert (row["entryIds"], row["snapshot"]) == ([entry["id"]], share.snapshot)


def test_share_past_its_expiry_is_pulled_as_expired(database, device, entry):
    insert_share(database, device, entry, expires_at=get_current_time() - timedelta(seconds=1))

    assert device.pull()["shares"][0]["status"] == "expired"


def test_change_dated_in_the_past_is_still_pulled(device, relationship, entry):
    cursor = device.pull()["cursor"]

    backdated = push_entry(device, relationship, updatedAt="2001-01-01T00:00:00.000Z")

    assert list(device.pull_rows("entries", cursor)) == [backdated["id"]]


def test_first_pull_gives_relationships_then_the_newest_rows(device, relationship):
    entries = push_entries(device, relationship, 2100)

    pages = device.pull_pages()

    assert pages[0]["relationships"] == [relationship]
    assert [count_rows(page) for page in pages] == [1000, 1000, 101]
    assert [page["remainingCount"] for page in pages] == [1101, 101, 0]
    assert list_entry_ids(pages) == [entry["id"] for entry in reversed(entries)]


def test_exactly_full_page_has_no_more(device, relationship):
    push_entries(device, relationship, 999)

    assert [count_rows(page) for page in device.pull_pages()] == [1000]


def test_first_pull_pages_through_more_than_1000_relationships(device, entry):
    for _ in range(2):
        device.push([build_relationship() for _ in range(500)])

    pages = device.pull_pages()

    assert [(len(p["relationships"]), len(p["entries"])) for p in pages] == [(1000, 0), (1, 1)]


def test_writes_during_a_first_pull_are_not_missed(device, relationship):
    entries = push_entries(device, relationship, 1100)
    cursor = device.pull()["cursor"]
    edits = [build_edit(entry, text="Edited") for entry in (entries[0], entries[-1])]
    device.push(entries=edits)
    new_entry = push_entry(device, relationship)

    rows = device.pull_rows("entries", cursor)

    assert [rows[edit["id"]]["text"] for edit in edits] == ["Edited", "Edited"]
    assert new_entry["id"] in rows


def test_later_pull_pages_through_a_large_cascade(device, relationship):
    entries = push_entries(device, relationship, 1100)
    cursor = device.pull_pages()[-1]["cursor"]
    device.push([build_deletion(relationship)])

    pages = device.pull_pages(cursor)

    assert [(count_rows(page), page["remainingCount"]) for page in pages] == [(1000, 101), (101, 0)]
    assert sorted(list_entry_ids(pages)) == sorted(entry["id"] for entry in entries)


def test_cursor_of_another_epoch_restarts_from_the_beginning(device, entry):
    page = device.pull()

    assert device.pull(page["cursor"].replace(page["epoch"], "0" * 32)) == page


def test_cursor_ahead_of_the_account_restarts_from_the_beginning(device, entry):
    page = device.pull()

    assert device.pull(f"{page['epoch']}.999.0.0") == page


@pytest.mark.parametrize("since", ["", "-1", "yesterday", f"{'0' * 32}.{'9' * 30}.0.0"])
def test_malformed_cursor_is_refused(device, since):
    response = device.get("/sync/pull", params={"since": since})

    assert read_error(response) == (422, "invalid_request")
