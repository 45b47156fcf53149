import type {Files} from '../device/Files';
import type {Photo} from '../rules/records/records';

export const vaultPath = (
  files: Files,
  {filePath}: Pick<Photo, 'filePath'>,
): string => `${files.vaultFolder}/${filePath}`;

export const scratchPath = (files: Files, name: string): string =>
  `${files.scratchFolder}/${name}`;

const emptyFolder = async (
  files: Files,
  folder: string,
  keptNames: string[] = [],
): Promise<void> => {
  const kept = new Set(keptNames);
  for (const {name} of await files.list(folder)) {
    if (!kept.has(name)) {
      await files.remove(`${folder}/${name}`);
    }
  }
};

export const removeTemporaryFiles = async (files: Files): Promise<void> => {
  await emptyFolder(files, files.scratchFolder);
  await files.sweepPickerCopies();
};

export const removePhotoFilesExcept = (
  files: Files,
  photos: Photo[],
): Promise<void> =>
  emptyFolder(
    files,
    files.vaultFolder,
    photos.map(({filePath}) => filePath),
  );
