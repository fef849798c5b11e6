import hashlib
from pathlib import Path

from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles

PAGE_DIRECTORY = Path(__file__).parent
STATIC_DIRECTORY = PAGE_DIRECTORY / "static"
TEMPLATES_DIRECTORY = PAGE_DIRECTORY / "templates"
LOCALES_DIRECTORY = PAGE_DIRECTORY / "locales"


def _compute_assets_version() -> str:
    digest = hashlib.blake2s(digest_size=6)
    for directory in (STATIC_DIRECTORY, TEMPLATES_DIRECTORY, LOCALES_DIRECTORY):
        for path in sorted(directory.rglob("*.*")):
            digest.update(path.read_bytes())
    return digest.hexdigest()


# Part of the page's ETag and of the scripts' URLs, so that a deployment invalidates both.
ASSETS_VERSION = _compute_assets_version()

# Inlined into every page, which saves a render-blocking round trip.
STYLESHEET = "".join(
    path.read_text("utf-8") for path in sorted(TEMPLATES_DIRECTORY.glob("styles/*.css"))
)


def mount_static_files(app: FastAPI) -> None:
    app.mount("/static", StaticFiles(directory=STATIC_DIRECTORY))
    # The version is a path segment, so that it also applies to a module's relative imports.
    app.mount("/scripts/{version}", StaticFiles(directory=STATIC_DIRECTORY / "scripts"))
