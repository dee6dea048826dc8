from waijai.adapters.interfaces import AdapterUnavailableError
from waijai.enums import Language


class FakeTranslator:
    """Prefixes a text with the target language code, and joins the facts of a reason."""

    def __init__(self) -> None:
        self.is_failing = False
        self.call_count = 0

    def translate_text(self, text: str, target_language: Language) -> str:
        self._record_call()
        return f"[{target_language}] {text}"

    def generate_recommendation_reason(self, facts: list[str], language: Language) -> str:
        self._record_call()
        sentence = ", ".join(facts)
        return sentence[0].upper() + sentence[1:]

    def _record_call(self) -> None:
        self.call_count += 1
        if self.is_failing:
            raise AdapterUnavailableError("FakeTranslator.is_failing is set")
