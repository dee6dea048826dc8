"""Whether a day log is closed to a user. Its entries, its photos and the export share the rule."""

from sqlalchemy import ColumnElement, and_, exists, or_

from waijai.models.hire import Hire
from waijai.models.log_entry import LogEntry
from waijai.models.media_file import MediaFile
from waijai.services.access.visibility import (
    UserIdExpression,
    build_blocked_condition,
    build_hidden_condition,
)


def build_closed_log_condition(viewer_id: UserIdExpression) -> ColumnElement[bool]:
    """Build the SQL condition that the viewer is the helper of a `Hire` and lost its full guide."""
    return and_(
        Hire.helper_id == viewer_id,
        or_(
            Hire.status == "ended",
            build_blocked_condition(viewer_id, Hire.family_id),
            build_hidden_condition(Hire.family_id, viewer_id),
        ),
    )


def build_closed_photo_condition(viewer_id: UserIdExpression) -> ColumnElement[bool]:
    """Build the SQL condition that a `MediaFile` row is in a log that is closed to the viewer."""
    return exists().where(
        LogEntry.photo_id == MediaFile.id,
        Hire.id == LogEntry.hire_id,
        build_closed_log_condition(viewer_id),
    )
