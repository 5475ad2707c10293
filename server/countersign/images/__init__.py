"""Uploaded images, for ads and for the assistant's chat."""
