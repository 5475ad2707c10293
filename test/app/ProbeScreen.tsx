import { useMutation, useQuery } from "@tanstack/react-query";
import { Text } from "react-native";

import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { useDeviceCheck } from "@/components/ui/useDeviceCheck";
import { apiClient } from "@/services/apiClient";
import { getErrorMessage } from "@/services/apiError";

import { fakeServer } from "../fakeServer/fakeServer";

/** One read and one write behind the device check, so that app-wide behaviour is tested apart from any feature. */
function ProbeScreen() {
  const runWithDeviceCheck = useDeviceCheck();
  const query = useQuery({ queryKey: ["probe"], queryFn: async () => (await apiClient.get<string>("/probe")).data });
  const mutation = useMutation({ mutationFn: () => apiClient.post("/probe") });
  return (
    <Screen>
      <Text>{query.data ?? (query.error && getErrorMessage(query.error))}</Text>
      <Button label="Read" onPress={() => query.refetch()} />
      <Button label="Write" onPress={() => runWithDeviceCheck("Write the probe", () => mutation.mutate())} />
      {mutation.isError && <Text>Write failed</Text>}
    </Screen>
  );
}

/** The probe replaces a route that RootNavigator guards. */
export const PROBE_PATH = "/devices";
export const PROBE_OPTIONS = { routes: { devices: ProbeScreen } };

export function serveProbe(handleRead: () => unknown): void {
  fakeServer.overrideRoute({ method: "get", pathTemplate: "/probe", handle: handleRead });
  fakeServer.overrideRoute({ method: "post", pathTemplate: "/probe", handle: () => ({}) });
}

export const countProbeRequests = (method: "get" | "post") =>
  fakeServer.requests.filter((request) => request.method === method && request.path === "/probe").length;
