"""Decorators and handlers shared by routes and socket handlers."""
