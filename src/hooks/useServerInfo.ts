import { useQuery } from "@tanstack/react-query";

import { fetchServerInfo } from "@/services/serverInfo";

/** Returns undefined until the server has answered. */
export function useConsoleUrl(): string | undefined {
  return useQuery({ queryKey: ["serverInfo"], queryFn: fetchServerInfo }).data?.consoleUrl;
}
