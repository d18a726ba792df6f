"""Verification of App Store signed transactions. It needs no network."""

import base64
from datetime import datetime
from uuid import UUID

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from cryptography.x509.verification import ExtensionPolicy, PolicyBuilder, Store, VerificationError
from pydantic import AwareDatetime, Field

from tuckleaf.config import Settings
from tuckleaf.schemas.common import ApiModel
from tuckleaf.services.subscriptions.receipts import VerifiedPurchase, build_invalid_receipt_error

ALGORITHM = "ES256"
LEAF_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")


class TransactionHeader(ApiModel):
    certificates: tuple[str, str, str] = Field(alias="x5c")


class Transaction(ApiModel):
    """Part of Apple's JWSTransactionDecodedPayload. Dates arrive as epoch milliseconds."""

    bundle_id: str
    environment: str
    product_id: str
    original_transaction_id: str
    app_account_token: UUID | None = None
    signed_date: AwareDatetime
    expires_date: AwareDatetime
    revocation_date: AwareDatetime | None = None


class AppStoreVerifier:
    def __init__(self, settings: Settings, root_certificate_der: bytes) -> None:
        self._settings = settings
        self._trusted_roots = Store([x509.load_der_x509_certificate(root_certificate_der)])
        self._environments = {"Production"}
        if settings.app_store_accept_sandbox:
            self._environments.add("Sandbox")

    def verify(self, receipt: str) -> VerifiedPurchase:
        try:
            transaction = self._decode_transaction(receipt)
        except (
            ValueError,
            jwt.PyJWTError,
            VerificationError,
            x509.ExtensionNotFound,
            x509.InvalidVersion,
        ):
            raise build_invalid_receipt_error() from None
        if (
            transaction.bundle_id != self._settings.store_app_id
            or transaction.product_id != self._settings.store_product_id
            or transaction.environment not in self._environments
        ):
            raise build_invalid_receipt_error()
        return VerifiedPurchase(
            subscription_id=transaction.original_transaction_id,
            product_id=transaction.product_id,
            user_id=transaction.app_account_token,
            expires_at=transaction.revocation_date or transaction.expires_date,
            stated_at=transaction.signed_date,
        )

    def _decode_transaction(self, receipt: str) -> Transaction:
        unverified = jwt.decode_complete(receipt, options={"verify_signature": False})
        leaf = self._verify_chain(
            TransactionHeader.model_validate(unverified["header"]),
            Transaction.model_validate(unverified["payload"]).signed_date,
        )
        public_key = leaf.public_key().public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo)
        return Transaction.model_validate(
            jwt.decode(receipt, jwt.Key.load(public_key, ALGORITHM), [ALGORITHM])
        )

    def _verify_chain(self, header: TransactionHeader, signed_at: datetime) -> x509.Certificate:
        """Return the leaf. The header's own root is ignored in favour of the configured one."""
        leaf, intermediate = (
            x509.load_der_x509_certificate(base64.b64decode(certificate))
            for certificate in header.certificates[:2]
        )
        verifier = (
            PolicyBuilder()
            .store(self._trusted_roots)
            .time(signed_at)
            # The leaf has no subjectAltName, which the default policy requires.
            .extension_policies(
                ca_policy=ExtensionPolicy.webpki_defaults_ca(),
                ee_policy=ExtensionPolicy.permit_all(),
            )
            .build_client_verifier()
        )
        chain = verifier.verify(leaf, [intermediate]).chain
        # Apple's root also issues certificates to developers. Only its own carry these extensions.
        for certificate, oid in zip(chain[:-1], (LEAF_OID, INTERMEDIATE_OID), strict=True):
            certificate.extensions.get_extension_for_oid(oid)
        return leaf
