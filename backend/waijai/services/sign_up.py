"""Creates accounts."""

from sqlalchemy import func, select, update

from waijai.clock import get_current_time
from waijai.errors import ConflictError
from waijai.extensions import db
from waijai.models.family_profile import FamilyProfile
from waijai.models.helper_profile import HelperProfile
from waijai.models.report import Report
from waijai.models.user import User
from waijai.schemas.auth import SignUpInput
from waijai.services.email_codes import lock_email
from waijai.services.keyed_hashes import compute_keyed_hash


def find_user_by_email(email: str) -> User | None:
    return db.session.scalar(select(User).filter_by(email=email))


def create_member(email: str, sign_up: SignUpInput) -> User:
    """Add a family or helper with an empty profile. The caller holds `lock_email` and commits."""
    user = User(
        email=email,
        role=sign_up.role,
        ui_lang=sign_up.ui_lang,
        chat_lang=sign_up.chat_lang,
        terms_accepted_at=get_current_time(),
    )
    db.session.add(user)
    db.session.flush()

    email_hash = compute_keyed_hash("email", email)
    if user.role == "family":
        db.session.add(
            FamilyProfile(user_id=user.id, free_views_used=_count_used_free_views(email_hash))
        )
    else:
        db.session.add(HelperProfile(user_id=user.id))
    for deleted_user in db.session.scalars(select(User).filter_by(email_hash=email_hash)).all():
        _transfer_moderation_state(deleted_user, user)
    return user


def create_admin_user(email: str) -> None:
    lock_email(email)
    if (user := find_user_by_email(email)) is not None:
        raise ConflictError("email_taken", f"email={email} already has a {user.role} account")
    db.session.add(User(email=email, role="admin", ui_lang="en", chat_lang="en"))
    db.session.commit()


def _count_used_free_views(email_hash: str) -> int:
    statement = select(func.max(FamilyProfile.free_views_used)).join(User)
    return db.session.scalar(statement.where(User.email_hash == email_hash)) or 0


def _transfer_moderation_state(deleted_user: User, new_user: User) -> None:
    """Move open reports and a suspension, so that deleting an account does not clear them."""
    open_report_ids = db.session.scalars(
        update(Report)
        .filter_by(target_user_id=deleted_user.id, status="open")
        .values(target_user_id=new_user.id)
        .returning(Report.id)
    ).all()
    source = deleted_user.suspension_source
    if source == "admin" or (source == "automatic" and open_report_ids):
        new_user.status = "suspended"
        new_user.suspension_source = source
    deleted_user.suspension_source = None
