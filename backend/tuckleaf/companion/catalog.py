"""The classes that the model predicts, and the sentences that each class supplies."""

from dataclasses import dataclass
from typing import Any, Literal

from tuckleaf.companion.text import DATA_DIRECTORY, load_data


@dataclass(frozen=True, slots=True)
class Concern:
    """What a message is about: one table of `data/concerns/`.

    `description` is the labelling rule. `remarks` relate the message to a relevant entry that is
    not a good moment, and `good_remarks` to one that is. In explicit danger, only a concern
    that `is_danger_safe` supplies sentences, and its `danger_` sentences replace the others.
    `is_discreet` means that another person may be about to see the reply.
    """

    key: str
    intent: str
    description: str
    openings: tuple[str, ...] = ()
    remarks: tuple[str, ...] = ()
    good_remarks: tuple[str, ...] = ()
    questions: tuple[str, ...] = ()
    danger_openings: tuple[str, ...] = ()
    danger_questions: tuple[str, ...] = ()
    is_danger_safe: bool = False
    is_discreet: bool = False


@dataclass(frozen=True, slots=True)
class Detail:
    """What an entry shows: one table of `data/moments/` or `data/reactions.toml`.

    `description` is the labelling rule, and `label` completes "Three entries are about ...". A
    detail does not apply to an entry that the user rated opposite to `tone`. In explicit danger,
    only a detail that `is_danger_safe` is remarked on.
    """

    key: str
    description: str
    label: str
    remarks: tuple[str, ...]
    questions: tuple[str, ...]
    tone: Literal["good", "hard", "any"]
    is_danger_safe: bool = False


def _convert_fields(table: dict[str, Any]) -> dict[str, Any]:
    return {key: tuple(value) if isinstance(value, list) else value for key, value in table.items()}


def _load_details(name: str, **defaults: Any) -> dict[str, Detail]:
    tables = load_data(name).items()
    return {key: Detail(key, **defaults | _convert_fields(table)) for key, table in tables}


CONCERNS = {
    key: Concern(key, **_convert_fields(table))
    for path in sorted((DATA_DIRECTORY / "concerns").glob("*.toml"))
    for key, table in load_data(f"concerns/{path.stem}").items()
}
INTENTS = tuple(dict.fromkeys(concern.intent for concern in CONCERNS.values()))
# These report harm or fear by definition, so their own openings acknowledge a crisis message.
ACUTE_CONCERNS = frozenset({"harm_now", "nearby", "fear_of_them"})
UNSAFE_MOMENTS = _load_details("moments/unsafe", tone="hard", is_danger_safe=True)
GOOD_MOMENTS = _load_details("moments/good", tone="good")
# What the other person does in an entry.
MOMENTS = _load_details("moments/hard", tone="hard") | UNSAFE_MOMENTS | GOOD_MOMENTS
# What the user does in an entry.
REACTIONS = _load_details("reactions", tone="any")
DETAILS = MOMENTS | REACTIONS
