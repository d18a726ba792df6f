"""Sets an account's tier from a verified receipt. Nothing else writes the tier."""

from collections.abc import Mapping
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tuckleaf.clock import get_current_time
from tuckleaf.config import Settings
from tuckleaf.database import SessionFactory
from tuckleaf.errors import ApiError
from tuckleaf.models import DeletedAccount, StoreSubscription
from tuckleaf.schemas.account import Account
from tuckleaf.schemas.subscription import StoreReceipt
from tuckleaf.services.accounts import build_account
from tuckleaf.services.changes import notify_devices
from tuckleaf.services.rate_limits import RateLimit
from tuckleaf.services.subscriptions.receipts import (
    ReceiptVerifier,
    VerifiedPurchase,
    build_invalid_receipt_error,
)
from tuckleaf.services.users import lock_user

RECEIPTS_PER_USER = RateLimit("receipt_user", 120, timedelta(hours=1))


def build_receipt_in_use_error() -> ApiError:
    return ApiError(409, "receipt_in_use", "This subscription belongs to another account.")


def is_serving_another_account(
    session: Session, user_id: UUID, store: str, subscription_id: str
) -> bool:
    statement = (
        select(StoreSubscription.id)
        .filter_by(store=store, store_subscription_id=subscription_id)
        .where(StoreSubscription.user_id != user_id)
        .where(StoreSubscription.expires_at > get_current_time())
    )
    return session.scalar(statement) is not None


def record_purchase(
    session: Session, user_id: UUID, store: str, purchase: VerifiedPurchase
) -> None:
    """Store `purchase` for `user_id`, or raise a 409 if it serves another account."""
    is_buyer = purchase.user_id == user_id
    # The store goes on billing a deleted account's subscription, so a new account may restore it.
    if purchase.user_id and not is_buyer and not session.get(DeletedAccount, purchase.user_id):
        raise build_receipt_in_use_error()
    # Google Play issues a new token, at no charge, when a cancelled subscription is resumed.
    replaced_id = purchase.replaced_subscription_id
    if replaced_id and is_serving_another_account(session, user_id, store, replaced_id):
        raise build_receipt_in_use_error()

    key = {"store": store, "store_subscription_id": purchase.subscription_id}
    values = {
        "user_id": user_id,
        "product_id": purchase.product_id,
        "expires_at": purchase.expires_at,
        "verified_at": purchase.stated_at,
    }
    session.execute(insert(StoreSubscription).values(**key, **values).on_conflict_do_nothing())
    stored = session.scalars(select(StoreSubscription).filter_by(**key).with_for_update()).one()
    # The App Store reuses the id when a lapsed subscription is bought again, for any account.
    is_bought_again = is_buyer and stored.expires_at <= get_current_time()
    if stored.user_id != user_id and not is_bought_again:
        raise build_receipt_in_use_error()
    # A replayed older receipt must undo neither a renewal nor a refund.
    if purchase.stated_at >= stored.verified_at:
        for field, value in values.items():
            setattr(stored, field, value)


def apply_receipt(
    database: SessionFactory,
    settings: Settings,
    verifiers: Mapping[str, ReceiptVerifier],
    user_id: UUID,
    request: StoreReceipt,
) -> Account:
    """Verify a purchase, a renewal or a restore, and return the account with its new tier."""
    RECEIPTS_PER_USER.record_attempt(database, settings, str(user_id))
    if request.store not in verifiers:
        raise build_invalid_receipt_error()
    purchase = verifiers[request.store].verify(request.receipt)

    with database.begin() as session:
        user = lock_user(session, user_id)
        record_purchase(session, user_id, request.store, purchase)
        expires_at = session.scalar(
            select(func.max(StoreSubscription.expires_at)).filter_by(user_id=user_id)
        )
        if expires_at != user.tier_expires_at:
            user.tier = "paid" if expires_at else "free"
            user.tier_expires_at = expires_at
            notify_devices(session, user_id)
    if purchase.acknowledge:
        purchase.acknowledge()
    return build_account(user)
