from datetime import date, timedelta
from uuid import uuid4

import factory

from dev.helper_accounts import build_sample_submission
from tests.factories.base import BaseFactory
from tests.support.database import session
from waijai.clock import get_current_time
from waijai.models.family_profile import FamilyProfile
from waijai.models.helper_profile import HelperProfile
from waijai.models.subscription import Subscription
from waijai.models.user import User

USER_ID = factory.LazyAttribute(lambda record: record.user.id)


class FamilyProfileFactory(BaseFactory):
    class Meta:
        model = FamilyProfile
        exclude = ("user",)

    user_id = USER_ID
    display_name = "Emma"
    district = "1039"


class HelperProfileFactory(BaseFactory):
    class Meta:
        model = HelperProfile
        exclude = ("user",)

    user_id = USER_ID
    display_name = "Mali"
    birth_year = 1992
    role_type = "both"
    skills = factory.List(["cleaning"])
    languages = factory.List(["th"])
    experience_years = 5
    salary_thb = 15_000
    live_in = "no"
    district = "1033"
    video_id = factory.LazyFunction(uuid4)
    video_seconds = 30
    id_doc_path = factory.LazyFunction(lambda: f"documents/{uuid4()}.jpg")
    bg_consent = True
    verify_status = "approved"
    submission_number = 1
    reviewed_at = factory.LazyFunction(get_current_time)
    background_checked_on = date(2027, 1, 6)

    @factory.post_generation
    def submitted_at(self, _is_created, submitted_at):
        if self.verify_status != "draft":
            session.add(build_sample_submission(self, submitted_at))
            session.commit()


class SubscriptionFactory(BaseFactory):
    class Meta:
        model = Subscription
        exclude = ("user",)

    family_id = USER_ID
    status = "active"
    period_end = factory.LazyFunction(lambda: get_current_time() + timedelta(days=30))
    external_id = factory.Sequence(lambda number: f"purchase-{number}")


class UserFactory(BaseFactory):
    class Meta:
        model = User
        abstract = True

    email = factory.Sequence(lambda number: f"user{number}@example.com")
    ui_lang = "en"
    chat_lang = "en"


class AdminFactory(UserFactory):
    role = "admin"


class FamilyFactory(UserFactory):
    """A free-tier family. Set profile fields as `profile__free_views_used=5`."""

    role = "family"
    profile = factory.RelatedFactory(FamilyProfileFactory, "user")


class SubscriberFactory(FamilyFactory):
    subscription = factory.RelatedFactory(SubscriptionFactory, "user")


class HelperFactory(UserFactory):
    """An approved helper. Set profile fields as `profile__verify_status="pending"`."""

    role = "helper"
    chat_lang = "th"
    profile = factory.RelatedFactory(HelperProfileFactory, "user")
