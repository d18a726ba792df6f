"""Users and their credentials."""

from datetime import date, datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Index, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tuckleaf.clock import get_current_time
from tuckleaf.enums import Tier
from tuckleaf.models.base import Base, Encrypted, UserOwnedModel

CodePurpose = Literal["confirm_email", "reset_password"]


class User(Base):
    """`tier` and `sessions_this_month` go stale with time: read them with `build_account`."""

    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    email_confirmed_at: Mapped[datetime | None]
    password_hash: Mapped[str]
    time_zone: Mapped[str]
    tier: Mapped[Tier] = mapped_column(Text, default="free")
    tier_expires_at: Mapped[datetime | None]
    sessions_this_month: Mapped[int] = mapped_column(default=0)
    month_start: Mapped[date]
    app_lock: Mapped[bool] = mapped_column(default=False)
    change_counter: Mapped[int] = mapped_column(BigInteger, default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class SignIn(UserOwnedModel):
    """One signed-in device. Deleting the row revokes its tokens."""

    __tablename__ = "sign_ins"
    __table_args__ = (Index(None, "user_id"),)

    device_name: Mapped[str | None] = mapped_column(Encrypted)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    last_used_at: Mapped[datetime] = mapped_column(default=get_current_time)


class DeletedAccount(Base):
    """The id of a deleted user. Its tokens give `account_deleted`, which erases a vault."""

    __tablename__ = "deleted_accounts"

    id: Mapped[UUID] = mapped_column(primary_key=True)


class EmailCode(UserOwnedModel):
    """A single-use code that was mailed to `email`. A user has at most one for each purpose."""

    __tablename__ = "email_codes"
    __table_args__ = (UniqueConstraint("user_id", "purpose"),)

    purpose: Mapped[CodePurpose] = mapped_column(Text)
    email: Mapped[str] = mapped_column(Encrypted)
    code_hash: Mapped[bytes]
    attempt_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    expires_at: Mapped[datetime]


class StoreSubscription(UserOwnedModel):
    """A verified store subscription. The unique constraint ties it to one account."""

    __tablename__ = "store_subscriptions"
    __table_args__ = (Index(None, "user_id"), UniqueConstraint("store", "store_subscription_id"))

    store: Mapped[str]
    store_subscription_id: Mapped[str]
    product_id: Mapped[str]
    expires_at: Mapped[datetime]
    verified_at: Mapped[datetime] = mapped_column(default=get_current_time)
