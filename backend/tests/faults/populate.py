"""Fills a database with a row in every table and a value in every encrypted column."""

from datetime import timedelta
from uuid import uuid4

from tests.support.devices import sign_up_device
from tests.support.reflections import get_reply
from tests.support.rows import (
    USER_SET_LABELS,
    build_deletion,
    build_edit,
    build_relationship,
    push_entry,
)
from tests.support.shares import create_share, submit_response
from tuckleaf.clock import get_current_time
from tuckleaf.models import DeletedAccount, EmailCode, StoreSubscription

EMAIL = "maya@example.com"


def populate_diary(device):
    relationship = build_relationship()
    device.push([relationship])
    entry = push_entry(device, relationship, feeling=2, occurredAt="2026-03-01T23:30:00-08:00")
    device.classify(entry)
    corrected = push_entry(device, relationship, text="Zoë said “it’s gone” 🍃", **USER_SET_LABELS)
    conflicted = push_entry(device, relationship, text="He called")
    device.push(entries=[build_edit(conflicted, 1, text="He called twice")])
    device.log_in_again().push(entries=[build_edit(conflicted, 2, text="He called at midnight")])
    device.push(entries=[build_deletion(push_entry(device, relationship))])

    get_reply(device, relationship, text="Why does he keep cancelling?", entryId=entry["id"])
    share = create_share(device, [entry, corrected], question="Am I overreacting?")
    submit_response(device.client, share, standsOut="It keeps happening", wantYouToKnow="Call me")
    create_share(device, [entry], type="therapist")


def populate_database(client, database):
    device = sign_up_device(client, email=EMAIL, deviceName="Pixel 9")
    populate_diary(device)
    owned = {"user_id": device.user_id, "expires_at": get_current_time() + timedelta(days=1)}
    rows = [
        DeletedAccount(id=uuid4()),
        EmailCode(purpose="confirm_email", email=EMAIL, code_hash=bytes(32), **owned),
        StoreSubscription(store="appStore", store_subscription_id="1", product_id="plus", **owned),
    ]
    with database.begin() as session:
        session.add_all(rows)
    return device
