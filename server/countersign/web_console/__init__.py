"""The web console, which configures and reports. It never approves or applies: those need the device check."""
