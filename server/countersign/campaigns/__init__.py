"""Cache of the campaigns, ad sets and ads in Meta."""
