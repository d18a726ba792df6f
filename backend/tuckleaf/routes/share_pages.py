"""The public pages."""

from fastapi import APIRouter
from fastapi.responses import FileResponse

from tuckleaf.pages import PAGE_HEADERS, STYLESHEET_PATH

router = APIRouter(include_in_schema=False)


@router.get("/static/pages.css")
async def get_stylesheet() -> FileResponse:
    return FileResponse(STYLESHEET_PATH, headers=PAGE_HEADERS)
