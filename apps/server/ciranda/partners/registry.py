"""The external services that the entry point passes to `create_app`."""

from dataclasses import dataclass


@dataclass(frozen=True, kw_only=True)
class Partners:
    """One implementation of each partner's Protocol."""
