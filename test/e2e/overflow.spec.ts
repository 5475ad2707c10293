import { expect, test } from "@playwright/test";

import { findOverflow } from "./support/overflow";

const ELLIPSIS = "width: 40px; overflow: hidden; white-space: nowrap; text-overflow: ellipsis";
const OVERLAY = "position: absolute; top: 8px; left: 8px";

const CASES: [description: string, html: string, expected: string[]][] = [
  ["accepts wrapped text", `<div style="width: 90px">Send this for approval</div>`, []],
  [
    "reports a page wider than the display",
    `<div style="width: 500px; height: 9px"></div>`,
    ["page-overflow: 508 > 390"],
  ],
  ["reports text wider than its box", `<div style="width: 20px">Approvals</div>`, ["overflow: Approvals"]],
  ["reports clipped text", `<div style="height: 6px; overflow: hidden">Approvals</div>`, ["clipped: Approvals"]],
  ["accepts a horizontal scroll view", `<div style="width: 20px; overflow-x: auto">Approvals</div>`, []],
  ["reports a truncated label", `<div style="${ELLIPSIS}">Send for approval</div>`, ["truncated: Send for approval"]],
  ["reports a truncated amount", `<div style="${ELLIPSIS}">$1,250,000.00</div>`, ["truncated: $1,250,000.00"]],
  ["accepts a truncated name", `<div style="${ELLIPSIS}">Down Jackets | Prospecting</div>`, []],
  [
    "reports a word split across lines",
    `<div style="width: 40px; overflow-wrap: break-word">Freigaben</div>`,
    ["broken-word: Freigaben"],
  ],
  ["reports overlapping text", `<div>Spend</div><div style="${OVERLAY}">ROAS</div>`, ["overlap: Spend / ROAS"]],
  ["accepts text under an overlay", `<div>Spend</div><div style="${OVERLAY}; background: white">ROAS</div>`, []],
];

for (const [description, html, expected] of CASES) {
  test(`the overflow check ${description}`, async ({ page }) => {
    await page.setContent(html);
    expect(await findOverflow(page)).toEqual(expected);
  });
}
