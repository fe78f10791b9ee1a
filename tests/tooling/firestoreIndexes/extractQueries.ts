import { relative } from 'node:path';

import ts from 'typescript';

export type Clause =
  | { type: 'collection'; name: string }
  | { type: 'where'; field: string; operator: string }
  | { type: 'orderBy'; field: string; direction: string };

export interface SourceQuery {
  /** `path:line` */
  location: string;
  clauses: Clause[];
}

/** One list of clauses for each query that an expression can evaluate to. */
type Variants = Clause[][];

const NO_CLAUSES: Variants = [[]];
const ADMIN_QUERY_METHODS = ['where', 'orderBy', 'collectionGroup'];
const CALLS_WITHOUT_INDEX = ['limit', 'select', 'startAt', 'startAfter', 'endAt', 'endBefore'];

function findNodes<Node extends ts.Node>(
  root: ts.Node,
  isMatch: (node: ts.Node) => node is Node,
): Node[] {
  const descendants = root.getChildren().flatMap((child) => findNodes(child, isMatch));
  return isMatch(root) ? [root, ...descendants] : descendants;
}

function getLocation(node: ts.Node): string {
  const file = node.getSourceFile();
  const { line } = file.getLineAndCharacterOfPosition(node.getStart());
  return `${relative('.', file.fileName)}:${line + 1}`;
}

function getCalleeName({ expression }: ts.CallExpression): string {
  return ts.isPropertyAccessExpression(expression) ? expression.name.text : expression.getText();
}

function combineVariants(parts: Variants[]): Variants {
  return parts.reduce(
    (heads, tails) => heads.flatMap((head) => tails.map((tail) => [...head, ...tail])),
    NO_CLAUSES,
  );
}

function getStringValues(checker: ts.TypeChecker, node: ts.Node): string[] {
  const type = checker.getTypeAtLocation(node);
  const members = type.isUnion() ? type.types : [type];
  if (members.every((member) => member.isStringLiteral())) return members.map(({ value }) => value);
  throw new Error(`${getLocation(node)}: ${node.getText()} must have a string literal type`);
}

/** A name of type `string` yields a placeholder, which matches no composite index. */
function getCollectionNames(checker: ts.TypeChecker, node: ts.Node): string[] {
  const isDynamic = checker.getTypeAtLocation(node) === checker.getStringType();
  return isDynamic ? [`<${node.getText()}>`] : getStringValues(checker, node);
}

/** Evaluates a constant. Each `push` to it counts as optional, so it doubles the variants. */
function evaluateVariable(checker: ts.TypeChecker, variable: ts.VariableDeclaration): Variants {
  const scope = ts.findAncestor(variable, ts.isBlock) ?? variable.getSourceFile();
  const optionalParts = findNodes(scope, ts.isCallExpression)
    .filter((call) => call.expression.getText() === `${variable.name.getText()}.push`)
    .map((call) => [...NO_CLAUSES, ...evaluateNodes(checker, call.arguments)]);
  return combineVariants([evaluateNode(checker, variable.initializer), ...optionalParts]);
}

function evaluateCall(checker: ts.TypeChecker, call: ts.CallExpression): Variants {
  const calleeName = getCalleeName(call);
  const [fieldNode, optionNode] = call.arguments;

  if (CALLS_WITHOUT_INDEX.includes(calleeName)) return NO_CLAUSES;
  // Every index ends with the document id.
  if (call.getText() === 'orderBy(documentId())') return NO_CLAUSES;
  switch (calleeName) {
    case 'query':
      return evaluateNodes(checker, call.arguments);
    case 'collection':
    case 'getCollection':
      return getCollectionNames(checker, call.arguments.at(-1)).map((name) => [
        { type: 'collection', name },
      ]);
    case 'where':
      return getStringValues(checker, fieldNode).flatMap((field) =>
        getStringValues(checker, optionNode).map((operator) => [
          { type: 'where', field, operator },
        ]),
      );
    case 'orderBy': {
      const directions = optionNode ? getStringValues(checker, optionNode) : ['asc'];
      return getStringValues(checker, fieldNode).flatMap((field) =>
        directions.map((direction) => [{ type: 'orderBy', field, direction }]),
      );
    }
    default:
      return evaluateNode(checker, call.expression);
  }
}

function evaluateNodes(checker: ts.TypeChecker, nodes: readonly ts.Node[]): Variants {
  return combineVariants(nodes.map((node) => evaluateNode(checker, node)));
}

function evaluateNode(checker: ts.TypeChecker, node: ts.Node): Variants {
  if (ts.isSpreadElement(node)) return evaluateNode(checker, node.expression);
  if (ts.isArrayLiteralExpression(node)) return evaluateNodes(checker, node.elements);
  if (ts.isConditionalExpression(node)) {
    return [node.whenTrue, node.whenFalse].flatMap((branch) => evaluateNode(checker, branch));
  }
  if (ts.isCallExpression(node)) {
    const callee = node.expression;
    const isChained = ts.isPropertyAccessExpression(callee) && callee.name.text !== 'collection';
    const receiverVariants = isChained ? evaluateNode(checker, callee.expression) : NO_CLAUSES;
    return combineVariants([receiverVariants, evaluateCall(checker, node)]);
  }

  const declaration = checker.getSymbolAtLocation(node)?.valueDeclaration;
  if (declaration && ts.isFunctionDeclaration(declaration)) {
    return findNodes(declaration, ts.isReturnStatement).flatMap(({ expression }) =>
      evaluateNode(checker, expression),
    );
  }
  const isConstant = declaration && ts.getCombinedNodeFlags(declaration) & ts.NodeFlags.Const;
  if (isConstant && ts.isVariableDeclaration(declaration) && declaration.initializer) {
    return evaluateVariable(checker, declaration);
  }
  throw new Error(
    `${getLocation(node)}: ${node.getText()} must be a constant or a function of the same file`,
  );
}

function isQueryCall(call: ts.CallExpression): boolean {
  if (!ts.isPropertyAccessExpression(call.expression)) return getCalleeName(call) === 'query';
  const isExtended =
    ts.isPropertyAccessExpression(call.parent) &&
    ADMIN_QUERY_METHODS.includes(call.parent.name.text);
  return ADMIN_QUERY_METHODS.includes(getCalleeName(call)) && !isExtended;
}

/**
 * Returns every query that the files build with the client SDK or the Admin SDK. Throws on an
 * expression that it cannot evaluate, so no query is skipped.
 */
export function extractQueries(filePaths: string[]): SourceQuery[] {
  const program = ts.createProgram(filePaths, {
    noResolve: true,
    types: [],
    lib: ['lib.es2022.d.ts'],
  });
  const checker = program.getTypeChecker();
  return filePaths
    .flatMap((filePath) => findNodes(program.getSourceFile(filePath), ts.isCallExpression))
    .filter(isQueryCall)
    .flatMap((call) =>
      evaluateNode(checker, call).map((clauses) => ({ location: getLocation(call), clauses })),
    );
}
