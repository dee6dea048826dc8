"""Setups of the operations on addresses, sessions and admins' notes."""

from tests.factories.pairs import save_record
from tests.factories.users import AdminFactory
from tests.support.sign_in import get_latest_code
from waijai.models.admin_note import AdminNote
from waijai.models.auth_session import AuthSession
from waijai.services.accounts.email_codes import send_code

NEW_EMAIL = "new-address@example.com"


def create_change_code(app):
    with app.app_context():
        send_code(NEW_EMAIL, "email_change", "en", "127.0.0.1")
    return get_latest_code(app.test_client(), NEW_EMAIL)


def add_change_code(scenario):
    scenario.values |= {"email": NEW_EMAIL, "code": create_change_code(scenario.app)}


def add_session(scenario):
    """The family's session on another phone."""
    scenario.values["session_id"] = save_record(AuthSession(user_id=scenario.family.id)).id


def add_admin_note(scenario):
    note = AdminNote(user_id=scenario.family.id, admin_id=AdminFactory().id, text="Called her")
    scenario.values["note_id"] = save_record(note).id
