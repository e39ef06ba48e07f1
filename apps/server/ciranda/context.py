"""Access to the dependencies that the entry point passed to `create_app`."""

from dataclasses import dataclass
from datetime import date, datetime

from flask import current_app

from ciranda.clock import Clock, convert_to_business_date
from ciranda.partners.registry import Partners
from ciranda.settings import Settings

EXTENSION_NAME = "ciranda"


@dataclass(frozen=True)
class Dependencies:
    settings: Settings
    partners: Partners
    clock: Clock


def get_dependencies() -> Dependencies:
    dependencies: Dependencies = current_app.extensions[EXTENSION_NAME]
    return dependencies


def get_settings() -> Settings:
    return get_dependencies().settings


def get_partners() -> Partners:
    return get_dependencies().partners


def get_current_time() -> datetime:
    return get_dependencies().clock.get_current_time()


def get_current_date() -> date:
    return convert_to_business_date(get_current_time())
