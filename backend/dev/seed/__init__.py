"""Sample data for the development database."""

from dev.seed.account_tools import seed_account_tools
from dev.seed.calls import seed_calls
from dev.seed.chats import seed_chats
from dev.seed.day_logs import seed_day_logs
from dev.seed.discovery import seed_discovery
from dev.seed.employment import seed_employment
from dev.seed.families import seed_families
from dev.seed.helper_profiles import seed_helper_profiles
from dev.seed.hires import seed_hires
from dev.seed.history import seed_history
from dev.seed.household import seed_household
from dev.seed.interviews import seed_interviews
from dev.seed.job_posts import seed_job_posts
from dev.seed.safety import seed_safety
from dev.seed.support import seed_support
from waijai.transactions import transaction


@transaction()
def seed_database() -> None:
    """Each step uses the records of the steps before it."""
    seed_families()
    seed_helper_profiles()
    seed_job_posts()
    seed_discovery()
    seed_chats()
    seed_hires()
    seed_employment()
    seed_household()
    seed_day_logs()
    seed_calls()
    seed_interviews()
    seed_safety()
    seed_account_tools()
    seed_support()
    seed_history()
