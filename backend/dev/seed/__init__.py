"""Sample data. The `seed_records` function of every module runs once, in name order."""
