import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import ts from 'typescript';

import type { MainParamList, SignInParamList, TabParamList } from '@/navigation/routes';

const ROUTES_PATH = join(__dirname, '../../src/navigation/routes.ts');
/** The route that holds the tab navigator has no screen of its own. */
const TAB_CONTAINER = 'Tabs';

export type RouteName = Exclude<keyof (SignInParamList & TabParamList & MainParamList), typeof TAB_CONTAINER>;

/** Lists the keys of the navigators' param lists. A navigator can register no other route. */
export function listRouteNames(): string[] {
  const source = ts.createSourceFile(ROUTES_PATH, readFileSync(ROUTES_PATH, 'utf8'), ts.ScriptTarget.Latest);
  const names = source.statements
    .filter(ts.isTypeAliasDeclaration)
    .filter((alias) => alias.name.text.endsWith('ParamList'))
    .flatMap(({ type }) => (ts.isTypeLiteralNode(type) ? [...type.members] : []))
    .flatMap((member) => member.name?.getText(source) ?? []);
  if (!names.includes(TAB_CONTAINER)) throw new Error(`No param list in ${ROUTES_PATH} has ${TAB_CONTAINER}`);
  return names.filter((name) => name !== TAB_CONTAINER);
}
