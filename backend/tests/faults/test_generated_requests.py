"""Every documented route, driven with seeded inputs that Schemathesis generates from its schema."""

import json
import os
from pathlib import Path
from uuid import uuid4

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st

from tests.support.devices import PASSWORD, sign_up_device
from tests.support.records import insert_reply, insert_response, insert_share
from tests.support.rows import build_relationship, push_entry

EXAMPLE_COUNT = int(os.environ.get("GENERATED_REQUEST_COUNT", "12"))
UNCONFIGURED_SERVICE_CODES = ("mail_unavailable", "store_unavailable")
JSON_HEADERS = {"Content-Type": "application/json"}
SCHEMA = schemathesis.openapi.from_dict(
    json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


class Account:
    """A signed-in account with a row of every kind, and the values that name them."""

    def __init__(self, client, database):
        self.device = sign_up_device(client)
        relationship = build_relationship()
        self.device.push([relationship])
        entry = push_entry(self.device, relationship)
        share = insert_share(database, self.device, entry)
        self.resource_ids = {"entries": entry["id"], "shares": str(share.id)}
        self.values = {
            "email": self.device.email,
            "password": PASSWORD,
            "timeZone": "Europe/London",
            "relationshipId": relationship["id"],
            "entryId": entry["id"],
            "entryIds": [entry["id"]],
            "seededShareId": str(share.id),
            "sessionId": str(insert_reply(database, self.device, entry).session_id),
            "responseId": str(insert_response(database, self.device, share).id),
        }

    def substitute_values(self, value):
        """Replace generated ids and credentials, so that the request passes the lookups."""
        if isinstance(value, list):
            return [self.substitute_values(item) for item in value]
        if isinstance(value, dict):
            return {k: self.values.get(k) or self.substitute_values(v) for k, v in value.items()}
        return value

    def substitute_digest(self, body):
        content = json.dumps(body, default=repr)
        preview = self.device.post("/shares/preview", content=content, headers=JSON_HEADERS)
        body["previewDigest"] = preview.json().get("previewDigest", "")

    def send_case(self, case, has_real_values):
        if has_real_values:
            case.body = self.substitute_values(case.body)
            case.path_parameters = self.substitute_values(case.path_parameters)
            if "id" in (case.path_parameters or {}):
                resource_name = case.path.split("/")[1]
                case.path_parameters["id"] = self.resource_ids.get(resource_name, str(uuid4()))
            if case.path == "/shares" and isinstance(case.body, dict):
                self.substitute_digest(case.body)
        options = case.as_transport_kwargs(base_url="http://testserver")
        has_body = case.media_type is not None and not isinstance(case.body, bytes)
        return self.device.request(
            case.method,
            options["url"],
            params=options.get("params"),
            headers=JSON_HEADERS,
            # The standard encoder can escape a lone surrogate.
            content=json.dumps(case.body, default=repr) if has_body else None,
        )


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_generated_request_causes_no_server_error(client, database, operation):
    accounts = [Account(client, database)]
    cases = st.one_of([operation.as_strategy(mode) for mode in schemathesis.GenerationMode])

    @settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        database=None,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(cases)
    def check_case(case):
        for has_real_values in (False, True):
            response = accounts[-1].send_case(case, has_real_values)
            # Test settings name no broker and no store, and the API says so.
            is_unconfigured = any(code in response.text for code in UNCONFIGURED_SERVICE_CODES)
            assert response.status_code < 500 or is_unconfigured, (case.path_parameters, case.body)
            if response.status_code == 401 and case.path != "/auth/login":
                accounts.append(Account(client, database))

    check_case()
