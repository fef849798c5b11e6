from fastapi import APIRouter, Response, UploadFile

from visitail.accounts import logos, service
from visitail.accounts.schemas import Account, BusinessProfile
from visitail.auth.injection import CurrentSitter
from visitail.injection import Context, DatabaseSession

router = APIRouter(prefix="/account", tags=["account"])

_PNG_CONTENT = {"image/png": {"schema": {"type": "string", "format": "binary"}}}


@router.get("")
def get_account(session: DatabaseSession, sitter: CurrentSitter) -> Account:
    return service.build_account(session, sitter)


@router.put("")
def update_account(
    session: DatabaseSession, sitter: CurrentSitter, profile: BusinessProfile
) -> Account:
    return service.build_account(session, service.update_profile(session, sitter.id, profile))


@router.delete("", status_code=204)
def delete_account(session: DatabaseSession, sitter: CurrentSitter) -> None:
    """Afterwards, every token of the account gets `account_not_found`."""
    service.delete_account(session, sitter.id)


@router.get("/logo", response_class=Response, responses={200: {"content": _PNG_CONTENT}})
def get_logo(context: Context, sitter: CurrentSitter) -> Response:
    """Errors: `logo_not_found`."""
    content = logos.read_logo(context, sitter)
    return Response(content, media_type="image/png", headers={"Cache-Control": "no-store"})


@router.put("/logo")
def upload_logo(
    context: Context, session: DatabaseSession, sitter: CurrentSitter, file: UploadFile
) -> Account:
    """Takes a JPEG or PNG. Errors: `invalid_image`, `image_too_large`, `body_too_large`."""
    updated_sitter = logos.replace_logo(context, session, sitter.id, file.file.read())
    return service.build_account(session, updated_sitter)


@router.delete("/logo")
def delete_logo(session: DatabaseSession, sitter: CurrentSitter) -> Account:
    return service.build_account(session, logos.remove_logo(session, sitter.id))
