export const DocumentDirectoryPath = '/app/documents';
export const CachesDirectoryPath = '/app/cache';
export const TemporaryDirectoryPath = '/app/tmp';

export const appendFile = jest.fn();
export const exists = jest.fn();
export const mkdir = jest.fn();
export const moveFile = jest.fn();
export const read = jest.fn();
export const readDir = jest.fn();
export const stat = jest.fn();
export const unlink = jest.fn();
