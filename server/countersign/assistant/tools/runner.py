"""Execution of the tool calls of one reply. A refusal becomes the call's result, so that the model can explain it."""

from decimal import Decimal
from typing import Any
from uuid import UUID

import orjson
from pydantic import ValidationError

from countersign.assistant.errors import ToolRefusedError
from countersign.assistant.models import Draft, ReplyActivity, ReplyNotice
from countersign.assistant.tools.base import Tool
from countersign.assistant.tools.plan_drafts import PlanArguments
from countersign.assistant.tools.registry import TOOLS_BY_NAME
from countersign.core.assistant_model import ToolCall
from countersign.core.database import JsonObject, db
from countersign.core.errors import ApiError
from countersign.organizations.access import get_membership

MAX_DRAFT_COUNT = 10
MAX_RESULT_LENGTH = 30_000
MAX_REPORTED_ERROR_COUNT = 10


def get_activity(call: ToolCall) -> ReplyActivity | None:
    return TOOLS_BY_NAME[call.name].activity if call.name in TOOLS_BY_NAME else None


class ToolRunner:
    def __init__(self, user_id: UUID, org_id: UUID, reply_id: UUID) -> None:
        self.user_id, self.org_id, self.reply_id = user_id, org_id, reply_id
        self.drafts: list[Draft] = []
        self.revised_draft_ids: set[UUID] = set()
        self.latest_activity: ReplyActivity | None = None
        self.notices_by_subject: dict[tuple[str, str], ReplyNotice] = {}

    def run_call(self, call: ToolCall) -> str:
        """Return the result as JSON."""
        self.latest_activity = get_activity(call)
        tool = TOOLS_BY_NAME.get(call.name)
        if tool is None:
            self.notices_by_subject[call.name, ""] = ReplyNotice.ACTION_UNAVAILABLE
            return encode_result({"error": "unknown_tool", "message": "Only people can send, approve, apply or stop."})

        subject = (call.name, "")
        try:
            arguments = tool.arguments_type.model_validate_json(call.arguments or "{}")
            # A valid call corrects an earlier malformed call of the tool.
            self.notices_by_subject.pop(subject, None)
            subject = (call.name, str(getattr(arguments, "campaign_id", "")))
            result_json = self.run_tool(tool, arguments)
        except ValidationError as error:
            problems = [{"field": problem["loc"], "message": problem["msg"]} for problem in error.errors()]
            refusal = {"error": "invalid_arguments", "problems": problems[:MAX_REPORTED_ERROR_COUNT]}
        except ApiError as error:
            refusal = {"error": error.code, "message": error.message, **error.details}
        else:
            self.notices_by_subject.pop(subject, None)
            return result_json
        is_draft = tool.activity == ReplyActivity.DRAFT
        self.notices_by_subject[subject] = ReplyNotice.DRAFT_REFUSED if is_draft else ReplyNotice.LOOKUP_REFUSED
        return encode_result(refusal)

    def run_tool(self, tool: Tool[Any], arguments: Any) -> str:
        # Each call reads the membership again, so an access change takes effect within a reply.
        db.session.expire_all()
        result = tool.function(get_membership(self.user_id, self.org_id), arguments)
        if isinstance(result, Draft):
            self.add_draft(result)
            if isinstance(arguments, PlanArguments) and arguments.replaces:
                self.revised_draft_ids.add(arguments.replaces)
            return encode_result({"status": "The user sees a draft card. It is not sent, and nothing has changed."})
        result_json = encode_result(result)
        if len(result_json) > MAX_RESULT_LENGTH:
            raise ToolRefusedError(f"The result exceeds {MAX_RESULT_LENGTH} characters. Ask for fewer rows")
        return result_json

    def add_draft(self, draft: Draft) -> None:
        """A later draft of the same change or plan replaces the earlier one."""
        other_drafts = [other for other in self.drafts if build_draft_key(other) != build_draft_key(draft)]
        if len(other_drafts) >= MAX_DRAFT_COUNT:
            raise ToolRefusedError(f"A reply can have at most {MAX_DRAFT_COUNT} drafts")
        draft.org_id, draft.message_id = self.org_id, self.reply_id
        self.drafts = [*other_drafts, draft]

    def list_notices(self) -> list[ReplyNotice]:
        """Report the refusals that no later call corrected."""
        return sorted(set(self.notices_by_subject.values()))


def build_draft_key(draft: Draft) -> tuple[object, ...]:
    return draft.type, draft.ad_account_id, draft.campaign_id, draft.ad_set_id, draft.after.get("name")


def encode_result(result: JsonObject) -> str:
    return orjson.dumps(result, default=round_decimal).decode()


def round_decimal(value: Decimal) -> float:
    return float(round(value, 2))
