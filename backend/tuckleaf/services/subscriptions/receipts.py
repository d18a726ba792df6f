"""What every store's verifier returns and raises."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from tuckleaf.errors import ApiError


@dataclass(frozen=True)
class VerifiedPurchase:
    """A store's statement about one subscription, as of `stated_at`."""

    subscription_id: str
    product_id: str
    # The id that the app passed to the store. A purchase made outside the app has none.
    user_id: UUID | None
    # The end of the entitlement: past for an expired, refunded or paused subscription.
    expires_at: datetime
    stated_at: datetime
    # The subscription whose paid period this one continues, where the store issues a new id.
    replaced_subscription_id: str | None = None
    # To call once the tier is stored, where the store refunds an unacknowledged purchase.
    acknowledge: Callable[[], object] | None = None


class ReceiptVerifier(Protocol):
    def verify(self, receipt: str) -> VerifiedPurchase:
        """Raise `invalid_receipt` unless `receipt` is authentic and belongs to this app."""


def build_invalid_receipt_error() -> ApiError:
    return ApiError(422, "invalid_receipt", "The receipt could not be verified.")
