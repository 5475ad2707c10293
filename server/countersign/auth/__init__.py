"""Users, sign-up and device sessions."""
