from tests.factories.pairs import save_record
from waijai.models.swipe import Swipe


def create_swipe(family, helper, decision):
    return save_record(Swipe(family_id=family.id, helper_id=helper.id, decision=decision))
