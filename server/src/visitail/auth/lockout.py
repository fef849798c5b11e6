"""Blocks code entry after repeated failures.

The failures are rows in PostgreSQL, not Redis counters, so that one lock covers checking the count,
checking the code and recording the failure, and so that a Redis restart resets nothing.
"""

import math
from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from visitail.auth.models import FailedSignIn
from visitail.errors import ApiError, ErrorCode

LOCKOUT_DURATION = timedelta(minutes=15)
MAX_FAILURES_PER_ADDRESS_AND_IP = 5
MAX_FAILURES_PER_ADDRESS = 20


def check_lockout(session: Session, auth_sub: str, ip_hash: str, now: datetime) -> None:
    failures = session.scalars(
        select(FailedSignIn).filter_by(auth_sub=auth_sub).order_by(FailedSignIn.failed_at.desc())
    ).all()
    address_times = [failure.failed_at for failure in failures]
    pair_times = [failure.failed_at for failure in failures if failure.ip_hash == ip_hash]
    remaining_duration = max(
        _get_remaining_lockout(address_times, MAX_FAILURES_PER_ADDRESS, now),
        _get_remaining_lockout(pair_times, MAX_FAILURES_PER_ADDRESS_AND_IP, now),
    )
    if remaining_duration > timedelta(0):
        raise ApiError(
            ErrorCode.TOO_MANY_ATTEMPTS,
            "Code entry is blocked after repeated failures",
            retry_after_seconds=math.ceil(remaining_duration.total_seconds()),
        )


def _get_remaining_lockout(
    failure_times: list[datetime], max_failure_count: int, now: datetime
) -> timedelta:
    """`failure_times` is newest first. The newest one starts the lockout: none is added in it."""
    if len(failure_times) < max_failure_count:
        return timedelta(0)
    if failure_times[0] - failure_times[max_failure_count - 1] >= LOCKOUT_DURATION:
        return timedelta(0)
    return failure_times[0] + LOCKOUT_DURATION - now
