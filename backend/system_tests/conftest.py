import tempfile
from contextlib import ExitStack
from pathlib import Path

import pytest
from sqlalchemy import NullPool, create_engine

from system_tests.cluster import Cluster
from system_tests.processes import find_free_port
from tests.support.database import session


@pytest.fixture(scope="session")
def cluster():
    # pytest's own temporary directory is closed to the users that PostgreSQL and nginx run as.
    with tempfile.TemporaryDirectory(prefix="waijai-cluster-") as directory_name:
        Path(directory_name).chmod(0o755)
        cluster = Cluster(Path(directory_name))
        database_url = cluster.environment["DATABASE_URL"].replace("://", "+psycopg://")
        session.configure(
            bind=create_engine(database_url, poolclass=NullPool, isolation_level="AUTOCOMMIT")
        )
        try:
            cluster.start()
            yield cluster
        finally:
            session.remove()
            cluster.stop()


@pytest.fixture
def start_extra_server(cluster):
    """Start a server that nginx does not know, and return it with its URL."""
    with ExitStack() as exit_stack:

        def start_server(**environment):
            port = find_free_port()
            server = cluster.create_server(port, **environment)
            exit_stack.callback(server.kill)
            server.start()
            return server, f"http://127.0.0.1:{port}"

        yield start_server
