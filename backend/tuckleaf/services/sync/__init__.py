"""The server side of sync: push, conflict resolution, deletion and pull."""
