"""Stored notifications, their pushes and the inbox."""
