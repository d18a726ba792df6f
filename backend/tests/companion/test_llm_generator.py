"""LlmGenerator against a scripted local server, and its protocol against llama-server."""

import json
import shutil
import socket
import subprocess
import threading
import time
from contextlib import suppress
from http.server import BaseHTTPRequestHandler, HTTPServer

import httpx
import pytest

from tests.companion.builders import build_diary, build_entry, build_request
from tests.companion.tiny_model import write_tiny_model
from tuckleaf.companion import Turn, generate_reply, validate_reply
from tuckleaf.companion.context import build_context
from tuckleaf.companion.llm_generator import LlmGenerator, ModelUnavailableError
from tuckleaf.companion.observations import rank_observations

REQUEST = build_request(build_diary(), "Should I leave?")
VALID = {
    "opening": "That one is yours to answer.",
    "observation": "Several entries are about a plan falling through:",
    "quoteId": "q0",
    "question": "What was that evening like for you?",
}


@pytest.fixture
def scripted_server():
    """Answers each request with the next item of `script`: reply fields, or a status code."""

    class Handler(BaseHTTPRequestHandler):
        def do_POST(self):
            server.bodies.append(json.loads(self.rfile.read(int(self.headers["Content-Length"]))))
            item = server.script.pop(0)
            self.send_response(item if isinstance(item, int) else 200)
            self.end_headers()
            body = {"choices": [{"message": {"content": json.dumps(item)}}]}
            self.wfile.write(json.dumps(body).encode())

    with HTTPServer(("127.0.0.1", 0), Handler) as server:
        server.script, server.bodies = [], []
        server.url = f"http://127.0.0.1:{server.server_port}"
        threading.Thread(target=server.serve_forever, args=(0.01,), daemon=True).start()
        yield server
        server.shutdown()


@pytest.fixture
def llama_url(tmp_path):
    write_tiny_model(tmp_path / "tiny.gguf")
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
    url = f"http://127.0.0.1:{port}"
    command = ["llama-server", "-m", tmp_path / "tiny.gguf", "--port", str(port), "-t", "1"]
    with subprocess.Popen([*command, "-c", "8192", "--log-disable"]) as process:
        try:
            wait_until_healthy(url)
            yield url
        finally:
            process.terminate()


def wait_until_healthy(url):
    for _ in range(300):
        with suppress(httpx.TransportError):
            if httpx.get(f"{url}/health", trust_env=False).is_success:
                return
        time.sleep(0.1)
    pytest.fail("llama-server did not become healthy")


def test_valid_completion_becomes_the_reply(scripted_server):
    scripted_server.script = [VALID]
    reply = generate_reply(REQUEST, scripted_server.url)
    assert reply.text.endswith(VALID["question"])
    assert validate_reply(reply.segments, REQUEST) == []


@pytest.mark.parametrize(
    "invalid",
    [
        {**VALID, "opening": "You should leave him."},
        {**VALID, "question": "Have you thought about leaving?"},
        {**VALID, "observation": "Twelve entries are about this:"},
        {**VALID, "observation": "You wrote “he hates me”."},
        {**VALID, "quoteId": "unknown"},
        "not an object",
    ],
)
def test_invalid_completion_is_regenerated(scripted_server, invalid):
    scripted_server.script = [invalid, VALID]
    assert generate_reply(REQUEST, scripted_server.url).metadata["generator"] == "llm"
    assert len(scripted_server.bodies) == 2


def test_two_invalid_completions_give_the_neutral_question(scripted_server):
    scripted_server.script = [{**VALID, "opening": "He is toxic."}] * 2
    reply = generate_reply(REQUEST, scripted_server.url)
    assert reply.metadata["generator"] == "neutral"
    assert validate_reply(reply.segments, REQUEST) == []


def test_server_error_gives_the_template_reply(scripted_server):
    scripted_server.script = [503]
    assert generate_reply(REQUEST, scripted_server.url) == generate_reply(REQUEST)


def test_server_that_never_answers_is_abandoned_at_the_timeout():
    context = build_context(REQUEST)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        generator = LlmGenerator(context, f"http://127.0.0.1:{listener.getsockname()[1]}", 0.05)
        with pytest.raises(ModelUnavailableError, match="TimeoutError"):
            list(generator.generate_drafts(rank_observations(context)))


@pytest.mark.skipif(shutil.which("llama-server") is None, reason="llama-server is not on PATH")
def test_llama_server_output_follows_the_schema(llama_url):
    context = build_context(REQUEST)
    generator = LlmGenerator(context, llama_url, timeout_seconds=120)
    completions = list(generator.request_completions(rank_observations(context)))
    assert [json.loads(completion).keys() for completion in completions] == [VALID.keys()] * 2


def test_reply_that_withholds_its_entry_is_written_by_templates(scripted_server):
    entries = [build_entry("He brought me flowers", 1, 5)]
    turns = [Turn("he hit me", {"isCrisisMessage": True})]
    reply = generate_reply(build_request(entries, "is it me?", turns=turns), scripted_server.url)
    assert (reply.metadata["generator"], scripted_server.bodies) == ("template", [])
