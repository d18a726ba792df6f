import pytest

from tests.support.rows import USER_SET_LABELS, build_edit, build_time


def pull_texts(device, entry):
    row = device.pull_entry(entry)
    return row["text"], row["conflictTexts"]


@pytest.fixture
def conflicted_entry(device, second_device, entry):
    """`device` wrote "Winner", which beat "Loser" from `second_device`."""
    winner = build_edit(entry, 5, text="Winner")
    device.push(entries=[winner])
    second_device.push(entries=[build_edit(entry, 2, text="Loser")])
    return winner


def test_edit_of_the_current_version_applies_despite_a_slow_clock(second_device, entry):
    second_device.push(entries=[build_edit(entry, -1440, text="Edited")])

    assert pull_texts(second_device, entry) == ("Edited", [])


def test_earlier_concurrent_edit_joins_the_conflict_texts(device, conflicted_entry):
    assert pull_texts(device, conflicted_entry) == ("Winner", ["Loser"])
    assert device.pull_entry(conflicted_entry)["updatedAt"] == build_time(5)


def test_later_concurrent_edit_wins_and_keeps_the_stored_text(device, second_device, entry):
    device.push(entries=[build_edit(entry, 2, text="Earlier")])
    second_device.push(entries=[build_edit(entry, 5, text="Later")])

    assert pull_texts(device, entry) == ("Later", ["Earlier"])


def test_concurrent_edits_with_the_same_text_leave_no_conflict(device, second_device, entry):
    device.push(entries=[build_edit(entry, 2, feeling=1)])
    second_device.push(entries=[build_edit(entry, 5, feeling=4)])

    row = device.pull_entry(entry)
    assert (row["feeling"], row["conflictTexts"]) == (4, [])


def test_edit_after_a_lost_response_is_no_conflict(device, entry):
    device.push(entries=[build_edit(entry, 1, text="Response lost")])
    device.push(entries=[build_edit(entry, 2, text="Edited again")])

    assert pull_texts(device, entry) == ("Edited again", [])


def test_delayed_request_does_not_replace_a_newer_edit(device, entry):
    device.push(entries=[build_edit(entry, 2, text="Newer")])
    device.push(entries=[build_edit(entry, 1, text="Delayed")])

    assert pull_texts(device, entry) == ("Newer", ["Delayed"])


def test_repeat_after_another_devices_edit_only_resends_that_edit(device, second_device, entry):
    second_device.push(entries=[build_edit(entry, text="Edited")])
    cursor = device.pull()["cursor"]

    device.push(entries=[entry])

    [row] = device.pull(cursor)["entries"]
    assert (row["text"], row["conflictTexts"]) == ("Edited", [])


def test_winner_of_a_timestamp_tie_survives_the_losers_next_edit(device, second_device, entry):
    tied_edit = build_edit(entry, 1, text="Tied")
    device.push(entries=[build_edit(entry, 1, text="First")])
    second_device.push(entries=[tied_edit])

    second_device.push(entries=[build_edit(tied_edit, 2, text="Next")])

    assert pull_texts(device, entry) == ("Next", ["Tied", "First"])


def test_edit_without_conflict_texts_keeps_them(device, conflicted_entry):
    device.push(entries=[build_edit(conflicted_entry, 6, text="Edited")])

    assert pull_texts(device, conflicted_entry) == ("Edited", ["Loser"])


def test_empty_conflict_texts_resolve_the_conflict(device, conflicted_entry):
    device.push(entries=[build_edit(conflicted_entry, 6, text="Loser", conflictTexts=[])])

    assert pull_texts(device, conflicted_entry) == ("Loser", [])


def test_repeated_losing_push_does_not_reopen_a_resolved_conflict(
    device, second_device, entry, conflicted_entry
):
    device.push(entries=[build_edit(conflicted_entry, 6, conflictTexts=[])])

    second_device.push(entries=[build_edit(entry, 2, text="Loser")])

    assert pull_texts(device, entry) == ("Winner", [])


def test_resolution_keeps_a_text_that_the_device_has_not_seen(device, entry, conflicted_entry):
    device.log_in_again().push(entries=[build_edit(entry, 3, text="Unseen")])
    resolution = build_edit(conflicted_entry, 6, conflictTexts=[], baseConflictTexts=["Loser"])

    device.push(entries=[resolution])

    assert pull_texts(device, entry) == ("Winner", ["Unseen"])


def test_edit_of_an_old_version_cannot_resolve_a_conflict(second_device, entry, conflicted_entry):
    second_device.push(entries=[build_edit(entry, 9, text="Stale", conflictTexts=[])])

    assert pull_texts(second_device, entry) == ("Stale", ["Loser", "Winner"])


def test_resent_version_restores_conflict_texts_that_a_backup_lacks(device, entry):
    device.push(entries=[build_edit(entry, 0, conflictTexts=["Only on the phone"])])

    assert pull_texts(device, entry) == (entry["text"], ["Only on the phone"])


@pytest.mark.parametrize("is_correction_first", [True, False])
def test_user_set_labels_beat_a_later_edit(device, second_device, entry, is_correction_first):
    pushes = [
        (device, build_edit(entry, 2, **USER_SET_LABELS)),
        (second_device, build_edit(entry, 5, text="Later")),
    ]
    for sender, row in pushes if is_correction_first else reversed(pushes):
        sender.push(entries=[row])

    assert device.pull_entry(entry).items() >= {**USER_SET_LABELS, "text": "Later"}.items()


def test_later_of_two_corrections_wins(device, second_device, entry):
    device.push(entries=[build_edit(entry, 5, **USER_SET_LABELS)])
    second_device.push(entries=[build_edit(entry, 2, **USER_SET_LABELS | {"kind": "said"})])

    assert device.pull_entry(entry)["kind"] == "withheld"
