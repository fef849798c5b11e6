from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from visitail.injection import Context, DatabaseSession
from visitail.schemas import ApiSchema

router = APIRouter(tags=["health"])


class Health(ApiSchema):
    status: Literal["ok"]


@router.get("/health")
def check_health(context: Context, session: DatabaseSession) -> Health:
    """Errors: `service_unavailable` when PostgreSQL or Redis does not respond."""
    session.execute(select(1))
    context.redis.ping()
    return Health(status="ok")
