"""The rules for a name that other users see without an admin's review."""

import unicodedata

import regex
from icu import SpoofChecker

from waijai.errors import InvalidInputError
from waijai.services.common.text_masking import contains_contact_details

# `RESERVED_NAMES` holds the app's label of a deleted account in each interface language, and its
# own name, which is in its label of a user without a name.
RESERVED_NAMES = (
    "Deleted user",
    "ผู้ใช้ที่ลบบัญชีแล้ว",
    "退会したユーザー",
    "已注销用户",
    "Utilisateur supprimé",
    "အကောင့်ဖျက်ထားသူ",
    "ຜູ້ໃຊ້ທີ່ລຶບບັນຊີແລ້ວ",
    "Waijai",
)
IGNORED_CHARACTERS = regex.compile(r"[^\p{Letter}\p{Number}]|\p{Default_Ignorable_Code_Point}")

spoof_checker = SpoofChecker()


def require_acceptable_name(display_name: str) -> None:
    if contains_contact_details(display_name):
        raise _build_name_error("name_has_contact_details", "displayName has contact details")
    if is_reserved_name(display_name):
        raise _build_name_error("name_reserved", "displayName resembles one of RESERVED_NAMES")


def is_reserved_name(display_name: str) -> bool:
    skeleton = _compute_skeleton(display_name)
    return any(_compute_skeleton(name) in skeleton for name in RESERVED_NAMES)


def _compute_skeleton(name: str) -> str:
    """Reduce `name` so that names that look alike are equal, as in Unicode's UTS 39."""
    skeleton = spoof_checker.getSkeleton(0, unicodedata.normalize("NFKC", name).casefold())
    # The skeleton of a capital I is a small L, which case folding has made an i.
    return IGNORED_CHARACTERS.sub("", skeleton.casefold()).replace("i", "l")


def _build_name_error(code: str, message: str) -> InvalidInputError:
    return InvalidInputError(code, message, {"displayName": [message]})
