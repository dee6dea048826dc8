"""A family and a helper with signed-in clients, and the request bodies that they send."""

from dataclasses import dataclass
from uuid import uuid4

from tests.factories.pairs import create_chat
from tests.factories.users import HelperFactory, SubscriberFactory
from tests.support.clients import ApiClient
from tests.support.database import fetch_one, update_record
from waijai.clock import get_bangkok_date, get_current_time
from waijai.models.chat import Chat
from waijai.models.family_profile import FamilyProfile
from waijai.models.subscription import Subscription
from waijai.models.user import User


@dataclass
class SignedInPair:
    family: User
    helper: User
    chat: Chat
    family_client: ApiClient
    helper_client: ApiClient


def create_signed_in_pair(sign_in):
    family, helper = SubscriberFactory(), HelperFactory()
    chat = create_chat(family, helper)
    return SignedInPair(family, helper, chat, sign_in(family), sign_in(helper))


def revoke_entitlement(family):
    update_record(fetch_one(Subscription, family_id=family.id), status="none")
    update_record(fetch_one(FamilyProfile, user_id=family.id), free_views_used=5)


def build_offer_body(**values):
    return {
        "id": str(uuid4()),
        "salaryThb": 14_000,
        "daysPerWeek": 5,
        "hoursPerDay": 8,
        "liveIn": False,
        "startDate": "2027-02-01",
    } | values


def build_task_body(**values):
    return {
        "id": str(uuid4()),
        "title": "Cook dinner",
        "category": "cooking",
        "recurrence": "daily",
        "dueTime": "16:00",
    } | values


def build_tick_body(**values):
    return {
        "clientId": str(uuid4()),
        "date": get_bangkok_date().isoformat(),
        "isDone": True,
        "tappedAt": get_current_time().isoformat(),
    } | values
