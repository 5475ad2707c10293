import { MonthlyBudgetsScreen } from "@/components/monthlyBudgets/MonthlyBudgetsScreen";

export default function MonthlyBudgetsRoute() {
  return <MonthlyBudgetsScreen />;
}
