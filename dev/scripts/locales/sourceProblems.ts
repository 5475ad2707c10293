import ts from "typescript";

/** The props and object properties whose value a user reads or hears. */
const TEXT_PROPERTY_NAME =
  /(^alt|^body|label|title|message|placeholder|(?<!enterKey)hint|eyebrow|description|caption|.text)$/i;
/** A capitalized word, which is text in a prop of any name. */
const CAPITALIZED_WORD = /^\p{Lu}\p{Ll}+(\s|[.!?…]?$)/u;
const LETTER = /\p{L}/u;
const KEY_OR_COLOR = /^([a-z]\w*(\.\w+)+|#[\da-f]+|rgba?\(.*\))$/;
const ERROR_CODE_KEY = /^errors\.([a-z_]+)$/;

function listNodes(node: ts.Node): ts.Node[] {
  const nodes = [node];
  ts.forEachChild(node, (child) => void nodes.push(...listNodes(child)));
  return nodes;
}

export const parseSource = (path: string, text: string): ts.SourceFile =>
  ts.createSourceFile(path, text, ts.ScriptTarget.Latest, true);

/** Returns the literal texts that expression can evaluate to or concatenate. */
function listLiterals(expression: ts.Node | undefined): string[] {
  if (!expression) return [];
  if (ts.isStringLiteralLike(expression)) return [expression.text];
  if (ts.isJsxExpression(expression) || ts.isParenthesizedExpression(expression)) {
    return listLiterals(expression.expression);
  }
  if (ts.isConditionalExpression(expression)) return [expression.whenTrue, expression.whenFalse].flatMap(listLiterals);
  if (ts.isTemplateExpression(expression)) {
    return [expression.head, ...expression.templateSpans.map(({ literal }) => literal)].map(({ text }) => text);
  }
  if (ts.isBinaryExpression(expression) && ["&&", "||", "??", "+"].includes(expression.operatorToken.getText())) {
    return [expression.left, expression.right].flatMap(listLiterals);
  }
  return [];
}

function listDisplayedLiterals(node: ts.Node): string[] {
  if (ts.isJsxText(node)) return [node.text.trim()];
  if (ts.isJsxExpression(node) && !ts.isJsxAttribute(node.parent)) return listLiterals(node);
  if (!ts.isJsxAttribute(node) && !ts.isPropertyAssignment(node)) return [];

  const literals = listLiterals(node.initializer);
  if (TEXT_PROPERTY_NAME.test(node.name.getText().replaceAll('"', ""))) return literals;
  return ts.isJsxAttribute(node) ? literals.filter((text) => CAPITALIZED_WORD.test(text)) : [];
}

/** Finds text that source displays or announces without translating it. */
export function findLiteralTexts(source: ts.SourceFile): string[] {
  return listNodes(source).flatMap((node) =>
    listDisplayedLiterals(node)
      .filter((text) => LETTER.test(text) && !KEY_OR_COLOR.test(text))
      .map((text) => {
        const lineNumber = source.getLineAndCharacterOfPosition(node.getStart()).line + 1;
        return `${source.fileName}:${lineNumber}: literal text ${JSON.stringify(text)}`;
      }),
  );
}

/** Returns the keys that no source contains. errors.<code> is in use if the app or serverText contains the code. */
export function findUnusedKeys(keys: string[], sources: ts.SourceFile[], serverText: string): string[] {
  const nodes = sources.flatMap(listNodes);
  const literals = new Set(nodes.filter(ts.isStringLiteralLike).map(({ text }) => text));
  return keys.filter((key) => {
    const errorCode = ERROR_CODE_KEY.exec(key)?.[1];
    const isErrorCodeUsed = errorCode && (literals.has(errorCode) || serverText.includes(`"${errorCode}"`));
    return !literals.has(key) && !isErrorCodeUsed;
  });
}
