"""The values that the classifier takes and returns."""

from typing import NamedTuple

from tuckleaf.enums import Dimension, Kind, LifeArea


class RunnerUpLabels(NamedTuple):
    """The second most probable label of each axis, offered first when a chip is corrected."""

    dimension: Dimension | None
    life_area: LifeArea | None
    kind: Kind | None


class Classification(NamedTuple):
    dimension: Dimension
    life_area: LifeArea
    kind: Kind | None
    runner_up_labels: RunnerUpLabels


class Correction(NamedTuple):
    """An entry whose labels the user set. An axis that has no label is None."""

    text: str
    dimension: Dimension | None
    life_area: LifeArea | None
    kind: Kind | None
