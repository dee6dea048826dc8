"""The date and pay arithmetic of a hire: pure functions, with no database access."""
