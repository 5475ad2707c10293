"""The result of checking one condition on one campaign."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import Enum, auto
from uuid import UUID


@dataclass(frozen=True)
class Measurement:
    """The condition holds. value was measured from first_day to last_day; reference_value is its baseline or limit."""

    first_day: date
    last_day: date
    value: Decimal
    reference_value: Decimal | None = None
    ad_name: str | None = None
    review_feedback: str | None = None
    # The applied change that was measured, and whether the campaign had another change in those days.
    proposal_id: UUID | None = None
    has_other_changes: bool = False


class ConditionStatus(Enum):
    # The condition does not hold, so an open finding clears.
    NOT_MET = auto()
    # The data does not decide the condition, so a finding neither fires nor clears.
    INSUFFICIENT_DATA = auto()


CheckResult = Measurement | ConditionStatus
