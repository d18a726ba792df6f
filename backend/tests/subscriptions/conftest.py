import pytest

from tests.support.settings import build_test_settings
from tuckleaf.services.subscriptions.verifiers import create_receipt_verifiers


@pytest.fixture
def configure_stores(app, database_url, monkeypatch):
    """Returns a function that gives the API the verifiers of these environment variables."""

    def apply_environment(**environment):
        verifiers = create_receipt_verifiers(build_test_settings(database_url, **environment))
        for store, verifier in verifiers.items():
            monkeypatch.setitem(app.state.receipt_verifiers, store, verifier)

    return apply_environment
