import ts from "typescript";

/**
 * Makes a function that lists every value an expression can have, by following constants, both
 * arms of a ternary, and the project's own functions. It throws on anything else. `meaningOf(call)`
 * explains a library's call as `[expressions, combineTheirValues]`.
 */
export function possibleValues(checker: ts.TypeChecker, calls: ts.CallExpression[], meaningOf) {
  /** `scope` maps the parameters of the calls being followed to their arguments' values. */
  function valuesOf(node, scope = new Map()) {
    if (ts.isStringLiteralLike(node)) return [node.text];
    // Only a path's last segment names a collection.
    if (ts.isTemplateExpression(node) && /\/./.test(node.templateSpans.at(-1).literal.text)) {
      return [node.templateSpans.at(-1).literal.text];
    }
    if (ts.isParenthesizedExpression(node) || ts.isAsExpression(node)) {
      return valuesOf(node.expression, scope);
    }
    if (ts.isConditionalExpression(node)) {
      return [node.whenTrue, node.whenFalse].flatMap((arm) => valuesOf(arm, scope));
    }
    if (ts.isArrayLiteralExpression(node)) return combinations(node.elements, scope);
    if (ts.isFunctionLike(node) && node.body) return [{ declaration: node, scope }];
    if (ts.isCallExpression(node)) return resultsOf(node, scope);
    if (ts.isIdentifier(node) || ts.isPropertyAccessExpression(node)) {
      return valuesOf(declarationOf(node), scope);
    }
    if (isConstant(node) || ts.isPropertyAssignment(node)) return valuesOf(node.initializer, scope);
    if (ts.isParameter(node)) return scope.get(node)?.() ?? everyArgumentFor(node);
    throw cantFollow(node);
  }

  function declarationOf(name) {
    const symbol = checker.getSymbolAtLocation(name);
    const target = symbol?.flags & ts.SymbolFlags.Alias ? checker.getAliasedSymbol(symbol) : symbol;
    if (!target?.valueDeclaration) throw cantFollow(name);
    return target.valueDeclaration;
  }

  /** Every list that a row of expressions can make. */
  function combinations(nodes, scope) {
    return nodes.reduce(
      (lists, node) => {
        const tails = ts.isSpreadElement(node)
          ? valuesOf(node.expression, scope)
          : valuesOf(node, scope).map((value) => [value]);
        return lists.flatMap((list) => tails.map((tail) => [...list, ...tail]));
      },
      [[]],
    );
  }

  function resultsOf(call, callerScope) {
    const [operands, combine] = meaningOf(call) ?? [];
    if (combine) return combinations(operands, callerScope).map((values) => combine(...values));

    return valuesOf(call.expression, callerScope).flatMap(({ declaration, scope: closure }) => {
      const scope = new Map(closure);
      for (const parameter of declaration.parameters) {
        scope.set(parameter, () => argumentFor(parameter, call, callerScope));
      }
      return returnedBy(declaration).flatMap((result) => valuesOf(result, scope));
    });
  }

  function argumentFor(parameter, call, scope) {
    const given = call.arguments.slice(parameter.parent.parameters.indexOf(parameter));
    if (parameter.dotDotDotToken) return combinations(given, scope);
    const argument = given[0] ?? parameter.initializer;
    if (!argument) throw cantFollow(parameter);
    return valuesOf(argument, scope);
  }

  function everyArgumentFor(parameter) {
    const callers = calls.filter(
      (call) => checker.getResolvedSignature(call)?.declaration === parameter.parent,
    );
    if (callers.length === 0) throw cantFollow(parameter);
    return callers.flatMap((call) => argumentFor(parameter, call));
  }

  return valuesOf;
}

const cantFollow = (node) => new Error(`can't follow \`${node.getText().split("\n")[0]}\``);

const isConstant = (node) =>
  ts.isVariableDeclaration(node) && node.initializer && node.parent.flags & ts.NodeFlags.Const;

function returnedBy({ body }) {
  if (!ts.isBlock(body)) return [body];
  const results = [];
  const visit = (node) => {
    if (ts.isReturnStatement(node) && node.expression) results.push(node.expression);
    else if (!ts.isFunctionLike(node)) node.forEachChild(visit);
  };
  visit(body);
  return results;
}
