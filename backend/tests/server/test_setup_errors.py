"""A development entry point reports each setup problem in one line."""

import socket

import pytest

from dev.server_process import find_free_port
from tests.support.live_server import run_module


def read_error_line(module_name="dev.serve", **environment):
    result = run_module([module_name], {"PORT": str(find_free_port()), **environment})
    [line] = result.stderr.splitlines()
    assert result.returncode == 1
    return line


@pytest.mark.parametrize(
    "module_name", ["dev.serve", "dev.serve_temporary", "dev.check_setup", "dev.load_test"]
)
def test_unreachable_database_is_reported(module_name, unreachable_database_url):
    line = read_error_line(module_name, DATABASE_URL=unreachable_database_url)

    assert line.startswith("Cannot connect to PostgreSQL")


def test_port_in_use_is_reported():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        line = read_error_line(HOST="127.0.0.1", PORT=str(listener.getsockname()[1]))

    assert "set PORT" in line


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("PORT", "eighty"),
        ("PUBLIC_BASE_URL", "localhost:8000"),
        ("DATABASE_URL", "tuckleaf_dev"),
        ("DATABASE_URL", "postgresql://localhost"),
    ],
)
def test_invalid_setting_is_named(name, value):
    assert read_error_line(**{name: value}).startswith(name)
