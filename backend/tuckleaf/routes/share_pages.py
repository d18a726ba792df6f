"""Friend Read and Therapist View. The token in the link is the only credential."""

from datetime import UTC
from typing import Annotated, Literal
from urllib.parse import quote

from fastapi import APIRouter, Cookie, Form, Response
from fastapi.responses import FileResponse, RedirectResponse
from pydantic import ValidationError
from sqlalchemy.orm import Session

from tuckleaf.config import Settings
from tuckleaf.models import Share
from tuckleaf.pages import PAGE_HEADERS, STYLESHEET_PATH, render_page
from tuckleaf.routes.dependencies import AppSettings, Database
from tuckleaf.schemas.shares import ResponseForm, ValidatedResponse
from tuckleaf.services.shares.links import find_open_share
from tuckleaf.services.shares.page_context import build_form_context, build_share_context
from tuckleaf.services.shares.responses import add_response, is_share_full

ANSWERED_COOKIE_NAME = "answered"

router = APIRouter(include_in_schema=False)

AnsweredCookie = Annotated[str | None, Cookie(alias=ANSWERED_COOKIE_NAME)]


def render_unavailable_page() -> Response:
    """One page for unknown, revoked, expired and deleted links, so that none can be told apart."""
    return render_page("shares/unavailable.html", status_code=404)


def render_friend_page(
    session: Session,
    share: Share,
    state: Literal["open", "answered", "full"],
    form: ResponseForm | None = None,
    error: ValidationError | None = None,
) -> Response:
    """`form` is a submission that was refused, because of `error` or of `state`."""
    context = build_share_context(session, share) | {"state": state}
    context |= build_form_context(share.token or "", form or ResponseForm(), error)
    status_code = 200 if form is None else 422 if error else 409
    return render_page("shares/friend_read.html", context, status_code)


def redirect_to_thanks(share: Share, settings: Settings) -> Response:
    redirect = RedirectResponse(f"/s/{share.token}/thanks", 303, PAGE_HEADERS)
    # The path limits the cookie to this share.
    redirect.set_cookie(
        ANSWERED_COOKIE_NAME,
        "1",
        expires=share.expires_at.astimezone(UTC),
        path=f"/s/{share.token}",
        secure=settings.public_base_url.startswith("https:"),
        httponly=True,
        samesite="lax",
    )
    return redirect


@router.get("/static/pages.css")
async def get_stylesheet() -> FileResponse:
    return FileResponse(STYLESHEET_PATH, headers=PAGE_HEADERS)


@router.get("/s/{token}")
def show_share(token: str, database: Database, answered: AnsweredCookie = None) -> Response:
    with database.begin() as session:
        share = find_open_share(session, token)
        if share is None:
            return render_unavailable_page()
        if share.type == "therapist":
            return render_page("shares/therapist_view.html", build_share_context(session, share))
        if answered:
            return render_friend_page(session, share, "answered")
        is_full = is_share_full(session, share)
        return render_friend_page(session, share, "full" if is_full else "open")


@router.post("/s/{token}/respond")
def submit_response(
    token: str,
    form: Annotated[ResponseForm, Form(default_factory=ResponseForm)],
    database: Database,
    settings: AppSettings,
    answered: AnsweredCookie = None,
) -> Response:
    with database.begin() as session:
        share = find_open_share(session, token)
        if share is None or share.type != "circle":
            return render_unavailable_page()
        if answered:
            return render_friend_page(session, share, "answered", form)
        try:
            response = ValidatedResponse.model_validate(form.model_dump(by_alias=True))
        except ValidationError as error:
            return render_friend_page(session, share, "open", form, error)
        outcome = add_response(session, share, response, form.nonce)
        if outcome == "unavailable":
            return render_unavailable_page()
        if outcome == "full":
            return render_friend_page(session, share, "full", form)
        return redirect_to_thanks(share, settings)


@router.get("/s/{token}/thanks")
def show_thanks(token: str, database: Database) -> Response:
    with database.begin() as session:
        share = find_open_share(session, token)
        if share is None or share.type != "circle":
            return render_unavailable_page()
        return render_page("shares/thanks.html")


@router.get("/s/{token}/respond")
async def redirect_to_share(token: str) -> Response:
    """A form error leaves this path in the address bar, from which it can be opened again."""
    return RedirectResponse(f"/s/{quote(token, safe='')}", 303, PAGE_HEADERS)


@router.get("/s/{path:path}")
async def show_unknown_path(path: str) -> Response:
    """Answer a truncated or extended link with a page, instead of the API's JSON error."""
    token = path.removesuffix("/")
    if token != path and token.isalnum():
        return await redirect_to_share(token)
    return render_unavailable_page()
