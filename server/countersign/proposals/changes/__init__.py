"""One ChangeDefinition per type of change to an existing ad object."""
