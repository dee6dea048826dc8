"""Reports in the queue, an automatic suspension, a past warning and a block."""

from datetime import timedelta

from dev.accounts import create_sample_family, get_sample_user_id
from waijai.clock import get_current_time
from waijai.enums import ReportReason
from waijai.extensions import db
from waijai.models.audit_entry import AuditEntry
from waijai.models.block import Block
from waijai.models.report import Report
from waijai.models.user import User
from waijai.schemas.reports import EvidenceMessage
from waijai.services.accounts.user_summaries import load_user_summary
from waijai.services.safety.suspensions import suspend_user

# Each line is (is_from_target, text).
DEPOSIT_CONVERSATION = [
    (False, "Hello! Are you free for an interview on Saturday?"),
    (True, "Yes. Please send ฿5,000 first to hold my place."),
    (False, "We would like to meet before we pay anything."),
    (True, "Another family is waiting. Transfer it today, please."),
]
PASSPORT_CONVERSATION = [
    (True, "You can start on Monday. I will keep your passport while you work here."),
    (False, "ขอเก็บพาสปอร์ตไว้เองได้ไหมคะ"),
    (True, "No. That is the rule in my house."),
]


def seed_safety() -> None:
    victor = create_sample_family("victor", "Victor", district="1004")
    victor.created_at -= timedelta(days=45)

    add_report("yuki", "noy", "fraud", 31, "Asked for a deposit.", DEPOSIT_CONVERSATION)
    add_report("ploy", "noy", "fraud", 9, "ขอให้โอนเงินมัดจำก่อนนัดเจอ")
    add_report("claire", "noy", "fake_profile", 2, "The person on the call was someone else.")
    suspend_user(db.session.get_one(User, get_sample_user_id("noy")), admin=None)

    add_report("som", "victor", "unsafe_behaviour", 5, "เขาจะเก็บพาสปอร์ต", PASSPORT_CONVERSATION)
    warned_report = add_report("malee", "victor", "harassment", 290, "ส่งข้อความตอนดึกหลายครั้ง")
    warned_report.status = "actioned"
    warned_report.decision = "warn"
    warned_report.closed_at = warned_report.created_at + timedelta(hours=3)
    db.session.add(
        AuditEntry(
            admin_id=get_sample_user_id("admin"),
            action="user_warned",
            target_user_id=warned_report.target_user_id,
            created_at=warned_report.closed_at,
        )
    )

    db.session.add(
        Block(
            blocker_id=get_sample_user_id("mali"),
            blocked_id=get_sample_user_id("victor"),
            blocked_name="Victor",
        )
    )


def add_report(
    reporter_username: str,
    target_username: str,
    reason: ReportReason,
    age_hours: int,
    details: str,
    conversation: list[tuple[bool, str]] | None = None,
) -> Report:
    created_at = get_current_time() - timedelta(hours=age_hours)
    evidence = [
        EvidenceMessage(
            kind="text",
            is_from_target=is_from_target,
            text=text,
            sent_at=created_at - timedelta(minutes=30 - 4 * index),
        ).model_dump(mode="json")
        for index, (is_from_target, text) in enumerate(conversation or [])
    ]
    report = Report(
        reporter_id=get_sample_user_id(reporter_username),
        target_user_id=get_sample_user_id(target_username),
        reason=reason,
        details=details,
        evidence=evidence,
        target_name=load_user_summary(get_sample_user_id(target_username)).display_name,
        created_at=created_at,
    )
    db.session.add(report)
    return report
