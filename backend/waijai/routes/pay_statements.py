from apiflask import APIBlueprint

from waijai.api.authorization import MEMBER_ROLES, load_resource, require_role
from waijai.models.hire import Hire
from waijai.models.user import User
from waijai.schemas.pay_statements import (
    PaidAmountInput,
    PaymentInput,
    PayStatementPage,
    PayStatementQuery,
    PayStatementResponse,
    ReceivedAmountInput,
)
from waijai.services.hires import pay_statement_lists, payments
from waijai.services.hires.hires import get_party_hire
from waijai.services.hires.payments import LockedStatement

blueprint = APIBlueprint("pay_statements", __name__)


@blueprint.get("/hires/<uuid:hire_id>/statements")
@require_role(*MEMBER_ROLES)
@load_resource(get_party_hire)
@blueprint.input(PayStatementQuery, location="query")
@blueprint.output(PayStatementPage)
def list_pay_statements(_user: User, hire: Hire, query_data: PayStatementQuery) -> PayStatementPage:
    return pay_statement_lists.list_statements(hire, query_data)


@blueprint.put("/hires/<uuid:hire_id>/statements/<month>/payment")
@require_role("family")
@load_resource(payments.lock_statement)
@blueprint.input(PaymentInput)
@blueprint.output(PayStatementResponse)
def record_payment(
    _user: User, locked: LockedStatement, json_data: PaymentInput
) -> PayStatementResponse:
    return payments.record_payment(locked, json_data)


@blueprint.put("/hires/<uuid:hire_id>/statements/<month>/paid-amount")
@require_role("family")
@load_resource(payments.lock_statement)
@blueprint.input(PaidAmountInput)
@blueprint.output(PayStatementResponse)
def correct_paid_amount(
    _user: User, locked: LockedStatement, json_data: PaidAmountInput
) -> PayStatementResponse:
    return payments.correct_paid_amount(locked, json_data.paid_thb)


@blueprint.put("/hires/<uuid:hire_id>/statements/<month>/received-amount")
@require_role("helper")
@load_resource(payments.lock_statement)
@blueprint.input(ReceivedAmountInput)
@blueprint.output(PayStatementResponse)
def record_received_amount(
    _user: User, locked: LockedStatement, json_data: ReceivedAmountInput
) -> PayStatementResponse:
    return payments.record_received_amount(locked, json_data.received_thb)


@blueprint.put("/hires/<uuid:hire_id>/statements/<month>/leave-bonus")
@require_role("family")
@load_resource(payments.lock_statement)
@blueprint.output(PayStatementResponse)
def add_leave_bonus(_user: User, locked: LockedStatement) -> PayStatementResponse:
    return payments.add_leave_bonus(locked)
