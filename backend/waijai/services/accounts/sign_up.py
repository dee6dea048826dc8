"""Creates accounts."""

from sqlalchemy import select

from waijai.clock import get_current_time
from waijai.errors import ConflictError
from waijai.extensions import db
from waijai.models.family_profile import FamilyProfile
from waijai.models.helper_profile import HelperProfile
from waijai.models.user import User
from waijai.schemas.auth import SignUpInput
from waijai.services.accounts.carry_over import carry_over_deleted_accounts
from waijai.services.accounts.email_codes import lock_email
from waijai.services.accounts.recoveries import find_pending_recovery
from waijai.transactions import transaction


def find_user_by_email(email: str) -> User | None:
    return db.session.scalar(select(User).filter_by(email=email))


def create_member(email: str, sign_up: SignUpInput) -> User:
    """Add a family or helper with an empty profile. The caller holds `lock_email`."""
    user = User(
        email=email,
        role=sign_up.role,
        ui_lang=sign_up.ui_lang,
        chat_lang=sign_up.chat_lang,
        terms_accepted_at=get_current_time(),
    )
    db.session.add(user)
    db.session.flush()

    profile_model = FamilyProfile if user.role == "family" else HelperProfile
    db.session.add(profile_model(user_id=user.id))
    carry_over_deleted_accounts(user, email)
    return user


@transaction()
def create_admin_user(email: str) -> None:
    lock_email(email)
    if (user := find_user_by_email(email)) is not None:
        raise ConflictError("email_taken", f"email={email} already has a {user.role} account")
    if find_pending_recovery(email=email) is not None:
        raise ConflictError("email_taken", f"email={email} is the address of a pending recovery")
    db.session.add(User(email=email, role="admin", ui_lang="en", chat_lang="en"))
