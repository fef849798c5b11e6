from celery import Celery

from visitail.context import AppContext
from visitail.task_queue import TaskFunction, TemporaryTaskError, get_task_name
from visitail.tasks import ON_DEMAND_TASKS, PERIODIC_TASK_INTERVALS

# Delays of 1, 2, 4, 8, 16 and then 30 s add up to about ten minutes, a sign-in code's lifetime.
_MAX_RETRY_COUNT = 23
_MAX_RETRY_DELAY_SECONDS = 30


def create_worker(context: AppContext) -> Celery:
    """Register the tasks and the beat schedule on the context's Celery application."""
    for task_function in (*ON_DEMAND_TASKS, *PERIODIC_TASK_INTERVALS):
        _register_task(context, task_function)
    context.celery.conf.beat_schedule = {
        task_function.__name__: {"task": get_task_name(task_function), "schedule": interval}
        for task_function, interval in PERIODIC_TASK_INTERVALS.items()
    }
    return context.celery


def _register_task(context: AppContext, task_function: TaskFunction) -> None:
    @context.celery.task(
        name=get_task_name(task_function),
        shared=False,
        autoretry_for=(TemporaryTaskError,),
        max_retries=_MAX_RETRY_COUNT,
        retry_backoff=True,
        retry_backoff_max=_MAX_RETRY_DELAY_SECONDS,
        retry_jitter=False,
    )
    def run_task(**arguments: object) -> None:
        task_function(context, **arguments)
