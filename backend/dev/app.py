"""The API with development settings and stand-ins."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.settings import build_dev_settings
from tuckleaf.main import create_app
from tuckleaf.routes.dependencies import RENEWED_TOKEN_HEADER


def create_dev_app() -> FastAPI:
    app = create_app(build_dev_settings())
    # Only the browser preview needs CORS; a phone sends no Origin header.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=[RENEWED_TOKEN_HEADER, "Retry-After"],
    )
    return app
