const SYMBOLS_BY_COMMAND = {
  alpha: 'α',
  approx: '≈',
  beta: 'β',
  cdot: '·',
  Delta: 'Δ',
  div: '÷',
  geq: '≥',
  infty: '∞',
  lambda: 'λ',
  leq: '≤',
  neq: '≠',
  pi: 'π',
  pm: '±',
  rightarrow: '→',
  theta: 'θ',
  times: '×',
};
const SYMBOL_COMMAND = new RegExp(
  String.raw`\\{1,2}(${Object.keys(SYMBOLS_BY_COMMAND).join('|')})(?![a-z])`,
  'g',
);
const TEXT_COMMAND = /\\{1,2}(?:text|mathrm)\{([^{}]*)\}/g;
const ROOT_COMMAND = /\\{1,2}sqrt\{([^{}]*)\}/g;
const FRACTION_COMMAND = /\\{1,2}frac\{([^{}]*)\}\{([^{}]*)\}/g;

/**
 * Rewrites common LaTeX commands as plain text. It runs before JSON parsing,
 * which would read an unescaped `\times` as a tab and "imes".
 */
export function convertLatexCommands(completion) {
  return completion
    .replace(SYMBOL_COMMAND, (_, name) => SYMBOLS_BY_COMMAND[name])
    .replace(TEXT_COMMAND, '$1')
    .replace(ROOT_COMMAND, (_, radicand) => `√${formatOperand(radicand)}`)
    .replace(
      FRACTION_COMMAND,
      (_, numerator, denominator) =>
        `(${formatOperand(numerator)}/${formatOperand(denominator)})`,
    );
}

function formatOperand(operand) {
  const isSingleTerm = /^(?:\p{L}|[\d.]+)$/u.test(operand);
  return isSingleTerm ? operand : `(${operand})`;
}
