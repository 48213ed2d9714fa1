"""Brackets as pure functions of format, seeds and outcomes. An entrant is a 1-based seed."""
