"""Accepts the unsigned receipts of the app's fake store, `dev/fakes/createFakeBilling.js`."""

from uuid import UUID

from pydantic import AwareDatetime, ValidationError

from tuckleaf.clock import get_current_time
from tuckleaf.schemas.common import ApiModel
from tuckleaf.services.subscriptions.receipts import VerifiedPurchase, build_invalid_receipt_error

FAKE_STORE = "fake"


class FakeReceipt(ApiModel):
    subscription_id: UUID
    user_id: UUID | None
    expires_at: AwareDatetime


class FakeReceiptVerifier:
    def verify(self, receipt: str) -> VerifiedPurchase:
        try:
            purchase = FakeReceipt.model_validate_json(receipt)
        except ValidationError:
            raise build_invalid_receipt_error() from None
        return VerifiedPurchase(
            subscription_id=str(purchase.subscription_id),
            product_id="fake",
            user_id=purchase.user_id,
            expires_at=purchase.expires_at,
            stated_at=get_current_time(),
        )
