export function splitPath(path: string): string[] {
  return path.split('/').filter((segment) => segment !== '');
}

export function joinPath(...paths: string[]): string {
  return paths.flatMap(splitPath).join('/');
}

export function getParentPath(path: string): string {
  return splitPath(path).slice(0, -1).join('/');
}

export function getEntryName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function getFileStem(path: string): string {
  return getEntryName(path).replace(/\.[^.]*$/, '');
}

/** With its dot, or "" when the name has none. */
export function getExtension(path: string): string {
  return getEntryName(path).slice(getFileStem(path).length);
}

export function isHiddenName(name: string): boolean {
  return name.startsWith('.');
}

/** Resolves `.`, `..`, backslashes and outer slashes. Null when `path` leaves the root. */
export function normalizePath(path: string): string | null {
  const segments: string[] = [];
  for (const segment of splitPath(path.replace(/\\/g, '/'))) {
    if (segment === '..') {
      if (segments.length === 0) return null;
      segments.pop();
    } else if (segment !== '.') {
      segments.push(segment);
    }
  }
  return segments.join('/');
}

/** Any hidden directory can be a settings directory, and Obsidian indexes no file inside one. */
export function isWritableDirectory(path: string): boolean {
  const normalizedPath = normalizePath(path);
  return normalizedPath !== null && !splitPath(normalizedPath).some(isHiddenName);
}

export function computeRelativePath(fromDirectory: string, filePath: string): string {
  const fromSegments = splitPath(fromDirectory);
  const toSegments = splitPath(filePath);
  while (fromSegments.length > 0 && fromSegments[0] === toSegments[0]) {
    fromSegments.shift();
    toSegments.shift();
  }
  return [...fromSegments.map(() => '..'), ...toSegments].join('/');
}
