"""Request, response and event payloads."""
