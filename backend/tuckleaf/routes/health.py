"""The health check for load balancers."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from tuckleaf.routes.dependencies import Database
from tuckleaf.schemas.common import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def get_health(database: Database) -> Health:
    """Succeed when this worker can reach PostgreSQL."""
    with database.begin() as session:
        session.execute(select(1))
    return Health(status="ok")
