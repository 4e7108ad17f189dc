// Reads the source for the texts that need a translation, and for words that would reach a user without one.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import ts from 'typescript';

export interface Found {
  /** Each key that a language's file needs, with the English that it translates. */
  texts: Map<string, string>;
  /** `file:line: words` */
  bare: string[];
}

const FOLDERS = ['domain/src', 'server/src', 'mobile/app', 'mobile/components', 'mobile/src'];
const MARKERS = /^(t|msg|phrase|fieldError)$/;
const REFUSALS = /^(Refusal|brokenRule|conflict)$/;
/** Their arguments are the names of screens, or are read only by developers. */
const NOT_FOR_USERS = /^(\w*\.)*(navigate|push|replace|popTo|require|import|Error|RegExp|format)$/;
/** Their values are CSS, or the name of a screen. */
const UNSHOWN_PROPERTIES = /^(boxShadow|fix)$/;
/** A comment that starts with this exempts the declaration or property below it. */
const EXEMPT = /(\/\/|\/\*\*) Not translated/;
/** A capitalised word, or a word beside a space. */
const WORDS = /^\W*[A-Z][a-z]+\b(?![-/]\w)|[A-Za-z]{2}[,.:]? | [A-Za-z]{2}/;

function calleeOf(node: ts.Node): string {
  return ts.isCallExpression(node) || ts.isNewExpression(node) ? node.expression.getText() : '';
}

function singularOf({ arguments: [, params] }: ts.CallExpression): ts.StringLiteralLike | undefined {
  const one =
    params && ts.isObjectLiteralExpression(params) && params.properties.find(({ name }) => name?.getText() === 'one');
  return one && ts.isPropertyAssignment(one) && ts.isStringLiteralLike(one.initializer) ? one.initializer : undefined;
}

function isCompared({ parent }: ts.Node): boolean {
  return ts.isCaseClause(parent) || (ts.isBinaryExpression(parent) && /^[=!]==$/.test(parent.operatorToken.getText()));
}

/** The server speaks to users only through refusals. */
export function scanFile(file: string, code: string, found: Found = { texts: new Map(), bare: [] }): Found {
  const source = ts.createSourceFile(file, code, ts.ScriptTarget.Latest, true);
  const marked = new Set<ts.Node | undefined>();

  function report(node: ts.Node, words: string): void {
    const { line } = source.getLineAndCharacterOfPosition(node.getStart());
    found.bare.push(`${file}:${line + 1}: ${words.trim().slice(0, 80)}`);
  }

  function visit(node: ts.Node, isShown: boolean): void {
    if (ts.isImportDeclaration(node) || ts.isExportDeclaration(node) || ts.isLiteralTypeNode(node)) return;
    if (ts.isPropertyAssignment(node) && UNSHOWN_PROPERTIES.test(node.name.getText())) return;
    const callee = calleeOf(node);
    // It would be translated once, before the language is known.
    if (callee === 't' && !ts.findAncestor(node, ts.isFunctionLike)) report(node, node.getText());
    if (ts.isCallExpression(node) && MARKERS.test(callee)) {
      const [text, one] = [node.arguments[0], singularOf(node)];
      if (text && ts.isStringLiteralLike(text)) {
        marked.add(text).add(one);
        if (one) found.texts.set(`${text.text}_one`, one.text).set(`${text.text}_other`, text.text);
        else found.texts.set(text.text, text.text);
      }
    }
    if (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node) || ts.isJsxText(node)) {
      const isWords = ts.isJsxText(node) ? /[A-Za-z]/.test(node.text) : WORDS.test(node.text);
      if (isShown && isWords && !marked.has(node) && !isCompared(node)) report(node, node.text);
    }
    const isExempt = node !== source && EXEMPT.test(code.slice(node.pos, node.getStart()));
    const areShown = REFUSALS.test(callee) || (isShown && !isExempt && !NOT_FOR_USERS.test(callee));
    node.forEachChild((child) => visit(child, areShown));
  }

  visit(source, !file.startsWith('server/'));
  return found;
}

export function scanProject(): Found {
  const found: Found = { texts: new Map(), bare: [] };
  for (const folder of FOLDERS) {
    const files = readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter((name) => /\.tsx?$/.test(name));
    for (const name of files.sort()) scanFile(join(folder, name), readFileSync(join(folder, name), 'utf8'), found);
  }
  return found;
}
