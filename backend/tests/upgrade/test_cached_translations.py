"""Release 1.0.0 cached any reply of the model, including an echo of the source."""

import pytest
from alembic.migration import MigrationContext
from alembic.operations import Operations
from alembic.script import ScriptDirectory

from tests.support.database import fetch_all, fetch_one, session, update_record
from waijai.app import MIGRATIONS_DIRECTORY
from waijai.models.guide_entry import GuideEntry
from waijai.models.message import Message
from waijai.models.recommendation_reason import RecommendationReason


def run_cache_migration():
    revisions = ScriptDirectory(str(MIGRATIONS_DIRECTORY)).walk_revisions()
    (revision,) = (item for item in revisions if "untranslated_cache_entries" in item.path)
    with Operations.context(MigrationContext.configure(session.connection())):
        revision.module.upgrade()


@pytest.mark.parametrize(
    ("model", "column"), [(Message, "translations"), (GuideEntry, "allergies_translations")]
)
def test_only_entries_in_another_script_are_deleted(model, column):
    record = fetch_all(model)[0]
    valid_entries = {"my": "မြေပဲ", "ja": "ピーナッツ", "fr": "Cacahuètes", "lo": "15,000"}
    update_record(record, **{column: {"th": "Peanuts", "en": "ถั่วลิสง 5 g"} | valid_entries})

    run_cache_migration()

    assert getattr(fetch_one(model, id=record.id), column) == valid_entries


def test_reasons_that_may_be_echoes_are_deleted():
    session.add(RecommendationReason(input_hash="1", text="near you"))
    session.add(RecommendationReason(input_hash="2", text="อยู่ใกล้คุณ"))
    session.commit()

    run_cache_migration()

    assert [reason.text for reason in fetch_all(RecommendationReason)] == ["อยู่ใกล้คุณ"]
