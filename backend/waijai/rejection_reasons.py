from typing import Literal

RejectionReason = Literal[
    "name_mismatch", "birth_year_mismatch", "video_unclear", "video_contact_details",
    "face_mismatch", "id_unreadable", "id_not_accepted", "work_permit_missing",
    "background_check_failed", "other",
]  # fmt: skip
