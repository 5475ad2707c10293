"""A form that was opened before someone else's edit is refused."""

from dataclasses import dataclass
from functools import partial

import pytest

from countersign.web_console.forms.alert_rules import AlertRuleEditForm
from countersign.web_console.forms.base import ConsoleForm
from countersign.web_console.forms.budgets import MonthlyBudgetForm
from countersign.web_console.forms.editing import EditForm
from countersign.web_console.forms.members import MemberForm
from countersign.web_console.forms.organizations import OrganizationSettingsForm
from countersign.web_console.forms.profile import ProfileForm
from tests.support.concurrency import run_concurrently
from tests.support.console import get_text, read_hidden_fields, sign_in
from tests.support.factories import reload_row
from tests.web_console.test_access import RULE_FIELDS, ids  # noqa: F401  # ids is a fixture.

# Forms that create something, confirm an action or filter a list. They show no stored value that saving writes back.
NON_EDITING_FORM_NAMES = {
    "AccessForm",
    "AccountSelectionForm",
    "AlertRuleForm",
    "ChangePasswordForm",
    "ConnectionForm",
    "DeleteOrganizationForm",
    "DeleteUserForm",
    "ForgotPasswordForm",
    "InvitationForm",
    "OrganizationForm",
    "ReportMonthForm",
    "ResetPasswordForm",
    "SignInForm",
    "SignUpForm",
    "TokenForm",
    "TransferForm",
    "VerifyForm",
}


@dataclass
class EditCase:
    form_class: type
    path: str
    field_name: str
    other_value: str
    own_value: str
    constant_fields: dict


EDIT_CASES = [
    EditCase(MemberForm, "/members/{user_id}", "role", "approver", "applier", {"account_access": "all"}),
    EditCase(AlertRuleEditForm, "/alert-rules/{rule_id}", "threshold", "70", "80", RULE_FIELDS | {"save": ""}),
    EditCase(MonthlyBudgetForm, "/budgets/{account_id}", "amount", "700", "800", {}),
    EditCase(OrganizationSettingsForm, "/settings", "name", "Other name", "Own name", {}),
    EditCase(ProfileForm, "/console/account", "name", "Other name", "Own name", {}),
]


class OpenForm:
    """A page that stays open in its own browser."""

    def __init__(self, actor, path):
        self.browser, self.path = sign_in(actor), path
        self.hidden_fields = read_hidden_fields(self.browser.get(path))

    def submit(self, fields):
        response = self.browser.post(self.path, **self.hidden_fields | fields)
        self.hidden_fields = read_hidden_fields(response)
        return response


def list_subclasses(base_class):
    return {item for subclass in base_class.__subclasses__() for item in (subclass, *list_subclasses(subclass))}


def build_fields(case, value):
    return case.constant_fields | {case.field_name: value}


@pytest.fixture(params=EDIT_CASES, ids=lambda case: case.form_class.__name__)
def case(request):
    return request.param


@pytest.fixture
def open_form(owner, ids, case):  # noqa: F811
    return partial(OpenForm, owner, case.path.format(**ids))


@pytest.fixture
def stale_form(open_form, case):
    form = open_form()
    assert open_form().submit(build_fields(case, case.other_value)).status_code == 302
    return form


def test_every_form_is_an_edit_form_or_listed_as_non_editing(app):
    other_classes = list_subclasses(ConsoleForm) - list_subclasses(EditForm) - {EditForm}

    assert {form_class.__name__ for form_class in other_classes} == NON_EDITING_FORM_NAMES


def test_every_edit_form_has_a_case(app):
    assert {case.form_class for case in EDIT_CASES} == list_subclasses(EditForm)


def test_version_covers_every_field(open_form, case):
    field_names = [name for name in dir(case.form_class) if hasattr(getattr(case.form_class, name), "field_class")]

    assert len(open_form().hidden_fields["version"].split()) == len(set(field_names) - {"version"})


def test_stale_form_saves_nothing(open_form, stale_form, case):
    version = open_form().hidden_fields["version"]

    stale_form.submit(build_fields(case, case.own_value))

    assert open_form().hidden_fields["version"] == version


def test_refusal_names_the_stored_value(stale_form, case):
    text = get_text(stale_form.submit(build_fields(case, case.own_value)))

    assert "Nothing was saved, because this was changed after you opened the page." in text
    assert f"“{case.other_value}”".lower() in text.lower()


def test_refused_form_keeps_what_was_typed(stale_form, case):
    response = stale_form.submit(build_fields(case, case.own_value))

    assert f'value="{case.own_value}"{" checked" if case.field_name == "role" else ""}' in response.text


def test_refused_form_can_be_saved_again(stale_form, case):
    stale_form.submit(build_fields(case, case.own_value))

    assert stale_form.submit(build_fields(case, case.own_value)).status_code == 302


def test_stale_form_with_the_stored_values_is_accepted(stale_form, case):
    assert stale_form.submit(build_fields(case, case.other_value)).status_code == 302


def test_form_without_a_version_is_refused(open_form, case):
    assert open_form().submit(build_fields(case, case.own_value) | {"version": ""}).status_code == 422


def test_one_of_two_concurrent_saves_is_refused(open_form, case):
    requests = [partial(open_form().submit, build_fields(case, value)) for value in (case.other_value, case.own_value)]

    responses = run_concurrently(*requests)

    assert sorted(response.status_code for response in responses) == [302, 422]


@pytest.fixture
def response_after_restriction(owner, admin, member, account):
    """The answer to a change of role, in a form that was opened before the member was limited to account."""
    path = f"/members/{member.user.id}"
    form = OpenForm(owner, path)
    sign_in(admin).post(path, role="member", permissions="propose", account_access="selected", account_ids=account.id)
    return form.submit({"role": "approver", "permissions": "propose", "account_access": "all"})


@pytest.mark.usefixtures("response_after_restriction")
def test_stale_member_form_does_not_restore_all_accounts(member, account):
    assert reload_row(member.membership).account_ids == [account.id]


def test_refused_form_shows_the_stored_value_in_fields_that_were_not_edited(response_after_restriction, account):
    assert 'value="selected" checked' in response_after_restriction.text
    assert f'value="{account.id}" checked' in response_after_restriction.text


def test_preview_does_not_renew_a_stale_rule_form(owner, ids):  # noqa: F811
    path = f"/alert-rules/{ids['rule_id']}"
    form = OpenForm(owner, path)
    sign_in(owner).post(path, **RULE_FIELDS | {"threshold": "70", "save": ""})

    assert form.submit(RULE_FIELDS).status_code == 200
    assert form.submit(RULE_FIELDS | {"save": ""}).status_code == 422
