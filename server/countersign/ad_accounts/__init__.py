"""Business manager connections and their ad accounts."""
