"""The sample data of the development database."""

import pytest

from dev.seed import seed_database
from tests.support.database import fetch_all, fetch_one
from waijai.clock import get_bangkok_date
from waijai.models.pay_statement import PayStatement
from waijai.models.task import Task, TaskCompletion
from waijai.services.overview.overview import load_overview


@pytest.mark.parametrize("seed_time", ["2027-01-11T00:05+07:00", "2027-01-11T23:55+07:00"])
def test_same_tasks_are_done_today_at_any_hour(app, time_machine, seed_time):
    time_machine.move_to(seed_time)

    with app.app_context():
        seed_database()

    completions = fetch_all(TaskCompletion, date=get_bangkok_date())
    done_titles = {fetch_one(Task, id=completion.task_id).title for completion in completions}
    assert done_titles == {"Make breakfast", "Wash school uniforms"}


@pytest.mark.parametrize("seed_time", ["2027-03-01T00:05+07:00", "2027-05-31T23:55+07:00"])
def test_the_sample_hire_has_four_paid_months_on_any_date(app, time_machine, seed_time):
    time_machine.move_to(seed_time)

    with app.app_context():
        seed_database()

    assert len(fetch_all(PayStatement)) == 4


def test_each_week_of_the_overview_has_a_sign_up(app, time_machine):
    time_machine.move_to("2027-01-13T12:00+07:00")

    with app.app_context():
        seed_database()
        weeks = load_overview().weeks

    assert [week for week in weeks if week.family_sign_up_count == 0] == []
