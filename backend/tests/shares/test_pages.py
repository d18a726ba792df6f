import html
import re

import pytest

from tests.support.rows import push_entry
from tests.support.shares import create_share, list_responses, submit_response
from tuckleaf.pages import PAGE_HEADERS

MARKUP_TEXT = "</textarea><script>alert(1)</script> {{ 7*7 }} {% raw %} &amp; \"'\nשלום 👩‍👩‍👧"


@pytest.mark.parametrize("share_type", ["circle", "therapist"])
def test_markup_in_an_entry_or_a_question_stays_text(client, device, relationship, share_type):
    entry = push_entry(device, relationship, text=MARKUP_TEXT)
    share = create_share(device, [entry], type=share_type, question=MARKUP_TEXT)
    page = client.get(share["path"]).text

    assert "<script" not in page
    assert html.unescape(page).count(MARKUP_TEXT) == 2


@pytest.mark.parametrize("share_type", ["circle", "therapist"])
def test_a_page_holds_nothing_but_the_snapshot(client, device, relationship, entry, share_type):
    push_entry(device, relationship, text="An unselected entry")
    page = client.get(create_share(device, [entry], type=share_type)["path"]).text

    assert "[Partner] cancelled again" in page
    for private_text in ("An unselected entry", "Daniel", "March 2026", device.email):
        assert private_text not in page
    assert not re.search(r"[0-9a-f]{8}-[0-9a-f]{4}-", page)


def test_the_title_and_link_preview_are_neutral(client, share):
    head = client.get(share["path"]).text.partition("</head>")[0]
    assert "<title>Tuckleaf</title>" in head
    assert not re.search("Is it me|cancelled|diary|relationship", head)


def test_every_page_has_the_privacy_headers(client, share):
    paths = [share["path"], f"{share['path']}/thanks", "/s/unknown", "/static/pages.css"]
    pages = [client.get(path) for path in paths]
    pages += [submit_response(client, share, read=""), submit_response(client, share)]
    for page in pages:
        assert {name: page.headers[name] for name in PAGE_HEADERS} == PAGE_HEADERS


def test_a_therapist_view_shows_counts(client, device, entry):
    share = create_share(device, [entry], type="therapist")

    assert "Trust · withheld" in client.get(share["path"]).text


def test_a_therapist_view_takes_no_response(client, device, entry):
    share = create_share(device, [entry], type="therapist")

    assert "<form" not in client.get(share["path"]).text
    assert submit_response(client, share).status_code == 404
    assert list_responses(device, share) == []


def test_a_form_error_keeps_what_was_typed(client, share):
    page = submit_response(client, share, nickname="", read="unsure", standsOut=MARKUP_TEXT)

    assert page.status_code == 422
    assert "set-cookie" not in page.headers
    assert "<script" not in page.text
    assert MARKUP_TEXT in html.unescape(page.text)
    assert 'value="unsure" required checked' in page.text


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"nickname": "  "}, "Add a name"),
        ({"nickname": "x" * 31}, "That’s 31 characters"),
        ({"read": "great"}, "Choose the one"),
        ({"standsOut": "x" * 1001}, "That’s 1,001 characters"),
        ({"wantYouToKnow": "a\x00"}, "can’t be sent"),
    ],
)
def test_an_invalid_field_is_explained(client, device, share, fields, expected_message):
    assert expected_message in submit_response(client, share, **fields).text
    assert list_responses(device, share) == []


def test_an_empty_submission_shows_the_form(client, share):
    assert "Add a name" in client.post(f"{share['path']}/respond").text


def test_opening_the_form_action_shows_the_share(client, share):
    assert "Is it me?" in client.get(f"{share['path']}/respond").text


def test_the_thank_you_page_lists_support(client, share):
    page = client.get(submit_response(client, share).headers["location"]).text
    assert "Thank you" in page
    assert "findahelpline.com" in page


def test_a_friend_never_sees_another_friends_answer(client, share):
    submit_response(client, share, nickname="Priyanka", standsOut="A private answer")
    answered_page = submit_response(client, share, has_cookie=True).text
    assert not re.search(
        "Priyanka|A private answer", answered_page + client.get(share["path"]).text
    )


@pytest.mark.parametrize("path", ["/s/", "/s/unknown/", "/s/unknown/more"])
def test_a_malformed_link_gets_the_unavailable_page(client, path):
    page = client.get(path)
    assert (page.status_code, page.text) == (404, client.get("/s/unknown").text)


def test_a_link_with_a_trailing_slash_opens(client, share):
    assert "Is it me?" in client.get(f"{share['path']}/").text
