"""Impact checks: a campaign's spend and ROAS after an applied change, against the 7 days before it."""
