"""Video calls and their signalling."""
