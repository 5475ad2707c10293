"""Organizations, memberships, permissions and the emergency stop."""
