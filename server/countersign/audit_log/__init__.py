"""The audit events that a member may read, with the people and objects that they refer to."""
