import json
import socket

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.support.devices import read_error
from tuckleaf.errors import ApiError
from tuckleaf.middleware.body_limits import MAX_BODY_BYTES, MAX_JSON_DEPTH, JsonScanner

JSON_HEADERS = {"Content-Type": "application/json"}


def scan_in_chunks(value, chunk_size):
    document, scanner = json.dumps(value).encode(), JsonScanner()
    for start in range(0, len(document), chunk_size):
        scanner.scan_chunk(document[start : start + chunk_size])


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        (b"[" * 100_000, (422, "invalid_request")),
        (b"[" + b"0," * 60_000 + b"0]", (413, "request_too_large")),
        (b'{"entries": ', (422, "invalid_request")),
        (b'{"entries": "\xff"}', (400, "bad_request")),
    ],
    ids=["deep nesting", "many elements", "truncated JSON", "invalid UTF-8"],
)
def test_malformed_body_is_refused(device, body, expected):
    assert read_error(device.post("/sync/push", content=body, headers=JSON_HEADERS)) == expected


def test_oversized_body_without_a_length_is_refused(client):
    chunks = iter([b" " * MAX_BODY_BYTES, b" "])

    response = client.post("/auth/login", content=chunks, headers=JSON_HEADERS)

    assert read_error(response) == (413, "request_too_large")


def test_oversized_length_is_refused_before_the_body_is_sent(live_server):
    with socket.create_connection(("127.0.0.1", live_server.port), timeout=30) as connection:
        connection.sendall(
            b"POST /sync/push HTTP/1.1\r\nHost: localhost\r\nContent-Length: 20000000\r\n\r\n"
        )

        assert connection.recv(1024).startswith(b"HTTP/1.1 413")


@settings(derandomize=True, deadline=None, database=None)
@given(text=st.text('\\"[]{},aé\n', max_size=40), chunk_size=st.integers(1, 9))
def test_depth_ignores_strings_at_any_chunk_boundary(text, chunk_size):
    value = text
    for _ in range(MAX_JSON_DEPTH):
        value = [text, value]

    scan_in_chunks(value, chunk_size)
    with pytest.raises(ApiError):
        scan_in_chunks([text, value], chunk_size)


def test_unknown_route_uses_the_error_format(client):
    assert client.get("/unknown").json() == {"code": "not_found", "detail": "Not Found"}
