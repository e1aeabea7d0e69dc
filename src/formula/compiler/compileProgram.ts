import { MAX_FORMULA_LENGTH } from '../limits';
import type { CompiledFormula, Operands, Sheet } from '../workbook/model';
import { reportProblem, type CompileContext, type Compiled } from './context';
import { compileNode } from './expressions';
import { parseFormula } from './parsing';

const MAX_SYNTAX_DEPTH = 512;

function compileRoot(
  context: CompileContext,
  formula: string,
  rowIndex: number,
  operands: Operands,
): Compiled {
  if (formula.length > MAX_FORMULA_LENGTH) return reportProblem(context, { kind: 'tooLong' });
  let root;
  try {
    root = parseFormula(formula, rowIndex, operands);
  } catch {
    return reportProblem(context, { kind: 'syntax' });
  }
  return context.compile(root, 'value');
}

/** Compiles `formula` to closures, with its relative references as offsets from the given cell. */
export function compileProgram(
  formula: string,
  sheet: Sheet,
  rowIndex: number,
  columnIndex: number,
): CompiledFormula {
  const context: CompileContext = {
    sheet,
    columnIndex,
    variableNames: [],
    depth: 0,
    nodeCount: 0,
    recursion: { depth: 0 },
    program: {
      precedents: [],
      depth: 1,
      isVolatile: false,
      hasSubtotal: false,
      problem: undefined,
    },
    compile(node, usage) {
      if (context.depth >= MAX_SYNTAX_DEPTH) return reportProblem(context, { kind: 'syntax' });
      context.nodeCount++;
      context.depth++;
      context.program.depth = Math.max(context.program.depth, context.depth);
      const compiled = compileNode(context, node, usage);
      context.depth--;
      return compiled;
    },
  };
  const operands: Operands = { constants: [], rowOffsets: [] };
  const { evaluate, canBeArray } = compileRoot(context, formula, rowIndex, operands);
  const { precedents, depth, isVolatile, hasSubtotal, problem } = context.program;
  return {
    program: {
      evaluate,
      precedents,
      depth,
      canSpill: canBeArray,
      isVolatile,
      hasSubtotal,
      problem,
    },
    ...operands,
  };
}
