"""The body of `POST /entries/{id}/classify`."""

from tuckleaf.schemas.rows import Labels


class ClassificationResponse(Labels):
    """`kind` is null if nobody acts. Another label is null only on a `userSet` entry."""

    runner_up_labels: Labels | None
    is_crisis: bool
