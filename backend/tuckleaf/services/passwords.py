"""Password hashing. bcrypt_sha256 pre-hashes, so bcrypt's 72-byte limit cuts nothing."""

import unicodedata

from passlib.context import CryptContext

password_context = CryptContext(schemes=["bcrypt_sha256"])


def normalize_password(password: str) -> str:
    """Keyboards encode the same accented letter in different ways."""
    return unicodedata.normalize("NFKC", password)


def hash_password(password: str) -> str:
    return password_context.hash(normalize_password(password))


def verify_password(password: str, password_hash: str | None) -> bool:
    """With no `password_hash`, return False after the time that a real check takes."""
    return password_context.verify(normalize_password(password), password_hash)
