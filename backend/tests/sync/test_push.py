import json

import pytest

from tests.support.devices import count_rows, read_error
from tests.support.rows import build_edit, build_entry, build_relationship, push_entry


def post_json(device, body):
    """Push `body` with ASCII escapes, which can express a lone surrogate."""
    headers = {"Content-Type": "application/json"}
    return device.post("/sync/push", content=json.dumps(body), headers=headers)


def test_pushed_rows_reach_another_device_as_written(device, second_device):
    relationship = build_relationship(name="Zoë 🌿")
    entry = build_entry(relationship, text="  “Fine,” he said.\nשלום 💔 \\ ", feeling=2)

    device.push([relationship], [entry])

    page = second_device.pull()
    del entry["baseUpdatedAt"]
    assert page["relationships"] == [relationship]
    assert page["entries"] == [
        {**entry, "runnerUpLabels": None, "isCrisis": False, "conflictTexts": []}
    ]


@pytest.mark.parametrize(
    "occurred_at",
    [
        "2026-03-01T23:30:00-08:00",
        "2026-03-01T23:30:00.001-03:30",
        "2026-03-02T00:15:07.120+05:45",
        "1900-01-01T00:00:00+14:00",
    ],
)
def test_occurred_at_keeps_its_offset(device, relationship, occurred_at):
    entry = push_entry(device, relationship, occurredAt=occurred_at)

    assert device.pull_entry(entry)["occurredAt"] == occurred_at


@pytest.mark.parametrize(
    ("updated_at", "expected"),
    [
        ("2026-03-01T12:00:00.000Z", "2026-03-01T12:00:00.000Z"),
        ("2026-03-01T12:00:00.010Z", "2026-03-01T12:00:00.010Z"),
        ("2026-03-01T13:00:00.123999+01:00", "2026-03-01T12:00:00.123Z"),
    ],
)
def test_updated_at_is_returned_in_javascript_format(device, relationship, updated_at, expected):
    entry = push_entry(device, relationship, updatedAt=updated_at)

    assert device.pull_entry(entry)["updatedAt"] == expected


def test_repeated_push_changes_nothing(device, relationship, entry):
    device.classify(entry)
    cursor = device.pull()["cursor"]

    assert device.push([relationship], [entry]) == {}

    assert count_rows(device.pull(cursor)) == 0


def test_two_versions_of_an_entry_in_one_push_apply_in_order(device, relationship):
    entry = build_entry(relationship)

    device.push(entries=[entry, build_edit(entry, text="Second")])

    assert device.pull_entry(entry)["text"] == "Second"


def test_entry_can_move_to_another_diary(device, entry):
    destination = build_relationship(role="friend")

    device.push([destination], [build_edit(entry, relationshipId=destination["id"])])

    assert device.pull_entry(entry)["relationshipId"] == destination["id"]


def test_entry_without_a_relationship_is_rejected_and_the_rest_stored(device, relationship):
    orphan, valid = build_entry(build_relationship()), build_entry(relationship)

    assert device.push(entries=[orphan, valid]) == {orphan["id"]: "relationship_not_found"}
    assert list(device.pull_rows("entries")) == [valid["id"]]


def test_later_relationship_edit_wins_in_either_order(device, second_device, relationship):
    device.push([build_edit(relationship, 5, name="Later")])
    second_device.push([build_edit(relationship, 2, name="Earlier")])

    assert device.pull()["relationships"][0]["name"] == "Later"


def test_sender_of_a_losing_relationship_edit_pulls_the_winner_again(device, relationship):
    device.push([build_edit(relationship, 5, name="Later")])
    cursor = device.pull()["cursor"]

    device.push([build_edit(relationship, 2, name="Earlier")])

    assert device.pull(cursor)["relationships"][0]["name"] == "Later"


def test_largest_push_is_accepted(device, relationship):
    entries = [build_entry(relationship, text="💔" * 2000) for _ in range(500)]

    assert post_json(device, {"entries": entries}).json() == {"rejected": []}
    assert device.pull_entry(entries[-1])["text"] == "💔" * 2000


def test_push_of_501_rows_is_refused(device, relationship):
    body = {"relationships": [relationship], "entries": [build_entry(relationship)] * 500}

    assert read_error(post_json(device, body)) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("text", ""),
        ("text", " \n\u00a0"),
        ("text", "private\x00"),
        ("text", "private\ud83d"),
        ("text", "private" + "x" * 1994),
        ("conflictTexts", ["private\x00"]),
        ("feeling", 6),
        ("feeling", True),
        ("dimension", "private"),
        ("occurredAt", "2026-03-01T12:00:00"),
        ("occurredAt", "0001-01-01T00:00:00+14:00"),
        ("updatedAt", "9999-12-31T23:59:59-12:00"),
        ("id", "private"),
    ],
    ids=lambda value: ascii(value)[:30],
)
def test_invalid_entry_fails_the_push_and_is_named_by_index(device, relationship, field, value):
    entries = [build_entry(relationship), build_entry(relationship, **{field: value})]

    response = post_json(device, {"entries": entries})

    assert read_error(response) == (422, "invalid_request")
    assert response.json()["detail"].startswith(f"entries[1].{field}")
    assert "private" not in response.text
    assert device.pull()["entries"] == []


@pytest.mark.parametrize("name", ["", "   ", "x" * 41, "a\x00"], ids=ascii)
def test_invalid_relationship_name_is_refused(device, name):
    response = post_json(device, {"relationships": [build_relationship(name=name)]})

    assert response.json()["detail"].startswith("relationships[0].name: ")
