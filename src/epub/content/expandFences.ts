import { isElement, type MarkupElement, type MarkupNode } from '../markup/nodes';

/** Browsers have dropped `mfenced`, so its brackets and separators become `mo` elements. */
export function expandFences(fenced: MarkupElement): MarkupNode[] {
  const { open = '(', close = ')', separators = ',' } = fenced.attributes;
  const separatorList = [...separators.replace(/\s/g, '')];
  const operands = fenced.children.filter(isElement);

  /** For CFIs, an operator stands for the character data between two operands. */
  const createOperator = (text: string, operandIndex: number): MarkupElement => ({
    ...fenced,
    name: 'mo',
    attributes: {},
    children: [
      {
        text,
        parent: fenced,
        step: operandIndex * 2 + 1,
        characterOffset: 0,
        sourceOffset: fenced.sourceOffset,
      },
    ],
  });

  if (operands.length === 0) return [createOperator(open + close, 0)];
  const nodes = operands.flatMap((operand, index) => [
    createOperator(
      index === 0 ? open : (separatorList[index - 1] ?? separatorList.at(-1) ?? ''),
      index,
    ),
    operand,
  ]);
  return [...nodes, createOperator(close, operands.length)];
}
