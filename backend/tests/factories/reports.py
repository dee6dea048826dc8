"""Reports filed and decided through the API."""

from uuid import uuid4


def post_report(client, target, **values):
    body = {"id": uuid4(), "reason": "fraud"} | values
    return client.post(f"/users/{target.id}/reports", json=body)


def post_decision(admin_client, last_report, decision):
    return admin_client.post(
        f"/admin/users/{last_report.target_user_id}/report-decisions",
        json={"decision": decision, "lastReportId": last_report.id},
    )
