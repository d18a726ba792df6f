"""A local mock of Google's token endpoint and of the Play Developer API's subscription methods."""

import json
import threading
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from urllib.parse import parse_qs

import jwt
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import rsa

from tests.support.app_store import encode_private_key

ACCESS_TOKEN = "access-token"
CLIENT_EMAIL = "billing@example.com"
PURCHASES_PATH = "/androidpublisher/v3/applications/app.tuckleaf/purchases"
PRIVATE_KEY = rsa.generate_private_key(65537, 2048)
PUBLIC_KEY = PRIVATE_KEY.public_key().public_bytes(
    serialization.Encoding.PEM, serialization.PublicFormat.SubjectPublicKeyInfo
)


class GooglePlayHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        token = self.path.removeprefix(f"{PURCHASES_PATH}/subscriptionsv2/tokens/")
        if self.headers["Authorization"] != f"Bearer {ACCESS_TOKEN}":
            self.send_json(401)
        elif self.server.failure_status:
            self.send_json(self.server.failure_status)
        elif token in self.server.purchases:
            self.send_json(200, self.server.purchases[token])
        else:
            self.send_json(400)

    def do_POST(self):
        body = self.rfile.read(int(self.headers["Content-Length"])).decode()
        if self.path == "/token":
            self.issue_access_token(parse_qs(body))
            return
        assert self.headers["Authorization"] == f"Bearer {ACCESS_TOKEN}"
        prefix = f"{PURCHASES_PATH}/subscriptions/tuckleaf_plus/tokens/"
        token = self.path.removeprefix(prefix).removesuffix(":acknowledge")
        self.server.purchases[token]["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
        self.send_json(200)

    def issue_access_token(self, form):
        claims = jwt.decode(
            form["assertion"][0],
            jwt.Key.load(PUBLIC_KEY, "RS256"),
            audience=f"{self.server.url}/token",
            issuer=CLIENT_EMAIL,
        )
        assert form["grant_type"] == ["urn:ietf:params:oauth:grant-type:jwt-bearer"]
        assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"
        self.send_json(200, {"access_token": ACCESS_TOKEN, "expires_in": 3600})

    def send_json(self, status, body=None):
        self.send_response(status)
        self.end_headers()
        self.wfile.write(json.dumps(body or {}).encode())


@contextmanager
def start_google_play(service_account_path):
    """Write a service account's key file, and yield a server with `purchases` by token."""
    with ThreadingHTTPServer(("127.0.0.1", 0), GooglePlayHandler) as server:
        server.url = f"http://127.0.0.1:{server.server_port}"
        server.purchases, server.failure_status = {}, None
        service_account = {
            "client_email": CLIENT_EMAIL,
            "private_key": encode_private_key(PRIVATE_KEY).decode(),
            "token_uri": f"{server.url}/token",
        }
        service_account_path.write_text(json.dumps(service_account))
        threading.Thread(target=server.serve_forever, args=[0.01]).start()
        try:
            yield server
        finally:
            server.shutdown()
