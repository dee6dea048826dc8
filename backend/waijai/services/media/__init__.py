"""Uploaded files: their limits, conversion, serving and erasure."""
