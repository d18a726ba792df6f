"""Keeps diary text, email addresses and share tokens out of the logs."""

import logging
import re
import traceback

# What follows /s/, a token-length run anywhere else in a mistyped link, and any query string.
_PRIVATE_PATH_PART = re.compile(r"(?<=/s/)[^/?]+|(?<![\w-])(?![0-9a-f-]{36})[\w-]{32,}|(?<=\?).+")


def format_exception_without_values(exception: BaseException) -> str:
    """Return the type and stack of `exception` and of its causes, without their messages."""
    stack = "".join(traceback.format_tb(exception.__traceback__))
    description = f"{type(exception).__module__}.{type(exception).__qualname__}\n{stack}"
    if exception.__cause__:
        description += f"Caused by {format_exception_without_values(exception.__cause__)}"
    return description


def redact_paths(record: logging.LogRecord) -> bool:
    """A logging filter for uvicorn, which passes the request path as a positional argument."""
    if isinstance(record.args, tuple):
        record.args = tuple(
            _PRIVATE_PATH_PART.sub("[redacted]", argument)
            if isinstance(argument, str) and argument.startswith("/")
            else argument
            for argument in record.args
        )
    return True


def add_log_filters() -> None:
    # uvicorn logs WebSocket handshakes to its error logger.
    for logger_name in ("uvicorn.access", "uvicorn.error"):
        logging.getLogger(logger_name).addFilter(redact_paths)
