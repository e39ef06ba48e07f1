"""Pure parsers and formatters of Brazilian identifiers and payment codes."""
