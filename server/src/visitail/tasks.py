"""Every task that the worker runs."""

from datetime import timedelta

from visitail.auth.tasks import delete_old_sign_in_records
from visitail.entitlements.tasks import reverify_due_entitlements
from visitail.journals.tasks import (
    close_expired_links,
    delete_unlinked_snapshots,
    delete_unlisted_photos,
)
from visitail.mail.tasks import send_sign_in_mail
from visitail.storage.tasks import delete_scheduled_objects
from visitail.task_queue import TaskFunction

ON_DEMAND_TASKS: list[TaskFunction] = [
    send_sign_in_mail,
]

# A periodic task can be enqueued on demand too.
PERIODIC_TASK_INTERVALS: dict[TaskFunction, timedelta] = {
    delete_old_sign_in_records: timedelta(minutes=15),
    reverify_due_entitlements: timedelta(minutes=15),
    close_expired_links: timedelta(minutes=1),
    delete_unlinked_snapshots: timedelta(minutes=15),
    delete_unlisted_photos: timedelta(minutes=15),
    delete_scheduled_objects: timedelta(minutes=1),
}
