"""The paid tier: receipt verification for each store, and the tier that follows from it."""
