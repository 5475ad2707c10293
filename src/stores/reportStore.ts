import { create } from "zustand";

import type { Schemas } from "@/types/schemas";

type Period = Schemas["MetricsSummary"]["period"];

interface ReportState {
  period: Period;
  /** undefined until the user chooses one. */
  currency: string | undefined;
}

/** Today, Campaigns and Campaign detail share these choices, so that their figures agree. */
export const useReportStore = create<ReportState>(() => ({ period: "7d", currency: undefined }));

export const selectPeriod = (period: Period) => useReportStore.setState({ period });
export const selectCurrency = (currency: string) => useReportStore.setState({ currency });
