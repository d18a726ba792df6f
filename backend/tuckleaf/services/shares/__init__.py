"""Share links: their snapshots, their lifecycle and friends' responses."""

from tuckleaf.services.shares.lifecycle import expire_shares

__all__ = ["expire_shares"]
