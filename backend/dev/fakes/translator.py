from waijai.adapters.interfaces import AdapterUnavailableError
from waijai.enums import Language


class FakeTranslator:
    """Prefixes the text with the target language code."""

    def __init__(self) -> None:
        self.is_failing = False
        self.call_count = 0

    def translate_text(self, text: str, target_language: Language) -> str:
        self.call_count += 1
        if self.is_failing:
            raise AdapterUnavailableError("FakeTranslator.is_failing is set")
        return f"[{target_language}] {text}"

    def generate_recommendation_reason(self, facts: list[str], language: Language) -> str:
        return self.translate_text(", ".join(facts), language)
