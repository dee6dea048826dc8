"""What a user may do, whom a user may reach, and the locks that keep both true."""
