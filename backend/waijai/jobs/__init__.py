"""Background jobs. The app factory imports every module."""
