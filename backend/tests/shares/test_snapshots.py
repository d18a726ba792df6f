from datetime import timedelta

import pytest

from tests.support.devices import read_error
from tests.support.rows import (
    USER_SET_LABELS,
    build_deletion,
    build_edit,
    build_relationship,
    push_entries,
    push_entry,
)
from tests.support.shares import build_share_request, preview_share
from tuckleaf.clock import get_current_time


def request_preview(device, entries, **fields):
    return device.post("/shares/preview", json=build_share_request(entries, **fields))


def test_a_default_snapshot_holds_only_text_and_labels(device, entry):
    preview = preview_share(device, [entry], question=" Is daniel right? ")

    assert preview["hiddenNameCount"] == 2
    assert preview["snapshot"] == {
        "version": 1,
        "type": "circle",
        "name": None,
        "question": "Is [Partner] right?",
        "entries": [
            {
                "text": "[Partner] cancelled again",
                "date": None,
                "dimension": "trust",
                "lifeArea": "money",
                "kind": "withheld",
            }
        ],
        "windowDays": [30, 60, 90],
        "patterns": [],
    }


def test_the_name_is_included_on_request(device, entry):
    snapshot = preview_share(device, [entry], includeName=True)["snapshot"]
    assert (snapshot["name"], snapshot["entries"][0]["text"]) == ("Daniel", entry["text"])


def test_a_date_is_the_local_date_of_the_entry(device, relationship):
    entry = push_entry(device, relationship, occurredAt="2026-03-01T23:30:00-08:00")
    snapshot = preview_share(device, [entry], includeDates=True)["snapshot"]
    assert snapshot["entries"][0]["date"] == "2026-03-01"


def test_a_hidden_word_is_absent_from_the_name_the_question_and_the_entries(device, entry):
    preview = preview_share(
        device, [entry], includeName=True, question="Daniel?", hiddenWords=["daniel"]
    )
    assert "Daniel" not in str(preview)


def test_pattern_counts_come_from_the_selected_entries_alone(device, relationship):
    entries = [
        push_entry(
            device,
            relationship,
            occurredAt=(get_current_time() - timedelta(days=days)).isoformat(),
            **USER_SET_LABELS,
        )
        for days in (1, 2, 45, 75, 400)
    ]
    patterns = preview_share(device, entries[1:], type="therapist")["snapshot"]["patterns"]
    assert patterns == [
        {"dimension": "trust", "kind": "withheld", "count": 4, "windowCounts": [1, 2, 3]}
    ]


def test_200_entries_are_listed_oldest_first(device, relationship):
    entries = push_entries(device, relationship, 200)

    snapshot = preview_share(device, entries[::-1])["snapshot"]

    assert [row["text"] for row in snapshot["entries"]] == [row["text"] for row in entries]


def test_201_entries_are_refused(device, relationship):
    assert request_preview(device, push_entries(device, relationship, 201)).status_code == 422


@pytest.mark.parametrize(
    "fields",
    [
        {"entryIds": []},
        {"expiresInDays": 0},
        {"expiresInDays": 31},
        {"question": "x" * 501},
        {"question": "a\x00"},
        {"hiddenWords": [" "]},
    ],
)
def test_an_invalid_request_is_refused(device, entry, fields):
    assert read_error(request_preview(device, [entry], **fields)) == (422, "invalid_request")


def test_another_users_entry_is_not_found(other_user_device, entry):
    assert request_preview(other_user_device, [entry]).status_code == 404


def test_an_entry_of_another_diary_is_not_found(device, entry):
    other_relationship = build_relationship(name="Priya")
    device.push(relationships=[other_relationship])
    other_entry = push_entry(device, other_relationship)
    assert request_preview(device, [entry, other_entry]).status_code == 404


def test_a_deleted_entry_is_not_found(device, entry):
    device.push(entries=[build_deletion(entry)])
    assert request_preview(device, [entry]).status_code == 404


def test_the_digest_changes_with_the_text(device, entry):
    digest = preview_share(device, [entry])["previewDigest"]
    device.push(entries=[build_edit(entry, text="Something else")])
    assert preview_share(device, [entry])["previewDigest"] != digest
