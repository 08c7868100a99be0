/** Writes the race card assets from three CSV files. docs/master-data.md describes their columns. */

import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { formatCourseDistances, formatRaceCards } from './formatAssets';

const ASSETS_DIRECTORY = path.join(__dirname, '../../assets');

function writeAsset(relativePath: string, content: string): void {
  writeFileSync(path.join(ASSETS_DIRECTORY, relativePath), content);
  console.log(`Wrote assets/${relativePath}`);
}

function convertDirectory(inputDirectory: string): void {
  const readInput = (name: string) => readFileSync(path.join(inputDirectory, name), 'utf8');
  const cardsByYear = formatRaceCards(
    readInput('jra-race-cards.csv'),
    readInput('jra-fixtures.csv'),
  );
  const courseDistances = formatCourseDistances(readInput('course-distances.csv'));

  cardsByYear.forEach((content, year) => writeAsset(`race-cards/${year}.json`, content));
  writeAsset('course-distances.json', courseDistances);
}

const [inputDirectory] = process.argv.slice(2);
if (inputDirectory === undefined) {
  console.error('Usage: npm run race-cards -- INPUT_DIRECTORY');
  process.exitCode = 2;
} else {
  convertDirectory(inputDirectory);
}
