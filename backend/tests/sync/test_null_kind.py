from tests.support.rows import USER_SET_LABELS, push_entry


def test_entry_in_which_nobody_acts_is_done_with_a_null_kind(device, relationship):
    entry = push_entry(device, relationship, text="feeling low today")

    device.classify(entry)

    assert device.pull_entry(entry).items() >= {"classStatus": "done", "kind": None}.items()


def test_resent_entry_with_a_null_kind_stays_done(device, relationship):
    labels = USER_SET_LABELS | {"classStatus": "done", "kind": None}

    entry = push_entry(device, relationship, **labels)

    assert device.pull_entry(entry).items() >= labels.items()
