"""Builds the application with fake partners for tools that choose their own database or clock."""

from flask import Flask

from ciranda.app import create_app
from ciranda.clock import Clock
from ciranda.settings import Settings
from dev.fakes.registry import create_fake_partners
from dev.fakes.store import FakeStore


def create_app_with_fakes(settings: Settings, clock: Clock) -> Flask:
    return create_app(settings, create_fake_partners(FakeStore(settings.database_url), clock), clock)
