from flask import current_app

from ciranda.background import beat_schedule


def run_periodic_tasks() -> None:
    """Run every periodic task once in this process, without waiting for the scheduler."""
    for task_name in beat_schedule:
        current_app.extensions["celery"].tasks[task_name]()
