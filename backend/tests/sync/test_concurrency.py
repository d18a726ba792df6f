from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace

from tests.support.live_server import run_concurrently
from tests.support.rows import build_edit, push_entry


def test_concurrent_edits_keep_every_text(live_server, device, entry):
    senders = [replace(device.log_in_again(), client=live_server.client) for _ in range(8)]
    edits = [build_edit(entry, index + 1, text=f"Text {index}") for index in range(8)]

    run_concurrently(lambda index: senders[index].push(entries=[edits[index]]), range(8))

    row = device.pull_entry(entry)
    assert row["text"] == "Text 7"
    assert sorted(row["conflictTexts"]) == [f"Text {index}" for index in range(7)]


def test_pulls_during_150_concurrent_pushes_miss_no_row(live_server, device, relationship):
    sender = replace(device, client=live_server.client)
    cursor, pulled_ids, is_finished = "0", set(), False

    with ThreadPoolExecutor(1) as executor:
        pushes = executor.submit(
            run_concurrently, lambda _: push_entry(sender, relationship), range(150)
        )
        while not is_finished:
            is_finished = pushes.done()
            page = device.pull(cursor)
            cursor = page["cursor"]
            pulled_ids.update(row["id"] for row in page["entries"])

    assert pulled_ids == {entry["id"] for entry in pushes.result()}
