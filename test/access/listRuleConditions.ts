/** An operand of `&&`, `||` or `?:` in the rules, or a whole condition that has no such operator. */
export interface RuleCondition {
    text: string;
    /** The index of `text` in the source. */
    startIndex: number;
    lineNumber: number;
    /** The collections whose rules evaluate the condition. */
    collectionIds: string[];
}

interface Expression {
    text: string;
    startIndex: number;
    /** The name of the enclosing function, or the collection id of the enclosing match block. */
    scopeName: string;
    isInFunction: boolean;
}

const STATEMENT_PATTERN = /function (\w+)\(|match \/(\w+)\/|\b(?:return|if) ([^;]+);/dg;

function listExpressions(source: string): Expression[] {
    // Blanking keeps the indexes of the source.
    const code = source.replace(/\/\/.*/g, comment => ' '.repeat(comment.length));
    const expressions: Expression[] = [];
    let scope = {scopeName: '', isInFunction: false};
    for (const match of code.matchAll(STATEMENT_PATTERN)) {
        const [, functionName, collectionId, text] = match;
        if (text) {
            expressions.push({...scope, text, startIndex: match.indices[3][0]});
        } else {
            scope = {scopeName: functionName ?? collectionId, isInFunction: functionName !== undefined};
        }
    }
    return expressions;
}

function listCollectionIds({scopeName, isInFunction}: Expression, expressions: Expression[]): string[] {
    if (!isInFunction) {
        return [scopeName];
    }
    const callers = expressions.filter(({text}) => text.includes(`${scopeName}(`));
    return [...new Set(callers.flatMap(caller => listCollectionIds(caller, expressions)))];
}

function trimGroupingParentheses(operand: string): string {
    let text = operand.replace(/^[\s(]+/, '').trimEnd();
    while (text.split(')').length > text.split('(').length) {
        text = text.slice(0, -1).trimEnd();
    }
    return text;
}

/** Functions named `get…` return documents and not conditions, so their bodies are left out. */
export function listRuleConditions(source: string): RuleCondition[] {
    const expressions = listExpressions(source);
    return expressions
        .filter(({scopeName, isInFunction}) => !(isInFunction && scopeName.startsWith('get')))
        .flatMap(expression =>
            [...expression.text.matchAll(/[^&|?:]+/g)].map(({0: operand, index}) => {
                const text = trimGroupingParentheses(operand);
                const startIndex = expression.startIndex + index + operand.indexOf(text);
                const lineNumber = source.slice(0, startIndex).split('\n').length;
                return {text, startIndex, lineNumber, collectionIds: listCollectionIds(expression, expressions)};
            }),
        );
}

export function replaceCondition(source: string, {startIndex, text}: RuleCondition, value: boolean): string {
    return source.slice(0, startIndex) + String(value) + source.slice(startIndex + text.length);
}
