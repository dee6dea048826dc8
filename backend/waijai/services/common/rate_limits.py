"""Rate limits that apply equally over HTTP and the socket."""

from functools import cache

from limits import parse
from redis import RedisError

from waijai.errors import RateLimitError
from waijai.extensions import limiter
from waijai.redis_guard import redis_breaker

# The app's text for the default code asks for a short wait, which is untrue for these windows.
ERROR_CODES_BY_WINDOW = {"hour": "hourly_limit", "day": "daily_limit"}

_parse_limit = cache(parse)


def consume_rate_limit(limit: str, *identifiers: str, error_code: str | None = None) -> None:
    """Count one use of `limit`, such as "120/minute", and raise once it is exhausted."""
    try:
        with redis_breaker.guard_call():
            is_allowed = limiter.limiter.hit(_parse_limit(limit), *identifiers)
    except RedisError:
        # A Redis outage must not fail writes.
        return
    if not is_allowed:
        default_code = ERROR_CODES_BY_WINDOW.get(limit.partition("/")[2], "too_many_requests")
        raise RateLimitError(error_code or default_code, f"{identifiers[0]} exceeds limit={limit}")
