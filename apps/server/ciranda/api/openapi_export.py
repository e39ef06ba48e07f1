"""Prints the OpenAPI document: `python -m ciranda.api.openapi_export`."""

import json

from flask import Flask

from ciranda.api.endpoint import api
from ciranda.discovery import import_modules


def build_openapi_document() -> str:
    app = Flask("ciranda")
    for module in import_modules("routes"):
        app.register_blueprint(module.blueprint)
    with app.app_context():
        return json.dumps(api.spec, indent=2, sort_keys=True, ensure_ascii=False)


if __name__ == "__main__":
    print(build_openapi_document())
