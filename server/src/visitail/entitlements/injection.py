from typing import Annotated

from fastapi import Depends

from visitail.accounts.models import Sitter
from visitail.auth.injection import CurrentSitter
from visitail.entitlements.reverification import require_pro_plan
from visitail.injection import Context, DatabaseSession


def _get_pro_sitter(context: Context, session: DatabaseSession, sitter: CurrentSitter) -> Sitter:
    require_pro_plan(context, session, sitter)
    return sitter


ProSitter = Annotated[Sitter, Depends(_get_pro_sitter)]
