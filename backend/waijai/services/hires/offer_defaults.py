"""The values with which the form of a first offer starts."""

from datetime import time

from sqlalchemy import select

from waijai.employment.rates import compute_hours_per_day
from waijai.extensions import db
from waijai.models.chat import Chat
from waijai.models.helper_profile import HelperProfile
from waijai.models.job_post import JobPost
from waijai.schemas.offers import OfferDefaults


def find_open_job_post(chat: Chat) -> JobPost | None:
    """Return the post that the chat is about or, if it is about none, the family's newest."""
    statement = select(JobPost).filter_by(family_id=chat.family_id, status="open")
    if chat.job_post_id is not None:
        statement = statement.filter_by(id=chat.job_post_id)
    return db.session.scalar(statement.order_by(JobPost.created_at.desc()).limit(1))


def build_offer_defaults(chat: Chat) -> OfferDefaults:
    """Take the helper's salary, within the post's range. The post's housing precedes hers."""
    post = find_open_job_post(chat)
    profile = db.session.get(HelperProfile, chat.helper_id)
    salary_thb = profile.salary_thb if profile else None
    if post is not None:
        salary_thb = min(max(salary_thb or 0, post.salary_min), post.salary_max)
    choices = [record.live_in for record in (post, profile) if record is not None]
    return OfferDefaults(
        salary_thb=salary_thb,
        live_in=next((choice == "yes" for choice in choices if choice in ("yes", "no")), None),
        start_date=post.start_date if post else None,
        weekdays=post.weekdays if post and post.weekdays else None,
        start_time=post.start_time if post else None,
        hours_per_day=_compute_post_hours(post) if post else None,
    )


def _compute_post_hours(post: JobPost) -> int | None:
    if post.start_time is None or post.end_time is None:
        return None
    return compute_hours_per_day(
        time.fromisoformat(post.start_time), time.fromisoformat(post.end_time)
    )
