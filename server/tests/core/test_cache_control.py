async def test_responses_forbid_caching(admin):
    response = await admin.client.get("/me")

    assert response.headers["cache-control"] == "no-store"
