"""The Prometheus metrics that a server process records. `routes/metrics.py` serves them."""

from prometheus_client import Counter, Gauge, Histogram

REQUEST_DURATION = Histogram(
    "waijai_request_duration_seconds",
    "Duration of HTTP requests and socket events",
    ["endpoint", "status"],
    buckets=(0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 5, 10, 30),
)
ADAPTER_FAILURES = Counter(
    "waijai_adapter_failures", "Failed calls to an outside service", ["adapter"]
)
POOL_TIMEOUTS = Counter(
    "waijai_database_pool_timeouts", "Requests that found no free database connection"
)
# "livesum" adds the values of the gunicorn workers that are running.
OPEN_SOCKETS = Gauge("waijai_sockets", "Connected sockets", multiprocess_mode="livesum")
POOL_CONNECTIONS_IN_USE = Gauge(
    "waijai_database_pool_in_use", "Database connections in use", multiprocess_mode="livesum"
)
POOL_CAPACITY = Gauge(
    "waijai_database_pool_capacity", "Maximum of database connections", multiprocess_mode="livesum"
)
