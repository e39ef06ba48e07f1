"""The entry point of the processes that the fault tests start. It injects a fault at a step of a partner payment.

A request names the fault and the step in two headers; a worker reads them from FAULT and STEP.
"""

import os
import signal
from datetime import datetime
from unittest.mock import patch

from flask import has_request_context, request
from sqlalchemy import NullPool, create_engine, text

from ciranda import ledger
from ciranda.modules.payments import partner_payments, service
from dev.factory import create_app_with_fakes
from dev.settings import DevelopmentSettings
from tests.support.clock import FrozenClock

# Each step is the point just before or after a function of the payment path.
STEPS = {
    "pin_verified": (service, "verify_pin", "after"),
    "hold_written": (ledger, "create_hold", "after"),
    "hold_committed": (service, "send_partner_payment", "before"),
    "partner_answered": (partner_payments, "resolve_partner_payment", "before"),
    "decision_written": (partner_payments, "resolve_partner_payment", "after"),
    "decision_committed": (service, "build_payment_result", "before"),
}
TERMINATE_OWN_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
    " WHERE datname = current_database() AND application_name = :name AND pid <> pg_backend_pid()"
)


def kill_process():
    os.kill(os.getpid(), signal.SIGKILL)


def drop_database_connections():
    with create_engine(DevelopmentSettings().database_url, poolclass=NullPool).connect() as connection:
        connection.execute(TERMINATE_OWN_CONNECTIONS, {"name": os.environ["PGAPPNAME"]})


FAULTS = {"kill_process": kill_process, "drop_database_connections": drop_database_connections}


def inject_requested_fault(step_name):
    source = request.headers if has_request_context() else os.environ
    if source.get("STEP") == step_name:
        FAULTS[source["FAULT"]]()


def instrument_step(step_name, module, function_name, phase):
    function = getattr(module, function_name)

    def call_with_fault(*args, **kwargs):
        if phase == "before":
            inject_requested_fault(step_name)
        result = function(*args, **kwargs)
        if phase == "after":
            inject_requested_fault(step_name)
        return result

    patch.object(module, function_name, call_with_fault).start()


def create_instrumented_app():
    os.environ["PGAPPNAME"] = "fault_target"
    for step_name, step in STEPS.items():
        instrument_step(step_name, *step)
    return create_app_with_fakes(DevelopmentSettings(), FrozenClock(datetime.fromisoformat(os.environ["CURRENT_TIME"])))


if __name__ == "__main__":
    create_instrumented_app().extensions["celery"].worker_main(["worker", "--pool", "solo", "--without-mingle"])
