"""The current time and date."""

from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_today(time_zone: str) -> date:
    return get_current_time().astimezone(ZoneInfo(time_zone)).date()
