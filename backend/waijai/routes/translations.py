from apiflask import APIBlueprint

from waijai.api.authorization import ALL_ROLES, require_role
from waijai.models.user import User
from waijai.schemas.translations import TranslationInput, TranslationResponse
from waijai.services.translation.translations import translate_record

blueprint = APIBlueprint("translations", __name__)


@blueprint.post("/translations")
@require_role(*ALL_ROLES)
@blueprint.input(TranslationInput)
@blueprint.output(TranslationResponse)
def create_translation(user: User, json_data: TranslationInput) -> TranslationResponse:
    return translate_record(user, json_data)
