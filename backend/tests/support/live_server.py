"""A real uvicorn server, for tests of races, WebSockets and logs."""

import os
import subprocess
import sys
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx

from dev.server_process import find_free_port
from tests.support.settings import build_environment

BACKEND_DIRECTORY = Path(__file__).parents[2]
WORKER_COUNT = 2
TIMEOUT_SECONDS = 90


@dataclass
class LiveServer:
    client: httpx.Client
    port: int
    log_path: Path

    @property
    def websocket_url(self):
        return f"ws://127.0.0.1:{self.port}/live"


def wait_until(predicate):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        assert time.monotonic() < deadline, f"predicate was false for {TIMEOUT_SECONDS} seconds"
        time.sleep(0.05)


def run_concurrently(function, arguments):
    """Call `function` on each argument in its own thread, and return the results in order."""
    arguments = list(arguments)
    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(function, arguments))


def run_module(arguments, environment):
    """Run `python -m` in the backend directory, with `environment` added to this process's."""
    return subprocess.run(
        [sys.executable, "-m", *arguments],
        cwd=BACKEND_DIRECTORY,
        env=os.environ | environment,
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
        check=False,
    )


@contextmanager
def start_live_server(database_url, log_path):
    port = find_free_port()
    arguments = (
        f"uvicorn tuckleaf.main:create_app --factory --port {port} --workers {WORKER_COUNT} "
        f"--timeout-worker-healthcheck {TIMEOUT_SECONDS}"
    )
    with log_path.open("w") as log_file:
        process = subprocess.Popen(
            [sys.executable, "-m", *arguments.split()],
            cwd=BACKEND_DIRECTORY,
            env=os.environ | build_environment(database_url),
            stdout=log_file,
            stderr=subprocess.STDOUT,
        )

    def has_started():
        assert process.poll() is None, log_path.read_text()
        return log_path.read_text().count("Application startup complete") >= WORKER_COUNT

    try:
        wait_until(has_started)
        with httpx.Client(
            base_url=f"http://127.0.0.1:{port}",
            timeout=TIMEOUT_SECONDS,
            limits=httpx.Limits(max_keepalive_connections=0),
            trust_env=False,
        ) as client:
            yield LiveServer(client, port, log_path)
    finally:
        process.terminate()
        process.wait(TIMEOUT_SECONDS)
