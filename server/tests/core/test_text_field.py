import pytest

from cueline.core.schemas import Text


@pytest.mark.parametrize(
    "typed_text",
    ["  Zoë \t Hartley\n", "Zoe\u0308 Hartley", "\u202aZoë Hartley\u202e"],
    ids=["spacing", "combining accent", "direction controls"],
)
def test_typed_text_equals_clean_text(typed_text):
    assert Text(max_length=30).deserialize(typed_text) == "Zoë Hartley"
