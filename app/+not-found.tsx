import { NotFoundScreen } from "@/components/app/ErrorScreens";

export default function NotFoundRoute() {
  return <NotFoundScreen />;
}
