"""Receipts of the fake store, and the request that submits any receipt."""

import json
from datetime import timedelta
from uuid import uuid4

from tests.support.devices import read_json
from tuckleaf.clock import get_current_time


def build_fake_receipt(user_id, subscription_id=None, remaining_days=30):
    return json.dumps(
        {
            "subscriptionId": str(subscription_id or uuid4()),
            "userId": user_id and str(user_id),
            "expiresAt": (get_current_time() + timedelta(days=remaining_days)).isoformat(),
        }
    )


def submit_receipt(device, store, receipt):
    return device.post("/subscription/receipts", json={"store": store, "receipt": receipt})


def get_tier(device):
    return read_json(device.get("/account"))["tier"]
