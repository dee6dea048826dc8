def test_earlier_children_keep_their_ages_and_have_no_birth_month(sign_in_as):
    client = sign_in_as("emma")
    hire = client.get("/hires").json["items"][0]

    entries = client.get(f"/hires/{hire['id']}/guide").json["entries"]

    children = [entry for entry in entries if entry["kind"] == "child"]
    assert [child["ageYears"] for child in children] == [6, 2]
    assert [child["birthMonth"] for child in children] == [None, None]
