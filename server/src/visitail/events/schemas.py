from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import ConfigDict, Field, RootModel

from visitail.schemas import ApiSchema


class AuthenticateMessage(ApiSchema):
    """The first and only message that the app sends on `/events`."""

    type: Literal["authenticate"]
    token: str


class Event(ApiSchema):
    model_config = ConfigDict(json_schema_serialization_defaults_required=True)


class ReadyEvent(Event):
    """The subscription is active. Earlier events are not replayed: fetch the current state."""

    type: Literal["ready"] = "ready"


class JournalViewedEvent(Event):
    type: Literal["journal.viewed"] = "journal.viewed"
    stay_id: UUID
    viewed_at: datetime


class JournalExpiredEvent(Event):
    type: Literal["journal.expired"] = "journal.expired"
    stay_id: UUID


class EntitlementUpdatedEvent(Event):
    type: Literal["entitlement.updated"] = "entitlement.updated"


_AnyEvent = ReadyEvent | JournalViewedEvent | JournalExpiredEvent | EntitlementUpdatedEvent


class ServerEvent(RootModel[Annotated[_AnyEvent, Field(discriminator="type")]]):
    """A message that the server sends on `/events`."""
