"""A family and a helper who deal with each other, and the records that operations name."""

from dataclasses import dataclass, field
from datetime import time
from uuid import uuid4

from tests.factories.discovery import create_swipe
from tests.factories.hire_entries import create_expense_request
from tests.factories.household import create_guide_entry, create_reference, create_worked_hire
from tests.factories.interviews import create_interview
from tests.factories.job_posts import create_job_post
from tests.factories.media import create_helper_with_media
from tests.factories.messages import create_text_message
from tests.factories.pairs import (
    create_chat,
    create_hire,
    create_offer,
    create_report,
    create_scheduled_hire,
    save_record,
)
from tests.factories.past_jobs import create_past_job
from tests.factories.users import AdminFactory, FamilyFactory, HelperFactory, SubscriberFactory
from tests.support.database import fetch_one, session, update_record
from tests.support.exports import create_ready_export
from tests.support.sign_in import get_latest_code, obtain_code
from waijai.models.chat import Chat
from waijai.models.helper_profile import HelperProfile
from waijai.models.helper_submission import HelperSubmission
from waijai.models.media_file import MediaFile
from waijai.models.notification import Notification
from waijai.models.profile_view import ProfileView
from waijai.models.swipe import Swipe
from waijai.models.task import Task
from waijai.models.user import User

USER_FACTORIES = {"family": SubscriberFactory, "helper": HelperFactory, "admin": AdminFactory}
# `PRIVATE_TEXT` holds the text of every record that only the pair may read.
PRIVATE_TEXT = "The gate code is on the fridge"


@dataclass
class Scenario:
    """`values` is the argument of `build_request`."""

    app: object
    connect_socket: object
    family: User
    helper: User
    chat: Chat
    values: dict = field(default_factory=dict)
    sockets: dict = field(default_factory=dict)

    def get_socket(self, user):
        if user.id not in self.sockets:
            self.sockets[user.id] = self.connect_socket(user)
        return self.sockets[user.id]

    def get_user(self, role):
        return AdminFactory() if role == "admin" else getattr(self, role)

    def get_other_user(self, role):
        return self.helper if role == "family" else self.family


def create_scenario(app, connect_socket, role, *setups):
    family = SubscriberFactory()
    helper = session.get_one(User, create_helper_with_media(app).id)
    chat = create_chat(family, helper)
    scenario = Scenario(app, connect_socket, family, helper, chat)
    create_swipe(family, helper, "like")
    save_record(ProfileView(family_id=family.id, helper_id=helper.id))
    notification = save_record(
        Notification(
            user_id=family.id, actor_id=helper.id, kind="message", data={"text": PRIVATE_TEXT}
        )
    )
    scenario.values = {
        "user_id": scenario.get_other_user(role).id,
        "helper_id": helper.id,
        "chat_id": chat.id,
        "message_id": create_text_message(chat, helper.id, PRIVATE_TEXT).id,
        "job_post_id": create_job_post(family).id,
        "notification_id": notification.id,
        "video_id": fetch_one(MediaFile, owner_id=helper.id, purpose="profile_video").id,
        "document_id": fetch_one(MediaFile, owner_id=helper.id, purpose="profile_document").id,
    }
    for setup in setups:
        setup(scenario)
    return scenario


def add_export(scenario):
    for user in (scenario.family, scenario.helper):
        create_ready_export(scenario.app, user)


def add_interview(scenario):
    """The family's proposal."""
    scenario.values["interview_id"] = create_interview(scenario.chat).id


def add_offer(scenario):
    """The family's open offer."""
    scenario.values["offer_id"] = create_offer(scenario.chat, notes=PRIVATE_TEXT).id


def add_hire(scenario):
    hire = create_hire(scenario.chat)
    task = Task(
        hire_id=hire.id,
        title=PRIVATE_TEXT,
        category="other",
        recurrence="daily",
        due_time=time(9),
        created_by=scenario.family.id,
    )
    scenario.values |= {"hire_id": hire.id, "task_id": save_record(task).id}


def add_expense_request(scenario):
    """The helper's claim, in a hire with a calendar."""
    hire = create_scheduled_hire(scenario.chat)
    scenario.values |= {"hire_id": hire.id, "entry_id": create_expense_request(hire).id}


def add_past_job(scenario):
    scenario.values["job_id"] = create_past_job(scenario.helper).id


def add_guide_entry(scenario):
    hire = create_hire(scenario.chat)
    entry = create_guide_entry(hire, text=PRIVATE_TEXT)
    scenario.values |= {"hire_id": hire.id, "entry_id": entry.id}


def add_empty_guide(scenario):
    scenario.values |= {"hire_id": create_hire(scenario.chat).id, "entry_id": uuid4()}


def add_worked_hire(scenario):
    scenario.values["hire_id"] = create_worked_hire(scenario.chat).id


def add_reference(scenario):
    """The family's published reference of the helper, who has not written hers."""
    hire = create_worked_hire(scenario.chat)
    reference = create_reference(hire, scenario.family.id)
    scenario.values |= {"hire_id": hire.id, "reference_id": reference.id}


def add_ringing_call(scenario):
    """The family calls the helper."""
    scenario.values["call_id"] = call_id = str(uuid4())
    payload = {"callId": call_id, "chatId": str(scenario.chat.id)}
    # A callee without a socket is unreachable.
    scenario.get_socket(scenario.helper)
    scenario.get_socket(scenario.family).emit("call.invite", payload)


def add_active_call(scenario):
    add_ringing_call(scenario)
    scenario.get_socket(scenario.helper).emit("call.accept", {"callId": scenario.values["call_id"]})


def add_recommendation(scenario):
    """Return the helper to the feed, so that she is recommended."""
    session.delete(fetch_one(Swipe, family_id=scenario.family.id))
    session.commit()


def add_pending_review(scenario):
    update_record(fetch_one(HelperProfile, user_id=scenario.helper.id), verify_status="pending")
    update_record(fetch_one(HelperSubmission, helper_id=scenario.helper.id), status="pending")


def add_report(scenario):
    report = create_report(HelperFactory(), scenario.family, job_post_text="A post")
    scenario.values["report_id"] = report.id


def add_free_tier_family(scenario):
    scenario.values["user_id"] = FamilyFactory().id


def add_sign_in_code(scenario):
    email = scenario.family.email
    scenario.values |= {"email": email, "code": obtain_code(scenario.app.test_client(), email)}


def add_deletion_code(scenario):
    client, email = scenario.app.test_client(), scenario.family.email
    client.post("/auth/deletion/request", json={"email": email})
    scenario.values |= {"email": email, "code": get_latest_code(client, email)}
