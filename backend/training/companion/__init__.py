"""Training and evaluation commands for the companion."""
