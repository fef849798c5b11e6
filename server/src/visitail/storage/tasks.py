from sqlalchemy import select

from visitail.context import AppContext
from visitail.database import begin_transaction
from visitail.storage.models import PendingDeletion


def delete_scheduled_objects(context: AppContext) -> None:
    """Drain the outbox. After a storage failure the remaining rows wait for the next run."""
    next_deletion = select(PendingDeletion).limit(1).with_for_update(skip_locked=True)
    while True:
        with begin_transaction(context.engine) as session:
            deletion = session.scalar(next_deletion)
            if deletion is None:
                return
            context.storage.delete_prefix(deletion.prefix)
            session.delete(deletion)
