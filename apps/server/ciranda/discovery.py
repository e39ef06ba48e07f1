"""Finds the package's modules by the end of their names, so that a new module needs no registration."""

from importlib import import_module
from types import ModuleType

from werkzeug.utils import find_modules


def import_modules(name_suffix: str, package_name: str = "ciranda") -> list[ModuleType]:
    module_names = sorted(find_modules(package_name, recursive=True))
    return [import_module(module_name) for module_name in module_names if module_name.endswith(name_suffix)]
