"""Signs an operator in to the console through its real form."""

import re
from html import unescape
from itertools import count

from flask import current_app
from sqlalchemy import select

from ciranda.console import operators
from ciranda.console.models import AuditEntry, OperatorRole
from ciranda.database import db

BASE_URL = "https://ciranda.example"
PASSWORD = "correct horse battery"

operator_numbers = count(1)


class ConsoleClient:
    """A browser session. It follows redirects, and a POST carries the CSRF token and the last page as its referrer."""

    def __init__(self):
        self.http_client = current_app.test_client()
        self.csrf_token = None
        self.current_url = f"{BASE_URL}/console/"

    def get(self, path, **options):
        return self._send("GET", path, **options)

    def post(self, path, **fields):
        data = {"csrf_token": self.csrf_token, **fields}
        return self._send("POST", path, data=data, headers={"Referer": self.current_url})

    def sign_in(self, operator, **overrides):
        fields = {"email": operator.email, "password": PASSWORD, "totp_code": operators.build_totp(operator).now()}
        self.get("/console/sign-in")
        return self.post("/console/sign-in", **(fields | overrides))

    def _send(self, method, path, **options):
        response = self.http_client.open(path, method=method, base_url=BASE_URL, follow_redirects=True, **options)
        if response.mimetype == "text/html" and (match := re.search(r'"csrf_token" value="(.+?)"', response.text)):
            self.csrf_token = match[1]
            self.current_url = response.request.url
        return response


def create_operator(role=OperatorRole.ADMINISTRATOR, name="Helena Prado"):
    operator = operators.create_operator(f"operator{next(operator_numbers)}@ciranda.example", name, role, PASSWORD)
    db.session.commit()
    return operator


def sign_in_operator(role=OperatorRole.ADMINISTRATOR, name="Helena Prado"):
    console = ConsoleClient()
    console.sign_in(create_operator(role, name))
    return console


def get_page_text(response):
    """Return the text of the page's main element, with every run of white space as one space."""
    main_html = re.search(r"<main.*</main>", response.text, re.DOTALL)[0]
    return " ".join(unescape(re.sub(r"<[^>]*>", " ", main_html)).split())


def list_audit_entries(action):
    return db.session.scalars(select(AuditEntry).where(AuditEntry.action == action).order_by(AuditEntry.id)).all()
