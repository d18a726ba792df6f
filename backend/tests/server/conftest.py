import pytest


@pytest.fixture
def unreachable_database_url(tmp_path):
    """Names an empty directory as PostgreSQL's socket directory."""
    return f"postgresql:///tuckleaf?host={tmp_path}"
