from tests.support.database import fetch_all
from waijai.models.call_session import CallSession


def test_completed_call_keeps_its_duration():
    completed_calls = fetch_all(CallSession, status="ended", end_reason=None)

    assert completed_calls != []
    assert [call.connected_at for call in completed_calls] == [
        call.answered_at for call in completed_calls
    ]


def test_missed_call_has_no_connection_time():
    assert {call.connected_at for call in fetch_all(CallSession, status="missed")} == {None}
