"""Typed access to the settings and adapters of the current app."""

from typing import cast

from flask import current_app

from waijai.adapters.interfaces import Adapters
from waijai.settings import Settings


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["settings"])


def get_adapters() -> Adapters:
    return cast(Adapters, current_app.extensions["adapters"])
