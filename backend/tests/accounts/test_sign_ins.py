from tests.support.devices import read_error, read_json


def list_sign_ins(device):
    return read_json(device.get("/account/sign-ins"))["signIns"]


def test_list_starts_with_the_current_device(device):
    device.log_in_again(deviceName="Pixel 9")

    sign_ins = [(row["deviceName"], row["isCurrent"]) for row in list_sign_ins(device)]

    assert sign_ins == [(None, True), ("Pixel 9", False)]


def test_revoking_a_sign_in_ends_its_token(device, second_device):
    device.delete(f"/account/sign-ins/{list_sign_ins(device)[1]['id']}")

    assert read_error(second_device.get("/account")) == (401, "unauthorized")
    assert len(list_sign_ins(device)) == 1


def test_revoking_the_others_keeps_this_device_and_other_users(
    device, second_device, other_user_device
):
    device.delete("/account/sign-ins")

    phones = [device, second_device, other_user_device]
    assert [phone.get("/account").status_code for phone in phones] == [200, 401, 200]


def test_another_users_sign_in_gives_404(device, other_user_device):
    response = device.delete(f"/account/sign-ins/{list_sign_ins(other_user_device)[0]['id']}")

    assert read_error(response) == (404, "not_found")
    assert other_user_device.get("/account").status_code == 200
