"""Campaign plans: proposals that create a paused campaign with one ad set and its ads."""
