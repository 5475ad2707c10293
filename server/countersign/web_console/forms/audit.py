from collections.abc import Sequence
from datetime import date, datetime, time, timedelta
from operator import attrgetter
from uuid import UUID

from flask import request
from wtforms import DateField, Form, SelectField, ValidationError
from wtforms.validators import Optional

from countersign.ad_accounts.models import AdAccount
from countersign.audit.queries import AuditFilter
from countersign.audit_log.people import describe_user
from countersign.auth.models import User
from countersign.web_console.audit_log.kinds import EVENT_GROUPS
from countersign.web_console.audit_log.subjects import describe_person
from countersign.web_console.formatting import get_viewer_timezone
from countersign.web_console.forms.base import build_choices

MIN_DATE, MAX_DATE = date(2000, 1, 1), date(2999, 12, 31)


def validate_date_range(_form: Form, field: DateField) -> None:
    if field.data and not MIN_DATE <= field.data <= MAX_DATE:
        raise ValidationError("Check the year.")


class AuditFilterForm(Form):
    """Reads the query string. Days are those of the viewer's time zone, and both ends are included."""

    account = SelectField("Ad account", default="")
    person = SelectField("Person", default="")
    kind = SelectField("Event", default="")
    first_day = DateField("From", [Optional(), validate_date_range])
    last_day = DateField("To", [Optional(), validate_date_range])

    def __init__(self, accounts: Sequence[AdAccount], people: Sequence[User]) -> None:
        super().__init__(request.args)
        self.account.choices = build_choices({"": "All accounts", **{account.id: account.name for account in accounts}})
        self.person.choices = build_choices({"": "Everyone", **{user.id: describe_choice(user) for user in people}})
        self.kind.choices = build_choices(
            {"": "All events", **{name: group.label for name, group in EVENT_GROUPS.items()}}
        )

    def validate_last_day(self, field: DateField) -> None:
        if self.first_day.data and field.data and field.data < self.first_day.data:
            raise ValidationError("Must not be before From.")

    def get_query_arguments(self) -> dict[str, str]:
        return {name: str(value) for name, value in self.data.items() if value}

    def build_filter(self) -> AuditFilter:
        first_day, last_day = self.first_day.data, self.last_day.data
        return AuditFilter(
            ad_account_id=UUID(self.account.data) if self.account.data else None,
            actor_id=UUID(self.person.data) if self.person.data else None,
            kind_prefixes=EVENT_GROUPS[self.kind.data].kind_prefixes if self.kind.data else (),
            since=get_day_start(first_day) if first_day else None,
            before=get_day_start(last_day + timedelta(days=1)) if last_day else None,
        )


def describe_choice(user: User) -> str:
    return describe_person(describe_user(user, attrgetter("name")))


def get_day_start(day: date) -> datetime:
    return datetime.combine(day, time.min, get_viewer_timezone())
