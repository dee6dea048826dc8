"""The feed, recommendations, swipes and job posts."""
