"""Changes made outside the approval pipeline, monthly budgets, reverts and the change report."""
