import type {UserFile} from '../fakes/FakeDocuments';
import {bytesOf, codesOf} from './binaryStrings';

export const chooseFiles = (options: {
  accept?: string;
  multiple?: boolean;
}): Promise<File[]> =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), options);
    input.type = 'file';
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });

export const chooseUserFile = async (): Promise<UserFile | undefined> => {
  const file = (await chooseFiles({})).at(0);
  if (!file) {
    return undefined;
  }
  const bytes = bytesOf(new Uint8Array(await file.arrayBuffer()));
  return {name: file.name, bytes};
};

export const download = ({name, bytes}: UserFile): boolean => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([codesOf(bytes)]));
  link.download = name;
  link.click();
  return true;
};
