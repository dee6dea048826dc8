from tests.support.database import fetch_all
from waijai.models.reference import Reference


def test_published_texts_become_the_originals():
    references = fetch_all(Reference)

    assert [item.original_text for item in references] == [item.text for item in references]
    assert [item.original_reply for item in references] == [item.reply for item in references]
