export type Rules = [pattern: RegExp, replacement: string][];

/** Applies the rules in order, each to the result of the one before. */
export const rewrite = (text: string, rules: Rules) =>
  rules.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);
