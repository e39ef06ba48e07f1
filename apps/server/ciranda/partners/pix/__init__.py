"""The bank partner that connects Ciranda to Pix. docs/partners/pix.md describes the contract."""
