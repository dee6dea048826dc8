"""Routes under /dev. Every module defines `blueprint`."""
