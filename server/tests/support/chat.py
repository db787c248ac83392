from uuid import uuid4

from kickslot.chat.schemas import ChatMessageRequest
from kickslot.chat.sending import store_message
from tests.support.client import read_json


def build_message_frame(conversation_id, text, client_id=None):
    data = {"conversationId": str(conversation_id), "text": text}
    return {"type": "chat.send", "data": {**data, "clientId": client_id or uuid4().hex}}


def receive_reply(socket, *event_types):
    while (event := socket.receive_json())["type"] not in event_types:
        pass
    return event


def send_text(socket, conversation_id, text, client_id=None):
    """Return the event that accepts or rejects the message."""
    socket.send_json(build_message_frame(conversation_id, text, client_id))
    return receive_reply(socket, "chat.accepted", "chat.rejected")


def open_chat(socket, conversation_id):
    socket.send_json({"type": "subscribe", "data": {"channel": f"chat:{conversation_id}"}})
    return receive_reply(socket, "subscribed", "error")


def wait_for_pong(socket):
    """Frames are handled in order, so every earlier frame has taken effect on return."""
    socket.send_json({"type": "ping"})
    receive_reply(socket, "pong")


def add_messages(runtime, sender, conversation_id, *texts):
    with runtime.begin_transaction() as transaction:
        for text in texts:
            request = ChatMessageRequest(
                conversation_id=conversation_id, client_id=uuid4().hex, text=text
            )
            store_message(transaction, sender.user.id, request)


def list_texts(client, conversation_id):
    page = read_json(client.get(f"/chats/{conversation_id}/messages", limit=100))
    return [message["text"] for message in reversed(page["items"])]


def get_unread_count(client, **params):
    return read_json(client.get("/chats/unread-count", **params))["unreadCount"]


def list_chat_notifications(client):
    notifications = read_json(client.get("/notifications"))["items"]
    return [notification for notification in notifications if notification["kind"] == "chat"]
