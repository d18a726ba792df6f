from uuid import uuid4

from tests.support.devices import read_error
from tests.support.rows import USER_SET_LABELS, build_deletion, build_edit, push_entry
from tuckleaf.classifier import Correction
from tuckleaf.services.classification import load_corrections

CRISIS_TEXT = "He hit me last night"


def test_classification_syncs_without_changing_updated_at(device, entry):
    cursor = device.pull()["cursor"]

    result = device.classify(entry)

    [row] = device.pull(cursor)["entries"]
    assert row.items() >= result.items()
    assert (row["classStatus"], row["updatedAt"]) == ("done", entry["updatedAt"])


def test_each_axis_has_a_label_and_a_different_runner_up(device, entry):
    result = device.classify(entry)

    for axis in ("dimension", "lifeArea", "kind"):
        assert result[axis] not in (None, result["runnerUpLabels"][axis])


def test_user_set_entry_keeps_its_labels_through_a_text_edit(device, relationship):
    entry = push_entry(device, relationship, **USER_SET_LABELS)
    device.push(entries=[build_edit(entry, text="He called me stupid at the pub")])

    assert device.classify(entry)["kind"] == "withheld"
    assert device.pull_entry(entry).items() >= USER_SET_LABELS.items()


def test_text_edit_resets_an_automatic_classification(device, relationship):
    entry = push_entry(device, relationship, text=CRISIS_TEXT)
    device.classify(entry)

    device.push(entries=[build_edit(device.pull_entry(entry), text="We cooked together")])

    expected = {"classStatus": "pending", "kind": None, "runnerUpLabels": None, "isCrisis": False}
    assert device.pull_entry(entry).items() >= expected.items()


def test_edit_that_keeps_the_text_keeps_the_classification(device, entry):
    result = device.classify(entry)

    device.push(entries=[build_edit(entry, feeling=2)])

    assert device.pull_entry(entry).items() >= {**result, "classStatus": "done"}.items()


def test_automatic_labels_of_a_resent_entry_are_stored(device, relationship):
    labels = USER_SET_LABELS | {"classStatus": "done"}

    entry = push_entry(device, relationship, **labels)

    assert device.pull_entry(entry).items() >= labels.items()


def test_classification_stores_the_crisis_flag(device, relationship):
    entry = push_entry(device, relationship, text=CRISIS_TEXT)

    assert device.classify(entry)["isCrisis"]
    assert device.pull_entry(entry)["isCrisis"]


def test_user_set_entry_gets_its_crisis_flag_without_classification(device, relationship):
    entry = push_entry(device, relationship, text=CRISIS_TEXT)

    device.push(entries=[build_edit(entry, **USER_SET_LABELS)])

    assert device.pull_entry(entry)["isCrisis"]


def test_corrections_are_the_undeleted_user_set_entries_newest_first(
    database, device, relationship, entry
):
    rows = [push_entry(device, relationship, text=text, **USER_SET_LABELS) for text in "ABC"]
    device.push(entries=[build_deletion(rows[1])])

    with database.begin() as session:
        corrections = load_corrections(session, device.user_id)

    assert corrections == [Correction(text, "trust", "money", "withheld") for text in "CA"]


def test_unknown_or_deleted_entry_is_not_found(device, entry):
    device.push(entries=[build_deletion(entry)])

    for entry_id in (entry["id"], uuid4()):
        assert read_error(device.post(f"/entries/{entry_id}/classify")) == (404, "not_found")


def test_entry_in_which_nobody_acts_is_done_with_a_null_kind(device, relationship):
    entry = push_entry(device, relationship, text="feeling low today")

    device.classify(entry)

    assert device.pull_entry(entry).items() >= {"classStatus": "done", "kind": None}.items()


def test_resent_entry_with_a_null_kind_stays_done(device, relationship):
    labels = USER_SET_LABELS | {"classStatus": "done", "kind": None}

    entry = push_entry(device, relationship, **labels)

    assert device.pull_entry(entry).items() >= labels.items()
