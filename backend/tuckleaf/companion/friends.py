"""The report of friends' responses that opens a reply. Their words appear only as quotes."""

from collections.abc import Sequence

from tuckleaf.companion.context import Context
from tuckleaf.companion.rendering import Value, format_number, render_template
from tuckleaf.companion.slots import get_safe_name
from tuckleaf.companion.text import extract_excerpt, fold_text, load_data
from tuckleaf.companion.types import FriendResponse, ResponseSegment, Segment

_TEMPLATES = load_data("openings")["friends"]
_MAX_NAMED_RESPONSES = 5
_MAX_QUOTED_RESPONSES = 2
# At this limit the reply is short of room, so it quotes one friend only.
MIN_QUOTE_WORDS = 6


def _get_nickname(response: FriendResponse) -> str:
    return get_safe_name(response.nickname, "a friend")


def _join_nicknames(responses: Sequence[FriendResponse], limit: int) -> str:
    names = [_get_nickname(response) for response in responses[:limit]]
    if (remaining := len(responses) - limit) > 0:
        names.append(f"{format_number(remaining)} more")
    return " and ".join(filter(None, [", ".join(names[:-1]), names[-1]]))


def _select_quoted(context: Context) -> list[FriendResponse]:
    """Return the friends that the message names, or else unquoted ones with differing reads."""
    responses = [
        response
        for response in context.request.responses
        if (response.stands_out + response.want_you_to_know).strip()
    ]
    message = context.message.folded_text
    if named := [r for r in responses if len(r.nickname) > 2 and fold_text(r.nickname) in message]:
        return named[:_MAX_QUOTED_RESPONSES]
    used_ids = context.list_used("responseIds")
    responses.sort(key=lambda response: response.id in used_ids)
    others = sorted(responses[1:], key=lambda response: response.read == responses[0].read)
    return (responses[:1] + others)[:_MAX_QUOTED_RESPONSES]


def report_responses(context: Context, max_quote_words: int) -> list[list[Segment]]:
    """Return sentences on who gave which read, with up to two attributed quotes."""
    responses = context.request.responses
    groups: dict[str, list[FriendResponse]] = {}
    for response in responses:
        groups.setdefault(response.read, []).append(response)
    name_limit = _MAX_NAMED_RESPONSES if len(responses) <= _MAX_NAMED_RESPONSES else 1
    parts = [
        render_template(
            _TEMPLATES["unsure" if read == "unsure" else "same"],
            {"names": _join_nicknames(group, name_limit), "read": read},
        )
        for read, group in groups.items()
    ]
    used_ids = context.list_used("responseIds")
    for response in _select_quoted(context)[: 1 if max_quote_words <= MIN_QUOTE_WORDS else None]:
        texts = [text for text in (response.stands_out, response.want_you_to_know) if text.strip()]
        excerpt = extract_excerpt(
            texts[used_ids.count(response.id) % len(texts)], 0, max_quote_words
        )
        quote = ResponseSegment(f"“{excerpt.rstrip('.') or excerpt}”", response.id)
        values: dict[str, Value] = {"nickname": _get_nickname(response), "response": quote}
        parts.append(render_template(_TEMPLATES["quote"], values))
    closings = _TEMPLATES["differ" if len(groups) > 1 else "closing"]
    return [*parts, render_template(closings[len(context.request.turns) % len(closings)], {})]
