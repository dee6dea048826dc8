"""Routes under /dev, for the test logins and the browser tests."""

from dev.routes import (
    codes,
    hire_dates,
    logins,
    pushes,
    sample_helpers,
    sample_messages,
    translator_stubs,
)

BLUEPRINTS = (
    codes.blueprint,
    hire_dates.blueprint,
    logins.blueprint,
    pushes.blueprint,
    sample_helpers.blueprint,
    sample_messages.blueprint,
    translator_stubs.blueprint,
)
