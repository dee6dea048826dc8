import pytest

from waijai.services.text_masking import mask_private_details


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("Call 080-000-0000 now", "Call ••• now"),
        ("โทร๐๘๐-๐๐๐-๐๐๐๐ค่ะ", "โทร•••ค่ะ"),
        ("+66 (80) 000 0000", "•••"),
        ("080\u2013000\u20130000", "•••"),
        ("電話は080\uff0d000\uff0d0000です", "電話は•••です"),
        ("080\u200b000\u200b0000", "•••"),
        ("Write to mali@example.com.", "Write to •••."),
        ("See https://example.com/mali", "See •••"),
        ("example.com/mali", "•••"),
        ("LINE ID mali_92", "•••"),
        ("ไลน์: mali92 ค่ะ", "••• ค่ะ"),
        ("Find @mali92", "Find •••"),
    ],
)
def test_contact_detail_is_masked(text, expected_text):
    assert mask_private_details(text, []) == expected_text


@pytest.mark.parametrize(
    "text", ["15,000 บาท 2027-02-01", "From 2024-2026, 8:00-17:00", "Her online ideas helped"]
)
def test_ordinary_text_is_unchanged(text):
    assert mask_private_details(text, []) == text


@pytest.mark.parametrize(
    ("display_name", "text", "expected_text"),
    [
        ("Emma Lee", "Emma LEE let me sleep", "Emma ••• let me sleep"),
        ("มะลิ ศรีสุข", "คุณมะลิศรีสุขใจดี", "คุณมะลิ•••ใจดี"),
        ("田中 由紀", "田中さんは親切です", "•••さんは親切です"),
        ("Emma Lee-Jones", "Mrs Jones is kind", "Mrs ••• is kind"),
        ("Emma (Lee)", "Mrs Lee is kind", "Mrs ••• is kind"),
        ("エマ・スミス", "スミスさんは親切です", "•••さんは親切です"),
        ("김 민수", "김 민수 씨와 김 사장님의 김치", "••• 씨와 ••• 사장님의 김치"),
        ("엠마 스미스", "엠마 스미스 씨", "엠마 ••• 씨"),
        ("The Lee Family", "A kind family", "A kind family"),
    ],
)
def test_only_the_surname_is_masked(display_name, text, expected_text):
    assert mask_private_details(text, [display_name]) == expected_text


@pytest.mark.parametrize(
    ("display_name", "text", "expected_text"),
    [
        ("田中由紀", "田中さんは親切です", "•••さんは親切です"),
        ("田中由紀", "田中由紀さん", "•••さん"),
        ("佐々木ゆき", "佐々木ゆきさん", "•••ゆきさん"),
        ("林ゆき", "林さんは親切です", "•••さんは親切です"),
        ("高小明", "高太太让我很高兴", "•••太太让我很高兴"),
        ("김민수", "김민수 씨와 김 사장님의 김치", "••• 씨와 ••• 사장님의 김치"),
        ("EmmaClarke", "Mrs Clarke, or EmmaClarke", "Mrs •••, or Emma•••"),
        ("emma.clarke", "Mrs Clarke is kind", "Mrs ••• is kind"),
    ],
)
def test_surname_in_a_name_without_spaces_is_masked(display_name, text, expected_text):
    assert mask_private_details(text, [display_name]) == expected_text


@pytest.mark.parametrize("display_name", ["Mali", "น้ำฝน", "မေသူ", "ゆき", ""])
def test_single_name_is_not_masked(display_name):
    assert mask_private_details(f"{display_name}!", [display_name]) == f"{display_name}!"
