"""The simulator page. Each module of `sections` has a template of the same name, and may define `load_context`."""

from types import ModuleType

from flask import Flask, render_template
from markupsafe import Markup

from ciranda.discovery import import_modules
from dev.simulator.actions import blueprint

LEADING_SECTION_NAMES = ["messages", "users", "clock", "operators", "faults"]

section_modules = {
    module.__name__.rpartition(".")[2]: module for module in import_modules("", "dev.simulator.sections")
}


def register_simulator(app: Flask) -> None:
    app.register_blueprint(blueprint)


@blueprint.get("")
def show_page() -> str:
    section_names = sorted(section_modules, key=get_section_index)
    sections = {name: render_section(name, section_modules[name]) for name in section_names}
    return render_template("simulator/page.html", sections=sections)


def render_section(name: str, module: ModuleType) -> Markup:
    context = module.load_context() if hasattr(module, "load_context") else {}
    return Markup(render_template(f"simulator/sections/{name}.html", **context))


def get_section_index(name: str) -> int:
    return LEADING_SECTION_NAMES.index(name) if name in LEADING_SECTION_NAMES else len(LEADING_SECTION_NAMES)
