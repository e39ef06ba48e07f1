"""Celery set-up and the helpers that tasks share.

Redis can lose a task, so every required job is also a row that a periodic task finds.
"""

import logging
from collections.abc import Callable
from datetime import timedelta
from typing import Any
from uuid import UUID

from celery import Celery, Task, shared_task
from celery.schedules import crontab
from flask import Flask
from kombu.exceptions import OperationalError
from sqlalchemy import Select, select

from ciranda.clock import BUSINESS_TIME_ZONE
from ciranda.database import db, run_after_commit
from ciranda.redis_options import REDIS_TIMEOUTS
from ciranda.settings import Settings

logger = logging.getLogger(__name__)

BATCH_SIZE = 500
beat_schedule: dict[str, dict[str, Any]] = {}


def init_celery(app: Flask, settings: Settings) -> None:
    def run_in_app_context(task: "Task[..., None]", *args: Any, **kwargs: Any) -> None:
        with app.app_context():
            task.run(*args, **kwargs)
            db.session.commit()

    celery_app = Celery(app.name, task_cls=type("AppContextTask", (Task,), {"__call__": run_in_app_context}))
    celery_app.conf.update(
        broker_url=settings.redis_url,
        broker_transport_options={
            **REDIS_TIMEOUTS,
            "max_retries": 0,
            "global_keyprefix": f"{settings.redis_namespace}:",
        },
        task_ignore_result=True,
        task_publish_retry=False,
        timezone=BUSINESS_TIME_ZONE.key,
        beat_schedule=beat_schedule,
        worker_hijack_root_logger=False,
    )
    celery_app.set_default()
    app.extensions["celery"] = celery_app


def periodic_task(schedule: timedelta | crontab) -> Callable[[Callable[[], None]], "Task[[], None]"]:
    """Declare a task that the scheduler runs on `schedule`."""

    def register_task(function: Callable[[], None]) -> "Task[[], None]":
        task_name = f"{function.__module__}.{function.__name__}"
        beat_schedule[task_name] = {"task": task_name, "schedule": schedule}
        return shared_task(name=task_name)(function)

    return register_task


def enqueue_after_commit(task: "Task[..., None]", *arguments: UUID | str) -> None:
    def enqueue_task() -> None:
        try:
            task.delay(*arguments)
        except OperationalError:
            logger.warning("Redis is unavailable; task=%s is left to its periodic task", task.name)

    run_after_commit(enqueue_task)


def process_each(id_statement: Select[UUID], process_row: Callable[[UUID], object]) -> None:
    """Call `process_row` for each id that `id_statement` selects, in batches and in one transaction per row.

    A row that fails is logged and skipped, so that it cannot block the rows after it.
    """
    # Without MATERIALIZED, the planner may walk the whole primary key for its order instead of the filter's index.
    id_column = id_statement.cte().prefix_with("MATERIALIZED").columns[0]
    batch_statement = select(id_column).order_by(id_column).limit(BATCH_SIZE)
    row_ids = db.session.scalars(batch_statement).all()
    while row_ids:
        for row_id in row_ids:
            try:
                process_row(row_id)
                db.session.commit()
            except Exception:
                db.session.rollback()
                logger.exception("Processing failed for row_id=%s", row_id)
        row_ids = db.session.scalars(batch_statement.where(id_column > row_ids[-1])).all()
