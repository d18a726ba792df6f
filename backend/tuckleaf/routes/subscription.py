"""The paid tier."""

from fastapi import APIRouter, Request

from tuckleaf.routes.dependencies import (
    AUTHENTICATION_ERRORS,
    RATE_LIMITED,
    AppSettings,
    CurrentIdentity,
    Database,
)
from tuckleaf.schemas.account import Account
from tuckleaf.schemas.common import describe_errors
from tuckleaf.schemas.subscription import StoreReceipt
from tuckleaf.services.subscriptions.tiers import apply_receipt

router = APIRouter(prefix="/subscription", tags=["subscription"], responses=AUTHENTICATION_ERRORS)

RECEIPT_ERRORS = describe_errors(
    {
        409: "`receipt_in_use`: the subscription belongs to another account.",
        422: "`invalid_receipt`, also for a store that is not configured. `invalid_request`.",
        429: RATE_LIMITED,
        503: "`store_unavailable`: send the receipt again later. `database_unavailable`.",
    }
)


@router.post("/receipts", responses=RECEIPT_ERRORS)
def submit_receipt(
    body: StoreReceipt,
    request: Request,
    identity: CurrentIdentity,
    database: Database,
    settings: AppSettings,
) -> Account:
    """Set the tier from a store receipt. Send it again after each renewal."""
    verifiers = request.app.state.receipt_verifiers
    return apply_receipt(database, settings, verifiers, identity.user_id, body)
