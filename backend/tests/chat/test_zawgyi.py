import pytest

from waijai.services.common.zawgyi import convert_zawgyi


# The detector rates the first five as Zawgyi.
@pytest.mark.parametrize(
    "text", ["မဥ္ဇူ", "ဘာသာစကား", "ရမလား။", "မိသားစု၏", "ဤနေရာ၌", "မင်္ဂလာပါ", "ကျွန်ုပ် ၁၅၀၀၀ baht"]
)
def test_well_formed_unicode_is_unchanged(text):
    assert convert_zawgyi(text) == text


@pytest.mark.parametrize(
    ("zawgyi_text", "expected_text"),
    [
        ("ေနေကာင္းလား", "နေကောင်းလား"),
        ("ကၽြန္မ", "ကျွန်မ"),
        ("ဟုတ္တယ္", "ဟုတ်တယ်"),
        ("ဘယ္မွာလဲ", "ဘယ်မှာလဲ"),
    ],
)
def test_zawgyi_is_converted(zawgyi_text, expected_text):
    assert convert_zawgyi(zawgyi_text) == expected_text
