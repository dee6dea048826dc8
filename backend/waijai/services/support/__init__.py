"""The conversation of each family and helper with the Waijai team."""
