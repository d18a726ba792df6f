"""Setup problems, which every development entry point reports in one line."""

import sys
from collections.abc import Iterator
from contextlib import contextmanager


class SetupError(Exception):
    """A prerequisite is missing or a setting is invalid. The message says what to do."""


@contextmanager
def exit_on_setup_error() -> Iterator[None]:
    try:
        yield
    except SetupError as error:
        sys.exit(str(error))
