from uuid import UUID, uuid4

from fastapi import APIRouter

from kickslot.accounts.authentication import CurrentUser
from kickslot.chat.schemas import ChatMessageRequest
from kickslot.chat.sending import store_message
from kickslot.core.runtime import AppRuntime

router = APIRouter()


@router.post("/dev/chats/{conversation_id}/messages", status_code=204)
def add_dev_chat_messages(
    conversation_id: UUID, texts: list[str], user: CurrentUser, runtime: AppRuntime
) -> None:
    """Store messages from the caller, without a socket or the rate limit."""
    with runtime.begin_transaction() as transaction:
        for text in texts:
            request = ChatMessageRequest(
                conversation_id=conversation_id, client_id=uuid4().hex, text=text
            )
            store_message(transaction, user.id, request)
