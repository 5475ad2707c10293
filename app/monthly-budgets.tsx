import { MonthlyBudgetsScreen } from "@/components/oversight/MonthlyBudgetsScreen";

export default function MonthlyBudgetsRoute() {
  return <MonthlyBudgetsScreen />;
}
