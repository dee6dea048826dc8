"""Tells a family of new helpers, and a helper of new job posts, that fit the saved filters."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.dialects.postgresql import insert

from waijai.clock import BANGKOK_TIME_ZONE, get_current_time
from waijai.extensions import db
from waijai.models.helper_profile import HelperProfile
from waijai.models.job_post import JobPost
from waijai.models.match_alert import MatchAlert
from waijai.models.swipe import Swipe
from waijai.models.user import User
from waijai.schemas.feed import FeedFilters
from waijai.schemas.job_posts import JobBoardFilters
from waijai.schemas.match_alerts import MatchAlertResponse
from waijai.services.discovery.feed_filters import build_filter_conditions
from waijai.services.discovery.helper_cards import FEED_CONDITION
from waijai.services.discovery.job_board import build_board_conditions, build_board_statement
from waijai.services.notifications.notifications import create_notification
from waijai.transactions import transaction

MIN_NOTIFICATION_INTERVAL = timedelta(days=1)
BANGKOK_DAYTIME_HOURS = range(8, 21)
# More matches are stored than compared, so an old one that moves up the list is not taken for new.
KNOWN_MATCH_COUNT = 200
COMPARED_MATCH_COUNT = 20

Filters = FeedFilters | JobBoardFilters


def load_match_alert(user: User) -> MatchAlertResponse:
    filters = db.session.scalar(select(MatchAlert.filters).filter_by(user_id=user.id))
    return MatchAlertResponse(
        helper_filters=filters if user.role == "family" else None,
        job_filters=filters if user.role == "helper" else None,
    )


@transaction()
def enable_match_alert(user: User, filters: Filters) -> MatchAlertResponse:
    """Replace the user's alert. What already fits `filters` causes no notification."""
    values = {
        "filters": filters.model_dump(mode="json"),
        "known_ids": _list_known_ids(user.id, filters),
    }
    statement = insert(MatchAlert).values(user_id=user.id, **values)
    db.session.execute(statement.on_conflict_do_update(index_elements=["user_id"], set_=values))
    return load_match_alert(user)


@transaction()
def disable_match_alert(user: User) -> MatchAlertResponse:
    statement = update(MatchAlert).filter_by(user_id=user.id).values(filters=None, known_ids=[])
    db.session.execute(statement)
    return load_match_alert(user)


def send_match_notifications() -> None:
    if get_current_time().astimezone(BANGKOK_TIME_ZONE).hour not in BANGKOK_DAYTIME_HOURS:
        return
    for user_id in db.session.scalars(
        select(MatchAlert.user_id).where(*_build_due_conditions())
    ).all():
        with transaction():
            _notify_of_new_matches(user_id)


def _build_due_conditions() -> list[ColumnElement[bool]]:
    latest_time = get_current_time() - MIN_NOTIFICATION_INTERVAL
    return [
        MatchAlert.filters.is_not(None),
        MatchAlert.notified_at.is_(None) | (MatchAlert.notified_at <= latest_time),
        User.id == MatchAlert.user_id,
        User.status == "active",
    ]


def _notify_of_new_matches(user_id: UUID) -> None:
    statement = select(MatchAlert, User.role).where(User.id == user_id, *_build_due_conditions())
    row = db.session.execute(statement.with_for_update(of=MatchAlert)).one_or_none()
    if row is None:
        return
    alert, is_family = row.MatchAlert, row.role == "family"
    filters = (FeedFilters if is_family else JobBoardFilters).model_validate(alert.filters)
    match_ids = _list_newest_match_ids(user_id, filters)
    if set(match_ids[:COMPARED_MATCH_COUNT]) - set(alert.known_ids):
        alert.known_ids, alert.notified_at = _list_known_ids(user_id, filters), get_current_time()
        create_notification(user_id, "helpers_matched" if is_family else "jobs_matched")


def _list_known_ids(user_id: UUID, filters: Filters) -> list[UUID]:
    """Include the helpers whom a family has swiped, since it can return them to its feed."""
    swiped_ids = db.session.scalars(select(Swipe.helper_id).filter_by(family_id=user_id))
    return [*swiped_ids, *_list_newest_match_ids(user_id, filters)]


def _list_newest_match_ids(user_id: UUID, filters: Filters) -> list[UUID]:
    if isinstance(filters, FeedFilters):
        statement = (
            select(HelperProfile.user_id)
            .where(FEED_CONDITION, *build_filter_conditions(filters))
            .order_by(HelperProfile.reviewed_at.desc(), HelperProfile.user_id.desc())
            .params(family_id=user_id)
        )
    else:
        statement = (
            build_board_statement(user_id)
            .with_only_columns(JobPost.id)
            .where(*build_board_conditions(filters))
            .order_by(JobPost.created_at.desc(), JobPost.id.desc())
        )
    statement = statement.limit(KNOWN_MATCH_COUNT).execution_options(needs_custom_plan=True)
    return list(db.session.scalars(statement))
