"""The response to an unexpected exception.

Starlette's own handler re-raises, and uvicorn then logs the exception's message, which can hold
the values of a row or a request.
"""

import logging

from starlette.types import ASGIApp, Receive, Scope, Send

from tuckleaf.database import DATABASE_UNAVAILABLE_ERRORS
from tuckleaf.errors import ApiError, build_error_response
from tuckleaf.log_privacy import format_exception_without_values

logger = logging.getLogger(__name__)


class UnhandledErrorMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        try:
            await self.app(scope, receive, send)
        except Exception as exception:
            if scope["type"] != "http":
                raise
            logger.error("Request failed: %s", format_exception_without_values(exception))
            if isinstance(exception, DATABASE_UNAVAILABLE_ERRORS):
                error = ApiError(503, "database_unavailable", "The database is unavailable.")
            else:
                error = ApiError(500, "internal_error", "The server failed to handle the request.")
            await build_error_response(error)(scope, receive, send)
