from collections.abc import Callable

from celery import Celery

REDIS_TIMEOUT_SECONDS = 3

TaskFunction = Callable[..., None]
"""Takes the `AppContext`, then JSON-serializable keyword arguments."""


class TemporaryTaskError(Exception):
    """Raised by a task that the worker should retry with backoff."""


def create_celery(redis_url: str) -> Celery:
    celery = Celery("visitail", broker=redis_url, set_as_current=False)
    celery.conf.update(
        broker_connection_max_retries=None,
        broker_transport_options={
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
        },
        task_acks_late=True,
        task_ignore_result=True,
    )
    return celery


def get_task_name(task_function: TaskFunction) -> str:
    return f"{task_function.__module__}.{task_function.__name__}"


def enqueue_task(celery: Celery, task_function: TaskFunction, **arguments: object) -> None:
    celery.send_task(get_task_name(task_function), kwargs=arguments, kwargsrepr="(redacted)")
