"""The Prometheus endpoint, for a scraper that reaches gunicorn directly."""

import os
from collections.abc import Iterator

from apiflask import APIBlueprint
from flask import Response, request
from prometheus_client import CONTENT_TYPE_PLAIN_0_0_4, REGISTRY, CollectorRegistry, generate_latest
from prometheus_client.core import CounterMetricFamily, GaugeMetricFamily, Metric
from prometheus_client.multiprocess import MultiProcessCollector
from redis import RedisError

from waijai.context import get_adapters
from waijai.errors import NotFoundError

blueprint = APIBlueprint("metrics", __name__, enable_openapi=False)


class JobQueueCollector:
    """Reads the queues at each scrape, so every server reports the same values."""

    def collect(self) -> Iterator[Metric]:
        job_queue = get_adapters().job_queue
        try:
            queue_states = job_queue.fetch_queue_states()
            failure_counts = job_queue.fetch_adapter_failure_counts()
        except RedisError:
            yield _build_redis_status(is_up=False)
            return

        depth = GaugeMetricFamily("waijai_queue_depth", "Waiting jobs", labels=["queue"])
        age = GaugeMetricFamily(
            "waijai_queue_age_seconds", "Age of the oldest waiting job", labels=["queue"]
        )
        for state in queue_states:
            depth.add_metric([state.name], state.job_count)
            age.add_metric([state.name], state.oldest_job_age_seconds)
        failures = CounterMetricFamily(
            "waijai_job_adapter_failures", "Failed calls by background jobs", labels=["adapter"]
        )
        for adapter_name, failure_count in failure_counts.items():
            failures.add_metric([adapter_name], failure_count)
        yield from (_build_redis_status(is_up=True), depth, age, failures)


@blueprint.get("/metrics")
def export_metrics() -> Response:
    # nginx adds this header to every request, whichever release's configuration it has.
    if "X-Forwarded-For" in request.headers:
        raise NotFoundError("/metrics is not served through a proxy")
    registry = CollectorRegistry()
    registry.register(JobQueueCollector())
    # deploy/gunicorn.conf.py sets the variable, and each worker then writes its values to files.
    is_multiprocess = "PROMETHEUS_MULTIPROC_DIR" in os.environ
    registry.register(MultiProcessCollector(None) if is_multiprocess else REGISTRY)
    return Response(generate_latest(registry), content_type=CONTENT_TYPE_PLAIN_0_0_4)


def _build_redis_status(*, is_up: bool) -> Metric:
    return GaugeMetricFamily("waijai_redis_up", "Whether Redis replied to this scrape", is_up)
