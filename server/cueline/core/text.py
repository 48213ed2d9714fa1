"""Normalization of names for search and comparison."""

import unicodedata

# Letters that Unicode does not decompose into a base letter and an accent, and typographic quotes.
REPLACEMENTS = str.maketrans(
    {"ł": "l", "ø": "o", "đ": "d", "ð": "d", "ı": "i", "æ": "ae", "œ": "oe", "’": "'", "ʼ": "'"}
)


def normalize_search_text(text: str) -> str:
    """Return `text` in lower case, without accents and with single spaces."""
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    unaccented = "".join(char for char in decomposed if not unicodedata.combining(char))
    return " ".join(unaccented.translate(REPLACEMENTS).split())


def build_name_key(name: str) -> str:
    """Return a key that is equal for names that differ in case, accents, spacing or punctuation."""
    return "".join(char for char in normalize_search_text(name) if char.isalnum())
