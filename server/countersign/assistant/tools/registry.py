"""Every tool. None approves, applies or stops: import-linter forbids this package those modules."""

from functools import cache
from inspect import getdoc
from typing import Any

from countersign.assistant.models import ReplyActivity as Activity
from countersign.assistant.tools import (
    change_drafts,
    external_changes,
    history,
    monthly_budgets,
    performance,
    plan_drafts,
)
from countersign.assistant.tools.base import Tool, ToolArguments
from countersign.core.assistant_model import ToolDefinition

TOOLS: list[Tool[Any]] = [
    Tool(performance.find_accounts, performance.NameSearch, Activity.ACCOUNTS),
    Tool(performance.find_campaigns, performance.NameSearch, Activity.CAMPAIGNS),
    Tool(performance.get_summary, performance.SummaryArguments, Activity.PERFORMANCE),
    Tool(performance.rank_campaigns, performance.RankingArguments, Activity.CAMPAIGNS),
    Tool(performance.compare_campaigns, performance.ComparisonArguments, Activity.PERFORMANCE),
    Tool(performance.get_findings, performance.FindingArguments, Activity.FINDINGS),
    Tool(history.get_proposals, history.ProposalListArguments, Activity.PROPOSALS),
    Tool(history.get_campaign_history, history.HistoryArguments, Activity.PROPOSALS),
    Tool(history.get_impact_checks, history.ImpactArguments, Activity.IMPACT),
    Tool(external_changes.get_external_changes, external_changes.ExternalChangeArguments, Activity.CAMPAIGNS),
    Tool(monthly_budgets.get_monthly_budgets, monthly_budgets.MonthlyBudgetArguments, Activity.PERFORMANCE),
    Tool(monthly_budgets.get_budget_projection, monthly_budgets.ProjectionArguments, Activity.PROPOSALS),
    Tool(external_changes.get_change_report, external_changes.ReportArguments, Activity.PROPOSALS),
    Tool(change_drafts.draft_status_change, change_drafts.StatusArguments, Activity.DRAFT),
    Tool(change_drafts.draft_budget_change, change_drafts.BudgetArguments, Activity.DRAFT),
    Tool(plan_drafts.get_plan_options, plan_drafts.AccountArguments, Activity.ACCOUNTS),
    Tool(plan_drafts.draft_campaign_plan, plan_drafts.PlanArguments, Activity.DRAFT),
]
TOOLS_BY_NAME = {tool.function.__name__: tool for tool in TOOLS}
# Every request carries the definitions, so they omit limits and patterns. A call that breaks one is told which.
SCHEMA_KEYWORDS = ("type", "enum", "description", "required")


@cache
def list_tool_definitions() -> tuple[ToolDefinition, ...]:
    return tuple(
        ToolDefinition(name, getdoc(tool.function) or "", build_parameters(tool.arguments_type))
        for name, tool in TOOLS_BY_NAME.items()
    )


def build_parameters(arguments_type: type[ToolArguments]) -> dict[str, Any]:
    schema = arguments_type.model_json_schema()
    return compact_schema(schema, schema.get("$defs", {}))


def compact_schema(schema: dict[str, Any], definitions: dict[str, Any]) -> dict[str, Any]:
    """Keep SCHEMA_KEYWORDS, inline each $ref without its docstring, and reduce an optional value to its type."""
    if "anyOf" in schema:
        [variant] = [variant for variant in schema["anyOf"] if variant != {"type": "null"}]
        schema = variant | schema
    if "$ref" in schema:
        schema = definitions[schema["$ref"].removeprefix("#/$defs/")] | {"description": None} | schema
    result = {keyword: schema[keyword] for keyword in SCHEMA_KEYWORDS if schema.get(keyword)}
    if "items" in schema:
        result["items"] = compact_schema(schema["items"], definitions)
    if "properties" in schema:
        result["properties"] = {name: compact_schema(item, definitions) for name, item in schema["properties"].items()}
    return result
