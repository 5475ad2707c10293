"""Every member can read and preview the rules of their accounts. The services let only admins change them."""

from dataclasses import replace
from uuid import UUID

from flask import flash, redirect, request, url_for
from flask.typing import ResponseReturnValue

from countersign.ad_accounts.queries import list_accounts
from countersign.findings.errors import InvalidAlertRuleError
from countersign.findings.models import AlertRule
from countersign.findings.rule_validation import AlertRuleValues
from countersign.findings.rules import (
    commit_rule_creation,
    commit_rule_state,
    commit_rule_update,
    get_rule,
    list_rules,
    preview_rule,
)
from countersign.web_console.alert_rule_texts import describe_condition, format_metric
from countersign.web_console.blueprints import create_organization_blueprint, get_page_membership
from countersign.web_console.forms.alert_rules import AlertRuleForm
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
    return handle_rule_form(None)


@blueprint.route("/<uuid:rule_id>", methods=["GET", "POST"])
def edit_rule(rule_id: UUID) -> ResponseReturnValue:
    return handle_rule_form(get_rule(get_page_membership(), rule_id))


@blueprint.post("/<uuid:rule_id>/<any(enable, disable):action>")
def post_rule_state(rule_id: UUID, action: str) -> ResponseReturnValue:
    with report_refusal():
        rule = commit_rule_state(get_page_membership(), rule_id, is_enabled=action == "enable")
        flash(f"“{rule.name}” is {'on' if rule.is_enabled else 'off'}.", "success")
    return redirect(url_for(".show_rules"))


def handle_rule_form(rule: AlertRule | None) -> ResponseReturnValue:
    """Save if the form's Save button was pressed, and otherwise preview, which needs no name."""
    membership = get_page_membership()
    form, matches = AlertRuleForm(list_accounts(membership), rule), None
    if form.validate_on_submit():
        with report_refusal(form):
            try:
                if "save" in request.form:
                    return commit_rule_form(rule, form.build_values())
                matches = preview_rule(membership, replace(form.build_values(), name="Preview"))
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


def commit_rule_form(rule: AlertRule | None, rule_values: AlertRuleValues) -> ResponseReturnValue:
    membership = get_page_membership()
    rule = (
        commit_rule_update(membership, rule.id, rule_values) if rule else commit_rule_creation(membership, rule_values)
    )
    flash(f"“{rule.name}” was saved.", "success")
    return redirect(url_for(".show_rules"))
