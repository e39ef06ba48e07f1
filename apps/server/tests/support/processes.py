"""Real server processes on loopback, for tests of faults and of the production entry."""

import os
import signal
import socket
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

import httpx

SERVER_DIRECTORY = Path(__file__).parent.parent.parent
START_TIMEOUT_SECONDS = 120


def build_environment(settings, **variables):
    """Give a child process the test's database, Redis namespace, and the secrets of its tokens and PINs."""
    return {
        **os.environ,
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "REDIS_NAMESPACE": settings.redis_namespace,
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "HASH_SECRET": settings.hash_secret.get_secret_value(),
        **variables,
    }


@contextmanager
def run_process(command, **options):
    """Yield the process, and kill it with its children afterwards."""
    with subprocess.Popen(command, cwd=SERVER_DIRECTORY, start_new_session=True, **options) as process:
        try:
            yield process
        finally:
            if process.poll() is None:
                os.killpg(process.pid, signal.SIGKILL)


@contextmanager
def run_gunicorn(application, environment, **options):
    """Yield an HTTP client of the server. The socket listens from the start, so a request waits for a worker."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        arguments = ["--preload", "--threads", "4", "--bind", f"fd://{listener.fileno()}", application]
        command = [sys.executable, "-m", "gunicorn", "--no-control-socket", *arguments]
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        with (
            run_process(command, env=environment, pass_fds=[listener.fileno()], **options),
            httpx.Client(base_url=base_url, timeout=START_TIMEOUT_SECONDS, headers={"Connection": "close"}) as client,
        ):
            client.get("/health/live").raise_for_status()
            yield client


@contextmanager
def run_redis():
    """Yield a Redis process of the test's own, and its URL."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    with run_process(command, stdout=subprocess.PIPE, text=True) as process:
        next(line for line in process.stdout if "Ready to accept connections" in line)
        yield process, f"redis://127.0.0.1:{port}/0"
