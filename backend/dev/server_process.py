"""The development API as a child process on loopback, for the benchmark and the load test."""

import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress

import httpx

from dev.errors import SetupError

HOST = "127.0.0.1"
START_TIMEOUT_SECONDS = 180


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as listener:
        port: int = listener.getsockname()[1]
        return port


def wait_until_healthy(process: subprocess.Popen[bytes], port: int) -> None:
    deadline = time.monotonic() + START_TIMEOUT_SECONDS
    while process.poll() is None and time.monotonic() < deadline:
        with suppress(httpx.TransportError):
            httpx.get(f"http://{HOST}:{port}/health", trust_env=False)
            return
        time.sleep(0.2)
    raise SetupError(f"The API did not start on port {port} (exit status {process.returncode}).")


@contextmanager
def run_server(database_url: str, worker_count: int) -> Iterator[int]:
    """Yield the port of the API, once it accepts requests."""
    port = find_free_port()
    arguments = (
        f"uvicorn dev.app:create_dev_app --factory --log-level warning --host {HOST} --port {port} "
        f"--workers {worker_count} --timeout-worker-healthcheck {START_TIMEOUT_SECONDS}"
    )
    with subprocess.Popen(  # noqa: S603 (a fixed command)
        [sys.executable, "-m", *arguments.split()],
        env=os.environ | {"DATABASE_URL": database_url},
        stdin=subprocess.DEVNULL,
        stdout=sys.stderr,
    ) as process:
        try:
            wait_until_healthy(process, port)
            yield port
        finally:
            process.send_signal(signal.SIGINT)
