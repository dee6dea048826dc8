import pytest

from waijai.services.common.text_masking import (
    contains_contact_details,
    mask_contact_details,
    mask_display_name,
)


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("Call 080-000-0000 now", "Call ••• now"),
        ("call0800000000", "call•••"),
        ("โทร๐๘๐-๐๐๐-๐๐๐๐ค่ะ", "โทร•••ค่ะ"),
        ("+66 (80) 000 0000", "•••"),
        ("66800000000", "•••"),
        ("0 8 0 0 0 0 0 0 0 0", "•••"),
        ("080\u2013000\u20130000", "•••"),
        ("080\u2011000\u20110000", "•••"),
        ("電話は080\uff0d000\uff0d0000です", "電話は•••です"),
        ("090\u30fc1234\u30fc5678", "•••"),
        ("080\u200b000\u200b0000", "•••"),
        ("၀၉ ၇၉၁ ၂၃၄ ၅၆၇", "•••"),
        ("020 5555 1234", "•••"),
        ("(415) 555-0100", "•••"),
        ("06.39.98.12.34", "•••"),
        ("+49 151 23456789", "•••"),
        ("15000 baht, 0800000000 or 0810000000", "15000 baht, ••• or •••"),
    ],
)
def test_phone_number_is_masked(text, expected_text):
    assert mask_contact_details(text) == expected_text


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("Write to mali@example.com.", "Write to •••."),
        ("mali@example.de", "•••"),
        ("See https://example.com/mali", "See •••"),
        ("example.com/mali", "•••"),
        ("www.example.de.", "•••."),
        ("ดูที่example.comค่ะ", "ดูที่•••ค่ะ"),
    ],
)
def test_address_is_masked(text, expected_text):
    assert mask_contact_details(text) == expected_text


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("LINE ID mali_92", "LINE ID •••"),
        ("ไลน์: mali92 ค่ะ", "ไลน์: ••• ค่ะ"),
        ("ไอดีไลน์ mali_2533", "ไอดีไลน์ •••"),
        ("WhatsApp: mali_2533", "WhatsApp: •••"),
        ("Her Line: malisuk", "Her Line: •••"),
        ("my line is mali2533", "my line is •••"),
        ("Facebook Messenger: malisuk", "Facebook Messenger: •••"),
        ("微信号\uff1amalisuk", "微信号\uff1a•••"),
        ("Find @mali92", "Find •••"),
    ],
)
def test_messaging_id_is_masked(text, expected_text):
    assert mask_contact_details(text) == expected_text


@pytest.mark.parametrize(
    "text",
    [
        "Thida is wonderful, for 15000-16000 baht. Bottom line: hire her",
        "15,000 บาท 2027-02-01",
        "01-12-2027",
        "20 500 - 25 500",
        "18000 20000 22000",
        "From 2024-2026, 8:00-17:00",
        "Her online ideas helped",
        "She answers on WhatsApp every day",
        "She is kind.It was easy.To be fair",
        "Always there @8am",
    ],
)
def test_ordinary_text_is_unchanged(text):
    assert mask_contact_details(text) == text


@pytest.mark.parametrize(("text", "is_expected"), [("LINE 0800000000", True), ("Emma", False)])
def test_contact_details_are_detected(text, is_expected):
    assert contains_contact_details(text) is is_expected


@pytest.mark.parametrize(
    ("display_name", "text", "expected_text"),
    [
        ("Emma Lee", "Thank you, EMMA LEE", "Thank you, •••"),
        ("Emma Lee", "Emma let me sleep", "Emma let me sleep"),
        ("Ann", "Ann was not annoying", "••• was not annoying"),
        ("มะลิ ศรีสุข", "คุณมะลิศรีสุขใจดี", "คุณ•••ใจดี"),
        ("田中 由紀", "田中由紀さん", "•••さん"),
        ("", "Thank you", "Thank you"),
    ],
)
def test_only_the_whole_display_name_is_masked(display_name, text, expected_text):
    assert mask_display_name(text, display_name) == expected_text
