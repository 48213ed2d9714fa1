"""Limits on the score of a match."""

MAX_FRAMES = 50
