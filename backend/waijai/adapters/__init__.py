"""Interfaces to outside services, and their production implementations."""
