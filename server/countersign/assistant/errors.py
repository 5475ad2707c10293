from countersign.core.errors import ApiError


class AssistantNotConfiguredError(ApiError):
    status_code, code = 409, "assistant_not_configured"


class ConsentRequiredError(ApiError):
    status_code, code = 409, "assistant_consent_required"


class ProviderChangedError(ApiError):
    """The consent names another provider than the configured one."""

    status_code, code = 409, "assistant_provider_changed"


class ReplyInProgressError(ApiError):
    status_code, code = 409, "assistant_reply_in_progress"


class ReplyNotRetryableError(ApiError):
    status_code, code = 409, "assistant_reply_not_retryable"


class MessageIdConflictError(ApiError):
    status_code, code = 409, "message_id_conflict"


class DraftReplacedError(ApiError):
    status_code, code = 409, "draft_replaced"


class DraftTargetChangedError(ApiError):
    """An edit may change the values of a draft, but not its type, campaign or ad set."""

    status_code, code = 422, "draft_target_changed"


class ToolRefusedError(ApiError):
    """Reaches only the model, as the result of its tool call."""

    code = "tool_refused"
