"""Moving the clock of the in-process API."""

from datetime import timedelta

import time_machine

from tuckleaf.clock import get_current_time


def advance_clock(**duration):
    """Return a context manager in which the time is later by `timedelta(**duration)`."""
    return time_machine.travel(get_current_time() + timedelta(**duration))
