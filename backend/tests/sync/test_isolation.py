"""A second account can read or change nothing of the first's."""

import pytest

from tests.support.devices import count_rows, read_error
from tests.support.records import insert_reply, insert_response, insert_share
from tests.support.rows import build_deletion, build_edit, build_entry, build_relationship


@pytest.fixture
def owner_page(database, device, entry):
    """Everything that the first account holds, with a row in each collection."""
    insert_reply(database, device, entry)
    insert_response(database, device, insert_share(database, device, entry))
    return device.pull()


def test_other_user_pulls_nothing(other_user_device, owner_page):
    assert count_rows(other_user_device.pull()) == 0
    assert count_rows(other_user_device.pull(owner_page["cursor"])) == 0


@pytest.mark.parametrize("build_change", [build_edit, build_deletion])
def test_other_user_cannot_change_a_relationship(
    device, other_user_device, relationship, owner_page, build_change
):
    rejections = other_user_device.push([build_change(relationship)])

    assert rejections == {relationship["id"]: "not_found"}
    assert device.pull() == owner_page


@pytest.mark.parametrize("build_change", [build_edit, build_deletion])
def test_other_user_cannot_change_an_entry(
    device, other_user_device, entry, owner_page, build_change
):
    own_relationship = build_relationship()
    row = build_change(entry) | {"relationshipId": own_relationship["id"]}

    assert other_user_device.push([own_relationship], [row]) == {entry["id"]: "not_found"}
    assert device.pull() == owner_page
    assert other_user_device.pull()["entries"] == []


def test_other_user_cannot_add_an_entry(device, other_user_device, relationship, owner_page):
    entry = build_entry(relationship)

    rejections = other_user_device.push([relationship], [entry])

    assert rejections[entry["id"]] == "relationship_not_found"
    assert device.pull() == owner_page


def test_other_user_cannot_classify_an_entry(device, other_user_device, entry, owner_page):
    response = other_user_device.post(f"/entries/{entry['id']}/classify")

    assert read_error(response) == (404, "not_found")
    assert device.pull() == owner_page
