// Parses the Swift files named as arguments. check-native installs the parser.
const {readFileSync} = require('node:fs');
const Parser = require('tree-sitter');
const swiftGrammar = require('tree-sitter-swift');

const findInnermostError = node => {
  const child = node.children.find(({hasError}) => hasError);
  return child ? findInnermostError(child) : node;
};

const parser = new Parser();
parser.setLanguage(swiftGrammar);

for (const filePath of process.argv.slice(2)) {
  const {rootNode} = parser.parse(readFileSync(filePath, 'utf8'));
  if (rootNode.hasError) {
    const {row, column} = findInnermostError(rootNode).startPosition;
    console.error(`${filePath}:${row + 1}:${column + 1}: syntax error`);
    process.exitCode = 1;
  }
}
