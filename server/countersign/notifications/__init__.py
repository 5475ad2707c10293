"""The inbox, and its delivery by push and mail. Other packages call creation.notify_members."""
