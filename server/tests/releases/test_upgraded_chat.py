from hashlib import sha256

from tests.releases import release_0_1_0 as release


def test_chat_keeps_its_messages(deployment):
    messages = deployment.fetch_items("/assistant/messages")

    assert [(message["role"], message["text"]) for message in reversed(messages)] == [
        ("user", "How much did we spend?"),
        ("assistant", "Alder Outdoor spent $1,260 in the last 7 days."),
        ("user", "Draft changes, and an ad with this photo"),
        ("assistant", "I drafted three changes."),
    ]


def test_reply_keeps_its_drafts(deployment):
    reply = deployment.fetch_items("/assistant/messages")[0]

    assert [(draft["type"], draft["after"]) for draft in reply["drafts"]] == [
        ("set_daily_budget", {"dailyBudgetMinor": 3000}),
        ("pause", {"status": "PAUSED"}),
        ("campaign_plan", {"dailyBudgetMinor": 2500}),
    ]


def test_question_keeps_its_image(deployment):
    question = deployment.fetch_items("/assistant/messages")[1]

    assert question["imageId"] == release.CHAT_IMAGE_ID


def test_image_keeps_its_bytes(deployment):
    response = deployment.client.get(f"/images/{release.CHAT_IMAGE_ID}")

    assert sha256(response.data).hexdigest() == "6725d73b9308dc3687ee54edbd6c04ade91391edbf7e3b0a26158f6370cd167d"
