"""Procedures for the operator of the server, which span every organization."""
