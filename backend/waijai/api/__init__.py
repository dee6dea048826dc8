"""Decorators and handlers shared by routes, socket handlers and background jobs."""
