"""Blocks, reports, suspensions and the admins' view of users."""
