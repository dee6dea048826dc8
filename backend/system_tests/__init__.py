"""Tests of a production deployment, on processes that they start on loopback."""
