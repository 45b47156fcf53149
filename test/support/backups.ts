import {TEST_BACKUP_PASSWORD} from '../../dev/testSecrets';
import {backUp} from '../../src/tasks/backup/backUp';
import {readBackup} from '../../src/tasks/backup/readBackup';
import {restore} from '../../src/tasks/backup/restore';
import {aGoal, aPhoto, aWeighIn} from './builders';
import {aPhone, openStore, storedOn} from './phone';

export const aJob = () => ({
  signal: new AbortController().signal,
  onProgress: () => {},
  untilInFront: async () => {},
});

export const aUsedPhone = (records = {}) => {
  const weighIn = aWeighIn({note: 'Après le café ☕ 体重 "base64": "\\'});
  return aPhone({
    goals: [aGoal()],
    weighIns: [aWeighIn({day: -1}), weighIn],
    photos: [aPhoto({weighInId: weighIn.id}), aPhoto({day: -9})],
    ...records,
  });
};

/** The bytes of a backup of the phone. */
export const backupOf = async (phone, password) => {
  await (await openStore(phone)).dispatch(backUp('save', aJob(), password));
  return phone.documents.kept.at(-1).bytes;
};

export const protectedBackupOf = phone => backupOf(phone, TEST_BACKUP_PASSWORD);

/** Puts a backup of `source` where the phone's picker finds it. */
export const givenBackup = async (phone, source = aUsedPhone(), password) => {
  phone.documents.kept.push({
    name: 'backup',
    bytes: await backupOf(source, password),
  });
  return phone;
};

export const giveTestPassword = async wasWrong => {
  if (wasWrong) {
    throw new Error('Wrong password');
  }
  return TEST_BACKUP_PASSWORD;
};

export const restoreOn = async (phone, bytes, job = aJob()) => {
  const store = await openStore(phone);
  phone.documents.kept.push({name: 'backup.json', bytes});
  const backup = await store.dispatch(
    readBackup(await phone.documents.pick(), job, giveTestPassword),
  );
  await store.dispatch(restore(backup, job));
  return phone;
};

/** The user's stored data, with each photo's bytes in place of its file's name. */
export const dataOn = async phone => {
  const {goals, checkpoints, weighIns, photos} = await storedOn(phone);
  const withBytes = ({filePath, ...photo}) => ({
    ...photo,
    bytes: phone.files.contents.get(`/vault/${filePath}`),
  });
  return {goals, checkpoints, weighIns, photos: photos.map(withBytes)};
};

/** Everything on the phone's disk, as it is now. */
export const diskOf = ({storage, files}) => [
  new Map(storage.texts),
  new Map(files.contents),
];
