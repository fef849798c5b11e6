from datetime import timedelta

from sqlalchemy import update
from sqlalchemy.orm import Session

from visitail.context import AppContext
from visitail.events.schemas import JournalViewedEvent
from visitail.journals.models import Link

# Anyone who has the link can report a view, so a link emits a bounded number of events.
MIN_VIEW_INTERVAL = timedelta(minutes=1)


def record_view(context: AppContext, session: Session, link: Link) -> None:
    now = context.clock.get_current_time()
    if link.last_viewed_at is not None and now - link.last_viewed_at < MIN_VIEW_INTERVAL:
        return
    session.execute(update(Link).filter_by(id=link.id).values(last_viewed_at=now))
    event = JournalViewedEvent(stay_id=link.stay_id, viewed_at=now)
    context.event_publisher.publish_after_commit(session, link.sitter_id, event)
