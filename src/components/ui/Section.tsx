import type { ReactNode } from "react";

import { Column } from "./Column";
import { SectionHeading, type SectionHeadingProps } from "./SectionHeading";

export function Section({ children, ...headingProps }: SectionHeadingProps & { children: ReactNode }) {
  return (
    <Column>
      <SectionHeading {...headingProps} />
      {children}
    </Column>
  );
}
