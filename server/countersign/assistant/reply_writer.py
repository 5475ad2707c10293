"""One attempt at a reply: model turns and tool calls alternate until the model answers or a limit is reached."""

import logging
from contextlib import closing
from datetime import timedelta
from uuid import UUID

from countersign.assistant.consent import get_consented_model
from countersign.assistant.draft_history import replace_earlier_drafts
from countersign.assistant.errors import AssistantNotConfiguredError, ConsentRequiredError
from countersign.assistant.models import HAS_UNCHANGED_ACCESS, ChatMessage, MessageState, ReplyActivity, ReplyFailure
from countersign.assistant.prompt import build_instructions, load_history, remove_images
from countersign.assistant.reply_states import emit_progress, end_replies, update_replies
from countersign.assistant.tools.registry import list_tool_definitions
from countersign.assistant.tools.runner import ToolRunner, get_activity
from countersign.core.assistant_model import ModelError, ModelRequest, ModelTurn, ToolCall, ToolTurn, Turn
from countersign.core.database import commit_before_request, db
from countersign.core.runtime import get_now

MAX_STEP_COUNT = 8
MAX_TOOL_CALL_COUNT = 24
MAX_REPLY_LENGTH = 12_000
MAX_REPLY_DURATION = timedelta(minutes=3)
PROGRESS_INTERVAL = timedelta(milliseconds=150)
# Without new text, progress is saved only to notice a cancellation or the deadline.
IDLE_PROGRESS_INTERVAL = timedelta(seconds=1)
# Providers share no error code for a model without image input, and some answer with 404 or 500.
IMAGE_REFUSAL_STATUS_CODES = {400, 404, 413, 415, 422, 500}

logger = logging.getLogger(__name__)


class AttemptEndedError(Exception):
    """The reply was cancelled, retried or deleted, or its user's account access changed, while this attempt ran."""


class ReplyFailedError(Exception):
    def __init__(self, failure: ReplyFailure) -> None:
        super().__init__(f"failure={failure}")
        self.failure = failure


def commit_reply_attempt(reply_id: UUID, attempt_id: UUID) -> None:
    """Only the first delivery of the task starts the attempt, so the provider is never asked twice for it."""
    is_attempt = (ChatMessage.id == reply_id) & (ChatMessage.attempt_id == attempt_id)
    replies = update_replies(is_attempt & (ChatMessage.state == MessageState.QUEUED), state=MessageState.STREAMING)
    db.session.commit()
    if not replies:
        return

    writer = ReplyWriter(replies[0])
    try:
        writer.run_model_steps()
        writer.commit_end(MessageState.COMPLETE)
    except AttemptEndedError:
        # Only an access change leaves the attempt unfinished. After the other causes, this updates no row.
        writer.commit_end(MessageState.FAILED, ReplyFailure.ACCESS_CHANGED)
    except (ConsentRequiredError, AssistantNotConfiguredError):
        writer.commit_end(MessageState.CANCELLED)
    except ReplyFailedError as error:
        writer.commit_end(MessageState.FAILED, error.failure)
    except ModelError as error:
        logger.warning("The model failed for reply_id=%s: %s", reply_id, error)
        writer.commit_end(MessageState.FAILED, ReplyFailure(error.kind))
    except Exception:
        writer.commit_end(MessageState.FAILED, ReplyFailure.INTERRUPTED)
        raise


class ReplyWriter:
    def __init__(self, reply: ChatMessage) -> None:
        self.reply = reply
        self.user_id = reply.user_id
        self.is_attempt = (ChatMessage.id == reply.id) & (ChatMessage.attempt_id == reply.attempt_id)
        self.tool_runner = ToolRunner(reply.user_id, reply.org_id, reply.id)
        self.text = self.saved_text = ""
        self.turns: list[Turn] = []
        self.tool_call_count = 0
        self.started_at = self.saved_at = get_now()

    def run_model_steps(self) -> None:
        instructions, self.turns = build_instructions(self.reply.locale), load_history(self.reply)
        for _ in range(MAX_STEP_COUNT):
            turn = self.run_turn_with_image_fallback(instructions)
            if not turn.tool_calls:
                if not self.text.strip() and not self.tool_runner.drafts:
                    raise ReplyFailedError(ReplyFailure.EMPTY)
                return
            self.turns.append(turn)
            if turn.text:
                self.text += "\n\n"
            for call in turn.tool_calls:
                self.commit_progress(get_activity(call))
                self.turns.append(ToolTurn(call.id, self.tool_runner.run_call(call)))
        raise ReplyFailedError(ReplyFailure.STEP_LIMIT)

    def run_turn_with_image_fallback(self, instructions: str) -> ModelTurn:
        """A refused photo stays in the history, so without the fallback it would fail every later question."""
        try:
            return self.run_turn(instructions)
        except ModelError as error:
            text_turns = remove_images(self.turns)
            if error.response.status_code not in IMAGE_REFUSAL_STATUS_CODES or text_turns == self.turns:
                raise
            logger.warning("Repeating a request without its images: %s", error)
        self.turns = text_turns
        return self.run_turn(instructions)

    def run_turn(self, instructions: str) -> ModelTurn:
        request = ModelRequest(instructions, tuple(self.turns), list_tool_definitions())
        self.commit_progress(self.tool_runner.latest_activity)
        model = get_consented_model(self.user_id)
        commit_before_request()
        start_index, tool_calls = len(self.text), []
        with closing(model.stream_turn(request)) as outputs:
            for output in outputs:
                if isinstance(output, ToolCall):
                    self.count_tool_call()
                    tool_calls.append(output)
                else:
                    self.append_text(output)
                interval = IDLE_PROGRESS_INTERVAL if self.text == self.saved_text else PROGRESS_INTERVAL
                if get_now() - self.saved_at >= interval:
                    self.commit_progress(None if len(self.text) > start_index else self.tool_runner.latest_activity)
        return ModelTurn(self.text[start_index:], tool_calls)

    def count_tool_call(self) -> None:
        self.tool_call_count += 1
        if self.tool_call_count > MAX_TOOL_CALL_COUNT:
            raise ReplyFailedError(ReplyFailure.STEP_LIMIT)

    def append_text(self, fragment: str) -> None:
        if len(self.text) + len(fragment) > MAX_REPLY_LENGTH:
            raise ReplyFailedError(ReplyFailure.TOO_LONG)
        # PostgreSQL stores neither NUL nor an unpaired surrogate.
        self.text += fragment.replace("\0", "").encode(errors="replace").decode()

    def commit_progress(self, activity: ReplyActivity | None) -> None:
        self.saved_at, self.saved_text = get_now(), self.text
        if self.saved_at - self.started_at > MAX_REPLY_DURATION:
            raise ReplyFailedError(ReplyFailure.TIMED_OUT)
        replies = update_replies(self.is_attempt & HAS_UNCHANGED_ACCESS, text=self.text, activity=activity)
        if not replies:
            raise AttemptEndedError
        emit_progress(replies[0])
        db.session.commit()

    def commit_end(self, state: MessageState, failure: ReplyFailure | None = None) -> None:
        """Drafts are stored only with a complete reply."""
        db.session.rollback()
        notices = self.tool_runner.list_notices()
        replies = end_replies(self.is_attempt, state, text=self.text.strip(), failure=failure, notices=notices)
        if replies and state == MessageState.COMPLETE and self.tool_runner.drafts:
            replace_earlier_drafts(replies[0], self.tool_runner.drafts, self.tool_runner.revised_draft_ids)
            db.session.add_all(self.tool_runner.drafts)
        db.session.commit()
