"""One module per API resource. Each has CASES, with one RouteCase for every operation."""
