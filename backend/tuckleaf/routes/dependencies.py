"""What handlers receive by injection.

A handler gets the session factory, not a session, and opens `with database.begin() as session`
itself. A session held by a `yield` dependency deadlocks under load: requests that hold every
connection wait for a thread, while requests that hold every thread wait for a connection.
"""

from typing import Annotated

from fastapi import Depends, Response
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from tuckleaf.config import Settings
from tuckleaf.database import SessionFactory
from tuckleaf.schemas.common import describe_errors
from tuckleaf.services.code_mail import MailQueue
from tuckleaf.services.sign_ins import Identity, authenticate_token

RENEWED_TOKEN_HEADER = "X-Renewed-Token"  # noqa: S105 (a header name)
AUTHENTICATION_ERRORS = describe_errors(
    {401: "`unauthorized`: the token is missing, expired or revoked. `account_deleted`."}
)
RATE_LIMITED = "`rate_limited`. The `Retry-After` header gives the seconds to wait."
MAIL_UNAVAILABLE = "`mail_unavailable`: no code will arrive. `database_unavailable`."

bearer_scheme = HTTPBearer(
    auto_error=False,
    description="The token from sign-up or sign-in. When a response has an `X-Renewed-Token` "
    "header, use its value from then on.",
)


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_database(connection: HTTPConnection) -> SessionFactory:
    database: SessionFactory = connection.app.state.database
    return database


async def get_mail_queue(connection: HTTPConnection) -> MailQueue:
    mail_queue: MailQueue = connection.app.state.mail_queue
    return mail_queue


async def get_client_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else ""


AppSettings = Annotated[Settings, Depends(get_settings)]
Database = Annotated[SessionFactory, Depends(get_database)]
AppMailQueue = Annotated[MailQueue, Depends(get_mail_queue)]
ClientAddress = Annotated[str, Depends(get_client_address)]


def authenticate_request(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    database: Database,
    settings: AppSettings,
    response: Response,
) -> Identity:
    identity = authenticate_token(
        database, settings, credentials.credentials if credentials else ""
    )
    response.headers["Cache-Control"] = "no-store"
    if identity.renewed_token:
        response.headers[RENEWED_TOKEN_HEADER] = identity.renewed_token
    return identity


CurrentIdentity = Annotated[Identity, Depends(authenticate_request)]
