"""Write openapi.json without a database: `python -m dev.export_openapi`."""

import json
from pathlib import Path

from dev.settings import build_dev_settings
from tuckleaf.main import create_app

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def render_openapi() -> str:
    return json.dumps(create_app(build_dev_settings()).openapi(), indent=2) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi(), encoding="utf-8")
