"""AES-256-GCM encryption at rest.

A ciphertext is: format version (1 byte), key id (4), nonce (12), encrypted data, tag (16).
The key id lets old and new keys coexist during a rotation.
"""

import hashlib
import os
from collections.abc import Sequence

from cryptography.hazmat.primitives.ciphers.aead import AESGCM

FORMAT_VERSION = b"\x01"
HEADER_LENGTH = 5
NONCE_LENGTH = 12
DATA_OFFSET = HEADER_LENGTH + NONCE_LENGTH


class UnknownKeyError(Exception):
    """A stored value was encrypted with a key that is not in ENCRYPTION_KEYS."""


class Keyring:
    """Encrypts with the first key and decrypts with any."""

    def set_keys(self, keys: Sequence[bytes]) -> None:
        self._ciphers = {
            FORMAT_VERSION + hashlib.sha256(key).digest()[: HEADER_LENGTH - 1]: AESGCM(key)
            for key in keys
        }
        self.current_header = next(iter(self._ciphers))

    def encrypt(self, plaintext: bytes) -> bytes:
        header = self.current_header
        nonce = os.urandom(NONCE_LENGTH)
        return header + nonce + self._ciphers[header].encrypt(nonce, plaintext, header)

    def decrypt(self, ciphertext: bytes) -> bytes:
        header = ciphertext[:HEADER_LENGTH]
        cipher = self._ciphers.get(header)
        if cipher is None:
            raise UnknownKeyError(f"no key in ENCRYPTION_KEYS matches header {header.hex()}")
        nonce = ciphertext[HEADER_LENGTH:DATA_OFFSET]
        return cipher.decrypt(nonce, ciphertext[DATA_OFFSET:], header)


# Column types are module-level objects, so the keys are too. `create_session_factory` sets them.
keyring = Keyring()
