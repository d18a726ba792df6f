"""The `{code, detail}` error format."""

from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

MAX_REPORTED_ERROR_COUNT = 5


class ApiError(HTTPException):
    """An expected failure. `detail` must not hold text from the request."""

    def __init__(
        self, status_code: int, code: str, detail: str, headers: dict[str, str] | None = None
    ) -> None:
        super().__init__(status_code, detail, headers)
        self.code = code


def build_error_response(error: HTTPException) -> JSONResponse:
    code = error.code if isinstance(error, ApiError) else HTTPStatus(error.status_code).name.lower()
    return JSONResponse({"code": code, "detail": error.detail}, error.status_code, error.headers)


def format_location(location: tuple[int | str, ...]) -> str:
    """Format `("body", "entries", 3, "text")` as `entries[3].text`."""
    path = "".join(f"[{part}]" if isinstance(part, int) else f".{part}" for part in location)
    return path.removeprefix(".").removeprefix("body.")


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # FastAPI's default response echoes the input, which can be diary text or a password.
        detail = "; ".join(
            f"{format_location(item['loc'])}: {item['msg']}"
            for item in error.errors()[:MAX_REPORTED_ERROR_COUNT]
        )
        return build_error_response(ApiError(422, "invalid_request", detail))
