"""Requesting and reading mailed codes."""

import re

from tests.support.devices import PASSWORD, read_json


def extract_code(body):
    return re.search(r"^\d{8}", body, re.MULTILINE).group()


def request_confirmation_code(device, email=None, password=PASSWORD):
    body = {"email": email or device.email, "password": password}
    return device.post("/account/email-code", json=body)


def submit_confirmation_code(device, code):
    return device.post("/account/email", json={"code": code})


def confirm_email(device, outbox, email=None):
    assert request_confirmation_code(device, email).status_code == 204
    return read_json(submit_confirmation_code(device, extract_code(outbox.pop().body)))


def request_reset_code(client, email):
    return client.post("/auth/reset-code", json={"email": email})
