from apiflask import APIBlueprint

from waijai.api.authorization import (
    MEMBER_ROLES,
    load_resource,
    require_entitled_user,
    require_role,
)
from waijai.models.chat import Chat
from waijai.models.user import User
from waijai.schemas.base import PageQuery
from waijai.schemas.hires import HireResponse
from waijai.schemas.offers import OfferDefaults, OfferInput, OfferPage, OfferResponse
from waijai.schemas.terms import LabourLaw, TermsDraft, TermsPreview
from waijai.services.access.chat_access import get_member_chat, lock_writable_chat
from waijai.services.access.pairs import Pair
from waijai.services.hires import acceptance, labour_terms, offer_defaults, offer_lists, offers
from waijai.services.hires.offers import LockedOffer, lock_received_offer, lock_sent_offer

blueprint = APIBlueprint("offers", __name__)


@blueprint.get("/labour-law")
@require_role(*MEMBER_ROLES)
@blueprint.output(LabourLaw)
def get_labour_law(_user: User) -> LabourLaw:
    return labour_terms.LABOUR_LAW


@blueprint.post("/terms-preview")
@require_role(*MEMBER_ROLES)
@blueprint.input(TermsDraft)
@blueprint.output(TermsPreview)
def preview_terms(_user: User, json_data: TermsDraft) -> TermsPreview:
    return labour_terms.preview_terms(json_data)


@blueprint.get("/chats/<uuid:chat_id>/offer-defaults")
@require_role("family")
@load_resource(get_member_chat)
@require_entitled_user
@blueprint.output(OfferDefaults)
def get_offer_defaults(_user: User, chat: Chat) -> OfferDefaults:
    return offer_defaults.build_offer_defaults(chat)


@blueprint.get("/chats/<uuid:chat_id>/offers")
@require_role(*MEMBER_ROLES)
@load_resource(get_member_chat)
@require_entitled_user
@blueprint.input(PageQuery, location="query")
@blueprint.output(OfferPage)
def list_chat_offers(_user: User, chat: Chat, query_data: PageQuery) -> OfferPage:
    return offer_lists.list_offers(chat, query_data)


@blueprint.post("/chats/<uuid:chat_id>/offers")
@require_role(*MEMBER_ROLES)
@load_resource(lock_writable_chat)
@blueprint.input(OfferInput)
@blueprint.output(OfferResponse, status_code=201)
def create_offer(_user: User, pair: Pair, json_data: OfferInput) -> OfferResponse:
    return offers.send_offer(pair, json_data)


@blueprint.post("/offers/<uuid:offer_id>/counter")
@require_role(*MEMBER_ROLES)
@load_resource(lock_received_offer)
@blueprint.input(OfferInput)
@blueprint.output(OfferResponse, status_code=201)
def create_counter_offer(_user: User, locked: LockedOffer, json_data: OfferInput) -> OfferResponse:
    return offers.send_counter_offer(locked, json_data)


@blueprint.post("/offers/<uuid:offer_id>/revise")
@require_role(*MEMBER_ROLES)
@load_resource(lock_sent_offer)
@blueprint.input(OfferInput)
@blueprint.output(OfferResponse, status_code=201)
def revise_offer(_user: User, locked: LockedOffer, json_data: OfferInput) -> OfferResponse:
    return offers.send_counter_offer(locked, json_data)


@blueprint.post("/offers/<uuid:offer_id>/accept")
@require_role(*MEMBER_ROLES)
@load_resource(lock_received_offer)
@blueprint.output(HireResponse)
def accept_offer(_user: User, locked: LockedOffer) -> HireResponse:
    return acceptance.accept_offer(locked)


@blueprint.post("/offers/<uuid:offer_id>/decline")
@require_role(*MEMBER_ROLES)
@load_resource(lock_received_offer)
@blueprint.output(OfferResponse)
def decline_offer(_user: User, locked: LockedOffer) -> OfferResponse:
    return offers.close_offer(locked, "declined")


@blueprint.post("/offers/<uuid:offer_id>/withdraw")
@require_role(*MEMBER_ROLES)
@load_resource(lock_sent_offer)
@blueprint.output(OfferResponse)
def withdraw_offer(_user: User, locked: LockedOffer) -> OfferResponse:
    return offers.close_offer(locked, "withdrawn")
