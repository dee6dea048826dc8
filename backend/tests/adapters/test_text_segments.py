import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis.strategies import text

from waijai.adapters.text_segments import split_text


@pytest.mark.parametrize(
    ("source", "expected_segments"),
    [
        ("Cook rice.", ["Cook rice."]),
        ("Cook some rice. Then go home", ["Cook some rice. ", "Then go home"]),
        ("Cook some rice\nGo. Come back", ["Cook some rice\n", "Go. Come back"]),
        ("Cook some rice and vegetables", ["Cook some rice and ", "vegetables"]),
        ("กกกกกกที่ก", ["กกกกกก", "ที่ก"]),
    ],
)
def test_text_is_split_at_the_strongest_boundary(source, expected_segments):
    assert split_text(source, 24) == expected_segments


@given(text())
@settings(derandomize=True, suppress_health_check=[HealthCheck.too_slow])
def test_segments_fit_and_lose_nothing(source):
    segments = split_text(source, 12)

    assert "".join(segments) == source
    assert max(len(segment.encode()) for segment in segments) <= 12
