"""Sign-in, sessions, the user's own account, subscriptions and the audit log."""
