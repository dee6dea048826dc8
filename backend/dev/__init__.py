"""Development tooling: entry points, fakes, seed data and test logins. Never deployed."""
