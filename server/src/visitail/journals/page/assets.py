import base64
import hashlib
from pathlib import Path

from fastapi import FastAPI, Response
from fastapi.staticfiles import StaticFiles

PAGE_DIRECTORY = Path(__file__).parent
STATIC_DIRECTORY = PAGE_DIRECTORY / "static"
TEMPLATES_DIRECTORY = PAGE_DIRECTORY / "templates"
LOCALES_DIRECTORY = PAGE_DIRECTORY / "locales"
FONT_FILE_NAME = "nunito-latin.woff2"
STYLESHEET_MAX_AGE_SECONDS = 7 * 24 * 60 * 60


def _compute_assets_version() -> str:
    digest = hashlib.blake2s(digest_size=6)
    for directory in (STATIC_DIRECTORY, TEMPLATES_DIRECTORY, LOCALES_DIRECTORY):
        for path in sorted(directory.rglob("*.*")):
            digest.update(path.read_bytes())
    return digest.hexdigest()


def _build_stylesheet() -> str:
    """Embed the font, because one that arrives after the first paint shifts the layout."""
    style_paths = sorted(TEMPLATES_DIRECTORY.glob("styles/*.css"))
    css = "".join(path.read_text("utf-8") for path in style_paths)
    font = base64.b64encode((STATIC_DIRECTORY / FONT_FILE_NAME).read_bytes()).decode()
    return css.replace(f"/static/{FONT_FILE_NAME}", f"data:font/woff2;base64,{font}")


# Part of the page's ETag and of the assets' URLs, so that a deployment invalidates both.
ASSETS_VERSION = _compute_assets_version()
_STYLESHEET = _build_stylesheet()


def add_asset_routes(app: FastAPI) -> None:
    @app.get("/assets/{version}/journal.css", include_in_schema=False)
    async def get_stylesheet() -> Response:
        headers = {"Cache-Control": f"public, max-age={STYLESHEET_MAX_AGE_SECONDS}"}
        return Response(_STYLESHEET, media_type="text/css", headers=headers)

    # The version is a path segment, so that it also applies to a module's relative imports.
    app.mount("/assets/{version}", StaticFiles(directory=STATIC_DIRECTORY / "scripts"))
    app.mount("/static", StaticFiles(directory=STATIC_DIRECTORY))
