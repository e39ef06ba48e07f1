"""The language of the current request."""

from flask import request

from ciranda.translations import Language


def get_request_language() -> Language:
    return Language(request.accept_languages.best_match(list(Language), default=Language.PORTUGUESE))
