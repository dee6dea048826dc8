def test_earlier_user_has_notification_mails_on(sign_in_as):
    assert sign_in_as("mali").get("/me").json["notifyByMail"] is True


def test_earlier_notifications_are_not_mailed(adapters, run_job, time_machine):
    time_machine.move_to("2027-01-11T05:00:00+00:00")

    run_job("send_notification_mails")

    assert adapters.mailer.sent_mails == []
