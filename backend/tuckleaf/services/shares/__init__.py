"""Share links: their snapshots, their lifecycle and friends' responses."""
