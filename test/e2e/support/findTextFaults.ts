export interface TextFault {
  kind: "page-overflow" | "overflow" | "clipped" | "truncated" | "broken-word" | "overlap";
  text: string;
}

/** Measures the page's text. Playwright serializes this function into the browser, so it cannot use module scope. */
export function findTextFaults(): TextFault[] {
  const TOLERANCE_PX = 1.5;
  // A phone shrinks a tab's label to this scale. react-native-web lacks adjustsFontSizeToFit.
  const MIN_TAB_LABEL_SCALE = 0.8;
  // Longer runs, such as addresses, may break anywhere, as may scripts without spaces.
  const WORD = /(?<![^\s-])[\p{Script=Latin}\p{Script=Arabic}\p{Sc}\d.,:?!+−%„“”«»()’]{2,28}(?![^\s-])/gu;

  type Line = { node: Text; element: HTMLElement; box: DOMRect };

  function listTextNodes(): Text[] {
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const nodes: Text[] = [];
    while (walker.nextNode()) nodes.push(walker.currentNode as Text);
    return nodes.filter(({ data, parentElement }) => {
      const isVisible = parentElement?.checkVisibility({ opacityProperty: true, visibilityProperty: true });
      // Text for screen readers only is 1 pixel wide.
      return data.trim() && isVisible && parentElement!.getBoundingClientRect().width > 1;
    });
  }

  function measureLines(node: Text, start = 0, end = node.data.trimEnd().length): Line[] {
    const element = node.parentElement!;
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    // A line's box includes the font's leading, which may overlap the next line.
    const inkHeight = parseFloat(getComputedStyle(element).fontSize) * 0.7;
    return [...range.getClientRects()].map(({ x, y, width, height }) => ({
      node,
      element,
      box: new DOMRect(x, y + (height - inkHeight) / 2, width, inkHeight),
    }));
  }

  /** A space at which a line wraps may extend past the line's end, so spaces are not measured. */
  const measureWords = (node: Text) =>
    [...node.data.matchAll(/\S+/g)].flatMap(({ 0: word, index }) => measureLines(node, index, index + word.length));

  function checkContainment(node: Text): TextFault["kind"] | undefined {
    const boxes = measureWords(node).map(({ box }) => box);
    let isInFlow = true;
    let isScrollable = false;
    for (let ancestor = node.parentElement; ancestor; ancestor = ancestor.parentElement) {
      const style = getComputedStyle(ancestor);
      if (style.display === "inline" || style.display === "contents") continue;
      if (/auto|scroll/.test(style.overflowX)) return undefined;
      isScrollable ||= /auto|scroll/.test(style.overflowY);

      const { left, right, top, bottom } = ancestor.getBoundingClientRect();
      const exceedsWidth = boxes.some((box) => box.left < left - TOLERANCE_PX || box.right > right + TOLERANCE_PX);
      const exceedsHeight = boxes.some((box) => box.top < top - TOLERANCE_PX || box.bottom > bottom + TOLERANCE_PX);
      const hasEllipsis = style.textOverflow === "ellipsis" || style.webkitLineClamp !== "none";
      if (hasEllipsis && (exceedsHeight || ancestor.scrollWidth > ancestor.clientWidth)) {
        const canShrink = ancestor.scrollWidth * MIN_TAB_LABEL_SCALE <= ancestor.clientWidth;
        return canShrink && ancestor.closest("[role=tab]") ? undefined : "truncated";
      }
      if (style.overflowX !== "visible" && (exceedsWidth || (exceedsHeight && !isScrollable))) return "clipped";
      if (isInFlow && exceedsWidth) return "overflow";
      isInFlow &&= style.position !== "absolute";
    }
    return undefined;
  }

  function hasBrokenWord(node: Text): boolean {
    return [...node.data.matchAll(WORD)].some(({ 0: word, index }) => {
      const tops = measureLines(node, index, index + word.length).map(({ box }) => box.top);
      return Math.max(...tops) - Math.min(...tops) > 8;
    });
  }

  /** True if both lines are painted at a common point, with no background between them. */
  function isOverlapping(first: Line, second: Line): boolean {
    const [left, right] = [Math.max(first.box.left, second.box.left), Math.min(first.box.right, second.box.right)];
    const [top, bottom] = [Math.max(first.box.top, second.box.top), Math.min(first.box.bottom, second.box.bottom)];
    if (first.element === second.element || right - left < TOLERANCE_PX || bottom - top < TOLERANCE_PX) return false;
    const stack = document.elementsFromPoint((left + right) / 2, (top + bottom) / 2);
    const [upper, lower] = [stack.indexOf(first.element), stack.indexOf(second.element)].sort((a, b) => a - b);
    const isTransparent = (element: Element) => getComputedStyle(element).backgroundColor === "rgba(0, 0, 0, 0)";
    return upper >= 0 && stack.slice(0, lower).every(isTransparent);
  }

  const faults: TextFault[] = [];
  const { scrollWidth, clientWidth } = document.documentElement;
  if (scrollWidth > clientWidth) faults.push({ kind: "page-overflow", text: `${scrollWidth} > ${clientWidth}` });

  const nodes = listTextNodes();
  for (const node of nodes) {
    const kind = checkContainment(node) ?? (hasBrokenWord(node) ? "broken-word" : undefined);
    if (kind) faults.push({ kind, text: node.data });
  }

  // elementsFromPoint skips elements that take no touches. The selector outranks react-native-web's classes.
  const hitTestStyle = document.head.appendChild(document.createElement("style"));
  hitTestStyle.textContent = ":not(#none) { pointer-events: auto !important; }";
  const lines = nodes.flatMap((node) => measureLines(node));
  lines.forEach((line, index) => {
    const overlappingLine = lines.slice(index + 1).find((candidate) => isOverlapping(line, candidate));
    if (overlappingLine) faults.push({ kind: "overlap", text: `${line.node.data} / ${overlappingLine.node.data}` });
  });
  hitTestStyle.remove();
  return faults;
}
