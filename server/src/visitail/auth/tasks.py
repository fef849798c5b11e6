from datetime import timedelta

from sqlalchemy import delete

from visitail.auth.models import FailedSignIn, SignInCode
from visitail.context import AppContext
from visitail.database import begin_transaction

# Covers a lockout and the failures before it, and lets a late entry get `code_expired`.
SIGN_IN_RECORD_RETENTION = timedelta(hours=1)


def delete_old_sign_in_records(context: AppContext) -> None:
    cutoff_time = context.clock.get_current_time() - SIGN_IN_RECORD_RETENTION
    with begin_transaction(context.engine) as session:
        session.execute(delete(SignInCode).where(SignInCode.expires_at < cutoff_time))
        session.execute(delete(FailedSignIn).where(FailedSignIn.failed_at < cutoff_time))
