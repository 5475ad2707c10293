"""Development tooling. The production entries never import it."""
