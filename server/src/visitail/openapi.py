"""`python -m visitail.openapi` writes server/openapi.json. It needs no settings or backend."""

import json
from pathlib import Path

from visitail.app import create_app_without_context
from visitail.events.openapi import build_event_schemas

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"

if __name__ == "__main__":
    document = create_app_without_context().openapi()
    document["components"]["schemas"] |= build_event_schemas()
    OPENAPI_PATH.write_text(json.dumps(document, indent=2) + "\n")
