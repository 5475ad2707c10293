"""Check connection: tries every kind of read on each ad account of a business manager, and changes nothing at Meta."""
