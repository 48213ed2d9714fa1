from enum import StrEnum


class GameType(StrEnum):
    POOL = "pool"
    PYRAMID = "pyramid"
    SNOOKER = "snooker"
