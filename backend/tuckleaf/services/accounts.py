"""The current account. The monthly reset and the tier's expiry are computed on read."""

from datetime import date
from uuid import UUID

from sqlalchemy.orm import Session

from tuckleaf.clock import get_current_time, get_today
from tuckleaf.models import User
from tuckleaf.schemas.account import Account, AccountUpdate
from tuckleaf.services.changes import notify_devices
from tuckleaf.services.users import lock_user


def get_month_start(time_zone: str) -> date:
    return get_today(time_zone).replace(day=1)


def build_account(user: User) -> Account:
    # `month_start` never decreases, so changing the time zone cannot reset the count twice.
    month_start = max(user.month_start, get_month_start(user.time_zone))
    has_tier_lapsed = user.tier_expires_at and user.tier_expires_at <= get_current_time()
    return Account(
        id=user.id,
        email=user.email,
        is_email_confirmed=user.email_confirmed_at is not None,
        tier="free" if has_tier_lapsed else user.tier,
        sessions_this_month=user.sessions_this_month if month_start == user.month_start else 0,
        month_start=month_start,
        app_lock=user.app_lock,
        time_zone=user.time_zone,
        created_at=user.created_at,
    )


def update_account(session: Session, user_id: UUID, update: AccountUpdate) -> Account:
    user = lock_user(session, user_id)
    for field, value in update.model_dump(exclude_none=True).items():
        setattr(user, field, value)
    if session.is_modified(user):
        notify_devices(session, user_id)
    return build_account(user)
