"""Product rules and transactions."""
