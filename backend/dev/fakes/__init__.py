"""Adapters that stand in for outside services."""
