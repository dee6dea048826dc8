"""The one-line reason for a recommendation. It has its own request, so no list waits for it."""

import json
from hashlib import sha256

from icu import Locale
from sqlalchemy.dialects.postgresql import insert

from waijai.adapters.interfaces import AdapterUnavailableError
from waijai.context import get_adapters
from waijai.extensions import db
from waijai.models.recommendation_reason import RecommendationReason
from waijai.models.user import User
from waijai.schemas.recommendations import RecommendationMatch
from waijai.services.common.rate_limits import consume_rate_limit
from waijai.services.discovery.helper_cards import HelperRow
from waijai.services.discovery.recommendations import compute_match
from waijai.transactions import release_connection, transaction

UNCACHED_REASON_LIMIT = "60/minute"
MAX_FACT_COUNT = 3


def get_recommendation_reason(family: User, helper: HelperRow) -> str | None:
    """Return the reason in the family's interface language, or None if the translator fails."""
    facts = _list_facts(helper, compute_match(family, helper.user_id))
    input_hash = sha256(json.dumps([family.ui_lang, facts]).encode()).hexdigest()
    if cached_reason := db.session.get(RecommendationReason, input_hash):
        return cached_reason.text

    consume_rate_limit(UNCACHED_REASON_LIMIT, "recommendation_reason", str(family.id))
    release_connection()
    try:
        reason = get_adapters().translator.generate_recommendation_reason(facts, family.ui_lang)
    except AdapterUnavailableError:
        return None

    text = " ".join(reason.split())
    with transaction():
        db.session.execute(
            insert(RecommendationReason)
            .values(input_hash=input_hash, text=text)
            .on_conflict_do_nothing()
        )
    return text


def _list_facts(helper: HelperRow, match: RecommendationMatch) -> list[str]:
    """List the strongest public facts in English. None is text that a user typed."""
    facts = []
    if match.is_same_district:
        facts.append("near you")
    if match.is_within_budget:
        facts.append("within your budget")
    for code in match.shared_languages:
        facts.append(f"speaks {Locale(code).getDisplayLanguage(Locale.getEnglish())}")
    if helper.experience_years > 1:
        facts.append(f"{helper.experience_years} years of experience")
    facts += [f"skilled in {skill.replace('_', ' ')}" for skill in helper.skills]
    return facts[:MAX_FACT_COUNT] or ["passed our background check"]
