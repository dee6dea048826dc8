from uuid import UUID

from waijai.api.background_jobs import background_job
from waijai.services.guide_translations import translate_missing_texts


@background_job()
def translate_guide(hire_id: str) -> None:
    translate_missing_texts(UUID(hire_id))
