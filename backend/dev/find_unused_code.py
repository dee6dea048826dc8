"""Exits with status 1 if a function, class or constant is used by nothing but tests."""

import sys

from vulture import Vulture

SOURCE_DIRECTORIES = ["waijai", "dev", "benchmarks"]
# `REGISTERING_DECORATORS` holds decorators that hand the function to Flask, Celery, SQLAlchemy or
# pydantic, which call it.
REGISTERING_DECORATORS = [
    "@app.*",
    "@before_task_publish.connect",
    "@blueprint.*",
    "@event.listens_for",
    "@field_validator",
    "@model_validator",
    "@socketio.*",
    "@socket_event",
]
# `EXTERNALLY_CALLED_NAMES` holds methods that a library calls, a property that pydantic reads, and
# the function that deploy/gunicorn.conf.py calls.
EXTERNALLY_CALLED_NAMES = [
    "_listen",
    "_publish",
    "assessment",
    "collect",
    "formatException",
    "start_call_expiry",
]


def find_unused_code() -> list[str]:
    """Ignore attributes and fields, which SQLAlchemy and pydantic read by reflection."""
    vulture = Vulture(
        ignore_decorators=REGISTERING_DECORATORS, ignore_names=EXTERNALLY_CALLED_NAMES
    )
    vulture.scavenge(SOURCE_DIRECTORIES)
    return [
        item.get_report()
        for item in vulture.get_unused_code()
        if item.typ not in ("attribute", "variable") or item.name.isupper()
    ]


if __name__ == "__main__":
    sys.exit("\n".join(find_unused_code()) or None)
