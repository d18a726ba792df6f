"""The body of `POST /entries/{id}/classify`."""

from tuckleaf.schemas.rows import Labels


class ClassificationResponse(Labels):
    """A label is null only on a `userSet` entry for which the user chose none."""

    runner_up_labels: Labels | None
    is_crisis: bool
