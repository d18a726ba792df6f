"""The API of Tuckleaf, a private relationship diary."""
