"""Every member can read and preview the rules of their accounts. The services let only admins change them."""

from collections.abc import Callable
from dataclasses import replace
from uuid import UUID

from flask import flash, redirect, request, url_for
from flask.typing import ResponseReturnValue

from countersign.ad_accounts.queries import list_accounts
from countersign.findings.errors import InvalidAlertRuleError
from countersign.findings.models import AlertRule
from countersign.findings.rules import (
    commit_rule_creation,
    commit_rule_state,
    commit_rule_update,
    get_rule,
    list_rules,
    lock_rule,
    preview_rule,
)
from countersign.web_console.alert_rule_texts import describe_condition, format_metric
from countersign.web_console.blueprints import create_organization_blueprint, get_page_membership
from countersign.web_console.forms.alert_rules import AlertRuleEditForm, AlertRuleForm
from countersign.web_console.refusals import report_refusal
from countersign.web_console.rendering import render_page

MAX_PREVIEW_ROW_COUNT = 50

blueprint = create_organization_blueprint("alert_rules", "/alert-rules", is_admin_only=False)


@blueprint.get("")
def show_rules() -> ResponseReturnValue:
    return render_page(
        "alert_rules/list", rules=list_rules(get_page_membership()), describe_condition=describe_condition
    )


@blueprint.route("/new", methods=["GET", "POST"])
def add_rule() -> ResponseReturnValue:
    membership = get_page_membership()
    form = AlertRuleForm(list_accounts(membership))
    return handle_rule_form(form, None, lambda: commit_rule_creation(membership, form.build_values()))


@blueprint.route("/<uuid:rule_id>", methods=["GET", "POST"])
def edit_rule(rule_id: UUID) -> ResponseReturnValue:
    membership = get_page_membership()
    rule = get_rule(membership, rule_id)
    form = AlertRuleEditForm(list_accounts(membership), row=rule)

    def commit_edit() -> AlertRule | None:
        if not form.check_unchanged(lock_rule(membership, rule_id)):
            return None
        return commit_rule_update(membership, rule_id, form.build_values())

    return handle_rule_form(form, rule, commit_edit)


@blueprint.post("/<uuid:rule_id>/<any(enable, disable):action>")
def post_rule_state(rule_id: UUID, action: str) -> ResponseReturnValue:
    with report_refusal():
        rule = commit_rule_state(get_page_membership(), rule_id, is_enabled=action == "enable")
        flash(f"“{rule.name}” is {'on' if rule.is_enabled else 'off'}.", "success")
    return redirect(url_for(".show_rules"))


def handle_rule_form(
    form: AlertRuleForm, rule: AlertRule | None, commit_form: Callable[[], AlertRule | None]
) -> ResponseReturnValue:
    """Save if the form's Save button was pressed, and otherwise preview, which needs no name.

    commit_form returns None if it refused the form.
    """
    matches = None
    if form.validate_on_submit():
        with report_refusal(form):
            try:
                if "save" not in request.form:
                    matches = preview_rule(get_page_membership(), replace(form.build_values(), name="Preview"))
                elif saved_rule := commit_form():
                    flash(f"“{saved_rule.name}” was saved.", "success")
                    return redirect(url_for(".show_rules"))
            except InvalidAlertRuleError as error:
                form.show_violations(error.violations)
    return render_page(
        "alert_rules/edit",
        form=form,
        rule=rule,
        matches=matches,
        max_row_count=MAX_PREVIEW_ROW_COUNT,
        format_metric=format_metric,
    )
