from tests.factories.users import FamilyFactory, HelperFactory


def test_opening_a_paused_helper_uses_no_free_view(sign_in):
    client = sign_in(FamilyFactory())

    response = client.put(f"/profile-views/{HelperFactory(profile__is_paused=True).id}")

    assert response.status_code == 200
    assert client.get("/me").json["family"]["freeViewsLeft"] == 5
