"""Lets a browser test translate one text with the production adapter and its own local stub."""

import dataclasses

from apiflask import APIBlueprint
from flask import current_app
from pydantic import Field

from waijai.adapters.chat_completions import ChatCompletionsTranslator
from waijai.adapters.interfaces import Translator
from waijai.context import get_adapters, get_settings
from waijai.enums import Language
from waijai.schemas.base import Schema

blueprint = APIBlueprint("dev_translator_stubs", __name__)


class TranslatorStubInput(Schema):
    text: str
    port: int = Field(ge=1024, le=65535)


@dataclasses.dataclass(frozen=True)
class TextRoutingTranslator:
    """Other texts keep the default translator, so that parallel tests are unaffected."""

    routed_text: str
    routed_translator: Translator
    default_translator: Translator

    def translate_text(self, text: str, target_language: Language) -> str:
        translator = self.routed_translator if text == self.routed_text else self.default_translator
        return translator.translate_text(text, target_language)

    def generate_recommendation_reason(self, facts: list[str], language: Language) -> str:
        return self.default_translator.generate_recommendation_reason(facts, language)


@blueprint.post("/translator-stubs")
@blueprint.input(TranslatorStubInput)
@blueprint.output({}, status_code=204)
def register_translator_stub(json_data: TranslatorStubInput) -> str:
    stub_settings = get_settings().model_copy(
        update={
            "translator_base_url": f"http://127.0.0.1:{json_data.port}/v1",
            "translator_model": "stub",
            "translator_api_key": None,
        }
    )
    adapters = get_adapters()
    translator = TextRoutingTranslator(
        json_data.text, ChatCompletionsTranslator(stub_settings), adapters.translator
    )
    current_app.extensions["adapters"] = dataclasses.replace(adapters, translator=translator)
    return ""
