"""Writes openapi.json from the production routes and schemas."""

import json
from pathlib import Path

from dev.app import create_dev_adapters
from dev.settings import DevSettings
from waijai.app import create_app

if __name__ == "__main__":
    settings = DevSettings()
    app = create_app(settings, create_dev_adapters(settings))
    with app.app_context():
        text = json.dumps(app.spec, indent=2, sort_keys=True, ensure_ascii=False)
    (Path(__file__).parents[1] / "openapi.json").write_text(text + "\n", encoding="utf-8")
