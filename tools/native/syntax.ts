import { basename } from 'node:path';

import Kotlin from '@tree-sitter-grammars/tree-sitter-kotlin';
import Parser from 'tree-sitter';
import Swift from 'tree-sitter-swift';

export function parse(file: string, source: string): Parser.SyntaxNode {
  const parser = new Parser();
  parser.setLanguage((file.endsWith('.swift') ? Swift : Kotlin) as Parser.Language);
  return parser.parse(source).rootNode;
}

/** Grammar only: a wrong type or a misspelt name gets past this. */
export function syntaxErrors(file: string, source: string): string[] {
  function errorsUnder(node: Parser.SyntaxNode): string[] {
    if (!node.hasError) return [];
    const inner = node.isError ? [] : node.children.flatMap(errorsUnder);
    return inner.length ? inner : [`an error at ${basename(file)}:${node.startPosition.row + 1}`];
  }
  return errorsUnder(parse(file, source));
}
