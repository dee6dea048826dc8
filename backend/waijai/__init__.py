"""The Waijai API server."""
