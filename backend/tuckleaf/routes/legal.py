"""The privacy and terms pages, which the app and the store listings link to."""

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from tuckleaf.pages import render_page
from tuckleaf.routes.dependencies import AppSettings

router = APIRouter(include_in_schema=False)


@router.get("/privacy")
async def show_privacy_page(settings: AppSettings) -> HTMLResponse:
    return render_page("legal/privacy.html", {"contact_email": settings.mail_from.email})


@router.get("/terms")
async def show_terms_page(settings: AppSettings) -> HTMLResponse:
    return render_page("legal/terms.html", {"contact_email": settings.mail_from.email})
