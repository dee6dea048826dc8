"""gunicorn settings. The address and WEB_CONCURRENCY come from the command and environment."""

import os
import shutil
import tempfile

wsgi_app = "waijai.wsgi:app"
# gevent must patch the standard library before psycopg is imported, so the app is not preloaded.
worker_class = "gevent"
worker_connections = 10_000
# Longer than the keepalive_timeout of nginx's upstream, so that nginx closes idle connections.
keepalive = 75
# Requests get this long to finish on SIGTERM. Open sockets are then closed and reconnect.
graceful_timeout = 10


def on_starting(_arbiter):
    """Give this server's workers a directory of their own in which to share metrics."""
    # The files are memory-mapped, so on a disk that uploads can fill, a write would raise SIGBUS.
    default_directory = "/dev/shm" if os.access("/dev/shm", os.W_OK) else None
    os.environ["PROMETHEUS_MULTIPROC_DIR"] = tempfile.mkdtemp(
        prefix="waijai-metrics-",
        dir=os.environ.get("METRICS_DIRECTORY", default_directory),
    )


def post_worker_init(worker):
    from waijai.call_expiry import start_call_expiry

    start_call_expiry(worker.wsgi)


def child_exit(_arbiter, worker):
    # prometheus_client reads PROMETHEUS_MULTIPROC_DIR on import, so on_starting must run first.
    from prometheus_client.multiprocess import mark_process_dead

    mark_process_dead(worker.pid)


def on_exit(_arbiter):
    shutil.rmtree(os.environ["PROMETHEUS_MULTIPROC_DIR"], ignore_errors=True)
