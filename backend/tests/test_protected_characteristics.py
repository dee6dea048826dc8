import json
import re


def test_api_has_no_field_or_filter_for_nationality_race_or_religion(app):
    document = json.dumps(app.extensions["openapi_document"])

    # The word boundary leaves out gracePeriodEnd.
    assert re.findall(r"(?i)nationalit|citizenship|ethnic|religio|\brace\b", document) == []
