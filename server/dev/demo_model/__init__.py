"""The development AssistantModel. It matches English keywords and calls the real tools; no language model runs."""
