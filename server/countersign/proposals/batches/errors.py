from countersign.core.errors import ApiError


class BatchIdConflictError(ApiError):
    status_code, code = 409, "batch_id_conflict"


class PlanNeedsReviewError(ApiError):
    """A summary does not show a plan's ads, so a plan is approved only on its own."""

    status_code, code = 409, "plan_needs_review"
