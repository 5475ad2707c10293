import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

import { playHaptic } from "@/device/haptics";

import { fakeServer } from "../fakeServer/fakeServer";
import { addProposal } from "../fakeServer/resources/proposals";
import { FakeApiError } from "../fakeServer/route";
import { pressButton } from "../support/interactions";
import { advanceTime, renderApp } from "../support/renderApp";

jest.mock("expo-haptics");

async function approveProposal(): Promise<void> {
  const { services } = await renderApp(`/proposals/${addProposal().id}`);
  services.playHaptic.mockImplementation(playHaptic);
  await pressButton("Approve");
  await advanceTime(100);
}

test("an approval plays the system's success feedback", async () => {
  await approveProposal();

  expect(jest.mocked(notificationAsync).mock.calls).toEqual([[NotificationFeedbackType.Success]]);
});

test("a refused approval plays the system's error feedback", async () => {
  fakeServer.failRoute("post", "/proposals/{proposal_id}/approve", new FakeApiError(403, "permission_denied"));

  await approveProposal();

  expect(jest.mocked(notificationAsync).mock.calls).toEqual([[NotificationFeedbackType.Error]]);
});
