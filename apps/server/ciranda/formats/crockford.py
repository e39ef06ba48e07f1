"""Crockford's base 32, the alphabet of merchant codes and receipt codes."""

ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
# The alphabet has no I, L or O, so a reader who types one means the digit that it resembles.
LOOKALIKE_CHARACTERS = str.maketrans("ILO", "110")
