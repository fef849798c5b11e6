from typing import Any

from fastapi.openapi.constants import REF_TEMPLATE
from pydantic.json_schema import models_json_schema

from visitail.events.schemas import AuthenticateMessage, ServerEvent


def build_event_schemas() -> dict[str, Any]:
    """OpenAPI cannot describe a WebSocket route, so its messages are added as components."""
    _, schema = models_json_schema(
        [(AuthenticateMessage, "validation"), (ServerEvent, "serialization")],
        ref_template=REF_TEMPLATE,
    )
    return dict(schema["$defs"])
