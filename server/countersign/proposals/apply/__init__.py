"""The apply procedure: the only code that sends a write to Meta, or starts the plan that does."""
