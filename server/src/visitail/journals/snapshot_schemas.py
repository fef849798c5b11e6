"""The published copy of a stay. The phone has already localized every label."""

import datetime as dt
import re
from collections import Counter
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BeforeValidator,
    ConfigDict,
    Field,
    model_validator,
)

from visitail.languages import Language
from visitail.schemas import ApiSchema

MAX_CUSTOM_TASK_COUNT = 4
MAX_CUSTOM_TASK_LENGTH = 30
# The app limits neither a geocoded place label nor the archived pets in a title.
MAX_LABEL_LENGTH = 2000
MAX_SAFE_INTEGER = 2**53 - 1
SUPPORTED_YEARS = range(2000, 2200)

# PostgreSQL stores neither NUL nor the lone surrogate that remains of a truncated emoji.
_UNSTORABLE_CHARACTERS = re.compile(r"[\x00\ud800-\udfff]")


def _remove_unstorable_characters(value: object) -> object:
    return _UNSTORABLE_CHARACTERS.sub("", value) if isinstance(value, str) else value


def _normalize_instant(instant: dt.datetime) -> dt.datetime:
    if instant.year not in SUPPORTED_YEARS:
        raise ValueError(f"year {instant.year} is outside {SUPPORTED_YEARS}")
    return instant.astimezone(dt.UTC)


_STORABLE_TEXT = BeforeValidator(_remove_unstorable_characters)
Label = Annotated[str, Field(min_length=1, max_length=MAX_LABEL_LENGTH), _STORABLE_TEXT]
Instant = Annotated[AwareDatetime, AfterValidator(_normalize_instant)]
PixelLength = Annotated[int, Field(ge=1, le=65_535)]


class VisitStatus(StrEnum):
    IN_PROGRESS = "in_progress"
    FINISHED = "finished"


class TaskCode(StrEnum):
    FED = "fed"
    WATER = "water"
    WALK = "walk"
    LITTER = "litter"
    PLAY = "play"
    MEDS = "meds"
    MEDICATION_GIVEN = "medication_given"
    URINATION = "urination"
    DEFECATION = "defecation"
    CUSTOM = "custom"


class MedicationOutcome(StrEnum):
    GIVEN = "given"
    NOT_GIVEN = "not_given"


class SnapshotSchema(ApiSchema):
    # An unknown field is refused, so that a faulty client cannot store coordinates or contacts.
    model_config = ConfigDict(extra="forbid", str_strip_whitespace=True)


class SnapshotTask(SnapshotSchema):
    code: TaskCode
    label: Label


class SnapshotMedication(SnapshotSchema):
    outcome: MedicationOutcome
    label: Label


class SnapshotPhoto(SnapshotSchema):
    key: UUID
    width: PixelLength
    height: PixelLength


class SnapshotVisit(SnapshotSchema):
    id: UUID
    status: VisitStatus
    started_at: Instant
    utc_offset_minutes: Annotated[int, Field(ge=-12 * 60, le=14 * 60)]
    date: dt.date
    """The calendar date on which the visit started, where it took place."""
    day_label: Label
    start_time_label: Label
    time_range_label: Label
    duration_label: Label | None
    manual_time_label: Label | None
    place_label: Label | None
    """Street and town. Never coordinates."""
    attention_label: Label | None
    tasks: Annotated[
        list[SnapshotTask], Field(max_length=len(TaskCode) - 1 + MAX_CUSTOM_TASK_COUNT)
    ]
    medications: Annotated[list[SnapshotMedication], Field(max_length=8)]
    note: Annotated[str, Field(max_length=500), _STORABLE_TEXT]
    photos: Annotated[list[SnapshotPhoto], Field(max_length=6)]
    """The cover photo comes first."""

    @model_validator(mode="after")
    def check_custom_task_limits(self) -> Self:
        labels = [task.label for task in self.tasks if task.code is TaskCode.CUSTOM]
        if len(labels) > MAX_CUSTOM_TASK_COUNT:
            raise ValueError(f"tasks has more than {MAX_CUSTOM_TASK_COUNT} custom tasks")
        if any(len(label) > MAX_CUSTOM_TASK_LENGTH for label in labels):
            raise ValueError(f"a custom task's label exceeds {MAX_CUSTOM_TASK_LENGTH} characters")
        return self


class Snapshot(SnapshotSchema):
    revision: Annotated[int, Field(ge=0, le=MAX_SAFE_INTEGER)]
    """Increases whenever the content changes."""
    lang: Language
    title: Label
    """The pets' names."""
    scheduled_end_at: Instant
    ended_at: Instant | None
    visits: Annotated[list[SnapshotVisit], Field(max_length=1500, fail_fast=True)]

    def list_photo_keys(self) -> list[UUID]:
        """Newest visit first, which is the order in which the owner sees the photos."""
        visits = sorted(self.visits, key=lambda visit: visit.started_at, reverse=True)
        return [photo.key for visit in visits for photo in visit.photos]

    @model_validator(mode="after")
    def check_unique_identifiers(self) -> Self:
        _check_unique_values("visit id", [visit.id for visit in self.visits])
        _check_unique_values("photo key", self.list_photo_keys())
        return self


def _check_unique_values(name: str, values: list[UUID]) -> None:
    for value, occurrence_count in Counter(values).items():
        if occurrence_count > 1:
            raise ValueError(f"{name} {value} occurs {occurrence_count} times")
