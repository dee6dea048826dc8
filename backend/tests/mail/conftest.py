import pytest

from tests.support.smtp_server import Inbox, create_mailer, run_smtp_server
from waijai.services.notifications.notifications import create_notification
from waijai.transactions import transaction


@pytest.fixture(autouse=True)
def clock(time_machine):
    """A clock that is stopped at noon in Bangkok."""
    time_machine.move_to("2027-01-11T05:00:00+00:00", tick=False)
    return time_machine


@pytest.fixture
def inbox(replace_adapters):
    inbox = Inbox()
    with run_smtp_server(inbox) as port:
        replace_adapters(mailer=create_mailer(port))
        yield inbox


@pytest.fixture
def notify(app):
    def send_notification(user, kind, actor=None, **data):
        with app.app_context(), transaction():
            create_notification(user.id, kind, actor_id=actor and actor.id, data=data)

    return send_notification


@pytest.fixture
def run_job_after(clock, run_job):
    def run_after(minutes):
        clock.shift(minutes * 60)
        run_job("send_notification_mails")

    return run_after
