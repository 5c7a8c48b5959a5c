export function isInSubtree(path: string, rootPath: string): boolean {
  return `${path}/`.startsWith(`${rootPath}/`);
}

/** Returns the path without its last name, which is empty at the top of the tree. */
export function getParentPath(path: string): string {
  return path.split('/').slice(0, -1).join('/');
}
