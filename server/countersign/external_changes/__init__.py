"""Changes made in Meta without a proposal, and the reverts of those and of applied proposals."""
