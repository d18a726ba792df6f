"""Reflection sessions: their limits, the companion's input, and storing its replies."""
