"""Scripts that train the models in `tuckleaf`, and their data."""
