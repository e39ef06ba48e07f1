"""The real adapters, configured from the environment."""

from ciranda.partners.registry import Partners


def create_production_partners() -> Partners:
    return Partners()
