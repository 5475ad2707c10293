"""Daily delivery metrics and their rollups. A day is a day in the ad account's time zone."""
