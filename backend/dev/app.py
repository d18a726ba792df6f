"""The API with development settings and stand-ins."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.mail import InProcessMailQueue, print_mail
from dev.receipts import FAKE_STORE, FakeReceiptVerifier
from dev.settings import build_dev_settings
from tuckleaf.main import create_app
from tuckleaf.routes.dependencies import RENEWED_TOKEN_HEADER


def create_dev_app() -> FastAPI:
    app = create_app(build_dev_settings())
    app.state.mail_queue = InProcessMailQueue(app.state.database, print_mail)
    app.state.receipt_verifiers[FAKE_STORE] = FakeReceiptVerifier()
    # Only the browser preview needs CORS; a phone sends no Origin header.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=[RENEWED_TOKEN_HEADER, "Retry-After"],
    )
    return app
