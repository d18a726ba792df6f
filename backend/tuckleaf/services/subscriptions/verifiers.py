"""The verifiers that the settings enable."""

from tuckleaf.config import Settings
from tuckleaf.services.subscriptions.app_store import AppStoreVerifier
from tuckleaf.services.subscriptions.google_play import GooglePlayVerifier
from tuckleaf.services.subscriptions.receipts import ReceiptVerifier


def create_receipt_verifiers(settings: Settings) -> dict[str, ReceiptVerifier]:
    """Return a verifier for each configured store, by the `store` value of a request."""
    verifiers: dict[str, ReceiptVerifier] = {}
    if path := settings.app_store_root_certificate_path:
        verifiers["appStore"] = AppStoreVerifier(settings, path.read_bytes())
    if path := settings.google_play_service_account_path:
        verifiers["googlePlay"] = GooglePlayVerifier(settings, path.read_bytes())
    return verifiers
