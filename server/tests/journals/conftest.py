import pytest
from sqlalchemy import func, select

from tests.support.journals import StayClient, build_photo, build_visit
from visitail.accounts.models import Plan
from visitail.auth.tokens import create_token
from visitail.database import begin_transaction
from visitail.models import Journal, JournalVisit, Photo
from visitail.tasks import PERIODIC_TASK_INTERVALS


@pytest.fixture
def sitter(create_sitter):
    return create_sitter(plan=Plan.PRO_LIFETIME)


@pytest.fixture
def other_sitter(create_sitter):
    return create_sitter(plan=Plan.PRO_LIFETIME)


@pytest.fixture
def create_stay(api_client, create_auth_headers, clock):
    def create_stay(sitter, stay_id=None):
        headers = create_auth_headers(sitter)
        return StayClient(api_client, headers, clock.get_current_time(), stay_id)

    return create_stay


@pytest.fixture
def stay(create_stay, sitter):
    return create_stay(sitter)


@pytest.fixture
def photo_key():
    return build_photo()["key"]


@pytest.fixture
def visits(photo_key):
    """One visit with one photo."""
    return [build_visit(photos=[build_photo(key=photo_key)])]


@pytest.fixture
def authenticate_message(context, sitter):
    return {"type": "authenticate", "token": create_token(context, sitter.id)}


@pytest.fixture
def end_pro_plan(context, sitter, clock):
    def end_pro_plan():
        sitter.plan = Plan.PRO_YEARLY
        sitter.plan_expires_at = clock.get_current_time()
        with begin_transaction(context.engine) as session:
            session.add(sitter)

    return end_pro_plan


@pytest.fixture
def run_periodic_tasks(context):
    def run_periodic_tasks():
        for task_function in PERIODIC_TASK_INTERVALS:
            task_function(context)

    return run_periodic_tasks


@pytest.fixture
def count_stored_items(context):
    """Count the snapshot, visit and photo rows and the stored files together."""

    def count_stored_items():
        with context.engine.connect() as connection:
            row_count = sum(
                connection.scalar(select(func.count()).select_from(model))
                for model in (Journal, JournalVisit, Photo)
            )
        return row_count + len(list(context.settings.storage_directory.rglob("*.*")))

    return count_stored_items
