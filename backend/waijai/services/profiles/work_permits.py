"""Reminds helpers that a work permit expires."""

from datetime import timedelta

from sqlalchemy import select, update

from waijai.clock import get_bangkok_date
from waijai.extensions import db
from waijai.models.helper_profile import HelperProfile
from waijai.models.user import User
from waijai.services.notifications.notifications import create_notification
from waijai.transactions import transaction

REMINDER_LEAD_TIME = timedelta(days=30)


@transaction()
def send_permit_reminders() -> None:
    """Notify each helper once per expiry date."""
    expires_on = HelperProfile.work_permit_expires_on
    statement = (
        update(HelperProfile)
        .where(
            expires_on <= get_bangkok_date() + REMINDER_LEAD_TIME,
            HelperProfile.permit_reminder_expires_on.is_distinct_from(expires_on),
            HelperProfile.user_id.in_(select(User.id).filter_by(status="active")),
        )
        .values(permit_reminder_expires_on=expires_on)
        .returning(HelperProfile.user_id, expires_on)
    )
    for helper_id, expiry_date in db.session.execute(statement).all():
        data = {"expiresOn": str(expiry_date)}
        create_notification(helper_id, "work_permit_expiring", data=data)
