import { findSyntaxErrors } from './findSyntaxErrors';
import { listSourcePaths, readSource } from './sourceFiles';

const swiftPaths = ['modules', 'targets'].flatMap((directory) =>
  listSourcePaths(directory, '.swift'),
);

test.each(swiftPaths)('parses %s as Swift', (path) => {
  expect(findSyntaxErrors('swift', readSource(path))).toEqual([]);
});

test.each(listSourcePaths('modules', '.kt'))('parses %s as Kotlin', (path) => {
  expect(findSyntaxErrors('kotlin', readSource(path))).toEqual([]);
});

test.each([
  ['swift', 'func main() { print("a" }'],
  ['kotlin', 'fun main() { println("a" }'],
] as const)('reports a missing parenthesis in %s', (language, source) => {
  expect(findSyntaxErrors(language, source)).not.toEqual([]);
});
