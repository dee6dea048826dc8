import gevent

from tests.factories.users import HelperFactory
from tests.support.media import upload_document
from waijai.services.media import media_uploads


def test_other_requests_run_while_a_body_is_received(sign_in, monkeypatch):
    client, events = sign_in(HelperFactory()), []

    def record_decoding(_source_path, output_path):
        events.append("decoding")
        output_path.touch()

    monkeypatch.setattr(media_uploads, "sanitize_photo", record_decoding)
    gevent.spawn(events.append, "other request")

    upload_document(client)

    assert events == ["other request", "decoding"]
