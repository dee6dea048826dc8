"""Machine translation of the text that the areas below store."""
