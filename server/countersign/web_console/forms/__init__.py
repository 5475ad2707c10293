"""WTForms forms. Values that the API also accepts are checked with the fields of its schemas."""
