from apiflask import APIBlueprint

from waijai.api.authorization import require_role
from waijai.models.user import User
from waijai.schemas.subscriptions import ReceiptInput, SubscriptionResponse
from waijai.services.accounts.subscriptions import build_subscription_response, redeem_receipt

blueprint = APIBlueprint("subscriptions", __name__)


@blueprint.get("/subscription")
@require_role("family")
@blueprint.output(SubscriptionResponse)
def get_subscription(user: User) -> SubscriptionResponse:
    return build_subscription_response(user.id)


@blueprint.put("/subscription")
@require_role("family")
@blueprint.input(ReceiptInput)
@blueprint.output(SubscriptionResponse)
def submit_receipt(user: User, json_data: ReceiptInput) -> SubscriptionResponse:
    """Verifies the receipt with the store and stores the result."""
    redeem_receipt(user.id, json_data.receipt)
    return build_subscription_response(user.id)
