"""Thai labour law for domestic work.

The figures are from the Labour Protection Act and from summaries of Ministerial Regulation No. 15
(2024).
"""

from datetime import date

MAX_HOURS_PER_DAY = 8
MAX_HOURS_PER_WEEK = 48
MAX_DAYS_PER_WEEK = 6
BREAK_HOURS = 1
MAX_HOURS_WITHOUT_BREAK = 5
MIN_HOLIDAYS_PER_YEAR = 13
ANNUAL_LEAVE_DAYS = 6
PAID_SICK_DAYS = 30
PERSONAL_LEAVE_DAYS = 3
MINIMUM_DAILY_WAGE_THB = 400
MINIMUM_DAILY_WAGE_SINCE = date(2025, 7, 1)
