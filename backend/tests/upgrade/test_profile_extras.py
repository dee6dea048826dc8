def test_earlier_profile_has_empty_optional_facts(sign_in_as):
    extras = sign_in_as("mali").get("/me/profile-preview").json["extras"]

    assert {name: value for name, value in extras.items() if value} == {}
