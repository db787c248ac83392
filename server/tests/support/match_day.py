from tests.support.client import read_json


def send_reply(client, match, reply="in"):
    return client.put(f"/matches/{match['id']}/attendance", {"reply": reply})


def get_attendance(client, match):
    return read_json(client.get(f"/matches/{match['id']}/attendance"))


def create_invite_code(booker, match):
    read_json(booker.post(f"/matches/{match['id']}/invite-link"))
    return get_attendance(booker, match)["inviteUrl"].rsplit("/", 1)[1]


def invite_players(booker, match, *clients):
    """Add `clients` to the line-up, as in."""
    code = create_invite_code(booker, match)
    for client in clients:
        read_json(client.post(f"/match-invitations/{code}/join"))


def request_publication(client, match, player_count=1, goalkeeper_count=0, cost="10"):
    body = {"playerCount": player_count, "goalkeeperCount": goalkeeper_count, "cost": cost}
    return client.put(f"/matches/{match['id']}/vacancy", body)


def publish_vacancy(client, match, **values):
    return read_json(request_publication(client, match, **values))


def get_vacancy(client, vacancy):
    return read_json(client.get(f"/vacancies/{vacancy['id']}"))


def request_opening(client, vacancy, **body):
    return client.post(f"/vacancies/{vacancy['id']}/requests", body)


def request_acceptance(manager, vacancy, guest):
    return manager.post(f"/vacancies/{vacancy['id']}/requests/{guest.id}/accept")


def add_guest(manager, vacancy, guest):
    read_json(request_opening(guest, vacancy))
    read_json(request_acceptance(manager, vacancy, guest))


def get_split_path(match):
    return f"/matches/{match['id']}/cost-split"


def get_split(client, match):
    return read_json(client.get(get_split_path(match)))["split"]


def get_share(client, match):
    return get_split(client, match)["ownShare"]


def split_cost(booker, match):
    read_json(booker.put(get_split_path(match), {}))


def request_share_payment(client, match):
    return client.post(f"{get_split_path(match)}/payments")


def pay_share(client, match, processor):
    payment = read_json(request_share_payment(client, match))
    processor.approve(payment)
    return payment


def request_cash_settlement(booker, match, client, amount):
    path = f"{get_split_path(match)}/shares/{client.id}/cash"
    return booker.put(path, {"expectedAmount": amount})
