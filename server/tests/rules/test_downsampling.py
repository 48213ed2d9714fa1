from hypothesis import given
from hypothesis import strategies as st

from cueline.rules.downsampling import select_sample_indexes

MAX_COUNT = 10
RATING_LISTS = st.lists(st.integers(800, 2000), min_size=1, max_size=80)


@given(RATING_LISTS)
def test_sample_is_bounded(ratings):
    assert len(select_sample_indexes(ratings, MAX_COUNT)) <= MAX_COUNT


@given(RATING_LISTS)
def test_sample_keeps_both_ends_and_both_extremes(ratings):
    sample = [ratings[index] for index in select_sample_indexes(ratings, MAX_COUNT)]

    assert (sample[0], sample[-1]) == (ratings[0], ratings[-1])
    assert (min(sample), max(sample)) == (min(ratings), max(ratings))
