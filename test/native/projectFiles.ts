import {existsSync, readdirSync, readFileSync, statSync} from 'node:fs';
import {join} from 'node:path';
import {XMLParser} from 'fast-xml-parser';

export const ROOT = join(__dirname, '../..');

export const exists = path => existsSync(join(ROOT, path));

export const readBytes = path => readFileSync(join(ROOT, path));

export const readText = path => readBytes(path).toString();

export const readJson = path => JSON.parse(readText(path));

export const filesIn = folder =>
  readdirSync(join(ROOT, folder), {recursive: true})
    .map(path => join(folder, path))
    .filter(path => statSync(join(ROOT, path)).isFile());

/** The first group of every match. */
export const capturesOf = (pattern, text) =>
  [...text.matchAll(pattern)].map(match => match[1]);

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

/** Throws unless the file is well formed. Every element comes as a list. */
export const readXml = path => xmlParser.parse(readText(path), true);
