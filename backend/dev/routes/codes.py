"""Shows the one-time codes that the fake mailer kept."""

from typing import cast

from apiflask import APIBlueprint

from dev.fakes.mailer import FakeMailer
from waijai.context import get_adapters
from waijai.errors import NotFoundError
from waijai.schemas.auth import EmailAddress
from waijai.schemas.base import Schema

blueprint = APIBlueprint("dev_codes", __name__)


class SentCodeQuery(Schema):
    email: EmailAddress


class SentCode(Schema):
    code: str


@blueprint.get("/codes")
@blueprint.input(SentCodeQuery, location="query")
@blueprint.output(SentCode)
def get_sent_code(query_data: SentCodeQuery) -> SentCode:
    code = cast(FakeMailer, get_adapters().mailer).find_latest_code(query_data.email)
    if code is None:
        raise NotFoundError(f"no code was sent to email={query_data.email}")
    return SentCode(code=code)
