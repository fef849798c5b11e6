import shutil
import threading
from contextlib import suppress

import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from redis import Redis

from dev import backends, e2e_router
from dev.logins import DEMO_EMAIL, NEW_EMAIL, TEST_LOGIN_CODE, create_demo_account
from dev.profiles import Profile, ProfileName
from dev.smtp_sink import ReceivedMail, create_smtp_sink, save_latest_mail
from visitail.app import create_app
from visitail.context import create_context
from visitail.logs import configure_logging
from visitail.worker import create_worker


def delete_data(profile: Profile) -> None:
    backends.drop_database(profile.settings.database_url)
    with Redis.from_url(profile.settings.redis_url) as redis:
        redis.flushdb()
    if profile.settings.storage_directory.exists():
        shutil.rmtree(profile.settings.storage_directory)


def prepare_database(profile: Profile) -> None:
    backends.create_database(profile.settings.database_url)
    context = create_context(profile.settings, profile.dependencies)
    create_demo_account(context)
    context.close_connections()
    print(f"Database ready. Sign in as {DEMO_EMAIL} or {NEW_EMAIL} with code {TEST_LOGIN_CODE}.")


def create_development_app(profile: Profile) -> FastAPI:
    app = create_app(profile.settings, profile.dependencies)
    # Only the browser build makes cross-origin requests; a phone needs no CORS.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    if profile.name is ProfileName.E2E:
        app.include_router(e2e_router.router)
    return app


def run_api(profile: Profile) -> None:
    configure_logging()
    print(f"API and journal links: {profile.settings.public_base_url}", flush=True)
    app = create_development_app(profile)
    uvicorn.run(app, host=profile.api_host, port=profile.api_port, log_config=None)


def run_worker(profile: Profile) -> None:
    worker = create_worker(create_context(profile.settings, profile.dependencies))
    # The base scheduler keeps its state in memory instead of in a file.
    beat_arguments = ["--beat", "--scheduler=celery.beat:Scheduler"]
    single_node_arguments = ["--concurrency=1", "--without-gossip", "--without-mingle"]
    worker.worker_main(["--quiet", "worker", *beat_arguments, *single_node_arguments])


def run_smtp_sink(profile: Profile) -> None:
    settings = profile.settings
    redis = Redis.from_url(settings.redis_url)

    def handle_mail(mail: ReceivedMail) -> None:
        print(f"To: {mail.to}\nSubject: {mail.subject}\n\n{mail.text}", flush=True)
        if profile.name is ProfileName.E2E:
            save_latest_mail(redis, mail)

    create_smtp_sink(settings.smtp_host, settings.smtp_port, handle_mail).start()
    print(f"SMTP sink listening on {settings.smtp_host}:{settings.smtp_port}", flush=True)
    with suppress(KeyboardInterrupt):
        threading.Event().wait()
