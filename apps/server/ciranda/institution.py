"""How receipts name this institution."""

INSTITUTION_NAME = "Ciranda"
