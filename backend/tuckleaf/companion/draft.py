"""A generator's output, before validation."""

from dataclasses import dataclass

from tuckleaf.companion.observations import Observation
from tuckleaf.companion.types import Segment


@dataclass(frozen=True, slots=True)
class Draft:
    """The identifiers let later replies avoid the same opening and question."""

    segments: tuple[Segment, ...]
    generator: str
    observation: Observation
    question_id: str
    opening_id: str | None = None
