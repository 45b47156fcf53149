const FILE_SCHEME = 'file://';

export const uriOfPath = (path: string): string =>
  FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');

export const pathOfUri = (uri: string): string =>
  decodeURIComponent(uri.replace(FILE_SCHEME, ''));

export const folderOf = (path: string): string =>
  path.slice(0, path.lastIndexOf('/'));

export const fileNameOf = (path: string): string =>
  path.slice(path.lastIndexOf('/') + 1);
