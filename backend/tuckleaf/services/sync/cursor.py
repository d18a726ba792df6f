"""The sync cursor: what a phone has yet to receive, in change numbers."""

from typing import NamedTuple

CURSOR_PATTERN = r"^(0|[0-9a-f]{32}(\.[0-9]{1,18}){3})$"


class Cursor(NamedTuple):
    """The phone lacks every row above `high_water_mark`, and the backfill below it.

    A first pull sets the mark to the account's change counter and works down from it:
    relationships up to `relationship_backfill` are unsent, as are other rows up to
    `row_backfill`. A row that changes meanwhile moves above the mark, so it is never missed.
    """

    epoch: str
    high_water_mark: int
    relationship_backfill: int
    row_backfill: int

    def encode(self) -> str:
        return ".".join(str(field) for field in self)


def resolve_cursor(since: str, epoch: str, change_counter: int) -> Cursor:
    """Parse `since`, or start from the beginning if it is not from this database's history."""
    cursor_epoch, *numbers = since.split(".")
    if cursor_epoch == epoch and int(numbers[0]) <= change_counter:
        return Cursor(epoch, *map(int, numbers))
    return Cursor(epoch, change_counter, change_counter, change_counter)
