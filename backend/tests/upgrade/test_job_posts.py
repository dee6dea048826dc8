NANNY_POST_ID = "87916148-81b7-432c-aa53-170e2382e5d0"


def test_earlier_post_is_on_the_board_with_its_own_words(sign_in_as):
    expected_values = {
        "title": "Nanny for two young children",
        "schedule": "Monday to Friday, 8:00 to 17:00",
        "roleType": None,
        "weekdays": [],
        "description": "",
    }

    post = sign_in_as("mali").get(f"/job-board/{NANNY_POST_ID}").json

    assert post.items() >= expected_values.items()


def test_family_still_lists_its_earlier_posts(sign_in_as):
    posts = sign_in_as("emma").get("/job-posts").json["items"]

    assert [post["title"] for post in posts] == [
        "Nanny for two young children",
        "Housekeeper for our condo",
    ]
