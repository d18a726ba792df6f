import pytest


@pytest.mark.parametrize("path", ["/privacy", "/terms"])
def test_page_needs_no_token_and_names_a_contact(client, path):
    response = client.get(path)

    assert response.status_code == 200
    assert "mailto:hello@example.com" in response.text


def test_privacy_page_says_that_the_server_can_read_the_diary(client):
    assert "This is not end-to-end encryption" in client.get("/privacy").text
