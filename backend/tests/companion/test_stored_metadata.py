"""Sessions whose stored metadata has a `theme` and no `concern`, as earlier releases wrote it."""

import pytest

from tests.companion.builders import build_diary, get_reply
from tuckleaf.companion import Turn

DIARY = build_diary()
STORED_METADATA = {
    "version": 1,
    "generator": "template",
    "intent": "advice",
    "opening": "65147eb3",
    "question": "2e00a6ab",
    "observation": "theme:cancelling",
    "observationKind": "theme_recurrence",
    "theme": "cancelling",
    "entryIds": [DIARY[5].id, "deleted-entry"],
    "responseIds": [],
    "sourceEntryId": None,
    "isCrisis": False,
    "isCrisisMessage": False,
}


@pytest.mark.parametrize("metadata", [STORED_METADATA, {}])
def test_stored_session_continues(metadata):
    turns = [Turn("Should I leave?", metadata)]
    reply = get_reply(DIARY, "not sure", turns=turns, previous_metadata=[metadata])
    assert reply.metadata["generator"] == "template"


def test_stored_disclosure_stays_open():
    fields = {"observationKind": "unrecorded_harm", "isCrisis": True, "isCrisisMessage": True}
    turns = [Turn("he hit me last night", STORED_METADATA | fields)]
    reply = get_reply(DIARY, "was it my fault?", turns=turns)
    assert reply.metadata["observationKind"] == "unrecorded_harm"


def test_stored_self_harm_still_restricts_the_session():
    fields = {"intent": "safe_now", "observationKind": "self_harm_support", "isCrisis": True}
    turns = [
        Turn("I want to kill myself", {"generator": "fixed", "selfHarm": "first"}),
        Turn("I'm safe right now", STORED_METADATA | fields),
    ]
    assert get_reply(DIARY, "What do you notice?", turns=turns).crisis_kind == "self_harm"
