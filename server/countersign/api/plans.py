"""What the campaign plan form offers. A plan itself is created and applied through the proposal routes."""

from dataclasses import asdict
from uuid import UUID

from countersign.api.authentication import create_blueprint, get_request_user
from countersign.api.rate_limits import get_request_user_key, limiter
from countersign.api.schemas.plans import CountryPageSchema, CountryQuerySchema, PlanOptionsSchema
from countersign.core.pagination import Page
from countersign.proposals.plans.budget_limits import get_plan_budget_limits
from countersign.proposals.plans.countries import Country, list_countries
from countersign.proposals.plans.options import commit_and_fetch_plan_options, get_account_for_plan

blueprint = create_blueprint("plans")


@blueprint.get("/accounts/<uuid:account_id>/plan-options")
@limiter.limit("30 per 5 minutes", key_func=get_request_user_key)
@blueprint.response(200, PlanOptionsSchema)
def get_plan_options(account_id: UUID) -> dict[str, object]:
    """List the pages, Instagram profiles, pixels and budgets that a plan in this account can use."""
    account, membership = get_account_for_plan(get_request_user().id, account_id)
    options = commit_and_fetch_plan_options(account, membership)
    return asdict(options) | {"budget_limits": get_plan_budget_limits(membership, account.id)}


@blueprint.get("/countries")
@blueprint.arguments(CountryQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, CountryPageSchema)
def get_countries(locale: str) -> Page[Country]:
    """List the countries that a plan can target, by code, with their names in locale."""
    return Page(list_countries(locale))
