"""A suspended user's appeal: one support message for one emailed code, without a session."""

from waijai.errors import ConflictError
from waijai.schemas.support import AppealInput, SupportMessageInput
from waijai.services.access.user_locks import lock_user
from waijai.services.accounts.email_codes import consume_code, verify_code
from waijai.services.accounts.sign_up import find_user_by_email
from waijai.services.support.support_messages import append_support_message, find_sent_message
from waijai.transactions import release_connection, transaction


def submit_appeal(appeal: AppealInput) -> None:
    message_input = SupportMessageInput(client_id=appeal.client_id, text=appeal.text)
    # The first attempt used the code, so a retry is recognized by its random `client_id`. A
    # revoked session also knows client ids, and must not find an active account's new address.
    user = find_user_by_email(appeal.email)
    if user and user.status == "suspended" and find_sent_message(user, user, message_input):
        return
    release_connection()

    code_id = verify_code(appeal.email, "appeal", appeal.code)
    with transaction():
        consume_code(appeal.email, "appeal", code_id)
        if user is not None:
            lock_user(user)
        if user is None or (user.email, user.status) != (appeal.email, "suspended"):
            raise ConflictError("not_suspended", "email has no suspended account")
        append_support_message(user, user, message_input)
