import pytest

from waijai.adapters.reply_scripts import is_in_target_script


@pytest.mark.parametrize(
    ("source", "language", "reply"),
    [
        ("Hello", "th", "สวัสดีค่ะ"),
        ("สวัสดีค่ะ", "th", "สวัสดีค่ะ"),
        ("สวัสดีค่ะ", "en", "Hello"),
        ("Buy paracetamol", "zh", "买 paracetamol"),
        ("Coffee", "ja", "コーヒー"),
        ("Thank you", "my", "ကျေးဇူးတင်ပါတယ်"),
        ("Thank you", "vi", "Cảm ơn"),
        ("Thank you", "hi", "धन्यवाद"),
        ("ไป Central Embassy", "th", "ไป Central Embassy"),
        ("ซื้อส้มตำ", "en", "Buy ส้มตำ"),
    ],
)
def test_translation_is_accepted(source, language, reply):
    assert is_in_target_script(reply, source, language)


@pytest.mark.parametrize(
    "source",
    ["15,000", "๑๕๐๐๐", "👍❤️", "OK", "ok!", "5 ml", "Malee", "Emma Clarke", "https://a.example/b"],
)
def test_source_without_words_may_be_repeated(source):
    assert is_in_target_script(source, source, "th")


@pytest.mark.parametrize(
    ("source", "language"),
    [
        ("Could you start on 1 February?", "th"),
        ("Hello", "th"),
        ("Peanuts", "my"),
        ("Thank You", "lo"),
        ("Please buy some ส้มตำ today", "th"),
        ("พรุ่งนี้ฉันจะไป Tesco", "en"),
        ("สวัสดีค่ะ", "lo"),
    ],
)
def test_echo_is_refused(source, language):
    assert not is_in_target_script(source, source, language)


@pytest.mark.parametrize(
    ("source", "reply"),
    [
        ("Good morning", "I cannot translate this."),
        ("Good morning", "ສະບາຍດີ"),
        ("Good morning", "..."),
        ("Good morning", "The usual greeting in that language is สวัสดี"),
        ("OK", "There is nothing to translate."),
    ],
)
def test_reply_in_another_script_is_refused(source, reply):
    assert not is_in_target_script(reply, source, "th")
