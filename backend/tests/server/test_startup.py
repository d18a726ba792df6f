import json

import pytest
from alembic import command
from fastapi.testclient import TestClient
from pydantic import ValidationError

from dev.database import build_alembic_config
from dev.export_openapi import OPENAPI_PATH
from tests.support.devices import read_error
from tests.support.settings import build_environment, build_test_settings
from tuckleaf.main import create_app

UNUSED_DATABASE_URL = "postgresql://localhost/unused"


@pytest.mark.parametrize("missing_name", build_environment(UNUSED_DATABASE_URL))
def test_production_refuses_to_start_without_a_setting(monkeypatch, missing_name):
    for name, value in build_environment(UNUSED_DATABASE_URL).items():
        monkeypatch.setenv(name, value)
    monkeypatch.delenv(missing_name)

    with pytest.raises(ValidationError, match=missing_name.lower()):
        create_app()


@pytest.mark.parametrize("name", ["ENCRYPTION_KEYS", "SECRET_KEY", "PUBLIC_BASE_URL"])
def test_invalid_setting_is_named_but_not_echoed(name):
    with pytest.raises(ValidationError, match=name.lower()) as error:
        build_test_settings(UNUSED_DATABASE_URL, **{name: "c2hvcnQ="})

    assert "c2hvcnQ" not in str(error.value)


def test_health_needs_no_token(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_api_starts_and_answers_503_while_postgresql_is_down(unreachable_database_url):
    with TestClient(create_app(build_test_settings(unreachable_database_url))) as client:
        assert read_error(client.get("/health")) == (503, "database_unavailable")


def test_migrations_match_the_models_after_a_full_downgrade(isolated_database_url):
    config = build_alembic_config(isolated_database_url)
    command.downgrade(config, "base")
    command.upgrade(config, "head")

    command.check(config)  # Raises if autogenerate would write a migration.


def test_openapi_file_is_current(app):
    assert json.loads(OPENAPI_PATH.read_text()) == app.openapi()
