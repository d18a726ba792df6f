"""Limits on request bodies, enforced as they arrive and before they are buffered or parsed."""

from itertools import accumulate

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tuckleaf.errors import ApiError, build_error_response

MAX_BODY_BYTES = 256 * 1024
# 500 entries of 2,000 characters, each escaped as a 12-byte surrogate pair, take 12 MB.
MAX_BODY_BYTES_BY_PATH = {"/sync/push": 16 * 1024 * 1024}
MAX_JSON_DEPTH = 16
MAX_JSON_DELIMITER_COUNT = 50_000

_DEPTH_STEPS = {ord("["): 1, ord("{"): 1, ord("]"): -1, ord("}"): -1, ord(","): 0}
_IGNORED_BYTES = bytes(set(range(256)) - {*_DEPTH_STEPS, ord('"')})


def build_size_error(limit: int, unit: str) -> ApiError:
    return ApiError(413, "request_too_large", f"The request body exceeds {limit} {unit}.")


class JsonScanner:
    """Tracks the nesting depth and element count of a JSON document that arrives in chunks."""

    def __init__(self) -> None:
        self._depth = 0
        self._delimiter_count = 0
        self._is_in_string = False
        self._pending_escape = b""

    def scan_chunk(self, chunk: bytes) -> None:
        unescaped = (self._pending_escape + chunk).replace(b"\\\\", b"")
        self._pending_escape = b"\\" if unescaped.endswith(b"\\") else b""
        parts = unescaped.replace(b'\\"', b"").translate(None, _IGNORED_BYTES).split(b'"')
        delimiters = b"".join(parts[self._is_in_string :: 2])
        self._is_in_string ^= len(parts) % 2 == 0

        steps = map(_DEPTH_STEPS.__getitem__, delimiters[:MAX_JSON_DELIMITER_COUNT])
        depths = list(accumulate(steps, initial=self._depth))
        self._depth = depths[-1]
        if max(depths) > MAX_JSON_DEPTH:
            detail = f"The request body is nested more than {MAX_JSON_DEPTH} levels deep."
            raise ApiError(422, "invalid_request", detail)
        self._delimiter_count += len(delimiters)
        if self._delimiter_count > MAX_JSON_DELIMITER_COUNT:
            raise build_size_error(MAX_JSON_DELIMITER_COUNT, "JSON brackets and commas")


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        headers = Headers(scope=scope)
        path = scope["path"].removeprefix(scope.get("root_path", ""))
        max_bytes = MAX_BODY_BYTES_BY_PATH.get(path, MAX_BODY_BYTES)
        if int(headers.get("content-length", 0)) > max_bytes:
            await build_error_response(build_size_error(max_bytes, "bytes"))(scope, receive, send)
            return

        is_json = "json" in headers.get("content-type", "json").lower()
        scanner = JsonScanner()
        byte_count = 0

        async def receive_within_limits() -> Message:
            nonlocal byte_count
            message = await receive()
            chunk = message.get("body", b"")
            byte_count += len(chunk)
            if byte_count > max_bytes:
                raise build_size_error(max_bytes, "bytes")
            if is_json:
                scanner.scan_chunk(chunk)
            return message

        await self.app(scope, receive_within_limits, send)
