"""The closed value sets of the data model, shared by every layer."""

from typing import Literal

Tier = Literal["free", "paid"]
Role = Literal["partner", "friend", "family", "coworker", "other"]
Dimension = Literal["respect", "communication", "treatment", "trust", "support", "other"]
LifeArea = Literal["household", "social", "intimacy", "work", "family", "money", "other"]
Kind = Literal["said", "did", "withheld"]
ClassStatus = Literal["pending", "done", "failed", "userSet"]
CrisisKind = Literal["abuse", "self_harm"]
MessageRole = Literal["user", "companion"]
ShareType = Literal["circle", "therapist"]
ShareStatus = Literal["active", "revoked", "expired"]
CircleRead = Literal["healthy", "mixed", "concerning", "unsure"]
