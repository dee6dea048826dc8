"""HTTP routes. Every module defines `blueprint`, which the app factory registers."""
