import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import ts from 'typescript';

const PORTS_DIRECTORY = join(__dirname, '../../src/ports');

function readInterfaceMembers() {
  const source = readdirSync(PORTS_DIRECTORY)
    .map((fileName) => readFileSync(join(PORTS_DIRECTORY, fileName), 'utf8'))
    .join('\n');
  const { statements } = ts.createSourceFile('ports.ts', source, ts.ScriptTarget.Latest, true);
  return new Map(
    statements.filter(ts.isInterfaceDeclaration).map(({ name, members }) => [name.text, members]),
  );
}

/** Every method of every member of `Adapters`, named as in `calendar.getEvent`, read from the source. */
export function readPortMethods() {
  const membersByInterface = readInterfaceMembers();
  return membersByInterface
    .get('Adapters')!
    .filter(ts.isPropertySignature)
    .flatMap((port) =>
      membersByInterface.get(port.type!.getText())!.map((method) => ({
        name: `${port.name.getText()}.${method.name!.getText()}`,
        isAsynchronous: /Promise<.*>;$/s.test(method.getText()),
      })),
    );
}
