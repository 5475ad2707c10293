"""Findings and alert rules, which point to campaigns that need attention."""
