from contextlib import contextmanager

from sqlalchemy import select, update

from tests.factories.users import FamilyFactory
from waijai.events import enqueue_job, publish_event, run_after_commit
from waijai.extensions import db, socketio
from waijai.models.user import User
from waijai.schemas.me import MeUpdatedEvent
from waijai.transactions import transaction


def test_event_is_sent_after_commit(app, connect_socket):
    family = FamilyFactory()
    socket = connect_socket(family)

    with app.app_context():
        publish_event(family.id, MeUpdatedEvent())
        events_before_commit = socket.get_events("me.updated")
        db.session.commit()

    assert events_before_commit == []
    assert socket.get_events("me.updated") == [{}]


def test_event_for_an_empty_list_of_rooms_reaches_no_one(app, connect_socket):
    socket = connect_socket(FamilyFactory())

    with app.app_context():
        publish_event([], MeUpdatedEvent())
        db.session.commit()

    assert socket.get_events("me.updated") == []


def test_rollback_emits_nothing(app, connect_socket):
    family = FamilyFactory()
    socket = connect_socket(family)

    with app.app_context():
        publish_event(family.id, MeUpdatedEvent())
        db.session.rollback()
        db.session.commit()

    assert socket.get_events("me.updated") == []


def test_savepoint_release_enqueues_nothing(app, adapters):
    with app.app_context():
        enqueue_job("example_job")
        db.session.begin_nested().commit()

        assert adapters.job_queue.pending_jobs == []


def test_failing_callback_does_not_stop_later_ones(app, adapters):
    with app.app_context():
        run_after_commit(lambda: 1 / 0)
        enqueue_job("example_job", "argument")
        db.session.commit()

    assert adapters.job_queue.pending_jobs == [("example_job", ("argument",))]


def test_callback_runs_after_the_connection_is_released(app):
    connection_counts = []

    with app.app_context():
        db.session.execute(select(1))
        run_after_commit(lambda: connection_counts.append(db.engine.pool.checkedout()))
        db.session.commit()

    assert connection_counts == [0]


def test_rollback_after_an_earlier_commit_enqueues_nothing(app, adapters):
    with app.app_context():
        db.session.execute(select(1))
        db.session.commit()
        enqueue_job("example_job")
        db.session.rollback()

    assert adapters.job_queue.pending_jobs == []


def test_failing_publish_does_not_fail_the_commit(app, monkeypatch):
    @contextmanager
    def fail_at_exit():
        yield
        raise OSError("the publish failed")

    family = FamilyFactory(ui_lang="en")
    monkeypatch.setattr(socketio.server.manager, "batch_publishes", fail_at_exit)

    with app.app_context():
        with transaction():
            db.session.execute(update(User).values(ui_lang="th"))
            publish_event(family.id, MeUpdatedEvent())

        assert db.session.scalar(select(User.ui_lang)) == "th"
