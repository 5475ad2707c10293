"""Monthly budgets and the arithmetic of month-end projections. Callers pass proposed changes in."""
