export function isDirectlyInside(path: string, directory: string): boolean {
  return path.slice(0, path.lastIndexOf('/')) === directory;
}
