"""Production entry point: `visitail.main:app` for uvicorn, `visitail.main:celery` for Celery."""

from visitail.app import create_app
from visitail.auth.codes import generate_random_code
from visitail.clock import SystemClock
from visitail.dependencies import Dependencies
from visitail.entitlements.stores.factory import create_store_verifiers
from visitail.logs import configure_logging
from visitail.settings import Settings
from visitail.worker import create_worker

configure_logging()

settings = Settings()
clock = SystemClock()
dependencies = Dependencies(
    clock=clock,
    store_verifiers=create_store_verifiers(settings, clock),
    generate_sign_in_code=generate_random_code,
)

app = create_app(settings, dependencies)
celery = create_worker(app.state.context)
