/** Join the texts of a control into one accessible name, omitting the absent ones. */
export function joinLabels(...labels: (string | false | null | undefined)[]): string {
  return labels.filter(Boolean).join(", ");
}
