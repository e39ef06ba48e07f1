"""Attaches the console's extensions and template helpers to the application."""

from flask import Flask

from ciranda.console.blueprints import csrf
from ciranda.console.labels import get_label, get_tone
from ciranda.console.navigation import count_waiting_items, list_navigation_items
from ciranda.console.pagination import build_current_url
from ciranda.console.sessions import load_operator, login_manager
from ciranda.modules.transactions.receipt_codes import format_receipt_code
from ciranda.settings import Settings


def init_console(app: Flask, settings: Settings) -> None:
    app.config.update(
        SESSION_COOKIE_NAME="ciranda_console",
        SESSION_COOKIE_SAMESITE="Lax",
        # A browser does not return a Secure cookie to a server that it reaches over plain HTTP.
        SESSION_COOKIE_SECURE=not settings.public_url.startswith("http://"),
        # The API authenticates by bearer token, so only the console's blueprints check CSRF tokens.
        WTF_CSRF_CHECK_DEFAULT=False,
        WTF_CSRF_TIME_LIMIT=None,
        # Uses WTForms' own translations instead of Flask-Babel.
        WTF_I18N_ENABLED=False,
    )
    csrf.init_app(app)
    login_manager.user_loader(load_operator)
    login_manager.init_app(app)

    app.add_template_filter(get_label, "label")
    app.add_template_filter(get_tone, "tone")
    app.add_template_filter(format_receipt_code, "receipt_code")
    for function in (build_current_url, count_waiting_items, list_navigation_items):
        app.add_template_global(function)
