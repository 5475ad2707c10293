"""A member's chat: asking, listing, cancelling, retrying and clearing."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Select, delete, exists, select

from countersign.assistant.consent import get_consented_model
from countersign.assistant.drafts import DraftView, load_draft_views
from countersign.assistant.errors import MessageIdConflictError, ReplyInProgressError, ReplyNotRetryableError
from countersign.assistant.models import IS_UNFINISHED, ChatMessage, MessageRole, MessageState, build_readable_filter
from countersign.assistant.reply_states import commit_stalled_reply_failures, end_replies
from countersign.assistant.tasks import write_reply
from countersign.core.database import build_id_filter, db
from countersign.core.errors import NotFoundError
from countersign.core.pagination import Page, SortOrder, select_page
from countersign.core.runtime import get_now
from countersign.core.tasks import enqueue_task
from countersign.images.models import Image
from countersign.images.storage import delete_unreferenced_images
from countersign.organizations.live_events import emit_to_user
from countersign.organizations.models import Membership
from countersign.proposals.plans.image_access import can_view_image

MAX_MESSAGE_LENGTH = 8000
LATEST_FIRST = SortOrder("chat_messages", (ChatMessage.sequence_number,), is_descending=True)


@dataclass(frozen=True)
class Question:
    # Chosen by the client, so that a repeated request does not ask twice.
    id: UUID
    text: str
    image_id: UUID | None
    locale: str


@dataclass(frozen=True)
class MessageView:
    row: ChatMessage
    drafts: Sequence[DraftView]


@dataclass(frozen=True, kw_only=True)
class ChatPage(Page[MessageView]):
    has_hidden_messages: bool


def build_chat_filter(membership: Membership) -> ColumnElement[bool]:
    return (ChatMessage.org_id == membership.org_id) & (ChatMessage.user_id == membership.user_id)


def list_messages(membership: Membership, cursor: str | None, limit: int) -> ChatPage:
    page = select_page(select_readable_messages(membership), LATEST_FIRST, cursor, limit)
    drafts = load_draft_views(membership, [message.id for message in page.items])
    views = [MessageView(message, drafts.get(message.id, [])) for message in page.items]
    return ChatPage(views, page.next_cursor, has_hidden_messages=has_hidden_messages(membership))


def has_hidden_messages(membership: Membership) -> bool:
    """Report whether the chat has messages from before the loss of an account."""
    if membership.account_ids is None:
        return False
    is_hidden = build_readable_filter(membership.account_ids).is_not(True)
    return bool(db.session.scalar(select(exists().where(build_chat_filter(membership), is_hidden))))


def ask_question(membership: Membership, question: Question) -> None:
    """Store the question with an empty reply, and queue the task that writes the reply."""
    get_consented_model(membership.user_id)
    if question.image_id and not can_view_image(membership, question.image_id):
        raise NotFoundError(f"Image id={question.image_id} was not found")
    commit_stalled_reply_failures(build_chat_filter(membership))
    lock_chat(membership)
    if stored := db.session.get(ChatMessage, question.id):
        stored_question = Question(stored.id, stored.text, stored.image_id, stored.locale)
        if (stored.org_id, stored.user_id, stored_question) != (membership.org_id, membership.user_id, question):
            raise MessageIdConflictError(f"id={question.id} belongs to a message with another sender or body")
        return
    if db.session.scalar(select(ChatMessage.id).where(build_chat_filter(membership), IS_UNFINISHED)):
        raise ReplyInProgressError(f"The chat of user_id={membership.user_id} has an unfinished reply")

    now = get_now()
    shared_values = {"org_id": membership.org_id, "user_id": membership.user_id, "created_at": now, "updated_at": now}
    question_values = vars(question) | {"account_ids": membership.account_ids}
    db.session.add(ChatMessage(role=MessageRole.USER, state=MessageState.COMPLETE, **question_values, **shared_values))
    # The question takes the lower sequence_number.
    db.session.flush()
    reply = ChatMessage(id=uuid4(), role=MessageRole.ASSISTANT, locale=question.locale, revision=0, **shared_values)
    commit_queued_reply(membership, reply)


def get_reply(user_id: UUID, reply_id: UUID) -> ChatMessage:
    reply = db.session.scalar(select(ChatMessage).filter_by(id=reply_id, user_id=user_id, role=MessageRole.ASSISTANT))
    if reply is None:
        raise NotFoundError(f"Reply id={reply_id} was not found")
    return reply


def commit_reply_cancellation(reply: ChatMessage) -> None:
    """A reply that has already ended stays as it is."""
    end_replies(ChatMessage.id == reply.id, MessageState.CANCELLED)
    db.session.commit()


def retry_reply(membership: Membership, reply: ChatMessage, locale: str) -> None:
    """Write the chat's latest reply again after it failed or was cancelled."""
    get_consented_model(membership.user_id)
    commit_stalled_reply_failures(build_chat_filter(membership))
    lock_chat(membership)
    statement = select_readable_messages(membership).order_by(ChatMessage.sequence_number.desc())
    latest = db.session.scalar(statement.limit(1))
    if latest is not reply or reply.state not in (MessageState.FAILED, MessageState.CANCELLED):
        raise ReplyNotRetryableError(f"reply_id={reply.id} is not the latest message, or has state={reply.state}")
    reply.locale = locale
    commit_queued_reply(membership, reply)


def commit_chat_deletion(membership: Membership) -> None:
    """Delete the messages with their drafts and photos. Sent proposals remain, with the photos that they use."""
    commit_stalled_reply_failures(build_chat_filter(membership))
    lock_chat(membership)
    statement = delete(ChatMessage).where(build_chat_filter(membership)).returning(ChatMessage.image_id)
    image_ids = [*filter(None, db.session.scalars(statement))]
    delete_unreferenced_images(build_id_filter(Image.id, image_ids))
    emit_to_user("assistant.changed", membership.user_id, membership.org_id)
    db.session.commit()


def select_readable_messages(membership: Membership) -> Select[ChatMessage]:
    statement = select(ChatMessage).where(build_chat_filter(membership), build_readable_filter(membership.account_ids))
    return statement.execution_options(populate_existing=True)


def lock_chat(membership: Membership) -> None:
    """Serialize the requests of one chat on its membership row, so that it has at most one unfinished reply."""
    statement = select(Membership.user_id).filter_by(org_id=membership.org_id, user_id=membership.user_id)
    db.session.execute(statement.with_for_update(key_share=True))


def commit_queued_reply(membership: Membership, reply: ChatMessage) -> None:
    reply.state, reply.attempt_id, reply.updated_at = MessageState.QUEUED, uuid4(), get_now()
    reply.text, reply.failure, reply.notices = "", None, []
    reply.account_ids = membership.account_ids
    reply.revision += 1
    db.session.add(reply)
    emit_to_user("assistant.changed", reply.user_id, reply.org_id, reply.id)
    db.session.commit()
    enqueue_task(write_reply, str(reply.id), str(reply.attempt_id))
