"""The calendar of a hire: its months, holidays and entries."""
