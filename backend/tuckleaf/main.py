"""The application factory: `uvicorn tuckleaf.main:create_app --factory`."""

import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from tuckleaf.classifier import load_models
from tuckleaf.companion import load_companion_models
from tuckleaf.config import Settings
from tuckleaf.database import close_connections, create_session_factory
from tuckleaf.errors import add_error_handlers
from tuckleaf.log_privacy import add_log_filters
from tuckleaf.middleware.body_limits import BodyLimitMiddleware
from tuckleaf.middleware.unhandled_errors import UnhandledErrorMiddleware
from tuckleaf.routes import (
    account,
    auth,
    entries,
    health,
    legal,
    live,
    reflections,
    share_pages,
    shares,
    subscription,
    sync,
)
from tuckleaf.schemas.common import describe_errors
from tuckleaf.services.live import ChangeListener
from tuckleaf.services.subscriptions.verifiers import create_receipt_verifiers
from tuckleaf.tasks.queue import CeleryMailQueue

ROUTERS = [
    health.router,
    auth.router,
    account.router,
    subscription.router,
    sync.router,
    entries.router,
    reflections.router,
    shares.router,
    share_pages.router,
    legal.router,
    live.router,
]
COMMON_ERRORS = describe_errors(
    {
        400: "`bad_request`: the body is not valid UTF-8.",
        413: "`request_too_large`.",
        422: "`invalid_request`. `detail` starts with the path of the invalid field.",
        500: "`internal_error`.",
        503: "`database_unavailable`.",
    }
)


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    load_models()
    load_companion_models()
    # Otherwise reading a long diary triggers collections that traverse every model and module.
    gc.freeze()
    listener_task = asyncio.create_task(app.state.change_listener.run())
    yield
    listener_task.cancel()
    with suppress(asyncio.CancelledError):
        await listener_task
    close_connections(app.state.database)


def create_app(settings: Settings | None = None) -> FastAPI:
    """Build the API. Without `settings` it reads the environment, and fails if any is missing.

    A service that development replaces with a stand-in is kept on `app.state`.
    """
    settings = settings or Settings()
    add_log_filters()

    app = FastAPI(
        title="Tuckleaf",
        version="1.0.0",
        lifespan=manage_lifespan,
        responses=COMMON_ERRORS,
        generate_unique_id_function=get_operation_id,
        # Swagger UI loads scripts from a CDN.
        docs=None,
    )
    app.state.settings = settings
    app.state.database = create_session_factory(settings)
    app.state.change_listener = ChangeListener(settings.database_url)
    app.state.mail_queue = CeleryMailQueue(settings)
    app.state.receipt_verifiers = create_receipt_verifiers(settings)

    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(UnhandledErrorMiddleware)
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
