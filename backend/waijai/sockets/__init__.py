"""Socket event handlers. The app factory imports every module."""
