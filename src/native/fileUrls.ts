export function getFileUrl(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** iOS reports /var as /private/var in URLs, and callers compare paths. */
export function getFilePath(fileUrl: string): string {
  return decodeURIComponent(
    fileUrl.replace(/^file:\/\/(\/private(?=\/var\/))?/, ''),
  );
}
