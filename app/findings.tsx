import { FindingsScreen } from "@/components/findings/FindingsScreen";

export default function FindingsRoute() {
  return <FindingsScreen />;
}
