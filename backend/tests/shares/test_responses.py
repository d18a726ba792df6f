from collections import Counter
from uuid import UUID

from tests.support.devices import sign_up_device
from tests.support.live_server import run_concurrently, wait_until
from tests.support.records import insert_record
from tests.support.rows import build_relationship, push_entry
from tests.support.shares import create_share, list_responses, submit_response
from tuckleaf.models import Message, ReflectionSession


def fill_share(client, share):
    for index in range(12):
        submit_response(client, share, nickname=f"Friend {index}")
    client.cookies.clear()


def create_live_share(live_server, text):
    device = sign_up_device(live_server.client)
    relationship = build_relationship()
    device.push(relationships=[relationship])
    return device, create_share(device, [push_entry(device, relationship, text=text)])


def test_a_response_is_listed_and_pulled(client, device, share):
    submit_response(client, share, nickname=" Jo ", standsOut="<b>One</b>", wantYouToKnow="Two")
    [response] = list_responses(device, share)

    fields = [response[name] for name in ("nickname", "read", "standsOut", "wantYouToKnow")]
    assert fields == ["Jo", "mixed", "<b>One</b>", "Two"]
    assert device.pull_rows("responses") == {response["id"]: response}


def test_an_answer_of_1000_characters_with_line_breaks_is_accepted(client, device, share):
    answer = "😀\n" * 499 + "ab"
    submit_response(client, share, standsOut=answer.replace("\n", "\r\n"))
    assert list_responses(device, share)[0]["standsOut"] == answer


def test_the_cookie_applies_to_one_share(client, device, entry, share):
    other_share = create_share(device, [entry])
    submit_response(client, share)

    assert "You’ve already answered" in client.get(f"https://testserver{share['path']}").text
    assert "<form" in client.get(f"https://testserver{other_share['path']}").text


def test_the_cookie_is_secure_and_http_only(client, share):
    attributes = submit_response(client, share).headers["set-cookie"].split("; ")

    assert {"Secure", "HttpOnly"} <= set(attributes)


def test_a_browser_with_the_cookie_is_refused(client, device, share):
    assert submit_response(client, share, has_cookie=True).status_code == 409
    assert list_responses(device, share) == []


def test_a_form_that_is_submitted_twice_is_stored_once(client, device, share):
    statuses = [submit_response(client, share, nonce="abc").status_code for _ in range(2)]
    assert statuses == [303, 303]
    assert len(list_responses(device, share)) == 1


def test_a_full_share_refuses_a_response_and_shows_its_text(client, share):
    fill_share(client, share)
    page = submit_response(client, share, standsOut="My long answer")

    assert page.status_code == 409
    assert "My long answer" in page.text
    assert "<form" not in client.get(share["path"]).text


def test_deleting_a_response_frees_capacity_for_another(client, device, share):
    fill_share(client, share)
    device.delete(f"/shares/{share['id']}/responses/{list_responses(device, share)[0]['id']}")
    assert submit_response(client, share).status_code == 303
    assert len(list_responses(device, share)) == 12


def test_another_user_cannot_delete_a_response(client, device, other_user_device, share):
    submit_response(client, share)
    path = f"/shares/{share['id']}/responses/{list_responses(device, share)[0]['id']}"
    assert other_user_device.delete(path).status_code == 404
    assert len(list_responses(device, share)) == 1


def test_deleting_a_response_blanks_its_quote_in_reflections(client, database, device, share):
    submit_response(client, share, standsOut="The soup")
    [response] = list_responses(device, share)
    reflection = insert_record(
        database,
        device,
        ReflectionSession,
        relationship_id=UUID(share["relationshipId"]),
        seeded_share_id=UUID(share["id"]),
    )
    segments = [{"type": "response", "text": "“The soup”", "responseId": response["id"]}]
    values = {"role": "companion", "text": "“The soup”", "segments": segments}
    insert_record(database, device, Message, session_id=reflection.id, **values)

    device.delete(f"/shares/{share['id']}/responses/{response['id']}")

    [message] = device.pull_rows("messages").values()
    assert (message["text"], message["segments"][0]["text"]) == ("", "")


def test_12_of_40_concurrent_responses_are_accepted(live_server):
    device, share = create_live_share(live_server, "An entry")
    pages = run_concurrently(lambda _: submit_response(live_server.client, share), range(40))

    assert Counter(page.status_code for page in pages) == {303: 12, 409: 28}
    assert len(list_responses(device, share)) == 12


def test_no_token_or_text_is_logged(live_server):
    _, share = create_live_share(live_server, "Unlogged entry")
    live_server.client.get(share["path"])
    submit_response(live_server.client, share, read="", standsOut="Unlogged answer")
    live_server.client.get(f"{share['path']}/thanks")
    wait_until(lambda: "/thanks" in live_server.log_path.read_text())

    log = live_server.log_path.read_text()
    assert share["path"].removeprefix("/s/") not in log
    assert "Unlogged" not in log
