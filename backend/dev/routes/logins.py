"""Test logins: sign in as a sample account, or create a new one."""

from uuid import uuid4

from apiflask import APIBlueprint
from sqlalchemy import select

from dev.accounts import create_sample_family
from waijai.enums import UiLanguage
from waijai.extensions import db
from waijai.models.user import User
from waijai.schemas.base import Schema
from waijai.schemas.me import SignInResult
from waijai.services.accounts.me import build_me
from waijai.services.accounts.sessions import create_session_token
from waijai.transactions import transaction

blueprint = APIBlueprint("dev_logins", __name__)


class LoginInput(Schema):
    username: str


class FamilyInput(Schema):
    display_name: str = "Anna"
    language: UiLanguage = "en"
    is_subscriber: bool = False
    free_views_used: int = 0


@transaction()
def sign_in_sample_user(user: User) -> SignInResult:
    token = create_session_token(user, "Test login")
    return SignInResult(token=token, me=build_me(user))


@blueprint.post("/logins")
@blueprint.input(LoginInput)
@blueprint.output(SignInResult)
def create_test_login(json_data: LoginInput) -> SignInResult:
    email = f"{json_data.username}@example.com"
    return sign_in_sample_user(db.first_or_404(select(User).filter_by(email=email)))


@blueprint.post("/families")
@blueprint.input(FamilyInput)
@blueprint.output(SignInResult)
def create_test_family(json_data: FamilyInput) -> SignInResult:
    return sign_in_sample_user(create_sample_family(uuid4().hex, **dict(json_data)))
