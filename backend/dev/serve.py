"""Create and migrate the development database, then start the API: `python -m dev.serve`.

Reads PORT, HOST, WORKER_COUNT, DATABASE_URL and PUBLIC_BASE_URL, all optional.
"""

import os
import socket
import sys

try:
    import uvicorn

    from dev.app import create_dev_app
    from dev.database import prepare_database
    from dev.errors import SetupError, exit_on_setup_error
    from dev.settings import build_dev_settings, get_port
except ModuleNotFoundError as error:
    sys.exit(
        f"The Python package {error.name} is missing. From the repository root, run: "
        "backend/.venv/bin/pip install -r backend/requirements-dev.txt"
    )

DEFAULT_HOST = "127.0.0.1"
# uvicorn's default of 5 kills a worker that is still importing under CPU load.
WORKER_HEALTHCHECK_TIMEOUT_SECONDS = 60


def check_port(host: str, port: int) -> None:
    try:
        socket.create_server((host, port)).close()
    except OSError as error:
        raise SetupError(
            f"Cannot listen on {host}:{port} ({os.strerror(error.errno or 0)}): "
            "stop the process that uses the port, or set PORT to another."
        ) from None


def start_server() -> None:
    host, port = os.environ.get("HOST") or DEFAULT_HOST, get_port()
    check_port(host, port)
    prepare_database(build_dev_settings().database_url)
    uvicorn.run(
        f"dev.app:{create_dev_app.__name__}",
        factory=True,
        host=host,
        port=port,
        workers=int(os.environ.get("WORKER_COUNT") or 1),
        timeout_worker_healthcheck=WORKER_HEALTHCHECK_TIMEOUT_SECONDS,
    )


if __name__ == "__main__":
    with exit_on_setup_error():
        start_server()
