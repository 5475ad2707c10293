"""Requests of the sign-up and login routes, with valid defaults."""

import re

from tests.support.factories import PASSWORD

EMAIL = "dana@example.com"
DEVICE = {"deviceName": "Pixel 9", "platform": "android"}


def post_sign_up(client, **overrides):
    return client.post("/auth/signup", json={"name": "Dana Cole", "email": EMAIL, "password": PASSWORD} | overrides)


def post_verify(client, sign_up_id, code):
    return client.post("/auth/verify", json={"signUpId": sign_up_id, "code": code} | DEVICE)


def post_resend(client, sign_up_id):
    return client.post("/auth/resend", json={"signUpId": sign_up_id})


def post_login(client, email=EMAIL, password=PASSWORD, address="127.0.0.1"):
    body = {"email": email, "password": password} | DEVICE
    return client.post("/auth/login", json=body, environ_base={"REMOTE_ADDR": address})


def get_last_code(mailer):
    return re.search(r"\d{6,}", mailer.messages[-1].body).group()


def get_incorrect_code(mailer):
    code = get_last_code(mailer)
    return f"{code[:-1]}{(int(code[-1]) + 1) % 10}"


def get_error(response):
    return response.status_code, response.json["code"]
