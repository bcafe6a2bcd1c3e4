import { globSync, readFileSync } from 'node:fs';
import ts from 'typescript';

const valueOf = (object, key) =>
  object.properties?.find(({ name }) => name?.text === key)?.initializer;

// The registries import React Native, which Node cannot load, so their source is read instead.
function readRegistry(file) {
  const source = readFileSync(file, 'utf8');
  const [, tab] = source.match(/#features\/(\w+)\//);
  const found = [];
  function visit(node) {
    if (!ts.isPropertyAssignment(node) || !valueOf(node.initializer, 'screen')) {
      return ts.forEachChild(node, visit);
    }
    const linking = valueOf(node.initializer, 'linking');
    if (!linking) throw new Error(`The screen ${node.name.text} has no link.`);
    const { text } = valueOf(linking, 'path') ?? linking;
    found.push({ name: node.name.text, tab, path: text ? `/${tab}/${text}` : `/${tab}` });
  }
  visit(ts.createSourceFile(file, source, ts.ScriptTarget.Latest));
  if (found.length === 0) throw new Error(`No screen was found in ${file}.`);
  return found;
}

/** Every screen that the app registers: its name, its tab and the pattern of its link. */
export const screens = globSync('app/src/navigation/screens/*.ts').sort().flatMap(readRegistry);

const patterns = screens.map(({ name, path }) => ({
  name,
  pattern: new URLPattern({ pathname: path }),
}));

/** The name of the screen that the page's address leads to. */
export const screenOf = (page) => patterns.find(({ pattern }) => pattern.test(page.url()))?.name;
