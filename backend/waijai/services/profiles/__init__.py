"""A helper's profile, its submissions and their review."""
