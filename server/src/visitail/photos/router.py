from uuid import UUID

from fastapi import APIRouter, UploadFile

from visitail.entitlements.injection import ProSitter
from visitail.injection import Context, DatabaseSession
from visitail.photos.service import save_photo

router = APIRouter(tags=["journals"])


@router.put("/photos/{key}", status_code=204)
def upload_photo(
    context: Context, session: DatabaseSession, sitter: ProSitter, key: UUID, file: UploadFile
) -> None:
    """Takes a JPEG or PNG.

    Errors: `pro_required`, `photo_not_found`, `invalid_image`, `image_too_large`,
    `body_too_large`, `storage_unavailable`.
    """
    save_photo(context, session, sitter.id, key, file.file.read())
