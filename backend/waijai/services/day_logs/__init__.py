"""A hire's day log: its entries, their photos and their notifications."""
