from collections.abc import Sequence
from itertools import pairwise


def select_sample_indexes(values: Sequence[int], max_count: int) -> list[int]:
    """Return at most `max_count` ascending indexes that keep the shape of `values`.

    They are the first, the last, and the minimum and maximum of each equal-sized bucket, so the
    peak of a line survives.
    """
    if len(values) <= max_count:
        return list(range(len(values)))
    bucket_count = (max_count - 2) // 2
    boundaries = [len(values) * index // bucket_count for index in range(bucket_count + 1)]
    indexes = {0, len(values) - 1}
    for start, stop in pairwise(boundaries):
        bucket = values[start:stop]
        indexes |= {start + bucket.index(min(bucket)), start + bucket.index(max(bucket))}
    return sorted(indexes)
