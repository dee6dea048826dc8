from tests.factories.hires import build_offer_body


def build_scheduled_offer_body(**values):
    """15,000 THB, Monday to Friday from 8:00."""
    schedule = {"salaryThb": 15_000, "weekdays": [1, 2, 3, 4, 5], "startTime": "08:00"}
    return build_offer_body(**schedule | values)
