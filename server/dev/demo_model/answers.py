"""Answers to the suggested questions."""

import re

from dev.demo_model.scripts import Steps, format_amount, format_campaign_link, format_link
from tests.fakes.assistant_model import build_call


def summarize_week(_match: re.Match[str], _question: str) -> Steps:
    summary = yield build_call("get_summary", period="7d")
    totals, currency = summary["totals"], summary["currency"]
    if not totals:
        return "There are no figures for the last 7 days yet."
    return (
        f"Your {currency} accounts spent **{format_amount(totals['spend'], currency)}** in the last 7 days.\n\n"
        f"- {totals['purchases']:,} purchases, worth {format_amount(totals['purchase_value'], currency)}\n"
        f"- Return on ad spend: {totals['roas'] or 0:.2f}\n"
        f"- Click-through rate: {totals['ctr_percent'] or 0:.2f}%"
    )


def rank_campaigns(_match: re.Match[str], _question: str) -> Steps:
    ranking = yield build_call("rank_campaigns", period="7d", sort="roas", delivery_status="delivering", limit=3)
    lines = [
        f"1. {format_campaign_link(campaign)}: **{totals['roas']:.2f}** on "
        f"{format_amount(totals['spend'], campaign['currency'])}"
        for campaign in ranking["campaigns"]
        if (totals := campaign["totals"]) and totals["roas"]
    ]
    return format_list("The best return on ad spend in the last 7 days:", lines, "No active campaign has purchases.")


def list_findings(_match: re.Match[str], _question: str) -> Steps:
    result = yield build_call("get_findings", limit=5)
    lines = [
        f"- {format_campaign_link(finding['campaign'])}: {finding['code'].replace('_', ' ').replace('roas', 'ROAS')}"
        for finding in result["findings"]
        if finding["campaign"]
    ]
    return format_list("These campaigns need attention, most urgent first:", lines, "Nothing needs attention.")


def list_waiting_proposals(_match: re.Match[str], _question: str) -> Steps:
    result = yield build_call("get_proposals", state_group="waiting")
    lines = [
        f"- {format_link(proposal['campaign_name'], '/proposals/' + proposal['proposal_id'])}: "
        f"{proposal['type'].replace('_', ' ')}, from {proposal['proposed_by']}"
        for proposal in result["proposals"]
    ]
    return format_list("These proposals wait for approval:", lines, "Nothing waits for approval.")


def format_list(heading: str, lines: list[str], empty_text: str) -> str:
    return "\n".join([heading, "", *lines]) if lines else empty_text
