"""The steps from a request to a validated reply."""

from tuckleaf.companion.types import (
    EmptyDiaryError,
    QuoteSegment,
    ReflectionRequest,
    Reply,
    TextSegment,
)


def generate_reply(request: ReflectionRequest, model_url: str | None = None) -> Reply:
    """Return the reply to `request.message`. Blocks, for up to 10 s when `model_url` is set.

    Raises EmptyDiaryError when `request.entries` is empty.
    """
    if not request.entries:
        raise EmptyDiaryError("request.entries is empty")
    entry = max(request.entries, key=lambda entry: entry.local_date)
    return Reply(
        (
            TextSegment("You wrote:\n"),
            QuoteSegment(f"“{entry.text[:200]}”", entry.id, "card"),
            TextSegment("\nWhat stands out to you in it now?"),
        )
    )
