"""Export and deletion, which cover the records of every other area."""
