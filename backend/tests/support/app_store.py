"""A certificate chain in the shape of Apple's, and transactions signed with it."""

import base64
from dataclasses import dataclass
from datetime import timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

from tuckleaf.clock import get_current_time

LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
VALIDITY_DAYS = 365
DER_NULL = b"\x05\x00"


@dataclass
class Signer:
    key: ec.EllipticCurvePrivateKey
    certificate: x509.Certificate
    issuer: "Signer | None"

    @property
    def der(self):
        return self.certificate.public_bytes(serialization.Encoding.DER)


def encode_private_key(key):
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )


def create_signer(name, issuer=None, oid=None, is_authority=True):
    key = ec.generate_private_key(ec.SECP256R1())
    issuer_key = issuer.key if issuer else key
    subject = x509.Name.from_rfc4514_string(f"CN={name}")
    usage = x509.KeyUsage(
        not is_authority, False, False, False, False, is_authority, is_authority, False, False
    )
    builder = (
        x509.CertificateBuilder()
        .subject_name(subject)
        .issuer_name(issuer.certificate.subject if issuer else subject)
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(get_current_time() - timedelta(days=VALIDITY_DAYS))
        .not_valid_after(get_current_time() + timedelta(days=VALIDITY_DAYS))
        .add_extension(x509.BasicConstraints(is_authority, None), critical=True)
        .add_extension(usage, critical=True)
    )
    if oid:
        extension = x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), DER_NULL)
        builder = builder.add_extension(extension, critical=False)
    return Signer(key, builder.sign(issuer_key, hashes.SHA256()), issuer)


def create_leaf(root, intermediate_oid=INTERMEDIATE_OID, leaf_oid=LEAF_OID):
    intermediate = create_signer("Intermediate", root, intermediate_oid)
    return create_signer("Leaf", intermediate, leaf_oid, is_authority=False)


def get_epoch_milliseconds(days_from_now=0):
    return int((get_current_time() + timedelta(days=days_from_now)).timestamp() * 1000)


def sign_transaction(leaf, user_id, **fields):
    payload = {
        "bundleId": "app.tuckleaf",
        "environment": "Production",
        "productId": "tuckleaf_plus",
        "originalTransactionId": str(user_id.int),
        "appAccountToken": str(user_id).upper(),
        "signedDate": get_epoch_milliseconds(),
        "expiresDate": get_epoch_milliseconds(30),
        **fields,
    }
    chain = [leaf, leaf.issuer, leaf.issuer.issuer]
    headers = {"x5c": [base64.b64encode(signer.der).decode() for signer in chain]}
    return jwt.encode(payload, jwt.Key.load(encode_private_key(leaf.key), "ES256"), headers=headers)
