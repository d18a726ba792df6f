"""The database tables."""

from tuckleaf.models.account import DeletedAccount, EmailCode, SignIn, StoreSubscription, User
from tuckleaf.models.base import Base, Encrypted, SyncedModel
from tuckleaf.models.diary import Entry, Relationship
from tuckleaf.models.reflection import Message, ReflectionSession
from tuckleaf.models.share import CircleResponse, Share
from tuckleaf.models.system import RateLimitCounter, SyncEpoch

__all__ = [
    "Base",
    "CircleResponse",
    "DeletedAccount",
    "EmailCode",
    "Encrypted",
    "Entry",
    "Message",
    "RateLimitCounter",
    "ReflectionSession",
    "Relationship",
    "Share",
    "SignIn",
    "StoreSubscription",
    "SyncEpoch",
    "SyncedModel",
    "User",
]
