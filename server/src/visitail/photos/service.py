from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from visitail.accounts.queries import lock_sitter
from visitail.context import AppContext
from visitail.errors import ApiError, ErrorCode
from visitail.journals.models import Journal
from visitail.photos.encoding import PhotoVariant, encode_photo_variants
from visitail.photos.models import Photo
from visitail.storage.service import get_sitter_prefix, schedule_prefix_deletion


def save_photo(
    context: AppContext, session: Session, sitter_id: UUID, key: UUID, upload: bytes
) -> None:
    """A key names immutable content: a repeated upload succeeds and changes nothing."""
    variants = encode_photo_variants(upload)
    lock_sitter(session, sitter_id)
    [photo] = _get_or_create_photos(session, sitter_id, [key])
    if photo.uploaded_at is not None:
        return
    for variant, content in variants.items():
        context.storage.put_object(_get_photo_prefix(photo) + variant, content)
    photo.uploaded_at = context.clock.get_current_time()
    if photo.stay_id is not None:
        session.get_one(Journal, photo.stay_id).mark_updated(photo.uploaded_at)


def read_photo(context: AppContext, photo: Photo, variant: PhotoVariant) -> bytes:
    content = context.storage.get_object(_get_photo_prefix(photo) + variant)
    if content is None:
        raise ApiError(ErrorCode.PHOTO_NOT_FOUND, f"Photo {photo.id} has no object {variant}")
    return content


def replace_journal_photos(session: Session, journal: Journal, keys: list[UUID]) -> list[UUID]:
    """Make `keys` the journal's photos, and return those not yet uploaded, in the same order."""
    delete_photos(session, Photo.stay_id == journal.stay_id, Photo.key.not_in(keys))
    photos = _get_or_create_photos(session, journal.sitter_id, keys)
    for photo in photos:
        photo.stay_id = journal.stay_id
    uploaded_keys = {photo.key for photo in photos if photo.uploaded_at is not None}
    return [key for key in keys if key not in uploaded_keys]


def delete_photos(session: Session, *conditions: ColumnElement[bool]) -> None:
    for photo in session.scalars(delete(Photo).where(*conditions).returning(Photo)).all():
        schedule_prefix_deletion(session, _get_photo_prefix(photo))


def _get_or_create_photos(session: Session, sitter_id: UUID, keys: list[UUID]) -> Sequence[Photo]:
    new_keys = set(keys).difference(session.scalars(select(Photo.key).where(Photo.key.in_(keys))))
    if new_keys:
        rows = [{"key": key, "sitter_id": sitter_id} for key in new_keys]
        session.execute(insert(Photo).on_conflict_do_nothing(), rows)
    photos = session.scalars(
        select(Photo).where(Photo.sitter_id == sitter_id, Photo.key.in_(keys))
    ).all()
    if unowned_keys := set(keys) - {photo.key for photo in photos}:
        raise ApiError(ErrorCode.PHOTO_NOT_FOUND, f"The account has no photo {min(unowned_keys)}")
    return photos


def _get_photo_prefix(photo: Photo) -> str:
    return f"{get_sitter_prefix(photo.sitter_id)}photos/{photo.id}/"
