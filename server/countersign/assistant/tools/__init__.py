"""The functions that the model can call. registry.TOOLS lists them."""
