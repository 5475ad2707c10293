"""Proposals, from creation to the write to Meta."""
