"""Interviews, offers, and what a hire shares: terms, tasks, the guide and references."""
