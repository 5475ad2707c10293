def list_inbox(recipient, **query):
    return recipient.client.get("/notifications", query_string=query).json["items"]


def count_unread(recipient):
    return recipient.client.get("/notifications/unread-counts").json["total"]


def list_pushable(recipient):
    return recipient.client.get("/notifications/pushable").json["items"]


def set_preference(recipient, kind, **channels):
    return recipient.client.patch("/me/notification-preferences", json={"kind": kind, **channels})
