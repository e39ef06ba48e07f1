from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from flask import current_app

from ciranda.database import db


def run_in_parallel(functions):
    """Start every function at once, each in its own thread and database session, and return their results in order.

    Build headers and read ids beforehand: model objects belong to the test's session, which threads must not use.
    """
    app = current_app._get_current_object()
    barrier = Barrier(len(functions))

    def run_function(function):
        with app.app_context():
            barrier.wait()
            result = function()
            db.session.commit()
            return result

    with ThreadPoolExecutor(len(functions)) as executor:
        results = list(executor.map(run_function, functions))
    db.session.expire_all()
    return results


def post_in_parallel(requests):
    """Send each `(path, json, headers)` at once, and return the responses in order."""

    def build_sender(path, json, headers):
        return lambda: current_app.test_client().post(path, json=json, headers=headers)

    return run_in_parallel([build_sender(*request) for request in requests])
