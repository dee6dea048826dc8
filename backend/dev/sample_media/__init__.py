"""Drawn portraits, and the videos, posters and specimen documents rendered from them."""
